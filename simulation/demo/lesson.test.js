import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { combineReceipts, deliveredText } from '#rules/pushes.js';

import { MIXED_QUESTIONS } from '../../testing/activities.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';
import { launchQuiz } from '../activities.js';
import { openRooms } from '../breakouts.js';
import { sendPush, watchReceipts } from '../pushes.js';
import { stageLesson } from './lesson.js';

const server = await serveForTests();

test("the demo's students take part in a whole lesson, and come to the next", async (t) => {
  const problems = [];
  const lesson = await stageLesson(server, { speed: 40, onProblem: (one) => problems.push(one) });
  t.after(lesson.stop);
  const { instructor, course, session, quiz } = lesson;

  const [earlier] = (await instructor.get(`/courses/${course.id}/gradebook`)).sessions;
  const { students } = await instructor.get(`/sessions/${earlier.id}/attendance`);
  const exceptions = students.map((one) => one.status).filter((status) => status !== 'present');
  assert.deepEqual(exceptions, ['absent', 'late', 'late']);

  const { people, lobby } = await instructor.enter(session.id);
  const labelled = [...people, ...lobby].filter(({ name }) => name.endsWith('(simulated)'));
  assert.equal(labelled.length, 26);
  assert.deepEqual(lobby.map((one) => one.verified).sort(), [false, true, true, true, true]);

  const chat = heardBy(instructor, CLASS_EVENTS.chat);
  const presence = heardBy(instructor, CLASS_EVENTS.presenceChanged);
  await instructor.send(CLASS_EVENTS.admit, { userIds: lobby.map((one) => one.userId) });
  await eventually(() => {
    assert.ok(chat.length > 0);
    assert.ok(presence.some((batch) => batch.people.some((one) => one.handRaisedAt)));
  });

  const updates = heardBy(instructor, BREAKOUT_EVENTS.update);
  const receiptsOf = watchReceipts(instructor);
  const rooms = await openRooms(instructor, [[], [], [], []], { method: 'random' });
  const push = await sendPush(instructor, rooms, { body: 'Page 12' });
  await eventually(() => {
    assert.equal(deliveredText(combineReceipts(receiptsOf(push))), 'Delivered 24 of 24');
    assert.ok(updates.some((update) => update.rooms.some((room) => room.help)));
  });

  await instructor.post(`/activities/${quiz.id}/launch`, { sessionId: session.id });
  const unseenBefore = await launchQuiz(lesson, { questions: MIXED_QUESTIONS });
  for (const { id } of [quiz, unseenBefore]) {
    await eventually(async () => {
      const submissions = await instructor.get(`/activities/${id}/submissions`);
      assert.equal(submissions.filter((one) => one.submittedAt).length, 23);
    });
  }

  server.services.io.disconnectSockets(true);
  await eventually(() => assert.ok(instructor.socket.disconnected));
  await instructor.enter();
  await eventually(async () => {
    assert.equal(server.services.io.sockets.sockets.size, 27);
    assert.equal((await instructor.snapshot()).people.length, 27);
  });

  await instructor.post(`/sessions/${session.id}/end`);
  const next = await instructor.post(`/courses/${course.id}/sessions`, { durationMin: 60 });
  await instructor.enter(next.id);
  await eventually(async () => assert.equal((await instructor.snapshot()).lobby.length, 23));
  assert.deepEqual(problems, []);
});
