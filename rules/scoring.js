import { isChoice } from './activities.js';

export const roundPoints = (points) => Math.round(Number((points * 100).toFixed(6))) / 100;

export const sumPoints = (list) =>
  roundPoints(list.reduce((sum, points) => sum + (points ?? 0), 0));

/** What an answer to a choice question earns, unrounded. */
export function choiceScore({ correct, points }, answer) {
  const picks = [...new Set([answer ?? []].flat())];
  const right = picks.filter((pick) => correct.includes(pick)).length;
  const wrong = picks.length - right;
  return right > wrong ? (points * (right - wrong)) / correct.length : 0;
}

export const isMarkedByStaff = (question) => !isChoice(question) && question.points > 0;

/** The questions that wait for points from staff. A blank answer earns 0 by itself. */
export const questionsToMark = (questions, answers) =>
  questions.filter((question) => isMarkedByStaff(question) && question.id in answers);

/** One question's points for showing, or undefined while they wait for staff. */
export function pointsEarned(question, { answers, marks }) {
  if (isChoice(question)) return roundPoints(choiceScore(question, answers[question.id]));
  return question.id in answers ? marks[question.id] : 0;
}

/** The `autoScore`, `manualScore` and `state` of submitted answers. Only sums are rounded. */
export function scoreSubmission({ type, questions }, { answers, marks, late, reviewed }) {
  const earned = questions.filter(isChoice).map((each) => choiceScore(each, answers[each.id]));
  const given = questionsToMark(questions, answers).map((question) => marks[question.id]);
  const complete = type !== 'poll' && !given.includes(undefined) && (reviewed || !late);
  return {
    autoScore: sumPoints(earned),
    manualScore: given.some((points) => points !== undefined) ? sumPoints(given) : null,
    state: complete ? 'graded' : 'submitted',
  };
}

/** A submission's points, or null until it is graded. */
export const gradeOf = ({ state, autoScore, manualScore }) =>
  state === 'graded' ? sumPoints([autoScore, manualScore]) : null;
