import { CLASS_EVENTS } from '#rules/classroom.js';
import { toPage } from '#rules/bridge.js';

import { openRooms } from '../simulation/breakouts.js';
import { heardBy } from '../testing/waiting.js';
import { buttonIn, signInByCode } from './support/accounts.js';
import { controlsOf, enterClass, openClassPanel, pressControl } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';
import {
  arriving,
  captured,
  expectArriving,
  expectToHear,
  expectToSee,
  inMeeting,
  joinWithMedia,
  recordSpeech,
  videoOf,
} from './support/media.js';

const NOTHING = { audio: 0, video: 0 };
const onPhone = { viewport: VIEWPORTS.phone };

/**
 * Makes a page believe that it may always send everything, and deaf to being told to stop. Gives
 * the list that fills with the server's refusals.
 */
async function disobey(page) {
  const refusals = [];
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    server.onClose(() => {});
    server.onMessage((frame) => {
      refusals.push(...(frame.match(/(?<=^43\/media.*"code":")\w+/) ?? []));
      if (/^41|"link:closed"|"seat:update"/.test(frame)) return;
      socket.send(frame.replace(/"sources":\[.*?\]/, '"sources":["mic","camera"]'));
    });
  });
  return refusals;
}

test('media: a student checks their devices, enters muted, and gets only what is on screen', async ({
  product,
  openAs,
}) => {
  const { course, session, instructor } = await product.school.openClass({ students: 24 });
  const [zoe] = await product.school.enrol(course, ['Zoe']);
  const student = await joinWithMedia(openAs, zoe, session, {
    ...onPhone,
    cameraHeight: 360,
    enter: false,
  });
  for (const name of ['Camera', 'Microphone']) await student.getByRole('switch', { name }).click();
  await expectToSee(student, zoe, { tile: student.getByLabel('Your camera preview') });
  const level = student.getByRole('progressbar', { name: 'Microphone level' });
  await expect(level).not.toHaveAttribute('aria-valuenow', '0');
  await student.getByRole('radio', { name: 'Fake Audio Input 2' }).click();
  await expect
    .poll(() => inMeeting(student, () => window.tapped.tracks.at(-1).label))
    .toBe('Fake Audio Input 2');
  await expectAccessible(student);

  await instructor.send(CLASS_EVENTS.autoAdmit, { on: true });
  await enterClass(student);
  await expect.poll(() => captured(student)).toEqual(['video live', 'audio ended', 'audio ended']);

  const teacher = await joinWithMedia(openAs, instructor, session, onPhone);
  await pressControl(student, 'Microphone');
  await expectToHear(teacher, zoe);
  const tile = teacher.getByRole('group', { name: 'Students' }).getByLabel(/^Zoe/);
  const turnPageUntil = (isShown) =>
    expect(async () => {
      if ((await tile.isVisible()) !== isShown) await buttonIn(teacher, 'Next page').click();
      expect(await tile.isVisible()).toBe(isShown);
    }).toPass({ intervals: [100] });
  await pressControl(student, 'Microphone');
  await turnPageUntil(false);
  await expectArriving(teacher, NOTHING);
  await turnPageUntil(true);
  await expectToSee(teacher, zoe, { tile });
  await expect.poll(async () => (await videoOf(teacher, zoe))?.height).toBe(180);

  await instructor.send(CLASS_EVENTS.moderate, { userId: zoe.id, stopCamera: true });
  await expect(student.getByText('Staff stopped your camera')).toBeVisible();
  await expect.poll(async () => (await captured(student)).join()).not.toContain('live');
  await expectArriving(teacher, NOTHING);
});

test('media: forced mute and removal hold against a client that ignores them', async ({
  product,
  openAs,
}) => {
  const { course, session, instructor, students } = await product.school.openClass({
    students: ['Ada'],
  });
  const [ada] = students;
  const switchOn = ['Microphone'];
  const teacher = await joinWithMedia(openAs, instructor, session, { switchOn });
  const student = await joinWithMedia(openAs, ada, session, {
    ...onPhone,
    switchOn: [...switchOn, 'Camera'],
    beforeLoad: disobey,
  });
  await expectToHear(teacher, ada);
  await expectToHear(student, instructor);

  await buttonIn(await openClassPanel(teacher, 'People'), 'Mute all students').click();
  await expectArriving(teacher, { audio: 0, video: 1 });
  expect(await captured(student)).toContain('audio live');

  await instructor.request('DELETE', `/courses/${course.id}/members/${ada.id}`);
  await expectArriving(teacher, NOTHING);
  await expectArriving(student, NOTHING);
});

test('media: a guest cannot publish from a modified client, and speaks once verified', async ({
  product,
  openAs,
}) => {
  const opened = await product.school.openClass();
  const { session, instructor } = opened;
  const gil = await product.school.letIn(opened, await product.school.guest('Gil'));
  const teacher = await joinWithMedia(openAs, instructor, session, {
    ...onPhone,
    switchOn: ['Microphone'],
  });

  let refusals;
  const modified = await joinWithMedia(openAs, gil, session, {
    ...onPhone,
    beforeLoad: async (page) => (refusals = await disobey(page)),
  });
  await expectToHear(modified, instructor);
  const order = toPage.write('capture', {
    sources: ['mic', 'camera'],
    chosen: {},
    metering: false,
  });
  await modified.evaluate((message) => window.frames[0].postMessage(message), order);
  await expect.poll(() => refusals).toContain('unverified');
  expect(await arriving(teacher)).toEqual(NOTHING);
  await modified.close();

  const guest = await joinWithMedia(openAs, gil, session, onPhone);
  await expectToHear(guest, instructor);
  const account = await product.school.signUp('Gil Verified');
  await buttonIn(guest, 'Verify now').click();
  await signInByCode(guest, product, account.user.email);
  await pressControl(guest, 'Microphone');
  await expectToHear(teacher, account);
  await expectToHear(guest, instructor);
});

test('media: a screen share fills the podium, with the camera inset at a smaller layer', async ({
  product,
  openAs,
}) => {
  const { session, instructor, students } = await product.school.openClass({ students: 1 });
  const teacher = await joinWithMedia(openAs, instructor, session, {
    ...onPhone,
    cameraHeight: 360,
    switchOn: ['Camera'],
  });
  const student = await joinWithMedia(openAs, students[0], session, { viewport: VIEWPORTS.tablet });
  const podium = student.getByRole('group', { name: 'Podium' });
  const [camera, screen] = [/^Ines Okafor,/, /’s screen/].map((name) => podium.getByLabel(name));
  const cameraHeight = async () => (await videoOf(student, instructor))?.height ?? NaN;
  await expect.poll(cameraHeight).toBeGreaterThan(180);
  await expect(buttonIn(controlsOf(student), 'Share screen')).toHaveCount(0);

  await pressControl(teacher, 'Share screen');
  await expectToSee(student, instructor, { source: 'screen', tile: screen });
  await expectToSee(student, instructor, { tile: camera });
  await expect.poll(cameraHeight).toBeLessThanOrEqual(180);

  await pressControl(teacher, 'Share screen');
  await expectArriving(student, { audio: 0, video: 1 });
  await expectToSee(student, instructor, { tile: camera });
});

test('media: in a breakout one member shares at a time, and goes on after a dropped line', async ({
  product,
  openAs,
}) => {
  const { session, instructor, students } = await product.school.openClass({
    students: ['Ada', 'Ben'],
  });
  const [ada, ben] = students;
  await openRooms(instructor, [students, []]);
  const sockets = [];
  const sharer = await joinWithMedia(openAs, ada, session, {
    ...onPhone,
    switchOn: ['Share screen'],
    beforeLoad: (page) =>
      page.routeWebSocket(/socket\.io/, (socket) => sockets.push(socket.connectToServer())),
  });
  const other = await joinWithMedia(openAs, ben, session, onPhone);
  await expectToSee(other, ada, { source: 'screen' });
  await pressControl(other, 'Share screen');
  await expect(other.getByText('Ada is sharing a screen')).toBeVisible();

  ada.drop();
  const told = heardBy(instructor, CLASS_EVENTS.presenceChanged);
  await Promise.all(sockets.map((socket) => socket.close()));
  await expect.poll(() => told.flatMap(({ gone }) => gone)).toContain(ada.id);
  await expect.poll(() => told.at(-1).people).toMatchObject([{ userId: ada.id, screenOn: true }]);
  await expectToSee(other, ada, { source: 'screen' });

  await pressControl(sharer, 'Share screen');
  await expect(other.getByLabel(/^Ada’s screen/)).toBeHidden();
  await pressControl(other, 'Share screen');
  await expectToSee(sharer, ben, { source: 'screen' });
});

test('media: speech in a room moves its talk bar, and reaches staff looking in but no other room', async ({
  product,
  openAs,
}) => {
  const { session, instructor, students } = await product.school.openClass({
    students: ['Ada', 'Ben'],
  });
  const [ada, ben] = students;
  const { audioFile, seconds } = recordSpeech();
  const speaker = await joinWithMedia(openAs, ada, session, { ...onPhone, audioFile });
  const neighbour = await joinWithMedia(openAs, ben, session, {
    ...onPhone,
    switchOn: ['Microphone'],
  });
  const teacher = await joinWithMedia(openAs, instructor, session);
  await expectToHear(speaker, ben);

  await openRooms(instructor, [[ada], [ben]]);
  await expectArriving(speaker, NOTHING);
  const lookIn = async (room) =>
    buttonIn(await openClassPanel(teacher, 'Breakout rooms'), `Look in on ${room}`).click();
  await lookIn('Room 2');
  await expectToHear(teacher, ben);
  expect(await captured(neighbour), 'asked for only once').toEqual(['audio live']);

  await lookIn('Room 1');
  await pressControl(speaker, 'Microphone');
  const speaking = speaker.getByLabel(/^Ada.*speaking/);
  await expect(speaking).toBeVisible();
  await expectToHear(teacher, ada);
  expect(await arriving(neighbour)).toEqual(NOTHING);

  const monitor = await openClassPanel(teacher, 'Breakout rooms');
  const bar = monitor.getByRole('img', { name: /^Talk time: Ada/ });
  const secondsShown = async () => Number((await bar.getAttribute('aria-label')).split(':').at(-1));
  await expect.poll(secondsShown, { intervals: [250] }).toBeGreaterThan(seconds * 0.85);
  await expect(speaking).toBeHidden();
  expect(await secondsShown()).toBeLessThan(seconds * 1.15);
});
