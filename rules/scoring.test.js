import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { pointsField } from './activities.js';
import { roomsBehind } from './progress.js';
import { choiceScore, gradeOf, roundPoints, scoreSubmission, sumPoints } from './scoring.js';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const OPTIONS = [0, 1, 2, 3, 4, 5];
const points = fc.nat(100_000).map((hundredths) => hundredths / 100);
const picks = fc.subarray(OPTIONS);
const multi = fc.record({ points, correct: fc.subarray(OPTIONS, { minLength: 1 }) });

const quizOf = (questions, type = 'quiz') => ({
  type,
  questions: questions.map((question, id) => ({ id, kind: 'multi', ...question })),
});
const gradeFor = (quiz, answers, rest) =>
  gradeOf(scoreSubmission(quiz, { answers: { ...answers }, marks: {}, ...rest }));

test('a single choice earns all of its points or none', () => {
  const scores = [0, 1, undefined].map((pick) => choiceScore({ correct: [0], points: 2.5 }, pick));
  assert.deepEqual(scores, [2.5, 0, 0]);
});

test('a multiple choice earns points × (right − wrong) ÷ number correct, and never less than 0', () => {
  const answers = [[0, 1, 2], [0, 1], [0, 1, 3], [0, 3], [0, 3, 4], [0, 1, 2, 3, 4], [0, 0, 0], []];
  const scores = answers.map((answer) => choiceScore({ correct: [0, 1, 2], points: 6 }, answer));
  assert.deepEqual(scores, [6, 4, 2, 0, 0, 2, 2, 0]);
});

test('one more right pick never costs points, and one more wrong pick never earns any', () => {
  fc.assert(
    fc.property(multi, picks, fc.constantFrom(...OPTIONS), (question, answer, extra) => {
      const gain = choiceScore(question, [...answer, extra]) - choiceScore(question, answer);
      assert.ok(question.correct.includes(extra) ? gain >= 0 : gain <= 0);
    }),
  );
});

test('a grade lies between 0 and the total, which the key earns exactly', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(multi, picks), { maxLength: 100, size: 'max' }), (pairs) => {
      const quiz = quizOf(pairs.map(([question]) => question));
      const total = sumPoints(quiz.questions.map((question) => question.points));
      const key = quiz.questions.map((question) => question.correct);
      const answers = pairs.map(([, answer]) => answer);
      const grade = gradeFor(quiz, answers);
      assert.ok(grade >= 0 && grade <= total);
      assert.equal(gradeFor(quiz, key), total);
    }),
  );
});

test('only the sum is rounded, half up', () => {
  const third = { correct: [0, 1, 2], points: 1 };
  assert.equal(gradeFor(quizOf([third, third, third]), [[0], [0], [0]]), 1);
  assert.deepEqual([1.005, 0.1 + 0.2, 2 / 3].map(roundPoints), [1.01, 0.3, 0.67]);
});

test('written answers wait for points, but blank and pointless ones do not', () => {
  const quiz = quizOf([
    { kind: 'text', points: 4 },
    { kind: 'text', points: 0 },
    { kind: 'file', points: 5 },
  ]);
  assert.equal(gradeFor(quiz, ['Because', 'No comment']), null);
  assert.equal(gradeFor(quiz, ['Because', 'No comment'], { marks: { 0: 0 } }), 0);
  assert.equal(gradeFor(quiz, []), 0);
});

test('a poll has no grade, and late answers have none until reviewed', () => {
  const poll = quizOf([{ correct: [], points: 0 }], 'poll');
  assert.deepEqual(scoreSubmission(poll, { answers: { 0: [1] }, marks: {} }), {
    autoScore: 0,
    manualScore: null,
    state: 'submitted',
  });
  const quiz = quizOf([{ correct: [1], points: 2 }]);
  assert.equal(gradeFor(quiz, [[1]], { late: true }), null);
  assert.equal(gradeFor(quiz, [[1]], { late: true, reviewed: true }), 2);
});

test('points mean the same with a comma, a point or spaces around them', () => {
  fc.assert(
    fc.property(points, fc.constantFrom('.', ','), (value, mark) => {
      const typed = ` ${String(value).replace('.', mark)} `;
      assert.equal(pointsField(1000).validateSync(typed), value);
    }),
  );
  for (const typed of ['1,000', '1.2.3', ',', '1e2', '0x10', '-1', '1 5']) {
    assert.throws(() => pointsField(1000).validateSync(typed), /from 0 to 1000/, typed);
  }
});

test('a room is behind once it trails the typical other room by 40% of the work', () => {
  const behind = (submittedOfTen, { state = 'launched', answered = 0 } = {}) =>
    roomsBehind({
      state,
      questionCount: 4,
      rooms: submittedOfTen.map((submitted, roomId) => ({
        roomId,
        submitted,
        assigned: 10,
        answered: roomId === 0 ? answered : 0,
      })),
    });
  assert.deepEqual(behind([3, 7]), [0]);
  assert.deepEqual(behind([3, 7], { answered: 1 }), []);
  assert.deepEqual(behind([0, 0, 0, 10]), []);
  assert.deepEqual(behind([0, 1, 9, 10]), [0, 1]);
  assert.deepEqual(behind([0]), []);
  assert.deepEqual(behind([0, 10], { state: 'closed' }), []);
});
