import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { LIMITS } from '#rules/limits.js';

import { openMeetingPage, ticketFor } from '../../simulation/meetingPage.js';
import { SimulatedPerson } from '../../simulation/person.js';
import { EXPECTATIONS } from './expectations.js';
import { mutationsOf, withValueAt } from './mutations.js';
import { OPERATIONS, pathOf, readAnswer } from './operations.js';
import { sampleOf } from './samples.js';
import { setScene } from './scene.js';

const scene = await setScene();
const { server, people } = scene;

const NOT_OBJECTS = [undefined, null, 7, 'text', [], Buffer.from([0, 255])];
const PROGRAMMERS_WORDS = /undefined|\[object|NaN|is not a function|Cannot read|\n/;

/** Someone who may use the operation, so that their payloads get past the permission check. */
const userOf = ({ name }) => people[EXPECTATIONS[name][0].at(-1)];

function isClearRefusal({ status, body }) {
  const { code, message = '' } = body.error ?? {};
  const readable = message.length > 0 && message.length < 200 && !PROGRAMMERS_WORDS.test(message);
  return status >= 400 && status < 500 && Boolean(code) && readable;
}

const briefly = (...values) =>
  inspect(values, { depth: 3, maxArrayLength: 3, maxStringLength: 80, breakLength: Infinity });

function assertRefused(answer, ...request) {
  assert.ok(isClearRefusal(answer), briefly(...request, answer));
}

for (const operation of OPERATIONS) {
  test(`${operation.name} survives bad payloads`, async () => {
    const person = userOf(operation);
    const faults = [];
    let sample = await sampleOf(operation, scene, person);
    let mutations = mutationsOf(operation.name, sample.input);

    for (const payload of operation.method ? [] : NOT_OBJECTS) {
      assertRefused(await sample.send(payload), payload);
    }
    for (const index of mutations.keys()) {
      const { path, value, mustFail } = mutations[index];
      const answer = await sample.send(withValueAt(sample.input, path, value));
      const accepted = answer.status < 300;
      if (accepted ? mustFail : !isClearRefusal(answer)) {
        faults.push(briefly(path.join('.'), value, answer.body.error?.message ?? answer.status));
      }
      // A success may have used up its subject.
      if (accepted || sample.singleUse) {
        sample = await sampleOf(operation, scene, person);
        mutations = mutationsOf(operation.name, sample.input);
      }
    }

    assert.deepEqual(faults, []);
    const unchanged = await sample.send(sample.input);
    assert.ok(unchanged.status < 300, briefly(unchanged));
  });
}

test('every route refuses a body or an address that cannot be read', async () => {
  const bodies = [
    ['{"title":'],
    ['"text"'],
    [JSON.stringify({ title: 'x'.repeat(LIMITS.jsonBytes) })],
    ['{}', { 'content-encoding': 'gzip' }],
    ['{}', { 'content-type': 'application/json; charset=latin1' }],
  ];
  for (const route of OPERATIONS.filter(({ method }) => method)) {
    const send = (path, body, headers) =>
      fetch(server.origin + path, {
        method: route.method,
        headers: {
          authorization: `Bearer ${userOf(route).token}`,
          'content-type': 'application/json',
          ...headers,
        },
        body,
      }).then(readAnswer);
    for (const body of route.method === 'GET' ? [] : bodies) {
      assertRefused(await send(pathOf(route, scene.subjects), ...body), route.name, body);
    }
    if (route.path.includes(':')) {
      assertRefused(await send(route.path.replace(/:\w+/, '%E0%A4%A')), route.name);
    }
  }
});

test('a broken upload form is refused', async () => {
  const part = (headers) => `--cut\r\n${headers}\r\n\r\nbytes`;
  for (const [type, body] of [
    ['text/plain', 'bytes'],
    ['multipart/form-data', 'bytes'],
    ['multipart/form-data; boundary=cut', ''],
    ['multipart/form-data; boundary=cut', `${part('no header')}\r\n--cut--`],
    [
      'multipart/form-data; boundary=cut',
      part('Content-Disposition: form-data; name="file"; filename="a"'),
    ],
  ]) {
    const headers = { authorization: `Bearer ${people.student.token}`, 'content-type': type };
    const response = await fetch(`${server.origin}/uploads`, { method: 'POST', headers, body });
    assertRefused(await readAnswer(response), type, body);
  }
});

test('both sockets refuse bad credentials and unknown events, and drop an oversized message', async () => {
  for (const secret of ['', 'x', '\u0000', 7, {}, [people.student.token]]) {
    const device = new SimulatedPerson(server.origin, { token: secret });
    await assert.rejects(device.connect(), { status: 401 });
    await assert.rejects(
      openMeetingPage(people.student, secret),
      ({ data }) => data.status === 401,
    );
  }

  const app = people.student.otherDevice();
  await app.connect();
  for (const device of [app, await openMeetingPage(people.student)]) {
    for (const name of ['no:such', 'constructor', 7]) {
      await assert.rejects(device.send(name), { status: 404 });
    }
    device.socket.emit('chat:message', { body: 'x'.repeat(LIMITS.socketMessageBytes) });
    await once(device.socket, 'disconnect');
  }
  assert.equal((await people.student.say('Still here')).body, 'Still here');
});

test('the log holds no fault, token, ticket or code', async () => {
  const ticket = await ticketFor(people.student);
  await openMeetingPage(people.student, ticket);
  assert.deepEqual(
    server.logLines.filter((line) => JSON.parse(line).level >= 50),
    [],
  );

  // A fault is when most gets logged, so one is caused in the middle of a sign-in.
  const { email } = people.student.user;
  await server.db.row('alter table tokens add check (false) not valid');
  await assert.rejects(people.guest.verify(email, server.mailbox.readCode), { status: 500 });

  const log = server.logLines.join('');
  assert.match(log, /violates check constraint/);
  assert.doesNotMatch(log, new RegExp(`[^\\d:]${server.mailbox.readCode(email)}\\D`));
  const tokens = Object.values(people).flatMap((person) => person.token ?? []);
  for (const secret of [...tokens, ticket, scene.course.joinCode]) assert.ok(!log.includes(secret));
});
