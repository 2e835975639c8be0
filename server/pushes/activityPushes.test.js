import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deliveredText, PUSH_EVENTS } from '#rules/pushes.js';

import { closeActivity, launchQuiz, startAttempt } from '../../simulation/activities.js';
import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { acknowledge, watchReceipts } from '../../simulation/pushes.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school } = await serveForTests();

test('an activity is pushed, with receipts, to just those in its rooms who can answer it', async () => {
  const live = await school.openClass({ students: ['Ada', 'Ben', 'Cy'] });
  const { instructor, students } = live;
  const [ada, ben, cy] = students;
  const visitor = await school.letIn(live, await school.signUp('Vic'));
  const rooms = await openRooms(instructor, [
    [ada, visitor],
    [ben, cy],
  ]);
  const receiptsOf = watchReceipts(instructor);
  const heard = heardBy(ada, PUSH_EVENTS.push);

  const quiz = await launchQuiz(live, { roomIds: [rooms[0].id] });
  await eventually(() => assert.equal(heard.length, 1));
  const [push] = heard;
  assert.deepEqual([push.kind, push.body, push.activityId], ['activity', quiz.title, quiz.id]);
  await acknowledge(ada, [push]);

  await moveToRoom(instructor, [ben], rooms[0]);
  await startAttempt(ben, quiz);
  await closeActivity(instructor, quiz);
  await moveToRoom(instructor, [cy], rooms[0]);

  const countFor = async (person) => (await person.snapshot()).pushes.length;
  assert.deepEqual(await Promise.all([ada, ben, cy, visitor].map(countFor)), [1, 1, 0, 0]);
  await eventually(() => {
    const [room] = receiptsOf(push);
    assert.deepEqual([deliveredText(room), room.missing], ['Delivered 1 of 2', ['Ben']]);
  });
});
