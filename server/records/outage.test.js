import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { MINUTE } from '#rules/limits.js';

import { serveForTests } from '../../testing/server.js';
import { eventually } from '../../testing/waiting.js';
import { sweepConnections } from '../classroom/connections.js';

const { school, clock, stop, addServer } = await serveForTests();

test('half an hour without a server marks absent only those who stay away', async () => {
  const { session, instructor, students } = await school.openClass({
    students: ['Ann', 'Bob', 'Cy'],
  });
  const [ann, , cy] = students;
  clock.advance(10 * MINUTE);
  await cy.send(CLASS_EVENTS.leave);
  await stop();

  clock.advance(30 * MINUTE);
  const { origin, services } = await addServer();
  await eventually(async () => {
    await sweepConnections(services);
    assert.deepEqual(await services.db.rows('select id from connections'), []);
  }, MINUTE);
  for (const student of [ann, cy]) await student.otherDevice(origin).enter(session.id);
  clock.advance(20 * MINUTE);

  const teacher = instructor.otherDevice(origin);
  await teacher.post(`/sessions/${session.id}/end`);
  const report = await teacher.get(`/sessions/${session.id}/attendance`);
  assert.deepEqual(
    report.students.map(({ name, status, minutes }) => `${name}: ${status} ${minutes}`),
    ['Ann: present 30', 'Bob: absent 10', 'Cy: absent 30'],
  );
});
