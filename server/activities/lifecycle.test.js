import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ACTIVITY_EVENTS } from '#rules/activities.js';
import { MINUTE } from '#rules/limits.js';

import {
  answerQuiz,
  closeActivity,
  createQuiz,
  launchQuiz,
  startAttempt,
  submitAnswers,
} from '../../simulation/activities.js';
import { MIXED_QUESTIONS } from '../../testing/activities.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, clock } = await serveForTests();

const listOf = (person, course) => person.get(`/courses/${course.id}/activities`);

test('an activity goes from draft to launched, closed and released, and skips nothing', async () => {
  const lesson = await school.openCourse();
  const { instructor } = lesson;
  const draft = await createQuiz(lesson);
  const path = `/activities/${draft.id}`;
  const step = async (name) => (await instructor.post(`${path}/${name}`)).state;
  const refuses = async (...names) => {
    for (const name of names) await assert.rejects(step(name), { status: 409 }, name);
  };

  await refuses('close', 'release');
  assert.equal((await instructor.request('PUT', path, { ...draft, title: 'New' })).title, 'New');
  assert.equal(await step('launch'), 'launched');
  await refuses('launch', 'release');
  await assert.rejects(instructor.request('PUT', path, draft), /cannot be edited, only closed/);
  await assert.rejects(instructor.request('DELETE', path), { status: 409 });
  assert.deepEqual([await step('close'), await step('close')], ['closed', 'closed']);
  await refuses('launch');
  assert.deepEqual([await step('release'), await step('close')], ['released', 'released']);
  await refuses('launch');
});

test('an unfinished draft saves, and its launch names what is missing', async () => {
  const lesson = await school.openCourse();
  const launch = (details) => launchQuiz(lesson, details);
  const questions = [MIXED_QUESTIONS[0], { kind: 'multi', options: ['A', ' '], points: '' }];

  await assert.rejects(launch({ questions }), {
    message: 'Question 2 needs its text, text in every option, a correct answer and points.',
  });
  await assert.rejects(launch({ questions: [] }), /Add a question/);
  await assert.rejects(launch({ dueAt: new Date(clock.now() - MINUTE) }), /due time has passed/);
  await assert.rejects(launch({ target: 'rooms' }), /for chosen rooms/);

  const drafts = await listOf(lesson.instructor, lesson.course);
  assert.deepEqual(new Set(drafts.map((draft) => draft.state)), new Set(['draft']));
  await lesson.instructor.request('DELETE', `/activities/${drafts[0].id}`);
  assert.equal((await listOf(lesson.instructor, lesson.course)).length, 3);
});

test('a draft saved again after a lost answer is one draft, and never edits a launched one', async () => {
  const taught = await school.openCourse();
  const clientId = randomUUID();
  const first = await createQuiz(taught, { clientId });
  const second = await createQuiz(taught, { clientId, title: 'Harder sums' });
  assert.deepEqual([second.id, second.title], [first.id, 'Harder sums']);

  await taught.instructor.post(`/activities/${first.id}/launch`);
  await assert.rejects(createQuiz(taught, { clientId }), /cannot be edited/);
});

test('points are read as people type them, and a poll keeps no points or key', async () => {
  const lesson = await school.openCourse();
  const worth = (...list) => ({ questions: list.map((points) => ({ kind: 'text', points })) });
  assert.equal((await createQuiz(lesson, worth('1,5', ' 0.1 ', 0.2))).totalPoints, 1.8);
  for (const points of ['1,000', -1, 1001, 0.125, 'ten']) {
    await assert.rejects(createQuiz(lesson, worth(points)), { field: 'questions[0].points' });
  }

  const poll = await createQuiz(lesson, { type: 'poll', questions: MIXED_QUESTIONS });
  assert.deepEqual([poll.totalPoints, poll.questions.flatMap((each) => each.correct)], [0, []]);
});

test('for a student, a draft is like an activity that does not exist', async () => {
  const lesson = await school.openCourse({ students: 1 });
  const [student] = lesson.students;
  const draft = await createQuiz(lesson);
  const absent = { status: 404, message: 'That activity does not exist.' };

  assert.deepEqual(await listOf(student, lesson.course), []);
  for (const activity of [draft, { id: randomUUID() }]) {
    await assert.rejects(student.get(`/activities/${activity.id}`), absent);
    await assert.rejects(startAttempt(student, activity), absent);
    await assert.rejects(submitAnswers(student, activity, {}), absent);
  }
});

test('a TA launches and closes, but only an instructor writes', async () => {
  const lesson = await school.openCourse();
  const ta = await school.appoint(lesson, 'Tao', 'ta');
  const draft = await createQuiz(lesson);

  await assert.rejects(createQuiz({ ...lesson, instructor: ta }), { code: 'forbidden' });
  await assert.rejects(ta.request('PUT', `/activities/${draft.id}`, draft), { code: 'forbidden' });
  await ta.post(`/activities/${draft.id}/launch`);
  assert.equal((await closeActivity(ta, draft)).state, 'closed');
});

test('two launches at once launch it once', async () => {
  const lesson = await school.openClass({ students: 1 });
  const launched = heardBy(lesson.students[0], ACTIVITY_EVENTS.launched);
  const changed = heardBy(lesson.students[0], ACTIVITY_EVENTS.changed);
  const draft = await createQuiz(lesson);
  const launch = () =>
    lesson.instructor.post(`/activities/${draft.id}/launch`, { sessionId: lesson.session.id });

  const outcomes = await Promise.allSettled([launch(), launch()]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  await closeActivity(lesson.instructor, draft);
  await eventually(() => assert.equal(changed[0].state, 'closed'));
  assert.equal(launched.length, 1);
});

test('a plain launch during a class is in that class, unless it is asked for as homework', async () => {
  const lesson = await school.openClass({ students: 1 });
  const reports = heardBy(lesson.instructor, ACTIVITY_EVENTS.progress);
  const launch = async (body) =>
    lesson.instructor.post(`/activities/${(await createQuiz(lesson)).id}/launch`, body);

  assert.equal((await launch({ sessionId: null })).sessionId, null);
  await answerQuiz(lesson.students[0], await launch());
  await eventually(() => assert.equal(reports.at(-1).submitted, 1));
});

test('a launch needs a live class of its own course, and a course that is not archived', async () => {
  const [lesson, other] = await Promise.all([school.openClass(), school.openClass()]);
  await assert.rejects(launchQuiz({ ...lesson, session: other.session }), { status: 404 });
  await assert.rejects(launchQuiz(lesson, { roomIds: [randomUUID()] }), /no longer open/);
  await lesson.instructor.post(`/sessions/${lesson.session.id}/end`);
  await assert.rejects(launchQuiz(lesson), /has ended/);

  const draft = await createQuiz(lesson);
  await lesson.instructor.request('PATCH', `/courses/${lesson.course.id}`, { archived: true });
  await assert.rejects(lesson.instructor.post(`/activities/${draft.id}/launch`), /archived/);
});

test('someone who joins the course later gets the homework that is still open', async () => {
  const lesson = await school.openCourse();
  const open = await launchQuiz(lesson);
  await closeActivity(lesson.instructor, await launchQuiz(lesson));
  const [byCode] = await school.enrol(lesson.course, 1);
  const invited = await school.appoint(lesson, 'Ivy', 'student');

  for (const student of [invited, byCode]) {
    const ids = (await listOf(student, lesson.course)).map((activity) => activity.id);
    assert.deepEqual(ids, [open.id]);
    assert.equal((await answerQuiz(student, open)).state, 'submitted');
  }
});

test('nobody who joins during a launch is missed', async () => {
  const lesson = await school.openCourse();
  const draft = await createQuiz(lesson);
  const people = await Promise.all(Array.from({ length: 12 }, () => school.signUp('Newcomer')));
  const join = (person) => person.post('/courses/join', { joinCode: lesson.course.joinCode });

  await Promise.all([
    ...people.slice(0, 6).map(join),
    lesson.instructor.post(`/activities/${draft.id}/launch`),
    ...people.slice(6).map(join),
  ]);
  assert.equal((await listOf(lesson.instructor, lesson.course))[0].assigned, 12);
});
