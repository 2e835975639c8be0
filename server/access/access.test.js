import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchQuiz } from '../../simulation/activities.js';
import { openMeetingPage, ticketFor } from '../../simulation/meetingPage.js';
import { eventually } from '../../testing/waiting.js';
import { EXPECTATIONS, GRADERS, refusalFor, secretsOf, STAFF } from './expectations.js';
import { OPERATIONS } from './operations.js';
import { sampleOf } from './samples.js';
import { setScene } from './scene.js';

const scene = await setScene();
const { server, course, session, people, instructor } = scene;

const { roomNameKey } = await server.db.row('select * from sessions where id = $1', [session.id]);
const secrets = Object.entries(secretsOf(scene, roomNameKey));
const neverSeen = new Set(secrets.map(([secret]) => secret));

const heard = [];
for (const [who, { socket }] of Object.entries(people)) {
  socket?.onAny((...event) => heard.push({ who, event }));
}

/** The secrets in `payload` that are not for this person. */
function leaksTo(who, payload) {
  const json = JSON.stringify(payload);
  const found = secrets.filter(([, [text]]) => json.includes(text));
  for (const [secret] of found) neverSeen.delete(secret);
  return found.flatMap(([secret, [, audience]]) => (audience.includes(who) ? [] : secret));
}

/** The names of the fields at any depth, leaving out keys that are ids. */
function fieldsOf(value) {
  if (value === null || typeof value !== 'object') return [];
  const own = Array.isArray(value) ? [] : Object.keys(value).filter((key) => !key.includes('-'));
  return [...new Set([...own, ...Object.values(value).flatMap(fieldsOf)])];
}

async function attempt(operation, who, changes) {
  const { input, send } = await sampleOf(operation, scene, people[who]);
  return send(changes ? { ...input, ...changes } : input);
}

/** "allowed" or the refusal, followed by anything that this person should not have been sent. */
function verdict(who, { status, body }, allowedFields = '') {
  const expected = (status < 300 ? allowedFields : 'error code message').split(/\s+/);
  const extra = fieldsOf(body).filter((field) => !expected.includes(field));
  const outcome = status < 300 ? 'allowed' : `${status} ${body.error.code}`;
  return [outcome, ...(STAFF.includes(who) ? [] : extra), ...leaksTo(who, body)].join(' + ');
}

test('every operation has an expectation, and every expectation an operation', () => {
  assert.deepEqual(OPERATIONS.map(({ name }) => name).sort(), Object.keys(EXPECTATIONS).sort());
});

for (const operation of OPERATIONS.filter(({ name }) => name in EXPECTATIONS)) {
  test(operation.name, async () => {
    const [audience, fields] = EXPECTATIONS[operation.name];
    const [actual, expected] = [{}, {}];
    // Within the course, those to be refused send the very request that succeeds for its author.
    const author = operation.scope && audience.at(-1);
    const shared = author && (await sampleOf(operation, scene, people[author]));
    function answerTo(who) {
      if (who === author) return shared.send(shared.input);
      const borrows = shared && !audience.includes(who);
      return borrows ? operation.send(people[who], shared.input) : attempt(operation, who);
    }
    for (const who of Object.keys(people)) {
      actual[who] = verdict(who, await answerTo(who), fields);
      expected[who] = audience.includes(who) ? 'allowed' : refusalFor(who, operation.name);
    }
    assert.deepEqual(actual, expected);
  });
}

test('allowing TAs to grade opens grading to them, and nothing else', async () => {
  const allow = (taGrading) => instructor.request('PATCH', `/courses/${course.id}`, { taGrading });
  await allow(true);
  for (const operation of OPERATIONS) {
    const [audience] = EXPECTATIONS[operation.name];
    if (audience.includes('ta')) continue;
    const { status } = await attempt(operation, 'ta');
    assert.equal(status, audience === GRADERS ? 200 : 403, operation.name);
  }
  await allow(false);
});

test("naming another room, a draft or a classmate's file gives nothing away", async () => {
  const requests = {
    'GET /sessions/:sessionId/chat': { roomId: scene.rooms[1].id },
    'GET /sessions/:sessionId/pushes': { roomId: scene.rooms[1].id },
    'GET /activities/:activityId': { activityId: scene.draft.id },
    'POST /activities/:activityId/attempt': { activityId: scene.draft.id },
    'GET /uploads/:uploadId': { uploadId: scene.answerFile.id },
  };
  for (const operation of OPERATIONS.filter(({ name }) => name in requests)) {
    for (const who of Object.keys(people)) {
      const { body } = await attempt(operation, who, requests[operation.name]);
      assert.deepEqual(leaksTo(who, body), [], `${operation.name} as ${who}`);
    }
  }
});

test("a student's records hold their own row alone", async () => {
  for (const path of [`/sessions/${session.id}/attendance`, `/courses/${course.id}/gradebook`]) {
    const rowsFor = async (person) => (await person.get(path)).students.map((row) => row.userId);
    assert.ok((await rowsFor(instructor)).includes(scene.classmate.id), path);
    assert.deepEqual(await rowsFor(people.student), [people.student.id], path);
  }
});

test('removal cuts media that was already open, and voids a ticket that was kept', async () => {
  const [leaver] = await server.school.enrol(course, 1);
  await server.school.letIn(scene, leaver);
  const page = await openMeetingPage(leaver);
  const ticket = await ticketFor(leaver, { takeOver: true });
  assert.ok(page.socket.connected);

  await instructor.request('DELETE', `/courses/${course.id}/members/${leaver.id}`);
  await eventually(() => assert.ok(page.socket.disconnected));
  await assert.rejects(openMeetingPage(leaver, ticket), ({ data }) => data.status < 500);
});

test('staff cannot reach into another course by naming its parts within their own', async () => {
  const { elsewhere, quiz } = scene;
  const theirs = {
    courseId: elsewhere.course.id,
    sessionId: elsewhere.session.id,
    activityId: (await launchQuiz(elsewhere)).id,
  };
  const paths = [
    `/courses/${course.id}/roster`,
    `/sessions/${session.id}/classroom`,
    `/activities/${quiz.id}/submissions/${scene.submission.id}`,
  ];
  const ourState = () => Promise.all(paths.map((path) => instructor.get(path)));

  for (const { name, scope, schema, send } of OPERATIONS) {
    const ids = Object.keys(schema.fields).filter((key) => /Ids?$/.test(key));
    const parts = ids.filter((key) => key !== scope && key !== 'clientId');
    if (!scope || parts.length === 0) continue;
    const { input } = await sampleOf({ name, scope }, scene, people.otherStaff);
    const before = await ourState();
    const request = { ...input, [scope]: theirs[scope] };
    const { status, body } = await send(people.otherStaff, request);
    assert.ok(status < 500, name);
    assert.deepEqual(leaksTo('otherStaff', body), [], name);
    assert.deepEqual(await ourState(), before, name);
  }
});

test('no event that the server sent meanwhile held a secret', () => {
  const leaks = heard.flatMap(({ who, event }) =>
    leaksTo(who, event).map((secret) => `${event[0]} told ${who} ${secret}`),
  );
  assert.deepEqual(leaks, []);
});

test('each secret did reach someone who may know it, so looking for it means something', () => {
  const forNobody = secrets.filter(([, [, audience]]) => audience.length === 0);
  assert.deepEqual(
    [...neverSeen],
    forNobody.map(([secret]) => secret),
  );
});
