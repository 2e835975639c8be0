import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { combineReceipts, PUSH_EVENTS } from '#rules/pushes.js';

import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { acknowledge, sendPush, watchReceipts } from '../../simulation/pushes.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const STUDENTS = 5;
const ROOMS = 3;

const { school, advance, addServer } = await serveForTests({ sharedDatabase: true });
const sibling = await addServer();

const anyStudent = fc.nat(STUDENTS - 1);
const anyRoom = fc.nat(ROOMS - 1);
const anyPlace = fc.option(anyRoom);
const step = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const anyStep = fc.oneof(
  step(4, 'open', { places: fc.array(anyPlace, { minLength: STUDENTS, maxLength: STUDENTS }) }),
  step(5, 'move', { who: anyStudent, place: anyPlace }),
  step(4, 'push', { to: fc.uniqueArray(anyRoom, { minLength: 1 }) }),
  step(3, 'dropOrReturn', { who: anyStudent }),
  step(1, 'close'),
);

/** A student's device, beside where they should be and what they should have. */
const follow = (device) => ({
  device,
  heard: heardBy(device, PUSH_EVENTS.push),
  seats: heardBy(device, CLASS_EVENTS.seatChanged),
  held: new Set(),
  online: true,
  roomId: undefined,
  owed: new Set(),
});

async function comeBack(student) {
  const { me, pushes } = await student.device.enter();
  student.seats.push(me);
  pushes.forEach((push) => student.held.add(push.id));
  student.online = true;
}

const STEPS = {
  async open(lesson, { places }) {
    const groups = Array.from({ length: ROOMS }, (_, room) =>
      lesson.students.filter((_, who) => places[who] === room).map(({ device }) => device),
    );
    lesson.rooms = await openRooms(lesson.instructor, groups);
    lesson.students.forEach((student, who) => (student.roomId = lesson.rooms[places[who]]?.id));
  },
  async move({ instructor, students, rooms }, { who, place }) {
    await moveToRoom(instructor, [students[who].device], rooms[place]);
    students[who].roomId = rooms[place]?.id;
  },
  async push({ instructor, rooms, pushes }, { to }) {
    const chosen = to.map((room) => rooms[room]);
    const { id } = await sendPush(instructor, chosen, { body: 'Page 12' });
    pushes.push({ id, roomIds: chosen.map((room) => room.id) });
  },
  async dropOrReturn({ students }, { who }) {
    if (!students[who].online) return comeBack(students[who]);
    students[who].online = false;
    return students[who].device.drop();
  },
  async close(lesson) {
    await lesson.instructor.send(BREAKOUT_EVENTS.close);
    await advance(CLOSING_COUNTDOWN_MS);
    lesson.rooms = null;
    lesson.students.forEach((student) => (student.roomId = undefined));
  },
};

const isPossible = ({ kind }, { rooms }) =>
  kind === 'dropOrReturn' || (kind === 'open') === (rooms === null);

async function checkDevice({ device, heard, seats, held, roomId, owed }) {
  await eventually(() => {
    heard.forEach((push) => held.add(push.id));
    assert.deepEqual(held, owed);
    assert.equal(seats.at(-1)?.roomId, roomId);
  });
  assert.equal(new Set(heard.map((push) => push.id)).size, heard.length);
  const { pushes } = await device.snapshot();
  assert.deepEqual(new Set(pushes.map((push) => push.id)), owed);
  await acknowledge(device, pushes);
}

async function check({ instructor, students, pushes }) {
  for (const student of students) {
    const sentThere = pushes.filter((push) => push.roomIds.includes(student.roomId));
    sentThere.forEach((push) => student.owed.add(push.id));
  }
  const online = students.filter((student) => student.online);
  await Promise.all(online.map(checkDevice));
  await eventually(async () => {
    const seen = (await instructor.snapshot()).people.filter((person) => person.role === 'student');
    assert.deepEqual(
      seen.map((person) => `${person.userId} ${person.roomId}`).sort(),
      online.map((student) => `${student.device.id} ${student.roomId}`).sort(),
    );
  });
}

async function teach(steps) {
  const { instructor, students: devices } = await school.openClass({ students: STUDENTS });
  for (const who of [0, 1]) {
    devices[who].drop();
    devices[who] = devices[who].otherDevice(sibling.origin);
    await devices[who].enter(instructor.sessionId);
  }
  const receiptsOf = watchReceipts(instructor);
  const lesson = { instructor, students: devices.map(follow), rooms: null, pushes: [] };

  for (const next of steps) {
    if (!isPossible(next, lesson)) continue;
    await STEPS[next.kind](lesson, next);
    await check(lesson);
  }
  for (const push of lesson.pushes) {
    const count = (set) => lesson.students.filter((student) => student[set].has(push.id)).length;
    await eventually(() => {
      const { delivered, total } = combineReceipts(receiptsOf(push));
      assert.deepEqual([delivered, total], [count('held'), count('owed')]);
    });
  }
  await Promise.all(lesson.students.filter((student) => !student.online).map(comeBack));
  await check(lesson);
  [instructor, ...devices].forEach((device) => device.drop());
}

test('in any lesson, on two servers, everyone is in one place and has exactly their pushes', () =>
  fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 25, maxLength: 40 }), teach), {
    seed: 2027,
    numRuns: 12,
    // Each failing run waits out its patience, so shrinking would take many minutes.
    endOnFailure: true,
  }));
