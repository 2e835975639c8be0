import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { HOUR, MINUTE } from '#rules/limits.js';
import { MEDIA_EVENTS, MEDIA_LIMITS, MEDIA_RATES, VIDEO_EVENTS } from '#rules/media.js';

import { openRooms } from '../../simulation/breakouts.js';
import { offerOf, openMeetingPage, ticketFor } from '../../simulation/meetingPage.js';
import { janusForTests } from '../../testing/janus.js';
import { sendersIn, untilJanusIsUp } from '../../testing/media.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const turn = { urls: ['turns:turn.school.example:443'], secret: 'shared with the TURN server' };
const { school, services, db, clock, advance, addServer } = await serveForTests({
  janus: await janusForTests(),
  turn,
  sharedDatabase: true,
});
const sibling = await addServer();
await Promise.all([services, sibling.services].map(untilJanusIsUp));

const sendersAre = (session, expected, where) =>
  eventually(async () => assert.deepEqual(await sendersIn(services, session, where), expected));

async function classWithSpeaker() {
  const opened = await school.openClass({ students: ['Ada'] });
  const [ada] = opened.students;
  await ada.send(CLASS_EVENTS.setMedia, { micOn: true });
  const page = await openMeetingPage(ada);
  const linkId = await page.publish('mic');
  await sendersAre(opened.session, [`${ada.id}:mic`]);
  return { ...opened, ada, page, linkId };
}

test('a ticket is stored hashed, works once, and expires', async () => {
  const { instructor } = await school.openClass();
  const [ticket, unused] = [await ticketFor(instructor), await ticketFor(instructor)];
  assert.ok(!JSON.stringify(await db.rows('select * from media_tickets')).includes(ticket));

  await openMeetingPage(instructor, ticket);
  await assert.rejects(openMeetingPage(instructor, ticket), /from the app/);
  await advance(MEDIA_LIMITS.ticketLifetimeMs);
  for (const useless of [unused, instructor.token, '', { length: 1 }]) {
    await assert.rejects(openMeetingPage(instructor, useless), /from the app/);
  }
});

test('only someone admitted gets a meetingRef or a ticket, or can use one', async () => {
  const { session, instructor, students } = await school.openClass({ students: 1 });
  const stranger = await school.signUp('Sam');
  assert.equal((await stranger.enter(session.id)).meeting, undefined);
  await assert.rejects(ticketFor(stranger), { status: 403 });

  assert.equal((await students[0].snapshot()).meeting.meetingRef, 'http://localhost/meeting/');
  const ticket = await ticketFor(students[0]);
  await instructor.send(CLASS_EVENTS.deny, { userIds: [students[0].id] });
  await assert.rejects(openMeetingPage(students[0], ticket), /permission/);
});

test('a guest, and anyone whose source is off, costs Janus no publisher', async () => {
  const opened = await school.openClass({ students: 1 });
  const guestPage = await openMeetingPage(await school.letIn(opened, await school.guest('Gil')));
  const studentPage = await openMeetingPage(opened.students[0]);
  for (const source of ['mic', 'camera', 'screen']) {
    await assert.rejects(guestPage.publish(source), { code: 'unverified' });
    await assert.rejects(studentPage.publish(source), { code: 'forbidden' });
  }
  await sendersAre(opened.session, []);
});

test('a locked microphone is cut, and stays so against a new offer and a rejoin', async () => {
  const { session, instructor, ada, page } = await classWithSpeaker();
  await instructor.send(CLASS_EVENTS.moderate, { userId: ada.id, micLocked: true });
  await sendersAre(session, []);
  await assert.rejects(page.publish('mic'), { status: 403 });

  ada.drop();
  await ada.enter();
  await assert.rejects((await openMeetingPage(ada)).publish('mic'), { status: 403 });
});

test('no track rides along with another, and a source is sent only once', async () => {
  const { session, ada, page, linkId } = await classWithSpeaker();
  await ada.send(CLASS_EVENTS.setMedia, { cameraOn: true });
  for (const kinds of [['audio'], ['video', 'audio'], ['video', 'video'], []]) {
    await assert.rejects(page.publish('camera', offerOf(...kinds)), { status: 400 });
  }
  await assert.rejects(page.publish('camera', undefined, linkId), { status: 409 });

  const second = await page.publish('mic');
  assert.deepEqual([...page.openLinks], [second]);
  await sendersAre(session, [`${ada.id}:mic`]);
});

test('an offer that Janus cannot read closes only its own link', async () => {
  const { session, ada, page } = await classWithSpeaker();
  await ada.send(CLASS_EVENTS.setMedia, { cameraOn: true });
  await assert.rejects(page.publish('camera', 'm=video nonsense'), /closed/);
  await sendersAre(session, [`${ada.id}:mic`]);
});

const WAYS_OUT = {
  'being put out': ({ instructor, ada }) =>
    instructor.send(CLASS_EVENTS.deny, { userIds: [ada.id] }),
  'removal from the course': ({ instructor, course, ada }) =>
    instructor.request('DELETE', `/courses/${course.id}/members/${ada.id}`),
  'signing out': ({ ada }) => ada.otherDevice(sibling.origin).post('/auth/sign-out'),
  'the end of class': ({ instructor, session }) =>
    instructor.otherDevice(sibling.origin).post(`/sessions/${session.id}/end`),
};
for (const [cause, bringAbout] of Object.entries(WAYS_OUT)) {
  test(`${cause} cuts a person's media`, async () => {
    const opened = await classWithSpeaker();
    await bringAbout(opened);
    await eventually(() => assert.ok(opened.page.socket.disconnected));
    await sendersAre(opened.session, []);
  });
}

test("an ended class's rooms are freed", async () => {
  const { session, instructor } = await classWithSpeaker();
  await instructor.post(`/sessions/${session.id}/end`);
  await advance(MINUTE);
  await eventually(() => assert.rejects(sendersIn(services, session), /No such room/));
});

test('moving, looking in and leaving let go of every Janus handle', async (t) => {
  const { line } = services.media.janusFor(false);
  const { attach } = line;
  const held = new Set();
  t.mock.method(line, 'attach', async (listeners) => {
    const handle = await attach(listeners);
    held.add(handle);
    return { ...handle, detach: () => handle.detach().then(() => held.delete(handle)) };
  });
  const handlesAre = (count) => eventually(() => assert.equal(held.size, count));

  // One for each occupied room, and one for each source.
  const { instructor, ada, page } = await classWithSpeaker();
  const teacherPage = await openMeetingPage(instructor);
  await handlesAre(2);
  const [, empty] = await openRooms(instructor, [[ada], []]);
  await page.publish('mic');
  await instructor.send(BREAKOUT_EVENTS.lookIn, { roomId: empty.id });
  await handlesAre(4);

  for (const each of [page, teacherPage]) each.drop();
  await handlesAre(0);
});

test('media pauses while its owner is not shown as present, and keeps its state', async () => {
  const { session, ada, page } = await classWithSpeaker();
  ada.drop();
  await sendersAre(session, []);
  await ada.enter();
  await eventually(() => assert.deepEqual(page.plan.sources, ['mic']));
});

test('after a move, a person sends only to their new room', async () => {
  const { session, instructor, ada, page } = await classWithSpeaker();
  const [room] = await openRooms(instructor, [[ada], []]);
  await page.publish('mic');
  await sendersAre(session, [`${ada.id}:mic`], { room });
  await sendersAre(session, []);
});

test('the newest device carries the media, and the older has to ask to take it back', async () => {
  const { instructor: laptop, session } = await school.openClass();
  const deviceId = randomUUID();
  const older = await openMeetingPage(laptop, await ticketFor(laptop, { deviceId }));
  assert.ok(await ticketFor(laptop, { deviceId, takeOver: false }));

  const phone = laptop.otherDevice(sibling.origin);
  await phone.enter(session.id);
  const newer = await openMeetingPage(phone);
  await eventually(() => assert.ok(older.replaced && older.socket.disconnected));
  assert.equal(await ticketFor(laptop, { deviceId, takeOver: false }), null);

  await openMeetingPage(laptop, await ticketFor(laptop, { deviceId }));
  await eventually(() => assert.ok(newer.replaced));
});

test('TURN credentials are personal, and good for an hour at most', async () => {
  const { instructor } = await school.openClass();
  const { plan } = await openMeetingPage(instructor);
  const [{ urls, username, credential }] = plan.iceServers;
  const [expiry, userId] = username.split(':');
  const lifetimeMs = expiry * 1000 - clock.now();
  assert.deepEqual([urls, userId], [turn.urls, instructor.id]);
  assert.ok(lifetimeMs > 29 * MINUTE && lifetimeMs <= HOUR);
  assert.equal(credential, createHmac('sha1', turn.secret).update(username).digest('base64'));
});

test("a page's messages are checked and limited", async () => {
  const { instructor } = await school.openClass();
  const page = await openMeetingPage(instructor);
  const tile = { userId: instructor.id, source: 'camera', layer: 0 };
  for (const tiles of [null, [{ ...tile, layer: 3 }], Array(MEDIA_LIMITS.videos + 1).fill(tile)]) {
    await assert.rejects(page.send(MEDIA_EVENTS.watch, { tiles }), { status: 400 });
  }
  await assert.rejects(page.send(CLASS_EVENTS.muteStudents), { status: 404 });

  const close = () => page.send(MEDIA_EVENTS.close, { linkId: randomUUID() });
  await Promise.all(Array.from({ length: MEDIA_RATES.link.points }, close));
  await assert.rejects(close(), { status: 429 });
});

test('talk is stored once, and reaches its own room and staff on every server', async (t) => {
  const { session, instructor, students } = await school.openClass({ students: 3 });
  const [ada, roommate, outsider] = students;
  const [room] = await openRooms(instructor, [[ada, roommate], [outsider]]);
  const elsewhere = instructor.otherDevice(sibling.origin);
  await elsewhere.enter(session.id);
  const [toStaff, toRoom, toOthers] = [elsewhere, roommate, outsider].map((person) =>
    heardBy(person, VIDEO_EVENTS.talk),
  );
  let now = 0;
  t.mock.method(performance, 'now', () => now);

  const voice = services.media.talk.voiceOf(services.classrooms.get(session.id).seats.get(ada.id));
  voice(true);
  now += 2500;
  await eventually(() => assert.deepEqual(toRoom.flat(), [{ userId: ada.id, speaking: true }]));
  now += 500;
  voice(false);
  now += 9000;
  voice(false);

  const summary = ({ roomId, talkMs, speaking }) => [roomId, talkMs, speaking];
  const [midway, atEnd] = [
    [room.id, 2500, true],
    [room.id, 3000, false],
  ];
  await eventually(() => assert.deepEqual(toStaff.flat().map(summary), [midway, atEnd]));
  assert.deepEqual((await elsewhere.snapshot()).talk.map(summary), [atEnd]);
  assert.equal((await outsider.snapshot()).talk, undefined);
  assert.deepEqual(toOthers, []);
});

test('a shared screen ends with its device, though its owner stays on another', async () => {
  const { session, instructor } = await school.openClass();
  const isSharing = async () => Boolean((await instructor.snapshot()).me.screenOn);
  async function close(page) {
    page.drop();
    const carrier = () =>
      services.classrooms.get(session.id).seats.get(instructor.id).mediaSocketId;
    await eventually(() => assert.equal(carrier(), null));
  }
  const page = await openMeetingPage(instructor);
  await instructor.send(CLASS_EVENTS.setMedia, { screenOn: true });
  await close(page);
  const reconnected = await openMeetingPage(instructor);
  await advance(MEDIA_LIMITS.connectMs);
  assert.equal(await isSharing(), true);

  await close(reconnected);
  await advance(MEDIA_LIMITS.connectMs);
  assert.equal(await isSharing(), false);
});
