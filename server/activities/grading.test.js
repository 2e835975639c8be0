import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '#rules/limits.js';

import {
  answerQuiz,
  answersTo,
  closeActivity,
  givePoints,
  launchQuiz,
  releaseGrades,
  saveAnswers,
  startAttempt,
  submissionOf,
  submitAnswers,
} from '../../simulation/activities.js';
import { upload } from '../../simulation/uploads.js';
import { inOrder, MIXED_QUESTIONS } from '../../testing/activities.js';
import { serveForTests } from '../../testing/server.js';
import { eventually } from '../../testing/waiting.js';

const { school, db, clock, advance } = await serveForTests();

const _ = undefined;

/** A student's saved answers to one question of each kind, with choices worth 3.5 points. */
async function mixedWork() {
  const lesson = await school.openCourse({ students: 2 });
  const { instructor, students } = lesson;
  const [student] = students;
  const quiz = await launchQuiz(lesson, { type: 'test', questions: MIXED_QUESTIONS });
  const file = await upload(student, 'célula.png', 'a drawing');
  const answers = (text = 'To grow.') => inOrder(quiz, [0, [0], text, { fileUrl: file.fileUrl }]);
  await saveAnswers(student, quiz, answers());
  const stored = () => submissionOf(instructor, quiz, student);
  return {
    ...lesson,
    quiz,
    file,
    stored,
    submit: (text, tappedAt) => submitAnswers(student, quiz, answers(text), tappedAt),
    mark: async (values, staff = instructor) =>
      givePoints(staff, await stored(), inOrder(quiz, values)),
  };
}

const accept = (staff, { activityId, id }, version) =>
  staff.post(`/activities/${activityId}/submissions/${id}/accept`, { versionId: version.id });

const gradesOf = (quiz) =>
  db.rows('select points, released from grades where activity_id = $1', [quiz.id]);

test('nothing that a student asks for or hears holds a key or a score before release', async () => {
  const lesson = await school.openClass({ students: 1 });
  const [student] = lesson.students;
  const seen = [];
  student.socket.onAny((name, payload) => seen.push(payload));
  const quiz = await launchQuiz(lesson, { timeLimitMin: 5 });
  const lookAround = () =>
    Promise.all([
      student.get(`/activities/${quiz.id}`),
      student.get(`/courses/${lesson.course.id}/activities`),
      student.snapshot(),
      startAttempt(student, quiz),
    ]);

  seen.push(await lookAround(), await saveAnswers(student, quiz, answersTo(quiz, 2)));
  seen.push(await answerQuiz(student, quiz, 7), await answerQuiz(student, quiz, 8));
  await closeActivity(lesson.instructor, quiz);
  await eventually(() => assert.ok(seen.some((payload) => payload.state === 'closed')));
  seen.push(await lookAround());
  assert.doesNotMatch(JSON.stringify(seen), /correct|score|graded|marks|"points":7|tally/i);

  const { id, autoScore } = await submissionOf(lesson.instructor, quiz, student);
  assert.equal(autoScore, 7);
  for (const path of ['submissions', `submissions/${id}`, 'progress']) {
    await assert.rejects(student.get(`/activities/${quiz.id}/${path}`), { code: 'forbidden' });
  }

  await releaseGrades(lesson.instructor, quiz);
  const [{ questions, submission }, [listed]] = await lookAround();
  assert.deepEqual([submission.autoScore, listed.submission.points], [7, 7]);
  assert.deepEqual(questions, quiz.questions);
});

test('there is no grade until every text and file answer has points', async () => {
  const { instructor, students, quiz, submit, mark } = await mixedWork();
  await assert.rejects(mark([_, _, 1]), /not submitted/);
  await submit();

  const partly = await mark([_, _, '2,5']);
  assert.deepEqual([partly.autoScore, partly.manualScore, partly.points], [3.5, 2.5, null]);
  await releaseGrades(instructor, quiz);
  const own = async () => (await students[0].get(`/activities/${quiz.id}`)).submission;
  assert.deepEqual([await gradesOf(quiz), (await own()).points], [[], undefined]);

  assert.equal((await mark([_, _, _, 0])).state, 'graded');
  assert.deepEqual(await gradesOf(quiz), [{ points: 6, released: true }]);
  assert.equal((await own()).points, 6);
  await mark([_, _, null]);
  assert.deepEqual(await gradesOf(quiz), []);
});

test('points must fit their question, and the submission its activity', async () => {
  const work = await mixedWork();
  await work.submit();
  for (const values of [[_, _, 4.5], [_, _, -1], [_, _, 'good'], [2]]) {
    await assert.rejects(work.mark(values), { status: 400 });
  }
  const other = await mixedWork();
  const foreign = { activityId: other.quiz.id, id: (await work.stored()).id };
  await assert.rejects(givePoints(other.instructor, foreign, {}), { status: 404 });
});

test('a TA grades only when allowed, and two graders at once both keep their points', async () => {
  const work = await mixedWork();
  const { instructor, course, quiz, mark } = work;
  const ta = await school.appoint(work, 'Tao', 'ta');
  await work.submit();
  await assert.rejects(mark([_, _, 1], ta), { code: 'forbidden' });
  await assert.rejects(ta.get(`/activities/${quiz.id}/submissions`), { code: 'forbidden' });
  await assert.rejects(releaseGrades(ta, quiz), { code: 'forbidden' });

  await instructor.request('PATCH', `/courses/${course.id}`, { taGrading: true });
  for (const points of [1, 2, 3, 4]) {
    await Promise.all([mark([_, _, points], ta), mark([_, _, _, points])]);
    assert.equal((await work.stored()).manualScore, 2 * points);
  }
});

test("a file answer must be the student's own, and opens only for them and for graders", async () => {
  const work = await mixedWork();
  const { instructor, students, course, quiz, file } = work;
  const ta = await school.appoint(work, 'Tao', 'ta');
  const opens = async (person) => (await person.fetch('GET', file.fileUrl)).ok;

  const { answers } = await work.submit();
  assert.equal(answers[quiz.questions[3].id].name, 'célula.png');
  await assert.rejects(submitAnswers(students[1], quiz, answers), { status: 400 });
  const people = [instructor, ...students, ta];
  assert.deepEqual(await Promise.all(people.map(opens)), [true, true, false, false]);
  await instructor.request('PATCH', `/courses/${course.id}`, { taGrading: true });
  assert.equal(await opens(ta), true);
});

test('one tap is stored once, even when its file was uploaded twice', async () => {
  const { students, quiz, submit, stored } = await mixedWork();
  const tappedAt = clock.now();
  const { answers } = await submit('To grow.', tappedAt);
  const copy = await upload(students[0], 'célula.png', 'a drawing');
  await submitAnswers(
    students[0],
    quiz,
    { ...answers, ...inOrder(quiz, [_, _, _, copy]) },
    tappedAt,
  );
  assert.equal((await stored()).versions.length, 1);
});

/** The deadline has submitted the saved answers, while a tap made in time is still on its way. */
async function overtakenWork() {
  const work = await mixedWork();
  const tappedAt = clock.now();
  await closeActivity(work.instructor, work.quiz);
  await advance(MINUTE);
  return { ...work, arrive: () => work.submit('To grow and to heal.', tappedAt) };
}

test('answers that arrive after grading wait; accepting them keeps points that still apply', async () => {
  const { instructor, quiz, stored, mark, arrive } = await overtakenWork();
  await mark([_, _, 1, 5]);
  await arrive();
  const held = await stored();
  assert.deepEqual([held.points, held.versions[1].flag], [9.5, 'after_grading']);

  const accepted = await accept(instructor, held, held.versions[1]);
  assert.deepEqual([accepted.marks, accepted.points], [inOrder(quiz, [_, _, _, 5]), null]);
  assert.equal((await mark([_, _, 4])).points, 12.5);

  await accept(instructor, held, held.versions[0]);
  await arrive();
  const { late, versions } = await stored();
  assert.deepEqual([late, ...versions.map((version) => version.counts)], [false, true, false]);
});

test('points meant for answers that have since been replaced are refused', async () => {
  const { instructor, quiz, stored, arrive } = await overtakenWork();
  const seen = await stored();
  await arrive();
  const marks = inOrder(quiz, [_, _, 1]);
  await assert.rejects(givePoints(instructor, seen, marks, seen.revision), /Newer answers/);
});

test('late answers get their grade when staff accept them, and stay marked late', async () => {
  const lesson = await school.openCourse({ students: 1 });
  const { instructor, students } = lesson;
  const quiz = await launchQuiz(lesson);
  await releaseGrades(instructor, quiz);
  assert.equal((await submitAnswers(students[0], quiz, answersTo(quiz))).points, undefined);
  assert.deepEqual(await gradesOf(quiz), []);

  const late = await submissionOf(instructor, quiz, students[0]);
  assert.equal((await accept(instructor, late, late.versions[0])).late, true);
  assert.deepEqual(await gradesOf(quiz), [{ points: 10, released: true }]);
});

test('a held version cannot be accepted over answers that are still being written', async () => {
  const { instructor, students, quiz, submit, stored } = await mixedWork();
  const tappedAt = clock.now();
  await advance(MINUTE);
  await saveAnswers(students[0], quiz, inOrder(quiz, [_, _, 'A better answer']));
  await submit('From the other device', tappedAt);

  const held = await stored();
  await assert.rejects(accept(instructor, held, held.versions[0]), /still working/);
  assert.deepEqual((await stored()).answers, held.answers);
});

test('work outlasts a removal and a promotion, and nobody grades their own', async () => {
  const { instructor, students, course, quiz, submit, mark } = await mixedWork();
  const [student] = students;
  const member = `/courses/${course.id}/members/${student.id}`;
  async function cellsInGradebook() {
    const gradebook = await instructor.get(`/courses/${course.id}/gradebook`);
    return gradebook.students.find(({ userId }) => userId === student.id)?.grades;
  }
  await submit();
  const own = await mark([_, _, ' 1 ', 2]);

  await instructor.request('DELETE', member);
  await assert.rejects(submit('Another'), { code: 'removed' });
  assert.equal(await cellsInGradebook(), undefined);
  await closeActivity(instructor, await launchQuiz({ instructor, course }));
  const invitation = { email: student.user.email, role: 'student' };
  await instructor.post(`/courses/${course.id}/invitations`, invitation);
  assert.deepEqual(await cellsInGradebook(), [6.5, 'not_assigned']);

  await instructor.request('PATCH', `/courses/${course.id}`, { taGrading: true });
  await instructor.request('PATCH', member, { role: 'ta' });
  assert.equal(await cellsInGradebook(), undefined);
  await assert.rejects(givePoints(student, own, inOrder(quiz, [_, _, 4])), /your own work/);
  await instructor.request('PATCH', member, { role: 'student' });
  assert.deepEqual(await cellsInGradebook(), [6.5, 'not_assigned']);
});

test('submissions are listed in the order of the gradebook', async () => {
  const names = ['ben', 'Émile', 'Student 2', 'Student 10', 'Zoe'];
  const lesson = await school.openCourse({ students: names });
  const quiz = await launchQuiz(lesson);
  const rows = await lesson.instructor.get(`/activities/${quiz.id}/submissions`);
  assert.deepEqual(
    rows.map((row) => row.name),
    names,
  );
});
