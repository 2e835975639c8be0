import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';

import { openRooms } from '../../simulation/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';
import { openConnections } from './connections.js';
import { heartbeat } from './presence.js';

const { school, db, services, clock, advance } = await serveForTests();

const idsOf = (people) => people.map((person) => person.userId ?? person.id).sort();
const mentionedIn = (batches) => batches.flatMap(({ people, gone }) => [...idsOf(people), ...gone]);
const serverSocketOf = (person) => services.io.sockets.sockets.get(person.socket.id);
const leavesOf = (person) =>
  db.rows(`select at from presence_events where user_id = $1 and kind = 'leave'`, [person.id]);

/** Has `person` raise a hand, and waits until the batch that says so has reached `heard`. */
async function raiseHandUntilHeard(person, heard) {
  await person.send(CLASS_EVENTS.raiseHand);
  const isUp = ({ userId, handRaisedAt }) => userId === person.id && handRaisedAt;
  await eventually(() => assert.ok(heard.some(({ people }) => people.some(isUp))));
}

test('changes travel together, and name only those who changed', async () => {
  const { instructor, students } = await school.openClass({ students: 8 });
  const [watcher, ...raisers] = students.slice(0, 4);
  const heard = heardBy(watcher, CLASS_EVENTS.presenceChanged);
  for (const raiser of raisers) await raiseHandUntilHeard(raiser, heard);

  heard.length = 0;
  await instructor.send(CLASS_EVENTS.lowerHands);
  await eventually(() => assert.equal(heard.length, 1));
  assert.deepEqual(mentionedIn(heard), idsOf(raisers));
});

test('students hear of their own room only, and staff of every room', async () => {
  const { instructor, students } = await school.openClass({ students: 3 });
  const [watcher, neighbour, elsewhere] = students;
  const entered = heardBy(watcher, CLASS_EVENTS.roomEntered);
  await openRooms(instructor, [[watcher, neighbour], [elsewhere]]);
  await eventually(() => assert.deepEqual(idsOf(entered[0].people), idsOf([watcher, neighbour])));

  const heard = heardBy(watcher, CLASS_EVENTS.presenceChanged);
  const chat = heardBy(watcher, CLASS_EVENTS.chat);
  await raiseHandUntilHeard(elsewhere, heardBy(instructor, CLASS_EVENTS.presenceChanged));
  await elsewhere.say('Only for room 2');
  await raiseHandUntilHeard(neighbour, heard);
  assert.deepEqual(mentionedIn(heard), [neighbour.id]);
  assert.deepEqual(chat, []);
  assert.deepEqual(idsOf((await watcher.snapshot()).people), idsOf([watcher, neighbour]));
});

test('someone on two devices stays present until both have gone', async () => {
  const { session, instructor, students } = await school.openClass({ students: 1 });
  const [phone, laptop] = [students[0], students[0].otherDevice()];
  await laptop.enter(session.id);
  await laptop.send(CLASS_EVENTS.raiseHand);
  await phone.send(CLASS_EVENTS.leave);
  const { people } = await instructor.snapshot();
  assert.deepEqual(idsOf(people.filter((person) => person.handRaisedAt)), [phone.id]);

  const heard = heardBy(instructor, CLASS_EVENTS.presenceChanged);
  laptop.drop();
  await eventually(() => assert.deepEqual(heard.at(-1).gone, [phone.id]));
});

test('a silent drop is dated from its last heartbeat', async () => {
  const [student] = (await school.openClass({ students: 1 })).students;
  const socket = serverSocketOf(student);
  await advance(40 * SECOND);
  const pingedAt = clock.now();
  socket.conn.sendPacket('ping');
  await eventually(() => assert.ok(socket.data.stay.heardAt >= pingedAt));
  const answeredBy = clock.now();

  // This is what Engine.IO calls when a ping goes unanswered, here without the wait.
  clock.advance(25 * SECOND);
  socket.conn.onClose('ping timeout');
  const at = await eventually(async () => (await leavesOf(student))[0].at);
  assert.ok(at >= pingedAt && at <= answeredBy);
});

test("a dead server's connections are closed once, as of when they were last heard", async () => {
  const { session, instructor, students } = await school.openClass({ students: 1 });
  const [student] = students;
  const heardAt = clock.now();
  const [orphanId] = await openConnections(db, session.id, [{ userId: student.id, at: heardAt }]);
  await advance(30 * SECOND);
  await student.send(CLASS_EVENTS.leave);
  await heartbeat(services);
  assert.deepEqual(idsOf((await instructor.snapshot()).people), idsOf([instructor, student]));

  const heard = heardBy(instructor, CLASS_EVENTS.presenceChanged);
  await db.row(`update connections set lease_until = now() where id = $1`, [orphanId]);
  // Nothing is swept in a database's first seconds.
  await db.row(`select pg_sleep_until(pg_postmaster_start_time() + interval '20 seconds')`);
  await Promise.all([heartbeat(services), heartbeat(services)]);
  await eventually(() => assert.deepEqual(heard.at(-1).gone, [student.id]));
  assert.deepEqual(
    await db.rows(`select at from presence_events where connection_id = $1 and kind = 'leave'`, [
      orphanId,
    ]),
    [{ at: heardAt }],
  );
  assert.deepEqual(await leavesOf(instructor), []);
});

test('a socket that another server swept is made to reconnect', async () => {
  const { instructor, students } = await school.openClass({ students: 1 });
  await db.row('delete from connections where user_id = $1', [students[0].id]);
  await heartbeat(services);
  await eventually(() => assert.equal(students[0].socket.connected, false));
  assert.equal(instructor.socket.connected, true);
});

test('only a newcomer who would walk straight in can pause at the door', async () => {
  const live = await school.openClass({ students: 1 });
  const [early, late] = await school.enrol(live.course, 2);
  async function statusAfterPausing(person) {
    person.sessionId = live.session.id;
    await person.connect();
    const { atDoor } = await person.send(CLASS_EVENTS.join, { pauseAtDoor: true });
    const { me } = await person.snapshot();
    return atDoor && !me ? 'at the door' : me.status;
  }
  assert.equal(await statusAfterPausing(await school.appoint(live, 'Tam', 'ta')), 'at the door');
  assert.equal(await statusAfterPausing(early), 'waiting');
  await live.instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  assert.equal(await statusAfterPausing(late), 'at the door');
  assert.equal(await statusAfterPausing(live.students[0]), 'admitted');
  assert.equal(await statusAfterPausing(await school.signUp('Visitor')), 'waiting');
});

test('students who come at once on two devices each have one seat, kept by either device', async () => {
  const { course, session, instructor } = await school.openClass();
  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  const phones = await school.enrol(course, 12);
  const devices = phones.flatMap((phone) => [phone, phone.otherDevice()]);
  await Promise.all(devices.map((device) => device.connect()));
  await Promise.all(devices.map((device) => device.enter(session.id)));

  const presentIds = async () => (await instructor.snapshot()).people.map(({ userId }) => userId);
  await Promise.all([...phones, devices[1]].map((device) => device.send(CLASS_EVENTS.leave)));
  const staying = [instructor, ...phones.slice(1)].map(({ id }) => id);
  assert.deepEqual((await presentIds()).sort(), staying.sort());
});
