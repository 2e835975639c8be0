/** Sums worth a point each. Question n is "What is n + n?", and the right option moves about. */
export const sumQuestions = (count) =>
  Array.from({ length: count }, (_, index) => {
    const [number, right] = [index + 1, index % 3];
    return {
      kind: 'single',
      prompt: `What is ${number} + ${number}?`,
      options: [0, 1, 2].map((option) => String(2 * number + option - right)),
      correct: [right],
      points: 1,
    };
  });

/** Saves a draft: a quiz of ten sums, unless `details` say otherwise. It comes with its key. */
export const createQuiz = ({ instructor, course }, details = {}) =>
  instructor.post(`/courses/${course.id}/activities`, {
    type: 'quiz',
    title: 'Quick sums',
    questions: sumQuestions(10),
    ...details,
  });

/** Saves a quiz and launches it: in the `session` if there is one, to any `roomIds`. */
export async function launchQuiz({ instructor, course, session }, { roomIds, ...details } = {}) {
  const draft = await createQuiz({ instructor, course }, details);
  return instructor.post(`/activities/${draft.id}/launch`, { sessionId: session?.id, roomIds });
}

function answerTo({ kind, options, correct }, rightly) {
  if (kind === 'text') return 'A simulated answer.';
  if (kind === 'file') return null;
  const wrong = options.findIndex((_, index) => !correct.includes(index));
  const picks = rightly && correct.length > 0 ? correct : [Math.max(wrong, 0)];
  return kind === 'multi' ? picks : picks[0];
}

/** Answers to a quiz as staff see it, of which the first `right` are correct. */
export const answersTo = ({ questions }, right = questions.length) =>
  Object.fromEntries(
    questions.map((question, index) => [question.id, answerTo(question, index < right)]),
  );

export const startAttempt = (student, quiz) => student.post(`/activities/${quiz.id}/attempt`);

export const saveAnswers = (student, quiz, answers, changedAt) =>
  student.request('PATCH', `/activities/${quiz.id}/attempt`, { answers, changedAt });

export const submitAnswers = (student, quiz, answers, submittedAt) =>
  student.post(`/activities/${quiz.id}/submissions`, { answers, submittedAt });

/** Starts a quiz and submits it with `right` correct answers, by default all. */
export async function answerQuiz(student, quiz, right) {
  await startAttempt(student, quiz);
  return submitAnswers(student, quiz, answersTo(quiz, right));
}

export const closeActivity = (staff, quiz) => staff.post(`/activities/${quiz.id}/close`);

export async function releaseGrades(staff, quiz) {
  await closeActivity(staff, quiz);
  return staff.post(`/activities/${quiz.id}/release`);
}

/** One student's submission as graders see it, with its versions. */
export async function submissionOf(staff, quiz, student) {
  const rows = await staff.get(`/activities/${quiz.id}/submissions`);
  const { id } = rows.find((row) => row.userId === student.id);
  return id && staff.get(`/activities/${quiz.id}/submissions/${id}`);
}

/** `marks` are points by question id. */
export const givePoints = (staff, { activityId, id }, marks, revision) =>
  staff.request('PATCH', `/activities/${activityId}/submissions/${id}`, { marks, revision });
