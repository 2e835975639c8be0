import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { MINUTE } from '#rules/limits.js';

import { serveForTests } from '../../testing/server.js';

const { school, mailbox, db, clock, advance } = await serveForTests();

const reportFor = (person, session) => person.get(`/sessions/${session.id}/attendance`);

async function register(person, session) {
  const { students } = await reportFor(person, session);
  return students.map(({ name, status, minutes }) => `${name}: ${status} ${minutes}`);
}

test('an hour of comings and goings, while it is live and once it has ended', async () => {
  const names = ['Ann', 'Bob', 'Cy', 'Dee', 'Émile', 'Fay'];
  const { course, instructor, students } = await school.openCourse({ students: names });
  const [ann, bob, cy, dee, emile] = students;
  const session = await instructor.post(`/courses/${course.id}/sessions`, { durationMin: 60 });
  await instructor.enter(session.id);
  for (const student of [ann, cy, dee]) await school.letIn({ session, instructor }, student);
  await ann.otherDevice().enter(session.id);
  await emile.enter(session.id);

  await advance(15 * MINUTE);
  await bob.enter(session.id);
  await cy.send(CLASS_EVENTS.leave);
  await advance(5 * MINUTE);
  await instructor.send(CLASS_EVENTS.admit, { userIds: [bob.id] });
  await instructor.send(CLASS_EVENTS.deny, { userIds: [dee.id] });
  await advance(10 * MINUTE);

  assert.equal((await reportFor(instructor, session)).provisional, true);
  assert.deepEqual(await register(instructor, session), [
    'Ann: present 30',
    'Bob: late 15',
    'Cy: away 15',
    'Dee: away 20',
    'Émile: away 0',
    'Fay: away 0',
  ]);

  await advance(30 * MINUTE);
  await instructor.post(`/sessions/${session.id}/end`);
  await school.enrol(course, ['Gus']);

  assert.equal((await reportFor(instructor, session)).provisional, false);
  assert.deepEqual(await register(instructor, session), [
    'Ann: present 60',
    'Bob: late 45',
    'Cy: absent 15',
    'Dee: absent 20',
    'Émile: absent 0',
    'Fay: absent 0',
    'Gus: not_enrolled 0',
  ]);
  assert.deepEqual(await register(bob, session), ['Bob: late 45']);
});

test('a connection on a server that died ends at its last heartbeat', async () => {
  const { session, instructor, students } = await school.openClass({ students: ['Ann'] });
  await students[0].send(CLASS_EVENTS.leave);
  await db.row(
    `with orphan as (
       insert into connections (session_id, user_id, heard_at, lease_until)
       values ($1, $2, $3::timestamptz + interval '4 minutes', now()) returning id)
     insert into presence_events (session_id, user_id, kind, connection_id, at)
     select $1, $2, 'join', id, $3 from orphan`,
    [session.id, students[0].id, clock.now()],
  );
  await advance(30 * MINUTE);
  assert.deepEqual(await register(instructor, session), ['Ann: away 4']);
});

test('time spent as a guest counts once the student verifies', async () => {
  const classroom = await school.openClass();
  const { course, session, instructor } = classroom;
  const [ann] = await school.enrol(course, ['Ann']);
  const guest = await school.letIn(classroom, await school.guest('Ann'));
  await advance(20 * MINUTE);
  await guest.verify(ann.user.email, mailbox.readCode);
  await ann.enter(session.id);
  await advance(40 * MINUTE);
  await instructor.post(`/sessions/${session.id}/end`);
  assert.deepEqual(await register(instructor, session), ['Ann: present 60']);
});

test('a class that has not started, or that no staff came to, marks nobody', async () => {
  const { course, instructor } = await school.openCourse({ students: ['Ann'] });
  const schedule = (startsAt) =>
    instructor.post(`/courses/${course.id}/sessions`, { startsAt, durationMin: 60 });
  assert.deepEqual(await register(instructor, await schedule('2099-01-01T09:00Z')), []);

  const abandoned = await schedule(null);
  await advance(62 * MINUTE);
  assert.deepEqual(await register(instructor, abandoned), ['Ann: not_held 0']);
});
