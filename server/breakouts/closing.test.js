import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { HOUR, MINUTE, SECOND } from '#rules/limits.js';

import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { classInRooms, monitorOf, roomIdOf, untilOffline } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, advance, clock, addServer, db } = await serveForTests({ sharedDatabase: true });

const roomsListedFor = async (person) =>
  (await person.get(`/sessions/${person.sessionId}/breakouts`)).rooms;
const statesSeenBy = async (person) => (await roomsListedFor(person)).map((room) => room.state);
const roundOf = async (person) => (await monitorOf(person)).round;

test('closing tells every room one deadline, which brings back the offline too', async () => {
  const { instructor, assistant, ada, ben, rooms } = await classInRooms(school);
  const told = [ada, ben, assistant].map((person) => heardBy(person, BREAKOUT_EVENTS.close));
  const earliest = +clock.now() + CLOSING_COUNTDOWN_MS;
  const [first, second] = await Promise.all(
    [instructor, assistant].map((staff) => staff.send(BREAKOUT_EVENTS.close)),
  );
  const deadline = new Date(first.deadline);
  assert.ok(deadline >= earliest && deadline <= +clock.now() + CLOSING_COUNTDOWN_MS);
  assert.deepEqual(second, first);
  await eventually(() => told.forEach((heard) => assert.deepEqual(heard, [first])));

  await untilOffline(instructor, ben);
  await advance(30 * SECOND);
  assert.equal(await roomIdOf(ada), rooms[0].id);
  assert.deepEqual(await statesSeenBy(instructor), ['closing', 'closing']);
  await advance(30 * SECOND);
  assert.deepEqual(await statesSeenBy(instructor), ['closed', 'closed']);
  await ben.enter();
  assert.deepEqual(
    [await roomIdOf(ada), await roomIdOf(ben), await roundOf(ben)],
    [null, null, null],
  );
  await assert.rejects(moveToRoom(instructor, [ada], rooms[0]), /not open/);
  await assert.rejects(instructor.send(BREAKOUT_EVENTS.keepOpen), /No breakout rooms are open/);
});

test('cancelling a countdown keeps the rooms, and what is left of their timer', async () => {
  const { instructor, assistant, ada } = await classInRooms(school, { timerMin: 10 });
  const before = await roundOf(ada);
  await instructor.send(BREAKOUT_EVENTS.close);
  await assistant.send(BREAKOUT_EVENTS.keepOpen);
  await advance(5 * MINUTE);
  assert.deepEqual(await roundOf(ada), before);

  await advance(5 * MINUTE);
  assert.deepEqual(await statesSeenBy(ada), ['closing']);
  await assistant.send(BREAKOUT_EVENTS.keepOpen);
  await advance(20 * MINUTE);
  assert.deepEqual(await roundOf(ada), { ...before, timerEndsAt: null });
});

test('a timer can be extended, stopped and started, and ends in the countdown', async () => {
  const { instructor, ada } = await classInRooms(school, { timerMin: 5 });
  const addTime = (minutes) => instructor.send(BREAKOUT_EVENTS.addTime, { minutes });
  await addTime(2);
  const { openedAt, timerEndsAt } = await roundOf(ada);
  assert.equal(new Date(timerEndsAt) - new Date(openedAt), 7 * MINUTE);
  await assert.rejects(addTime(180), /at most 180 minutes/);

  await instructor.send(BREAKOUT_EVENTS.stopTimer);
  await advance(10 * MINUTE);
  assert.deepEqual(await statesSeenBy(ada), ['open']);
  await addTime(1);
  await advance(MINUTE);
  assert.deepEqual(await statesSeenBy(ada), ['closing']);
  await advance(CLOSING_COUNTDOWN_MS);
  assert.equal(await roomIdOf(ada), null);
});

test('ending the class closes its rooms and leaves no deadline behind', async () => {
  const { instructor, session } = await classInRooms(school, { timerMin: 5 });
  await instructor.post(`/sessions/${session.id}/end`);
  assert.deepEqual(await statesSeenBy(instructor), ['closed', 'closed']);
  const left = `select kind from deadlines where subject_id = $1 and kind like 'breakouts:%'`;
  assert.deepEqual(await db.rows(left, [session.id]), []);
});

test('afterwards people can read the rooms that they were in, and staff all of them', async () => {
  const { instructor, assistant, ada, ben, rooms, session } = await classInRooms(school);
  await ada.say('Mitochondria');
  await instructor.send(BREAKOUT_EVENTS.close);
  await advance(HOUR);
  await openRooms(instructor, [[], [ada]]);
  await instructor.post(`/sessions/${session.id}/end`);

  const names = async (person) => (await roomsListedFor(person)).map((room) => room.name);
  assert.deepEqual(await names(ada), ['Room 2', 'Room 1']);
  assert.deepEqual(await names(ben), ['Room 2']);
  assert.deepEqual(await names(assistant), ['Room 1', 'Room 2', 'Room 1', 'Room 2']);
  const chat = `/sessions/${session.id}/chat?roomId=${rooms[0].id}`;
  assert.equal((await ada.get(chat)).messages[0].body, 'Mitochondria');
  await assert.rejects(ben.get(chat), { status: 403 });
});

test('a server that starts during a round picks it up, and follows its sibling', async () => {
  const { instructor, assistant, ada, session } = await classInRooms(school);
  await ada.say('Before');
  await ada.send(BREAKOUT_EVENTS.askHelp);
  const { origin } = await addServer();
  const [farStaff, farStudent] = [assistant, ada].map((person) => person.otherDevice(origin));
  assert.deepEqual((await farStaff.enter(session.id)).breakouts, await monitorOf(instructor));
  await farStudent.enter(session.id);
  const [toStaff, toStudent] = [farStaff, farStudent].map((person) =>
    heardBy(person, BREAKOUT_EVENTS.update),
  );

  await ada.say('After');
  await eventually(() => assert.equal(toStaff.at(-1).rooms[0].chatLine.body, 'After'));
  const { deadline } = await instructor.send(BREAKOUT_EVENTS.close);
  await eventually(() => assert.equal(toStudent.at(-1).round.closesAt, deadline));
  await advance(CLOSING_COUNTDOWN_MS);
  await eventually(() =>
    [toStaff, toStudent].forEach((heard) => assert.equal(heard.at(-1).round, null)),
  );
});
