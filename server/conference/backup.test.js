import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { VIDEO_EVENTS } from '#rules/media.js';

import { openRooms } from '../../simulation/breakouts.js';
import { openMeetingPage } from '../../simulation/meetingPage.js';
import { janusForTests } from '../../testing/janus.js';
import { sendersIn, untilJanusIsUp } from '../../testing/media.js';
import { serveForTests } from '../../testing/server.js';
import { eventually, heardBy } from '../../testing/waiting.js';

const [main, backup] = await janusForTests();
const { school, services, addServer } = await serveForTests({
  janus: [main, backup],
  sharedDatabase: true,
});
const sibling = await addServer();

beforeEach(() => Promise.all([services, sibling.services].map(untilJanusIsUp)));

const cameBack = (page) =>
  eventually(() => {
    assert.ok(page.plans.some((plan) => !plan.available) && page.plan.available);
    page.plans = [page.plan];
  });

test('when a Janus dies its rooms move together with mutes kept, and it serves again later', async () => {
  const { session, instructor, students } = await school.openClass({ students: ['Ada', 'Ben'] });
  const [ada, ben] = [students[0], students[1].otherDevice(sibling.origin)];
  await ben.enter(session.id);
  const [room] = await openRooms(instructor, [[ada, ben], []]);
  for (const each of [ada, ben])
    await each.send(CLASS_EVENTS.setMedia, { micOn: true, cameraOn: true });
  await instructor.send(CLASS_EVENTS.moderate, { userId: ben.id, micLocked: true });
  const [adaPage, benPage] = [await openMeetingPage(ada), await openMeetingPage(ben)];
  const told = heardBy(ben, VIDEO_EVENTS.meetingChanged);

  await main.kill();
  await eventually(() => assert.equal(told.at(-1).classOnBackup, true));
  await Promise.all([adaPage, benPage].map(cameBack));
  await Promise.all([adaPage.publish('mic'), benPage.publish('camera')]);
  await assert.rejects(benPage.publish('mic'), { status: 403 });
  assert.deepEqual(
    await sendersIn(services, session, { room, onBackup: true }),
    [`${ada.id}:mic`, `${ben.id}:camera`].sort(),
  );

  await untilJanusIsUp(services);
  await backup.kill();
  await cameBack(adaPage);
  await adaPage.publish('mic');
  assert.deepEqual(await sendersIn(services, session, { room }), [`${ada.id}:mic`]);
});

test('a frozen Janus counts as dead, and is no place to fall back to', async (t) => {
  const { instructor } = await school.openClass();
  const page = await openMeetingPage(instructor);
  main.freeze();
  t.after(main.thaw);

  await cameBack(page);
  assert.equal((await instructor.snapshot()).meeting.classOnBackup, true);
  await assert.rejects(instructor.send(VIDEO_EVENTS.fallBack, { apart: true }), /unavailable too/);
});

test('staff see who fell back alone, and can bring the class to them', async () => {
  const { session, instructor, students } = await school.openClass({ students: ['Ada', 'Ben'] });
  const [ada, ben] = students;
  const [toStaff, toBen] = [instructor, ben].map((each) =>
    heardBy(each, VIDEO_EVENTS.apartChanged),
  );
  await ada.send(CLASS_EVENTS.setMedia, { micOn: true });
  const page = await openMeetingPage(ada);

  for (const apart of [true, false, true]) await ada.send(VIDEO_EVENTS.fallBack, { apart });
  await eventually(() => assert.deepEqual(toStaff, [[ada.id], [], [ada.id]]));
  assert.deepEqual((await instructor.snapshot()).apartIds, [ada.id]);
  await page.publish('mic');

  await instructor.send(VIDEO_EVENTS.moveClass);
  await instructor.send(VIDEO_EVENTS.moveClass);
  for (const student of students) {
    const { meeting } = await student.snapshot();
    assert.deepEqual([meeting.classOnBackup, meeting.apart], [true, false]);
  }
  assert.deepEqual(await sendersIn(services, session, { onBackup: true }), [`${ada.id}:mic`]);
  assert.deepEqual(toBen, []);
});
