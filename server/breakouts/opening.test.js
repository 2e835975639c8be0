import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';

import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { monitorOf, roomIdOf, untilOffline } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, advance, mailbox } = await serveForTests();

const sizesSeenBy = async (staff) =>
  (await monitorOf(staff)).rooms.map((room) => room.members.length);

test('people missing from a random plan are spread evenly, online and offline alike', async () => {
  const { instructor, students } = await school.openClass({ students: 9 });
  for (const student of students.slice(6)) await untilOffline(instructor, student);
  await openRooms(instructor, [students.slice(0, 2), [], []], { method: 'random' });

  const { rooms, inMainRoom } = await monitorOf(instructor);
  for (const { members } of rooms) {
    assert.deepEqual(members.map((member) => Boolean(member.offline)).sort(), [false, false, true]);
  }
  assert.deepEqual(inMainRoom, [{ userId: instructor.id, name: 'Ines Okafor', staff: true }]);
});

test('a bad plan is refused with its cause, and opens nothing', async () => {
  const { instructor, students } = await school.openClass({ students: 1 });
  const named = (name) => ({ rooms: [{ name }, { name: 'Other' }] });
  for (const [groups, plan, message] of [
    [[[]], {}, /from 2 to 50 rooms/],
    [Array(51).fill([]), {}, /from 2 to 50 rooms/],
    [[students, students], {}, /two rooms/],
    [[[], []], { timerMin: 0.5 }, /whole number from 1 to 180/],
    [[], named('  '), /Enter a room name/],
    [[], named('x'.repeat(41)), /at most 40/],
    [[], { rooms: [null, null] }, /rooms\[\d\]/],
  ]) {
    await assert.rejects(openRooms(instructor, groups, plan), { status: 400, message });
  }
  await assert.rejects(openRooms(students[0], [[], []]), { status: 403 });
  assert.equal((await monitorOf(instructor)).round, null);

  const [room] = await openRooms(instructor, [], named(`  L'équipe   "青" `));
  assert.equal(room.name, `L'équipe "青"`);
});

test('when two staff open rooms together, one plan wins whole', async () => {
  const live = await school.openClass({ students: 6 });
  const assistant = await school.appoint(live, 'Tariq', 'ta');
  await assistant.enter(live.session.id);
  const outcomes = await Promise.allSettled([
    openRooms(live.instructor, [[], []], { method: 'random' }),
    openRooms(assistant, [[], [], []], { method: 'random' }),
  ]);
  assert.match(outcomes.find((each) => each.reason).reason.message, /already open/);
  assert.deepEqual(await sizesSeenBy(assistant), outcomes[0].value ? [3, 3] : [2, 2, 2]);
});

test('late arrivals who come in together fill the smallest rooms; late staff stay out', async () => {
  const live = await school.openClass({ students: 4 });
  const { instructor, students, session } = live;
  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  await openRooms(instructor, [students, [], []], { method: 'random' });
  const late = [...(await school.enrol(live.course, 8)), await school.appoint(live, 'Tariq', 'ta')];
  await Promise.all(late.map((person) => person.enter(session.id)));
  assert.deepEqual(await sizesSeenBy(instructor), [4, 4, 4]);
});

test('with rooms made by hand, a late guest is unassigned, and keeps their room on verifying', async () => {
  const live = await school.openClass();
  const rooms = await openRooms(live.instructor, [[], []]);
  const guest = await school.letIn(live, await school.guest('Gus'));
  const { inMainRoom } = await monitorOf(live.instructor);
  assert.ok(inMainRoom.some((person) => person.name === 'Gus' && person.guest));

  await moveToRoom(live.instructor, [guest], rooms[1]);
  await assert.rejects(guest.say('Hello'), { code: 'unverified' });
  await assert.rejects(guest.send(BREAKOUT_EVENTS.askHelp), { code: 'unverified' });
  await guest.verify('gus@school.example', mailbox.readCode);
  assert.equal(await roomIdOf(guest), rooms[1].id);
  assert.deepEqual(await sizesSeenBy(live.instructor), [0, 1]);
});

test('a move keeps microphone and camera, and holds over a drop and on a second device', async () => {
  const { instructor, students, session } = await school.openClass({ students: 1 });
  const [student] = students;
  await student.send(CLASS_EVENTS.setMedia, { micOn: true, cameraOn: true });
  const rooms = await openRooms(instructor, [students, []]);
  const { me } = await student.snapshot();
  assert.deepEqual([me.roomId, me.micOn, me.cameraOn], [rooms[0].id, true, true]);

  await untilOffline(instructor, student);
  await moveToRoom(instructor, students, rooms[1]);
  for (const device of [student, student.otherDevice()]) {
    assert.equal((await device.enter(session.id)).breakouts.rooms[0].name, 'Room 2');
  }
});

test('nobody is moved by a student, from the lobby, or into the room of another class', async () => {
  const [live, other] = await Promise.all([school.openClass({ students: 1 }), school.openClass()]);
  const { instructor, students } = live;
  const [room] = await openRooms(instructor, [[], students]);
  const [foreign] = await openRooms(other.instructor, [[], []]);
  const waiting = await school.guest('Waiting');
  await waiting.enter(live.session.id);

  await assert.rejects(moveToRoom(students[0], students, room), { status: 403 });
  await assert.rejects(moveToRoom(instructor, [waiting], room), /who are in the class/);
  await assert.rejects(moveToRoom(instructor, students, foreign), /not open/);
  assert.deepEqual(await sizesSeenBy(instructor), [0, 1]);
});

test('students hear of their own room only, and staff of the one room that changed', async () => {
  const { instructor, students } = await school.openClass({ students: ['Ada', 'Ben'] });
  const [ada, ben] = students;
  const [toStaff, toBen] = [instructor, ben].map((each) => heardBy(each, BREAKOUT_EVENTS.update));
  const chatToBen = heardBy(ben, CLASS_EVENTS.chat);
  const rooms = await openRooms(instructor, [[ada], [ben]]);
  await eventually(() => assert.equal(toStaff.at(-1).rooms.length, 2));

  await ada.say(`Is it\n${'🧬'.repeat(500)}`);
  await eventually(() => assert.equal(toStaff.at(-1).rooms.length, 1));
  const [{ id, chatLine }] = toStaff.at(-1).rooms;
  assert.deepEqual([id, chatLine.name], [rooms[0].id, 'Ada']);
  assert.equal(chatLine.body, `Is it ${'🧬'.repeat(114)}`);

  await ada.send(BREAKOUT_EVENTS.askHelp);
  await ben.send(CLASS_EVENTS.raiseHand);
  assert.deepEqual(
    toBen.flatMap((update) => update.rooms),
    [{ ...rooms[1], position: 1, help: null, watchers: [] }],
  );
  assert.deepEqual(chatToBen, []);
});

test('the last round is offered as it ended, and absentees keep their group', async () => {
  const { course, session, instructor, students } = await school.openClass({ students: 3 });
  const [ada, ben, cleo] = students;
  const lastRound = async () =>
    (await instructor.get(`/sessions/${instructor.sessionId}/breakouts/options`)).lastRound;
  const lastGroups = async () => (await lastRound()).map((room) => room.memberIds.sort());
  assert.deepEqual(await lastRound(), []);
  const rooms = await openRooms(instructor, [[ada, ben], [cleo]]);
  await moveToRoom(instructor, [cleo, instructor], rooms[0]);
  await instructor.post(`/sessions/${session.id}/end`);

  const next = await instructor.post(`/courses/${course.id}/sessions`, { durationMin: 60 });
  await instructor.enter(next.id);
  const groups = [students.map((student) => student.id).sort(), []];
  assert.deepEqual(await lastGroups(), groups);

  await school.letIn({ session: next, instructor }, ada);
  const again = await openRooms(instructor, [], { method: 'repeat', rooms: await lastRound() });
  await school.letIn({ session: next, instructor }, ben);
  assert.equal(await roomIdOf(ben), again[0].id);
  await instructor.send(BREAKOUT_EVENTS.close);
  await advance(CLOSING_COUNTDOWN_MS);
  assert.deepEqual(await lastGroups(), groups);
});

test('a linked meeting needs a link for each room, or one with {room}', async () => {
  async function openThreeWith(names) {
    const breakoutUrls = names.map((name) => `https://meet.school.example/${name}`);
    const meetingLinks = { url: 'https://meet.school.example/main', breakoutUrls };
    return openRooms((await school.openClass({ meetingLinks })).instructor, [[], [], []]);
  }
  await assert.rejects(openThreeWith([]), /has no breakout links/);
  await assert.rejects(openThreeWith(['a', 'b']), /has 2 breakout links/);
  assert.equal((await openThreeWith(['a', 'b', 'c'])).length, 3);
  assert.equal((await openThreeWith(['{room}'])).length, 3);
});
