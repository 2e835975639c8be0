import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { RATES, SECOND } from '#rules/limits.js';

import { openRooms } from '../../simulation/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, db, advance } = await serveForTests();

const holderSeenBy = async (person) => (await person.snapshot()).session.podiumUserId;
const untilAlone = (person) =>
  eventually(async () => assert.equal((await person.snapshot()).people.length, 1));

async function classWithColleague() {
  const live = await school.openClass();
  const colleague = await school.appoint(live, 'Colleague', 'instructor');
  await colleague.enter(live.session.id);
  return { ...live, colleague };
}

test('when two instructors take the podium together, all agree on one holder', async () => {
  const { instructor, colleague } = await classWithColleague();
  assert.equal(await holderSeenBy(colleague), instructor.id);
  const both = [instructor, colleague];
  const told = both.map((person) => heardBy(person, CLASS_EVENTS.sessionChanged));
  await Promise.all(both.map((person) => person.send(CLASS_EVENTS.takePodium)));

  const holder = await holderSeenBy(instructor);
  await eventually(() => told.forEach((heard) => assert.equal(heard.at(-1).podiumUserId, holder)));
});

test('a dropped holder keeps the podium for 60 seconds; one who leaves gives it up', async () => {
  const { instructor, colleague } = await classWithColleague();
  instructor.drop();
  await untilAlone(colleague);
  await advance(30 * SECOND);
  assert.equal(await holderSeenBy(colleague), instructor.id);
  await advance(30 * SECOND);
  assert.equal(await holderSeenBy(colleague), colleague.id);

  await instructor.enter();
  await colleague.send(CLASS_EVENTS.leave);
  assert.equal(await holderSeenBy(instructor), instructor.id);
});

test('raising a raised hand keeps its place and counts nothing', async () => {
  const { instructor, students } = await school.openClass({ students: 2 });
  for (const student of [...students, students[0]]) await student.send(CLASS_EVENTS.raiseHand);
  const hands = () =>
    db.rows(
      `select user_id, hand_raises from seats
       where session_id = $1 and hand_raised_at is not null order by hand_raised_at`,
      [instructor.sessionId],
    );
  assert.deepEqual(
    await hands(),
    students.map((student) => ({ userId: student.id, handRaises: 1 })),
  );
  await instructor.send(CLASS_EVENTS.lowerHands, { userIds: [students[0].id] });
  assert.equal((await hands()).length, 1);
  await instructor.send(CLASS_EVENTS.lowerHands);
  assert.deepEqual(await hands(), []);
});

test('a microphone lock outlasts a rejoin and is lifted by calling on the student', async () => {
  const { instructor, students } = await school.openClass({ students: 1 });
  const [student] = students;
  const unmute = (person) => person.send(CLASS_EVENTS.setMedia, { micOn: true });
  await Promise.all([instructor, student].map(unmute));
  await instructor.send(CLASS_EVENTS.lockMics, { locked: true });
  assert.equal((await instructor.snapshot()).me.micOn, true);
  assert.equal((await student.snapshot()).me.micOn, undefined);

  await student.send(CLASS_EVENTS.leave);
  await student.enter();
  await assert.rejects(unmute(student), /locked your microphone/);
  await instructor.send(CLASS_EVENTS.callOn, { userId: student.id });
  assert.equal((await student.snapshot()).me.micOn, undefined);
  await unmute(student);
  assert.equal((await student.snapshot()).me.micOn, true);
});

test('chat stores a retried message once, pages back, and refuses a flood', async () => {
  const { session, students } = await school.openClass({ students: 8 });
  const [retrier, flooder, ...others] = students;
  const message = { clientId: randomUUID(), body: "<b>'; drop table users; --</b>\u0000" };
  const first = await retrier.send(CLASS_EVENTS.chat, message);
  assert.deepEqual(await retrier.send(CLASS_EVENTS.chat, message), first);

  const sayMany = (person, count) =>
    Promise.allSettled(Array.from({ length: count }, (_, n) => person.say(`line ${n}`)));
  const flood = await sayMany(flooder, RATES.chat.points + 5);
  assert.equal(flood.filter((sent) => sent.reason?.status === 429).length, 5);
  await Promise.all(others.map((person) => sayMany(person, 15)));

  const { chat } = await retrier.snapshot();
  const older = await retrier.get(`/sessions/${session.id}/chat?before=${chat.messages[0].id}`);
  assert.deepEqual([chat.hasOlder, chat.messages.length], [true, 100]);
  assert.deepEqual([older.hasOlder, older.messages.length], [false, 11]);
  assert.equal(older.messages[0].body, "<b>'; drop table users; --</b>");
});

test('one student at a time is called on, until the next is or they are muted', async () => {
  const { instructor, students } = await school.openClass({ students: 2 });
  const calledOn = async () =>
    (await instructor.snapshot()).people.filter((each) => each.calledOnAt).map((each) => each.name);
  for (const { id } of students) await instructor.send(CLASS_EVENTS.callOn, { userId: id });
  assert.deepEqual(await calledOn(), ['Student 2']);
  await instructor.send(CLASS_EVENTS.moderate, { userId: students[1].id, mute: true });
  assert.deepEqual(await calledOn(), []);
});

const TURN_ENDINGS = {
  'the next is called on': (staff, _, next) => staff.send(CLASS_EVENTS.callOn, { userId: next.id }),
  'they are muted': (staff, { id }) =>
    staff.send(CLASS_EVENTS.moderate, { userId: id, mute: true }),
  'everyone is muted': (staff) => staff.send(CLASS_EVENTS.muteStudents),
  'they change rooms': (staff, student, next) => openRooms(staff, [[student], [next]]),
};

for (const [ending, endTurn] of Object.entries(TURN_ENDINGS)) {
  test(`the class's lock holds a called-on student again once ${ending}`, async () => {
    const { instructor, students } = await school.openClass({ students: 2 });
    const unmute = () => students[0].send(CLASS_EVENTS.setMedia, { micOn: true });
    await instructor.send(CLASS_EVENTS.lockMics, { locked: true });
    await instructor.send(CLASS_EVENTS.callOn, { userId: students[0].id });
    await unmute();
    await endTurn(instructor, ...students);
    assert.equal((await students[0].snapshot()).me.micOn, undefined);
    await assert.rejects(unmute(), /locked your microphone/);
  });
}

test('without a lock on the class, a student talks on after their turn, free of their own lock', async () => {
  const { instructor, students } = await school.openClass({ students: 2 });
  const [first, second] = students;
  await instructor.send(CLASS_EVENTS.moderate, { userId: first.id, micLocked: true });
  await instructor.send(CLASS_EVENTS.callOn, { userId: first.id });
  await first.send(CLASS_EVENTS.setMedia, { micOn: true });
  await instructor.send(CLASS_EVENTS.callOn, { userId: second.id });
  const { me } = await first.snapshot();
  assert.deepEqual([me.micOn, me.micLock], [true, undefined]);
});

test('muting all students tells only those whose microphone was on', async () => {
  const { instructor, students } = await school.openClass({ students: 2 });
  const everyone = [instructor, ...students];
  const told = everyone.map((person) => heardBy(person, CLASS_EVENTS.switchedOff));
  await instructor.send(CLASS_EVENTS.muteStudents);
  await students[0].send(CLASS_EVENTS.setMedia, { micOn: true });
  await instructor.send(CLASS_EVENTS.muteStudents);
  await Promise.all(everyone.map((person) => person.say('Still here')));
  assert.deepEqual(told, [[], [{ source: 'mic' }], []]);
});
