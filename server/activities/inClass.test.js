import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACTIVITY_EVENTS } from '#rules/activities.js';
import { MINUTE } from '#rules/limits.js';
import { roomsBehind } from '#rules/progress.js';

import {
  answerQuiz,
  answersTo,
  closeActivity,
  launchQuiz,
  saveAnswers,
  startAttempt,
  submissionOf,
  submitAnswers,
} from '../../simulation/activities.js';
import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { inOrder, MIXED_QUESTIONS } from '../../testing/activities.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, clock, advance, addServer } = await serveForTests({ sharedDatabase: true });
const sibling = await addServer();

/** Four rooms of two, with a quiz sent to the first and the third. */
async function quizInTwoRooms() {
  const lesson = await school.openClass({ students: 8 });
  const { instructor, students } = lesson;
  const pairs = [0, 2, 4, 6].map((first) => students.slice(first, first + 2));
  const rooms = await openRooms(instructor, pairs);
  const launched = students.map((student) => heardBy(student, ACTIVITY_EVENTS.launched));
  const reports = heardBy(instructor, ACTIVITY_EVENTS.progress);
  const quiz = await launchQuiz(lesson, { roomIds: [rooms[0].id, rooms[2].id] });

  const countsIn = (progress) =>
    rooms.map(({ id }) => {
      const room = progress.rooms.find((each) => each.roomId === id);
      return room ? `${room.submitted}+${room.working}/${room.assigned}` : '';
    });
  return {
    ...lesson,
    rooms,
    quiz,
    reports,
    timesHeard: () => launched.map((payloads) => payloads.length),
    /** Waits for each room to show "submitted+working/assigned". */
    shows: (expected) => eventually(() => assert.deepEqual(countsIn(reports.at(-1)), expected)),
  };
}

test('an activity sent to two of four rooms reaches only them, and staff see its progress', async () => {
  const { instructor, students, rooms, quiz, reports, timesHeard, shows } = await quizInTwoRooms();
  await shows(['0+0/2', '', '0+0/2', '']);
  await eventually(() => assert.deepEqual(timesHeard(), [1, 1, 0, 0, 1, 1, 0, 0]));
  await assert.rejects(students[2].get(`/activities/${quiz.id}`), { status: 404 });
  await assert.rejects(answerQuiz(students[2], quiz), { status: 404 });
  assert.deepEqual((await students[2].snapshot()).activities, []);

  await answerQuiz(students[0], quiz);
  await answerQuiz(students[1].otherDevice(sibling.origin), quiz);
  await saveAnswers(students[4], quiz, inOrder(quiz, [0, 1, 2]));
  await shows(['2+0/2', '', '0+1/2', '']);
  assert.equal(reports.at(-1).rooms.find((room) => room.working).answered, 3);
  assert.deepEqual(roomsBehind(reports.at(-1)), [rooms[2].id]);
  assert.deepEqual((await instructor.snapshot()).activities, [reports.at(-1)]);
});

test('a student who moves in gets an open activity, and one who moves out keeps it', async () => {
  const { instructor, course, students, rooms, quiz, timesHeard, shows } = await quizInTwoRooms();
  await moveToRoom(instructor, [students[2], students[4]], rooms[0]);
  await moveToRoom(instructor, [students[0]], rooms[3]);
  await answerQuiz(students[0], quiz);
  await shows(['0+0/3', '', '0+0/1', '1+0/1']);

  await instructor.request('DELETE', `/courses/${course.id}/members/${students[1].id}`);
  await shows(['0+0/2', '', '0+0/1', '1+0/1']);
  await closeActivity(instructor, quiz);
  await moveToRoom(instructor, [students[3]], rooms[0]);
  await assert.rejects(students[3].get(`/activities/${quiz.id}`), { status: 404 });
  assert.deepEqual(timesHeard(), [1, 1, 1, 0, 1, 1, 0, 0]);
});

test('guests and visitors in the class get no activities', async () => {
  const lesson = await school.openClass();
  const guest = await school.letIn(lesson, await school.guest('Gus'));
  const visitor = await school.letIn(lesson, await school.signUp('Vera'));
  const quiz = await launchQuiz(lesson);

  await assert.rejects(answerQuiz(guest, quiz), { code: 'unverified' });
  await assert.rejects(answerQuiz(visitor, quiz), { code: 'forbidden' });
  for (const person of [guest, visitor]) assert.deepEqual((await person.snapshot()).activities, []);
});

test("staff see a poll's tally of submitted answers", async () => {
  const lesson = await school.openClass({ students: 3 });
  const [first, second, third] = lesson.students;
  const reports = heardBy(lesson.instructor, ACTIVITY_EVENTS.progress);
  const poll = await launchQuiz(lesson, { type: 'poll', questions: MIXED_QUESTIONS });
  await submitAnswers(first, poll, inOrder(poll, [0, [0, 2], 'To grow']));
  await saveAnswers(third, poll, inOrder(poll, [1]));
  await submitAnswers(second, poll, inOrder(poll, [0, [2]]));

  await eventually(() => assert.equal(reports.at(-1).submitted, 2));
  const { tally } = reports.at(-1);
  const votes = tally.map(({ options }) => options.map((option) => option.votes));
  assert.deepEqual(votes, [[2, 0, 0], [1, 0, 2], [], []]);
  assert.deepEqual(tally[2].texts, ['To grow']);
  const { state, autoScore, points } = await submissionOf(lesson.instructor, poll, first);
  assert.deepEqual([state, autoScore, points], ['submitted', 0, null]);
});

test('a class that submits at once through two servers is all stored, and reported in batches', async () => {
  const lesson = await school.openClass({ students: 60 });
  const reports = heardBy(lesson.instructor, ACTIVITY_EVENTS.progress);
  const quiz = await launchQuiz(lesson);
  const rightOf = new Map(lesson.students.map((student, index) => [student.id, index % 11]));
  const devices = lesson.students.flatMap((each) => [each, each.otherDevice(sibling.origin)]);
  await Promise.all(
    devices.map((device) => submitAnswers(device, quiz, answersTo(quiz, rightOf.get(device.id)))),
  );

  const rows = await lesson.instructor.get(`/activities/${quiz.id}/submissions`);
  assert.deepEqual(new Map(rows.map((row) => [row.userId, row.points])), rightOf);
  assert.ok(rows.every((row) => !row.flagged));
  await eventually(() => assert.equal(reports.at(-1).submitted, 60));
  assert.ok(reports.length < 60);
});

test('a submission is a response of the class in which it was made, whenever it arrives', async () => {
  const lesson = await school.openClass({ students: 3 });
  const { instructor, session, students } = lesson;
  const quiz = await launchQuiz(lesson, { timeLimitMin: 30 });
  const blank = await launchQuiz(lesson, { timeLimitMin: 1 });
  await Promise.all(students.map((student) => startAttempt(student, quiz)));
  await startAttempt(students[0], blank);
  await advance(2 * MINUTE);

  const tappedAt = clock.now();
  await answerQuiz(students[0], quiz);
  await instructor.post(`/sessions/${session.id}/end`);
  await advance(MINUTE);
  await submitAnswers(students[1], quiz, answersTo(quiz), tappedAt);
  await answerQuiz(students[2], quiz);

  const classOf = async (student, activity = quiz) =>
    (await submissionOf(instructor, activity, student)).sessionId;
  const classes = await Promise.all(students.map((student) => classOf(student)));
  assert.deepEqual(classes, [session.id, session.id, null]);
  assert.equal(await classOf(students[0], blank), null);
});
