import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';
import { combineReceipts, PUSH_EVENTS, PUSH_LIMITS } from '#rules/pushes.js';

import { moveToRoom, openRooms } from '../../simulation/breakouts.js';
import { acknowledge, sendPush, watchReceipts } from '../../simulation/pushes.js';
import { upload } from '../../simulation/uploads.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const { school, services, db, advance, mailbox } = await serveForTests();

/** Ada and Ben are in the first room, Cy in the second and Di in the third. */
async function classInRooms() {
  const live = await school.openClass({ students: ['Ada', 'Ben', 'Cy', 'Di'] });
  const [ada, ben, cy, di] = live.students;
  const rooms = await openRooms(live.instructor, [[ada, ben], [cy], [di]]);
  const receiptsOf = watchReceipts(live.instructor);
  const untilReceipts = (push, expected) =>
    eventually(() => {
      const seen = receiptsOf(push).map((room) => [room.delivered, room.total, ...room.missing]);
      assert.deepEqual(seen, expected);
    });
  return { ...live, ada, ben, cy, di, rooms, untilReceipts };
}

const pushesPath = (person) => `/sessions/${person.sessionId}/pushes`;
const bodiesOf = (pushes) => pushes.map((push) => push.body);
const statusOf = async (person, { fileUrl }) => (await person.fetch('GET', fileUrl)).status;

test('a push reaches the chosen rooms only, and is delivered once a device says so', async () => {
  const { instructor, students, ada, cy, di, rooms, untilReceipts } = await classInRooms();
  const heard = students.map((student) => heardBy(student, PUSH_EVENTS.push));
  const push = await sendPush(instructor, [rooms[2], rooms[0]], { body: ' Page 12 ' });
  await untilReceipts(push, [
    [0, 2, 'Ada', 'Ben'],
    [0, 1, 'Di'],
  ]);
  await Promise.all([ada, ada, cy, di].map((student) => acknowledge(student, [push])));
  await untilReceipts(push, [
    [1, 2, 'Ben'],
    [1, 1],
  ]);
  assert.deepEqual(heard.map(bodiesOf), [['Page 12'], ['Page 12'], [], ['Page 12']]);
  assert.equal(heard[0][0].roomIds, undefined);
  assert.deepEqual((await cy.snapshot()).pushes, []);
  assert.deepEqual(await cy.get(`${pushesPath(cy)}?roomId=${rooms[0].id}`), []);

  const receiptsPath = `${pushesPath(ada)}/${push.id}/receipts`;
  const people = await instructor.get(receiptsPath);
  const deliveredTo = Object.fromEntries(people.map((one) => [one.name, Boolean(one.deliveredAt)]));
  assert.deepEqual(deliveredTo, { Ada: true, Ben: false, Di: true });
  await assert.rejects(ada.get(receiptsPath), { status: 403 });
  const { instructor: outsider } = await school.openClass();
  assert.deepEqual(await outsider.get(`${pushesPath(outsider)}/${push.id}/receipts`), []);
});

test('a retried send is the same push, also from two devices at once', async () => {
  const { instructor, session, ada, rooms } = await classInRooms();
  const phone = instructor.otherDevice();
  await phone.enter(session.id);
  const heard = heardBy(ada, PUSH_EVENTS.push);
  const content = { clientId: randomUUID(), body: 'Once' };
  const tries = await Promise.all(
    [instructor, phone, instructor].map((device) => sendPush(device, rooms, content)),
  );
  assert.equal(new Set(tries.map((push) => push.id)).size, 1);
  await sendPush(instructor, rooms, { body: 'Next' });
  await eventually(() => assert.deepEqual(bodiesOf(heard), ['Once', 'Next']));
});

test('someone offline or moved in later gets a push once, and is counted once', async () => {
  const { instructor, ada, ben, cy, rooms, untilReceipts } = await classInRooms();
  const heard = heardBy(cy, PUSH_EVENTS.push);
  ben.drop();
  const push = await sendPush(instructor, [rooms[0], rooms[2]], { body: 'Page 12' });
  const { pushes } = await ben.enter();
  assert.deepEqual([bodiesOf(pushes), pushes[0].delivered], [['Page 12'], false]);

  for (const room of [rooms[0], rooms[1], rooms[2]]) await moveToRoom(instructor, [cy], room);
  await Promise.all([ada, ben, cy].map((student) => acknowledge(student, [push])));
  assert.deepEqual(bodiesOf(heard), ['Page 12']);
  assert.equal((await ben.enter()).pushes[0].delivered, true);
  await untilReceipts(push, [
    [2, 2],
    [1, 2, 'Di'],
  ]);
});

test('a send that races a move neither misses the newcomer nor reaches them twice', async () => {
  const live = await classInRooms();
  const { instructor, ada, di, rooms } = live;
  const assistant = await school.appoint(live, 'Tariq', 'ta');
  await assistant.enter(live.session.id);
  const [heard, overheard] = [ada, di].map((student) => heardBy(student, PUSH_EVENTS.push));

  const bodies = Array.from({ length: 20 }, (_, turn) => `Page ${turn}`);
  for (const [turn, body] of bodies.entries()) {
    const room = rooms[(turn + 1) % 2];
    await Promise.all([sendPush(instructor, [room], { body }), moveToRoom(assistant, [ada], room)]);
    await eventually(() => assert.deepEqual(bodiesOf(heard), bodies.slice(0, turn + 1)));
  }
  assert.deepEqual(bodiesOf(await ada.get(pushesPath(ada))), bodies);
  assert.deepEqual(overheard, []);
});

test('only those who have not acknowledged a push are reminded of it', async () => {
  const { instructor, ada, ben, cy, rooms } = await classInRooms();
  const push = await sendPush(instructor, [rooms[0]], { body: 'Page 12' });
  await acknowledge(ada, [push]);
  const heard = [ada, ben, cy].map((student) => heardBy(student, PUSH_EVENTS.reminder));
  await advance(4 * SECOND);
  await services.recoverPushes();
  await Promise.all([ada, ben, cy].map((student) => acknowledge(student, [])));
  assert.deepEqual(
    heard.map((pushes) => pushes[0]?.id),
    [undefined, push.id, undefined],
  );
});

test('a guest acknowledges and downloads, and keeps their pushes on verifying', async () => {
  const live = await classInRooms();
  const { instructor, rooms, untilReceipts } = live;
  const guest = await school.letIn(live, await school.guest('Gus'));
  await moveToRoom(instructor, [guest], rooms[1]);
  const file = await upload(instructor, 'a.txt', 'a');
  const push = await sendPush(instructor, [rooms[1]], { fileUrl: file.fileUrl });
  await acknowledge(guest, [push]);
  assert.equal(await statusOf(guest, file), 200);
  await moveToRoom(instructor, [guest], rooms[2]);

  guest.drop();
  await guest.verify(guest.user.email, mailbox.readCode);
  const { pushes } = await guest.enter();
  assert.deepEqual([pushes.length, pushes[0].id, pushes[0].delivered], [1, push.id, true]);
  assert.equal(await statusOf(guest, file), 200);
  await untilReceipts(push, [[1, 2, 'Cy']]);
});

test("a pushed file opens for its recipients and the course's staff, also afterwards", async () => {
  const live = await classInRooms();
  const { instructor, course, session, ada, ben, cy, di, rooms } = live;
  const ta = await school.appoint(live, 'Tam', 'ta');
  const { instructor: outsider } = await school.openCourse();
  const file = await upload(instructor, '実験.pdf', 'method');
  const push = await sendPush(instructor, [rooms[0], rooms[2]], { fileUrl: file.fileUrl });
  assert.deepEqual([push.kind, push.fileName, push.fileSize], ['file', '実験.pdf', 6]);

  await instructor.send(CLASS_EVENTS.deny, { userIds: [ben.id] });
  await instructor.post(`/sessions/${session.id}/end`);
  await instructor.request('DELETE', `/courses/${course.id}/members/${di.id}`);
  const people = [ada, ta, ben, cy, di, outsider];
  const statuses = await Promise.all(people.map((person) => statusOf(person, file)));
  assert.deepEqual(statuses, [200, 200, 404, 404, 404, 404]);

  const inRoom = (person, room) => person.get(`${pushesPath(ada)}?roomId=${room.id}`);
  assert.equal((await inRoom(ada, rooms[0]))[0].fileUrl, file.fileUrl);
  assert.equal((await inRoom(ta, rooms[0]))[0].rooms.length, 1);
  assert.deepEqual(await inRoom(ta, rooms[1]), []);
});

test('receipts stop waiting for someone who is put out or made a TA', async () => {
  const { instructor, course, ada, cy, rooms, untilReceipts } = await classInRooms();
  const push = await sendPush(instructor, rooms.slice(0, 2), { body: 'Page 12' });
  await instructor.send(CLASS_EVENTS.deny, { userIds: [ada.id] });
  await instructor.request('PATCH', `/courses/${course.id}/members/${cy.id}`, { role: 'ta' });
  await untilReceipts(push, [
    [0, 1, 'Ben'],
    [0, 0],
  ]);
});

test('a send that cannot be made is refused whole, with its reason', async () => {
  const { instructor, session, ada, rooms } = await classInRooms();
  const elsewhere = await classInRooms();
  const { fileUrl } = await upload(ada, 'mine.txt', 'private');
  const refusals = [
    [ada, rooms, { body: 'Hi' }, /permission/],
    [instructor, [], { body: 'Hi' }, /at least one room/],
    [instructor, rooms, { body: ' \n' }, /Type a message or attach a file/],
    [instructor, rooms, { body: 'x'.repeat(2001) }, /at most 2000/],
    [instructor, [rooms[0], elsewhere.rooms[0]], { body: 'Hi' }, /not open/],
    [instructor, rooms, { fileUrl }, /not on the server/],
    [instructor, rooms, { fileUrl: 'notes.pdf' }, /not an uploaded file/],
  ];
  for (const [sender, to, content, message] of refusals) {
    await assert.rejects(sendPush(sender, to, content), { message });
  }
  assert.deepEqual(await instructor.get(pushesPath(instructor)), []);

  await db.rows(
    `insert into pushes (session_id, sender_id, client_id, room_ids, kind, body, sent_at)
     select $1, $2, gen_random_uuid(), $3, 'message', 'Hi', now() from generate_series(1, $4)`,
    [session.id, instructor.id, [rooms[0].id], PUSH_LIMITS.perClass],
  );
  await assert.rejects(sendPush(instructor, rooms, { body: 'Hi' }), /at most 1000/);
  await instructor.post(`/sessions/${session.id}/end`);
});

test('many acknowledgements reach staff in batches, naming only the rooms that changed', async () => {
  const { instructor, students } = await school.openClass({ students: 41 });
  const [silent, ...crowd] = students;
  const rooms = await openRooms(instructor, [[silent], crowd]);
  const receiptsOf = watchReceipts(instructor);
  const push = await sendPush(instructor, rooms, { body: 'Page 12' });
  await eventually(() => assert.equal(combineReceipts(receiptsOf(push)).total, 41));

  const batches = heardBy(instructor, PUSH_EVENTS.receipts);
  const leaked = heardBy(silent, PUSH_EVENTS.receipts);
  await Promise.all(crowd.map((student) => acknowledge(student, [push])));
  await eventually(() => assert.equal(combineReceipts(receiptsOf(push)).delivered, 40));
  assert.ok(batches.length < crowd.length);
  const named = batches.flatMap(({ pushes }) => pushes[0].rooms.map((room) => room.name));
  assert.deepEqual([...new Set(named)], ['Room 2']);
  assert.deepEqual(leaked, []);
});
