// Uses only what the API's documentation names: no constant, schema or client of this project.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';

import { io } from 'socket.io-client';

import { serveForTests } from '../../testing/server.js';

const { origin, mailbox } = await serveForTests();

const MODEL = {
  User: 'id email displayName verified createdAt',
  Course: 'id title term joinCode ownerId archived',
  Membership: 'courseId userId role addedAt',
  Session: 'id courseId startsAt durationMin meetingRef state',
  Attendance: 'sessionId userId minutes status',
  Participation: 'talkSeconds chatCount handRaises responses score',
  BreakoutRoom: 'id sessionId name memberIds state helpFlag',
  ContentPush: 'id sessionId roomIds kind body sentAt',
  Activity: 'id courseId type title questions totalPoints timeLimitMin dueAt state',
  Question: 'id kind prompt options correct points',
  Submission: 'id activityId userId answers startedAt submittedAt autoScore manualScore state',
  Grade: 'activityId userId points released',
};

/** A GET, or a POST of `body`. */
async function call(token, path, body) {
  const response = await fetch(origin + path, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  assert.ok(response.ok, `${path} answered ${response.status}`);
  return response.json();
}

async function signIn(email) {
  await call('', '/auth/code', { email });
  const code = await mailbox.readCode(email);
  const { token, user } = await call('', '/auth/verify', { email, code });
  return { token, user, call: (...request) => call(token, ...request) };
}

/** With the client's defaults, so by long polling first. */
function connect(t, options) {
  const socket = io(origin, options);
  t.after(() => socket.disconnect());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

test('a socket takes its token as a bearer header too', async (t) => {
  const bearing = (token) => ({ extraHeaders: { authorization: `Bearer ${token}` } });
  const { token } = await signIn('ada@school.example');
  assert.ok((await connect(t, bearing(token))).connected);
  await assert.rejects(connect(t, bearing('made-up')), /Sign in/);
});

test('a whole lesson runs on the documented names, and each record has its fields', async (t) => {
  const teacher = await signIn('ines@school.example');
  const student = await signIn('ben@school.example');
  const course = await teacher.call('/courses', { title: 'Biology 101', term: 'Spring' });
  await student.call('/courses/join', { joinCode: course.joinCode });
  assert.equal((await student.call('/courses'))[0].role, 'student');
  const session = await teacher.call(`/courses/${course.id}/sessions`, { durationMin: 60 });

  for (const person of [teacher, student]) {
    person.socket = await connect(t, { auth: { token: person.token } });
  }
  async function send({ socket }, name, fields) {
    const { result, error } = await socket.emitWithAck(name, { sessionId: session.id, ...fields });
    assert.equal(error, undefined, name);
    return result;
  }
  const heard = [
    ...['lobby:waiting', 'chat:message', 'breakout:update', 'submission:progress'].map((name) =>
      once(teacher.socket, name),
    ),
    ...['breakout:broadcast', 'breakout:close', 'activity:launched'].map((name) =>
      once(student.socket, name),
    ),
  ];

  const userIds = [student.user.id];
  await send(teacher, 'presence:join');
  await send(teacher, 'podium:take');
  await send(student, 'presence:join');
  await send(teacher, 'lobby:deny', { userIds });
  await send(teacher, 'lobby:admit', { userIds });
  await send(student, 'hand:raise');
  await send(student, 'chat:message', { clientId: randomUUID(), body: 'Hello' });
  const plan = { rooms: [{ name: 'A', memberIds: userIds }, { name: 'B' }] };
  const roomIds = [(await send(teacher, 'breakout:open', plan)).rooms[0].id];
  await send(teacher, 'breakout:broadcast', { clientId: randomUUID(), roomIds, body: 'Go on' });
  await send(teacher, 'breakout:close');

  const quiz = await teacher.call(`/courses/${course.id}/activities`, {
    type: 'quiz',
    title: 'Sums',
    questions: [{ kind: 'single', prompt: '1 + 1?', options: ['2', '3'], correct: [0], points: 4 }],
  });
  const [atQuiz, atSession] = [`/activities/${quiz.id}`, `/sessions/${session.id}`];
  await teacher.call(`${atQuiz}/launch`, {});
  const answers = { [quiz.questions[0].id]: 0 };
  const submission = await student.call(`${atQuiz}/submissions`, { answers });
  await Promise.all(heard);
  await teacher.call(`${atQuiz}/close`, {});
  await teacher.call(`${atQuiz}/release`, {});

  const [attendance] = (await teacher.call(`${atSession}/attendance`)).students;
  const records = {
    User: student.user,
    Course: course,
    Membership: (await teacher.call(`/courses/${course.id}/roster`)).members[0],
    Session: await student.call(atSession),
    Attendance: attendance,
    Participation: attendance.participation,
    BreakoutRoom: (await teacher.call(`${atSession}/breakouts`)).rooms[0],
    ContentPush: (await teacher.call(`${atSession}/pushes`))[0],
    Activity: quiz,
    Question: quiz.questions[0],
    Submission: await teacher.call(`${atQuiz}/submissions/${submission.id}`),
    Grade: (await teacher.call(`${atQuiz}/submissions`))[0],
  };
  const missing = Object.entries(MODEL).flatMap(([name, fields]) =>
    fields.split(' ').flatMap((field) => (field in records[name] ? [] : `${name}.${field}`)),
  );
  assert.deepEqual(missing, []);
  assert.deepEqual([records.Grade.points, records.Grade.released], [4, true]);

  await send(student, 'presence:leave');
  const [row] = (await student.call(`/courses/${course.id}/gradebook`)).students;
  assert.deepEqual([row.total, row.participation], [4, [2 + 5 + 10]]);
});
