import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { DAY, HOUR, MINUTE } from '#rules/limits.js';

import { answerQuiz, launchQuiz } from '../../simulation/activities.js';
import { serveForTests } from '../../testing/server.js';

const { school, advance } = await serveForTests();

/** How many minutes a class lasted, or "live". */
async function lengthOf({ session, instructor }) {
  const { wentLiveAt, endedAt } = await instructor.get(`/sessions/${session.id}`);
  return endedAt ? Math.round((new Date(endedAt) - new Date(wentLiveAt)) / MINUTE) : 'live';
}

const recordsOf = async ({ session, instructor }) =>
  (await instructor.get(`/sessions/${session.id}/attendance`)).students;

const responsesIn = async (live) => (await recordsOf(live))[0].participation.responses;

test('a class nobody ends is ended once empty, as of when its staff left', async () => {
  const live = await school.openClass({ students: 1 });
  await advance(40 * MINUTE);
  await live.instructor.send(CLASS_EVENTS.leave);
  await advance(30 * MINUTE);
  assert.equal(await lengthOf(live), 'live');

  await live.students[0].send(CLASS_EVENTS.leave);
  await advance(2 * MINUTE);
  assert.equal(await lengthOf(live), 40);
  await assert.rejects(live.students[0].enter(), /has ended/);
});

for (const [index, whose] of ['an instructor', 'a student'].entries()) {
  test(`${whose}'s forgotten tab neither keeps a class live nor marks anyone absent`, async () => {
    const live = await school.openClass({ students: 2 });
    await advance(40 * MINUTE);
    for (const person of [live.instructor, ...live.students].toSpliced(index, 1)) {
      await person.send(CLASS_EVENTS.leave);
    }
    await advance(75 * MINUTE);
    assert.equal(await lengthOf(live), 'live');

    await advance(10 * MINUTE);
    assert.equal(await lengthOf(live), 40);
    const statuses = (await recordsOf(live)).map((record) => record.status);
    assert.deepEqual(statuses, ['present', 'present']);
  });
}

test('a class with staff and students in it can overrun for hours, but not for days', async () => {
  const live = await school.openClass({ students: 1 });
  await advance(11 * HOUR);
  assert.equal(await lengthOf(live), 'live');
  await advance(DAY);
  assert.equal(await lengthOf(live), 60);
});

test('homework done after the staff left is no response of the class, and its own quiz is', async () => {
  const live = await school.openClass({ students: 1 });
  const homework = await launchQuiz({ ...live, session: { id: null } });
  const quiz = await launchQuiz(live);
  await advance(20 * MINUTE);
  await live.instructor.send(CLASS_EVENTS.leave);
  await advance(MINUTE);
  for (const activity of [quiz, homework]) await answerQuiz(live.students[0], activity);
  await live.students[0].send(CLASS_EVENTS.leave);
  await advance(HOUR);
  assert.equal(await responsesIn(live), 1);
});

test('with two live classes in a course, a quiz belongs to the one that it was launched from', async () => {
  const first = await school.openClass({ students: 1 });
  const { course, instructor, students } = first;
  const colleague = await school.appoint(first, 'Cora', 'instructor');
  const session = await colleague.post(`/courses/${course.id}/sessions`, { durationMin: 60 });
  const second = { session, instructor: colleague };
  await colleague.enter(session.id);
  await school.letIn(second, students[0]);
  await students[0].enter(first.session.id);

  await answerQuiz(students[0], await launchQuiz(first));
  assert.deepEqual([await responsesIn(first), await responsesIn(second)], [1, 0]);
  assert.equal((await launchQuiz({ course, instructor })).sessionId, first.session.id);
});

test('a class cannot be ended before it starts, and ending it twice changes nothing', async () => {
  const { course, instructor } = await school.openCourse();
  const details = { startsAt: '2099-01-01T09:00Z', durationMin: 60 };
  const session = await instructor.post(`/courses/${course.id}/sessions`, details);
  const end = () => instructor.post(`/sessions/${session.id}/end`);
  await assert.rejects(end(), /has not started/);

  await instructor.post(`/sessions/${session.id}/start`);
  await end();
  await advance(5 * MINUTE);
  await end();
  assert.equal(await lengthOf({ session, instructor }), 0);
});
