import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';

import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, mailbox, db } = await serveForTests();

const statusOf = async (person) => (await person.snapshot()).me.status;

test('early arrivals are listed once, in order, across a reconnect and a second device', async () => {
  const { course, instructor, students } = await school.openCourse({ students: ['Ann', 'Bob'] });
  const session = await instructor.post(`/courses/${course.id}/sessions`, {
    startsAt: '2099-01-01T09:00Z',
    durationMin: 60,
  });
  for (const student of students) await student.enter(session.id);
  students[0].drop();
  await students[0].enter();
  await students[0].otherDevice().enter(session.id);

  await instructor.post(`/sessions/${session.id}/start`);
  const { lobby } = await instructor.enter(session.id);
  lobby.sort((a, b) => a.knockedAt.localeCompare(b.knockedAt));
  assert.deepEqual(
    lobby.map(({ name, verified, member }) => [name, verified, member]),
    [
      ['Ann', true, true],
      ['Bob', true, true],
    ],
  );
  assert.deepEqual(Object.keys(await students[0].snapshot()), ['session', 'me', 'role']);
});

test('auto-admit lets in members only, and not one who was denied', async () => {
  const { course, session, instructor } = await school.openClass();
  const [early, denied, late] = await school.enrol(course, 3);
  const outsider = await school.signUp('Outsider');
  for (const person of [early, denied]) await person.enter(session.id);
  await instructor.send(CLASS_EVENTS.deny, { userIds: [denied.id] });
  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  await denied.send(CLASS_EVENTS.leave);
  for (const person of [denied, late, outsider]) await person.enter(session.id);

  const statuses = await Promise.all([early, denied, late, outsider].map(statusOf));
  assert.deepEqual(statuses, ['admitted', 'denied', 'admitted', 'waiting']);
  await instructor.send(CLASS_EVENTS.admit, { userIds: [denied.id] });
  assert.equal(await statusOf(denied), 'admitted');
});

test('staff hear of a knock, and those in the lobby hear nothing of the class', async () => {
  const { session, instructor } = await school.openClass();
  const knocks = heardBy(instructor, CLASS_EVENTS.lobbyChanged);
  const guest = await school.guest('Gil');
  await guest.enter(session.id);
  const overheard = heardBy(guest, CLASS_EVENTS.chat);
  await instructor.say('before');
  await eventually(() => assert.equal(knocks.at(-1).people[0].verified, false));

  await instructor.send(CLASS_EVENTS.admit, { userIds: [guest.id] });
  await instructor.say('after');
  const bodies = (messages) => messages.map((message) => message.body);
  await eventually(() => assert.deepEqual(bodies(overheard), ['after']));
  assert.deepEqual(bodies((await guest.snapshot()).chat.messages), ['after']);
});

test('removal from the course ends the class for that person at once', async () => {
  const { course, instructor, students } = await school.openClass({ students: 2 });
  const [removed, classmate] = students;
  const ownSeat = heardBy(removed, CLASS_EVENTS.seatChanged);
  const [overheard, heard] = students.map((student) => heardBy(student, CLASS_EVENTS.chat));
  await instructor.request('DELETE', `/courses/${course.id}/members/${removed.id}`);
  await instructor.say('carry on');

  await assert.rejects(removed.say('hello?'), { code: 'removed' });
  await assert.rejects(removed.enter(), { code: 'removed' });
  await eventually(() => assert.equal(heard.length, 1));
  assert.deepEqual([overheard, ownSeat.at(-1).status], [[], 'removed']);
  await instructor.send(CLASS_EVENTS.admit, { userIds: [removed.id] });
  assert.equal((await classmate.snapshot()).people.length, 2);
});

test('a guest who verifies keeps their admission and their time in class', async () => {
  const live = await school.openClass();
  const guest = await school.letIn(live, await school.guest('Gil'));
  await assert.rejects(guest.say('hello'), { status: 403, code: 'unverified' });

  await guest.verify(guest.user.email, mailbox.readCode);
  guest.drop();
  const { me, people } = await guest.enter();
  assert.deepEqual([me.status, me.guest, people.length], ['admitted', undefined, 2]);
  await guest.say('hello');
  const history = await db.rows('select kind from presence_events where user_id = $1 order by id', [
    guest.id,
  ]);
  assert.deepEqual(
    history.map((row) => row.kind),
    ['join', 'admit', 'leave', 'join'],
  );
});

test('a denied account does not get back in by way of a guest', async () => {
  const live = await school.openClass({ students: 1 });
  const [student] = live.students;
  await live.instructor.send(CLASS_EVENTS.deny, { userIds: [student.id] });
  const disguise = await school.letIn(live, await school.guest('Someone else'));
  await disguise.verify(student.user.email, mailbox.readCode);
  assert.equal(await statusOf(disguise), 'denied');
});
