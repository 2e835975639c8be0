import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GRACE_MS } from '#rules/attempts.js';
import { HOUR, MINUTE, SECOND } from '#rules/limits.js';

import {
  answersTo,
  closeActivity,
  launchQuiz,
  releaseGrades,
  saveAnswers,
  startAttempt,
  submissionOf,
  submitAnswers,
} from '../../simulation/activities.js';
import { inOrder, MIXED_QUESTIONS } from '../../testing/activities.js';
import { serveForTests } from '../../testing/server.js';

const { school, clock, advance } = await serveForTests();

const fromNow = (ms) => new Date(clock.now().getTime() + ms);

/** One student's homework, with shorthands. `right` is how many of the ten answers are correct. */
async function homework(details) {
  const lesson = await school.openCourse({ students: 1 });
  const { instructor, students } = lesson;
  const [student] = students;
  const quiz = await launchQuiz(lesson, details);
  return {
    instructor,
    student,
    quiz,
    start: () => startAttempt(student, quiz),
    save: (right) => saveAnswers(student, quiz, answersTo(quiz, right)),
    submit: (right, tappedAt) => submitAnswers(student, quiz, answersTo(quiz, right), tappedAt),
    stored: () => submissionOf(instructor, quiz, student),
    state: async () => (await instructor.get(`/activities/${quiz.id}`)).state,
  };
}

const outcomeOf = ({ points, automatic, versions }) => ({
  points,
  automatic,
  flags: versions.map((version) => version.flag),
});

test('a timed activity gives its questions only once the attempt starts, and starts once', async () => {
  const { student, quiz, start } = await homework({ timeLimitMin: 5 });
  assert.equal((await student.get(`/activities/${quiz.id}`)).questions, null);

  const [first, second] = await Promise.all([start(), start()]);
  await advance(MINUTE);
  assert.equal(first.questions.length, 10);
  for (const again of [second, await start()]) assert.deepEqual(again.submission, first.submission);
});

test('a closed timed activity shows its questions by no route, yet stores late answers', async () => {
  const { instructor, student, quiz, submit, stored } = await homework({ timeLimitMin: 5 });
  await closeActivity(instructor, quiz);
  await advance(MINUTE);
  for (const send of [startAttempt, saveAnswers, submitAnswers]) {
    await assert.rejects(send(student, quiz, {}), /is closed/);
  }
  await assert.rejects(submitAnswers(student, quiz, { guess: 0 }), { status: 400 });
  assert.equal((await student.get(`/activities/${quiz.id}`)).questions, null);

  await submit(7);
  assert.deepEqual(outcomeOf(await stored()), { points: null, automatic: false, flags: ['late'] });
});

test('a submit alone is enough, keeps its tap time, and may list a single choice', async () => {
  const { student, quiz, stored } = await homework({ timeLimitMin: 5 });
  const tappedAt = fromNow(MINUTE);
  await advance(3 * MINUTE);
  const own = await submitAnswers(student, quiz, inOrder(quiz, [[0], 1, [0], []]), tappedAt);
  assert.equal(own.submittedAt, tappedAt.toJSON());
  assert.deepEqual(outcomeOf(await stored()), { points: 2, automatic: false, flags: [null] });
});

test('autosave merges by question, and an older change does not undo a newer one', async () => {
  const { student, quiz } = await homework({ questions: MIXED_QUESTIONS });
  const save = (values, at) => saveAnswers(student, quiz, inOrder(quiz, values), at);
  await save([1, [1, 0, 1]]);
  await save([0]);
  await save([2, undefined, ' Growth\u0000 '], fromNow(-MINUTE));
  const resumed = async () => (await student.get(`/activities/${quiz.id}`)).submission.answers;
  assert.deepEqual(await resumed(), inOrder(quiz, [0, [0, 1], 'Growth']));

  await save([null, [], ' ']);
  assert.deepEqual(await resumed(), {});
});

test('work on a second device loses nothing that was written on the first', async () => {
  const { student, quiz } = await homework({ questions: MIXED_QUESTIONS });
  const essay = (text) => inOrder(quiz, [undefined, undefined, text]);
  await saveAnswers(student, quiz, essay('To gr'));
  const finishedOfflineAt = fromNow(MINUTE);
  await advance(2 * MINUTE);
  await saveAnswers(student, quiz, inOrder(quiz, [1, [0]]));
  await saveAnswers(student, quiz, essay('To grow and to heal'), finishedOfflineAt);

  const { answers } = await submitAnswers(student, quiz, inOrder(quiz, [0, null]));
  assert.deepEqual(answers, inOrder(quiz, [0, undefined, 'To grow and to heal']));
});

test('answers that do not fit are refused, and what was saved stays', async () => {
  const { student, quiz, stored } = await homework({ questions: MIXED_QUESTIONS });
  await saveAnswers(student, quiz, inOrder(quiz, [0]));
  const misfits = [[3], [[0, 1]], ['0'], [0, 1], [0, [7]], [0, [], 5], [0, [], 'x'.repeat(3001)]];
  misfits.push([0, Array(2001).fill(0)]);
  const others = [{ other: 1 }, [0], 'text', inOrder(quiz, [0, [], '', { fileUrl: 'cell.png' }])];

  for (const answers of [...misfits.map((values) => inOrder(quiz, values)), ...others]) {
    await assert.rejects(submitAnswers(student, quiz, answers), { status: 400 });
  }
  const { state, answers } = await stored();
  assert.deepEqual([state, answers], ['in_progress', inOrder(quiz, [0])]);
});

const ENDINGS = {
  'its time limit': [() => ({ timeLimitMin: 5, dueAt: fromNow(HOUR) }), () => advance(5 * MINUTE)],
  'the due time': [() => ({ timeLimitMin: 5, dueAt: fromNow(MINUTE) }), () => advance(MINUTE)],
  'a close by staff': [() => ({}), ({ instructor, quiz }) => closeActivity(instructor, quiz)],
};

for (const [ending, [details, reachEnd]] of Object.entries(ENDINGS)) {
  async function atTheEnd() {
    const work = await homework(details());
    await work.save(3);
    await reachEnd(work);
    return work;
  }

  test(`after ${ending}, a submit within the grace is on time`, async () => {
    const { submit, stored } = await atTheEnd();
    await advance(GRACE_MS / 2);
    assert.equal((await submit(7)).flagged, false);
    assert.deepEqual(outcomeOf(await stored()), { points: 7, automatic: false, flags: [null] });
  });

  test(`after ${ending} and the grace, saved answers count and later ones are flagged`, async () => {
    const { save, submit, stored } = await atTheEnd();
    await advance(GRACE_MS + SECOND);
    assert.deepEqual(outcomeOf(await stored()), { points: 3, automatic: true, flags: [null] });

    await assert.rejects(save(9), { status: 409 });
    assert.equal((await submit(9)).flagged, true);
    const flags = [null, 'late'];
    assert.deepEqual(outcomeOf(await stored()), { points: 3, automatic: true, flags });
  });
}

test('first answers that are saved during the grace are submitted when it ends', async () => {
  const { instructor, quiz, save, stored } = await homework();
  await closeActivity(instructor, quiz);
  await advance(GRACE_MS / 3);
  await save(6);
  await advance(GRACE_MS);
  assert.deepEqual(outcomeOf(await stored()), { points: 6, automatic: true, flags: [null] });
});

test('a tap within the limit that arrives later replaces the automatic submit', async () => {
  const { save, submit, stored } = await homework({ timeLimitMin: 5 });
  await save(3);
  const tappedAt = fromNow(4 * MINUTE);
  await advance(HOUR);
  const own = await submit(8, tappedAt);

  assert.deepEqual([own.submittedAt, own.late, own.flagged], [tappedAt.toJSON(), false, false]);
  const submission = await stored();
  assert.deepEqual(outcomeOf(submission), { points: 8, automatic: false, flags: [null, null] });
  assert.ok(new Date(submission.receivedAt) - tappedAt >= 56 * MINUTE);
});

test('a tap time from before the start or the last change, or from the future, does not count', async () => {
  for (const tapMinute of [-1, 1, 600]) {
    const { start, save, submit, stored } = await homework({ timeLimitMin: 5 });
    await start();
    const tappedAt = fromNow(tapMinute * MINUTE);
    await advance(2 * MINUTE);
    if (tapMinute > 0) await save(0);
    await advance(10 * MINUTE);
    await submit(10, tappedAt);
    const flags = [null, 'late'];
    assert.deepEqual(outcomeOf(await stored()), { points: 0, automatic: true, flags });
  }
});

test('a submit queued on one device does not end work that went on at another', async () => {
  const { start, save, submit, stored } = await homework({ timeLimitMin: 30 });
  await start();
  const tappedAt = fromNow(MINUTE);
  await advance(2 * MINUTE);
  await save(6);
  assert.equal((await submit(2, tappedAt)).state, 'in_progress');

  await submit(9);
  const flags = ['outdated', null];
  assert.deepEqual(outcomeOf(await stored()), { points: 9, automatic: false, flags });
});

test('a submit sent many times is stored once, and a different one never replaces it', async () => {
  const { instructor, quiz, submit, stored } = await homework();
  const tappedAt = clock.now();
  await Promise.all([1, 2, 3, 4].map(() => submit(7, tappedAt)));
  const first = await stored();
  assert.deepEqual(outcomeOf(first), { points: 7, automatic: false, flags: [null] });

  await Promise.all([submit(10), submit(10)]);
  await releaseGrades(instructor, quiz);
  await submit(7, tappedAt);
  const last = await stored();
  assert.deepEqual(outcomeOf(last), { points: 7, automatic: false, flags: [null, 'repeated'] });
  assert.deepEqual(last.versions[0], first.versions[0]);
});

test('one student cannot store versions without end', async () => {
  const { student, quiz } = await homework({ questions: [MIXED_QUESTIONS[2]] });
  const submit = (text) => submitAnswers(student, quiz, inOrder(quiz, [text]));
  for (let count = 1; count <= 20; count++) await submit(`Version ${count}`);
  await assert.rejects(submit('One more'), /at most 20 times/);
  await submit('Version 20');
});

test('homework closes when due; a first answer after that is stored late, with no grade', async () => {
  const { submit, stored, state } = await homework({ dueAt: fromNow(HOUR) });
  await advance(59 * MINUTE);
  assert.equal(await state(), 'launched');
  await advance(2 * MINUTE);
  assert.deepEqual([await state(), await stored()], ['closed', null]);

  assert.equal((await submit(7)).late, true);
  const { autoScore, points, versions } = await stored();
  assert.deepEqual([autoScore, points, versions[0].flag], [7, null, 'late']);
});

test('timed homework stays open, and an attempt begun days later still runs out', async () => {
  const { save, stored, state } = await homework({ timeLimitMin: 5 });
  await advance(48 * HOUR);
  await advance(2 * MINUTE);
  await save(4);
  await advance(5 * MINUTE);
  assert.equal((await stored()).state, 'in_progress');
  await advance(GRACE_MS + SECOND);
  assert.deepEqual([(await stored()).points, await state()], [4, 'launched']);
});

test('in class, a timed activity closes after its limit, once started attempts are over', async () => {
  const lesson = await school.openClass({ students: 2 });
  const [slow, quick] = lesson.students;
  const launch = () => launchQuiz(lesson, { timeLimitMin: 5 });
  const quizzes = [await launch(), await launch(), await launch()];
  const [, runOut, handedIn] = quizzes;
  const stateOf = async ({ id }) => (await lesson.instructor.get(`/activities/${id}`)).state;
  const states = () => Promise.all(quizzes.map(stateOf));

  await advance(3 * MINUTE);
  await Promise.all([startAttempt(slow, runOut), startAttempt(quick, handedIn)]);
  assert.deepEqual(await states(), ['launched', 'launched', 'launched']);
  await advance(3 * MINUTE);
  assert.deepEqual(await states(), ['closed', 'launched', 'launched']);
  await submitAnswers(quick, handedIn, answersTo(handedIn));
  await advance(5 * SECOND);
  assert.deepEqual(await states(), ['closed', 'launched', 'closed']);
  await advance(3 * MINUTE);
  assert.deepEqual(await states(), ['closed', 'closed', 'closed']);
});

test('release ends the grace, and even an on-time tap is flagged after it', async () => {
  const { instructor, quiz, save, submit, stored } = await homework();
  await save(3);
  const tappedAt = clock.now();
  await releaseGrades(instructor, quiz);

  await assert.rejects(save(10), { status: 409 });
  await submit(10, tappedAt);
  const flags = [null, 'after_grading'];
  assert.deepEqual(outcomeOf(await stored()), { points: 3, automatic: true, flags });
});
