import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';

import { moveToRoom } from '../../simulation/breakouts.js';
import { classInRooms } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';

const { school, advance, mailbox } = await serveForTests();

async function chatReadBy(person, room) {
  const { messages } = await person.get(`/sessions/${person.sessionId}/chat?roomId=${room.id}`);
  return messages.map((message) => message.body);
}

test('someone moved out of a room reads its chat only up to then, unless they return', async () => {
  const { instructor, ada, ben, rooms } = await classInRooms(school);
  await moveToRoom(instructor, [ben], rooms[0]);
  await ada.say('With Ben');
  await moveToRoom(instructor, [ben], rooms[1]);
  await ada.say('Without Ben');
  await moveToRoom(instructor, [ben], null);
  assert.deepEqual(await chatReadBy(ben, rooms[0]), ['With Ben']);

  await moveToRoom(instructor, [ben], rooms[0]);
  await moveToRoom(instructor, [ada], rooms[1]);
  await ben.say('Without Ada');
  await instructor.send(BREAKOUT_EVENTS.close);
  await advance(CLOSING_COUNTDOWN_MS);
  assert.deepEqual(await chatReadBy(ada, rooms[0]), ['With Ben', 'Without Ben']);
  assert.deepEqual(await chatReadBy(ben, rooms[0]), ['With Ben', 'Without Ben', 'Without Ada']);
});

test('neither verifying nor being let in again opens the chat of a room that was left', async () => {
  const live = await classInRooms(school);
  const { instructor, ada, ben, rooms } = live;
  const guest = await school.letIn(live, await school.guest('Gus'));
  await moveToRoom(instructor, [guest, ben], rooms[0]);
  await ada.say('Together');
  await moveToRoom(instructor, [guest], rooms[1]);
  await instructor.send(CLASS_EVENTS.deny, { userIds: [ben.id] });
  await ada.say('Alone');

  await guest.verify('gus@school.example', mailbox.readCode);
  await instructor.send(CLASS_EVENTS.admit, { userIds: [ben.id] });
  for (const person of [guest, ben]) {
    assert.deepEqual(await chatReadBy(person, rooms[0]), ['Together']);
  }
});

test('a message that was on its way as its writer moved is not said in the new room', async () => {
  const { instructor, ada, rooms } = await classInRooms(school);
  await moveToRoom(instructor, [ada], null);
  const message = { clientId: randomUUID(), roomId: rooms[0].id, body: 'Just between us' };
  await assert.rejects(ada.send(CLASS_EVENTS.chat, message), { status: 409 });
  assert.deepEqual((await instructor.snapshot()).chat.messages, []);
});
