import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { DAY, HOUR, MINUTE } from '#rules/limits.js';

import {
  answerQuiz,
  answersTo,
  launchQuiz,
  saveAnswers,
  submissionOf,
} from '../../simulation/activities.js';
import { classInRooms } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { countBlocked, eventually, heardBy } from '../../testing/waiting.js';
import { lockSession } from './seats.js';

const { school, db, advance } = await serveForTests();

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

test('leaving the podium just as the class is ended does not deadlock', async () => {
  const { session, instructor } = await school.openClass();
  const racing = await db.transaction(async (tx) => {
    await lockSession(tx, session.id);
    const ending = instructor.post(`/sessions/${session.id}/end`);
    await eventually(async () => assert.equal(await countBlocked(db), 1));
    const leaving = instructor.send(CLASS_EVENTS.leave);
    await eventually(async () => assert.equal(await countBlocked(db), 2));
    await assert.doesNotReject(db.rows('select from connections for key share nowait'));
    return [ending, leaving];
  });
  await Promise.all(racing);
});

test('a quiz keeps its answers when the course is archived and the class ended mid-countdown', async () => {
  const live = await classInRooms(school);
  const { course, session, instructor, ada, rooms } = live;
  const quiz = await launchQuiz(live, { timeLimitMin: 5, roomIds: [rooms[0].id] });
  await saveAnswers(ada, quiz, answersTo(quiz, 7));
  await instructor.send(BREAKOUT_EVENTS.close);
  await instructor.request('PATCH', `/courses/${course.id}`, { archived: true });
  await instructor.post(`/sessions/${session.id}/end`);
  await advance(6 * MINUTE);
  const { points, flagged } = await submissionOf(instructor, quiz, ada);
  assert.deepEqual([points, flagged], [7, false]);
});

test('those waiting for a class are told when it is cancelled, and can go to another', async () => {
  const { course, session, instructor, students } = await school.openClass({ students: 1 });
  const details = { startsAt: '2099-01-01T09:00Z', durationMin: 60 };
  const later = await instructor.post(`/courses/${course.id}/sessions`, details);
  await students[0].enter(later.id);
  const updates = heardBy(students[0], CLASS_EVENTS.sessionChanged);
  await instructor.request('DELETE', `/sessions/${later.id}`);
  await eventually(() => assert.equal(updates.at(-1).state, 'ended'));
  assert.equal((await students[0].enter(session.id)).me.status, 'admitted');
});
