import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';

import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { sendPush } from '../../simulation/pushes.js';
import { classInRooms, monitorOf, roomIdOf } from '../../testing/breakouts.js';
import { serveForTests } from '../../testing/server.js';
import { countBlocked, eventually } from '../../testing/waiting.js';

const { school, db, mailbox, advance } = await serveForTests();

const memberPath = ({ course }, person) => `/courses/${course.id}/members/${person.id}`;
const demote = (live, person) =>
  live.instructor.request('PATCH', memberPath(live, person), { role: 'student' });
const remove = (live, person) => live.instructor.request('DELETE', memberPath(live, person));
const admitGuest = async (live) => school.letIn(live, await school.guest('Gus'));
const verifyAs = (guest, { user }) => guest.verify(user.email, mailbox.readCode);
const seatOf = async (person) => (await person.snapshot()).me;
const namesIn = (people) => people.map((person) => person.name).sort();

test("a TA made a student falls under the class's microphone lock at once", async () => {
  const live = await classInRooms(school);
  await live.instructor.send(CLASS_EVENTS.lockMics, { locked: true });
  await live.assistant.send(CLASS_EVENTS.setMedia, { micOn: true, cameraOn: true });
  await demote(live, live.assistant);
  const { micOn, cameraOn } = await seatOf(live.assistant);
  assert.deepEqual([micOn, cameraOn], [undefined, true]);
});

test('a TA made a student stops looking in, and gives back the help request they took', async () => {
  const live = await classInRooms(school);
  const { instructor, assistant, ada, rooms } = live;
  await ada.send(BREAKOUT_EVENTS.askHelp);
  await assistant.send(BREAKOUT_EVENTS.takeHelp, { roomId: rooms[0].id });
  await assistant.send(BREAKOUT_EVENTS.lookIn, { roomId: rooms[1].id });
  await demote(live, assistant);

  await instructor.send(BREAKOUT_EVENTS.takeHelp, { roomId: rooms[0].id });
  assert.equal((await seatOf(assistant)).lookingInRoomId, undefined);
});

test("a removed TA's help request passes to a colleague in the room", async () => {
  const live = await classInRooms(school);
  const { instructor, assistant, ada, rooms } = live;
  await ada.send(BREAKOUT_EVENTS.askHelp);
  await assistant.send(BREAKOUT_EVENTS.takeHelp, { roomId: rooms[0].id });
  await moveToRoom(instructor, [instructor], rooms[0]);
  await remove(live, assistant);
  assert.equal((await monitorOf(ada)).rooms[0].help.takenBy?.userId, instructor.id);
});

test('auto-admit lets in a waiting visitor who joins the course', async () => {
  const { course, session, instructor } = await school.openClass();
  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  const visitor = await school.signUp('Vera');
  await visitor.enter(session.id);
  await visitor.post('/courses/join', { joinCode: course.joinCode });
  assert.equal((await seatOf(visitor)).status, 'admitted');
});

test('someone removed and invited again can knock, unless they had been put out', async () => {
  const live = await school.openClass({ students: 2 });
  const { course, instructor, students } = live;
  await instructor.send(CLASS_EVENTS.deny, { userIds: [students[1].id] });
  const statuses = [];
  for (const student of students) {
    await remove(live, student);
    const invitation = { email: student.user.email, role: 'student' };
    await instructor.post(`/courses/${course.id}/invitations`, invitation);
    statuses.push((await student.enter()).me.status);
  }
  assert.deepEqual(statuses, ['waiting', 'denied']);
});

test('someone removed while they walk in does not stay in', async () => {
  const live = await classInRooms(school);
  const { session, instructor } = live;
  const [late] = await school.enrol(live.course, ['Lou']);
  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });

  // Holding the round stalls the arrival after its admission, and before its commit.
  const racing = await db.transaction(async (tx) => {
    await tx.row('select from breakout_rounds where session_id = $1 for update', [session.id]);
    const arrival = late.enter(session.id).catch(() => {});
    await eventually(async () => assert.equal(await countBlocked(db), 1));
    let removed = false;
    const removal = remove(live, late).then(() => (removed = true));
    await eventually(async () => assert.ok(removed || (await countBlocked(db)) === 2));
    return [arrival, removal];
  });
  await Promise.all(racing);
  assert.ok(!namesIn((await instructor.snapshot()).people).includes('Lou'));
});

for (const status of ['waiting', 'admitted']) {
  test(`a guest's locks hold for an account that was ${status} on another device`, async () => {
    const live = await school.openClass();
    const [student] = await school.enrol(live.course, 1);
    await (status === 'waiting' ? student.enter(live.session.id) : school.letIn(live, student));
    const guest = await admitGuest(live);
    const locks = { userId: guest.id, micLocked: true, cameraLocked: true };
    await live.instructor.send(CLASS_EVENTS.moderate, locks);
    await verifyAs(guest, student);

    await assert.rejects(student.send(CLASS_EVENTS.setMedia, { micOn: true }), /locked/);
    await assert.rejects(student.send(CLASS_EVENTS.setMedia, { cameraOn: true }), /stopped/);
  });
}

test('a guest who turns out to be a removed member is put out', async () => {
  const live = await school.openClass({ students: 1 });
  await remove(live, live.students[0]);
  const guest = await admitGuest(live);
  await verifyAs(guest.otherDevice(), live.students[0]);
  assert.equal((await seatOf(guest)).status, 'denied');
});

test('verifying after the rooms closed opens no chat that the guest had left behind', async () => {
  const live = await classInRooms(school);
  const { session, instructor, ada, rooms } = live;
  const guest = await admitGuest(live);
  await moveToRoom(instructor, [guest], rooms[0]);
  await ada.say('Together');
  await moveToRoom(instructor, [guest], rooms[1]);
  await ada.say('Alone');
  await instructor.send(BREAKOUT_EVENTS.close);
  await advance(CLOSING_COUNTDOWN_MS);

  await verifyAs(guest, guest);
  const { messages } = await guest.get(`/sessions/${session.id}/chat?roomId=${rooms[0].id}`);
  assert.deepEqual(
    messages.map((message) => message.body),
    ['Together'],
  );
});

test("a guest's place in a group passes to their account", async () => {
  const live = await school.openClass();
  const { session, instructor } = live;
  const guest = await admitGuest(live);
  const rooms = await openRooms(instructor, [[], [guest]]);
  await verifyAs(guest, guest);
  await instructor.send(CLASS_EVENTS.deny, { userIds: [guest.id] });
  await instructor.send(CLASS_EVENTS.admit, { userIds: [guest.id] });
  assert.equal(await roomIdOf(guest), rooms[1].id);

  await instructor.post(`/sessions/${session.id}/end`);
  const { lastRound } = await instructor.get(`/sessions/${session.id}/breakouts/options`);
  assert.deepEqual(lastRound[1].memberIds, [guest.id]);
});

test('receipts stop waiting for a guest who turns out to be a TA', async () => {
  const live = await classInRooms(school);
  const { session, instructor, rooms } = live;
  const guest = await admitGuest(live);
  await moveToRoom(instructor, [guest], rooms[0]);
  const push = await sendPush(instructor, [rooms[0]], { body: 'Five minutes left' });
  await verifyAs(guest, await school.appoint(live, 'Tam', 'ta'));
  const receipts = await instructor.get(`/sessions/${session.id}/pushes/${push.id}/receipts`);
  assert.deepEqual(namesIn(receipts), ['Ada']);
});
