import assert from 'node:assert/strict';
import { test } from 'node:test';

import { helpQueue } from '#rules/attention.js';
import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS, HELP_RATE } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';

import { moveToRoom } from '../../simulation/breakouts.js';
import { classInRooms, monitorOf, roomIdOf, untilOffline } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, advance } = await serveForTests();
const { askHelp, withdrawHelp, takeHelp, resolveHelp, lookIn, update } = BREAKOUT_EVENTS;

const askersSeenBy = async (staff) =>
  helpQueue((await monitorOf(staff)).rooms).map((room) => room.help.askedBy);
const helperSeenBy = async (student) => (await monitorOf(student)).rooms[0].help.takenBy?.userId;
const untilWatchedBy = (heard, names) =>
  eventually(() =>
    assert.deepEqual(
      heard.at(-1).rooms[0].watchers.map(({ name }) => name),
      names,
    ),
  );

test('asking again keeps a place in the queue; withdrawing or resolving gives it up', async () => {
  const { instructor, assistant, ada, ben, rooms } = await classInRooms(school);
  for (const student of [ben, ada, ben]) {
    await student.send(askHelp);
    await advance(SECOND);
  }
  assert.deepEqual(await askersSeenBy(assistant), ['Ben', 'Ada']);
  await ben.send(withdrawHelp);
  await ben.send(askHelp);
  assert.deepEqual(await askersSeenBy(instructor), ['Ada', 'Ben']);

  await assert.rejects(ben.send(resolveHelp, { roomId: rooms[0].id }), { status: 403 });
  await assistant.send(resolveHelp, { roomId: rooms[0].id });
  assert.deepEqual(await askersSeenBy(instructor), ['Ben']);
  await assert.rejects(instructor.send(takeHelp, { roomId: rooms[0].id }), /no longer needs help/);
});

test('help cannot be asked from the main room, or in a flood', async () => {
  const { instructor, ada, ben } = await classInRooms(school);
  await moveToRoom(instructor, [ben], null);
  await assert.rejects(ben.send(askHelp), /not in a breakout room/);
  for (let count = 0; count < HELP_RATE.points; count++) await ada.send(askHelp);
  await assert.rejects(ada.send(askHelp), { status: 429 });
});

test('when two staff take a request together, one goes and the other is told who', async () => {
  const { instructor, assistant, ada, rooms } = await classInRooms(school);
  await ada.send(askHelp);
  const staff = [instructor, assistant];
  const outcomes = await Promise.allSettled(
    staff.map((person) => person.send(takeHelp, { roomId: rooms[0].id })),
  );
  const [winner, loser] = outcomes[0].reason ? staff.toReversed() : staff;
  const { message } = outcomes.find((outcome) => outcome.reason).reason;
  assert.equal(message, `${winner.user.displayName} is already helping Room 1.`);
  assert.deepEqual([await roomIdOf(winner), await roomIdOf(loser)], [rooms[0].id, null]);
  assert.equal(await helperSeenBy(ada), winner.id);
});

test('joining a room takes its request; leaving or dropping puts it back', async () => {
  const { instructor, assistant, ada, rooms } = await classInRooms(school);
  await ada.send(askHelp);
  await moveToRoom(assistant, [assistant], rooms[0]);
  await moveToRoom(instructor, [instructor], rooms[0]);
  assert.equal(await helperSeenBy(ada), assistant.id);
  await moveToRoom(assistant, [assistant], null);
  assert.equal(await helperSeenBy(ada), instructor.id);
  await moveToRoom(instructor, [instructor], rooms[1]);
  assert.equal(await helperSeenBy(ada), undefined);

  await assistant.send(takeHelp, { roomId: rooms[0].id });
  const heard = heardBy(ada, update);
  assistant.drop();
  await eventually(() => assert.equal(heard.at(-1).rooms[0].help.takenBy, null));
  await instructor.send(takeHelp, { roomId: rooms[0].id });
  assert.equal(await helperSeenBy(ada), instructor.id);
});

test('looking in mutes the watcher and is told to the room, and to whoever enters it', async () => {
  const { instructor, assistant, ada, ben, rooms } = await classInRooms(school);
  const [toAda, toBen] = [ada, ben].map((student) => heardBy(student, update));
  await assistant.send(CLASS_EVENTS.setMedia, { micOn: true });
  await assistant.send(lookIn, { roomId: rooms[0].id });
  const { me } = await assistant.snapshot();
  assert.deepEqual([me.lookingInRoomId, me.roomId, me.micOn], [rooms[0].id, undefined, undefined]);
  await untilWatchedBy(toAda, ['Tariq']);

  await moveToRoom(instructor, [ben], rooms[0]);
  await untilWatchedBy(toBen, ['Tariq']);
  await assistant.send(lookIn, { roomId: rooms[1].id });
  await untilWatchedBy(toAda, []);
  await assert.rejects(ada.send(lookIn, { roomId: rooms[1].id }), { status: 403 });
});

test('looking in ends on request, on joining, on dropping and when the rooms close', async () => {
  const { instructor, assistant, ada, rooms } = await classInRooms(school);
  const endings = [
    () => assistant.send(lookIn, { roomId: null }),
    () => moveToRoom(assistant, [assistant], rooms[1]),
    () => untilOffline(instructor, assistant).then(() => assistant.enter()),
    () => instructor.send(BREAKOUT_EVENTS.close).then(() => advance(CLOSING_COUNTDOWN_MS)),
  ];
  for (const end of endings) {
    await assistant.send(lookIn, { roomId: rooms[0].id });
    assert.equal((await monitorOf(ada)).rooms[0].watchers.length, 1);
    await end();
    assert.equal((await assistant.snapshot()).me.lookingInRoomId, undefined);
  }
});
