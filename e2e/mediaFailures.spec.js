import { CLASS_EVENTS } from '#rules/classroom.js';

import { janusPair } from '../launcher/janus.js';
import { openRooms } from '../simulation/breakouts.js';
import { buttonIn } from './support/accounts.js';
import { pressControl } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';
import {
  captured,
  expectArriving,
  expectToHear,
  expectToSee,
  joinWithMedia,
} from './support/media.js';

const UNAVAILABLE = 'Virtual Classroom video unavailable';
const onPhone = { viewport: VIEWPORTS.phone };

/** A class with Ada in it, whose instructor has `switchOn` going in the page `teacher`. */
async function lesson(product, openAs, switchOn = ['Microphone']) {
  const { session, instructor, students } = await product.school.openClass({ students: ['Ada'] });
  const join = (person, options) =>
    joinWithMedia(openAs, person, session, { ...onPhone, ...options });
  return { instructor, ada: students[0], join, teacher: await join(instructor, { switchOn }) };
}

test('media: with denied permissions a student listens, and speaks once they are granted', async ({
  product,
  openAs,
}) => {
  const { instructor, ada, teacher, join } = await lesson(product, openAs);
  // Anything that a test does in a page counts as a tap, so this one waits for the page's own word.
  let refusedSound;
  const student = await join(ada, {
    permissions: [],
    enter: false,
    async beforeLoad(page) {
      refusedSound = page.waitForEvent('console', (line) => line.text().includes('"blocked":true'));
      await page.addInitScript(() =>
        addEventListener('message', ({ data }) => console.debug(data)),
      );
    },
  });
  await refusedSound;
  await buttonIn(student, 'Tap to hear').click();
  await expectToHear(student, instructor);

  await pressControl(student, 'Microphone');
  await expect(buttonIn(student, 'Try again')).toBeVisible();
  await expect(student.getByText(/blocked, so you are listen-only/)).toBeVisible();
  await expect(student.getByText(/site settings/)).toBeVisible();
  await expectAccessible(student);

  await student.context().grantPermissions(['microphone', 'camera']);
  await expectToHear(teacher, ada);
  await expect(student.getByText(/is blocked/)).toBeHidden();
  expect(await captured(student), 'only what was asked for').toEqual(['audio live']);
});

test('media: Janus killed mid-class moves a breakout to the backup room with mutes kept', async ({
  product,
  openAs,
}) => {
  const { instructor, ada, teacher, join } = await lesson(product, openAs);
  const student = await join(ada, { switchOn: ['Camera', 'Microphone'] });
  await openRooms(instructor, [[ada, instructor], []]);
  await expectToHear(teacher, ada);
  await instructor.send(CLASS_EVENTS.moderate, { userId: ada.id, mute: true });
  await expectToSee(teacher, ada);

  await product.killJanus(0);
  await expect(student.getByText('The class has moved to the backup room')).toBeVisible();
  await expectToHear(student, instructor);
  await expectToSee(teacher, ada);
  await expectArriving(teacher, { audio: 0, video: 1 });
  await expect(student.getByText(UNAVAILABLE)).toBeHidden();
  expect((await captured(student)).sort()).toEqual(['audio ended', 'video live']);
});

/** Runs in the page, and fails every connection to these media ports. */
function blockPorts([first, last]) {
  const { setRemoteDescription } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.setRemoteDescription = async function (description) {
    const port = Number(description.sdp.match(/(\d+) typ host/)?.[1]);
    if (port >= first && port <= last) throw new Error('This port is blocked.');
    return setRemoteDescription.call(this, description);
  };
}

test('media: someone who cannot reach the video falls back, and staff bring the class along', async ({
  product,
  openAs,
}) => {
  const { instructor, ada, teacher, join } = await lesson(product, openAs);
  const [main] = janusPair(await product.settings());
  const student = await join(ada, {
    beforeLoad: (page) => page.addInitScript(blockPorts, main.mediaPorts),
  });
  await expect(student.getByText(UNAVAILABLE)).toBeVisible();
  await expect(buttonIn(student, 'Retry')).toBeVisible();
  await pressControl(student, 'Raise hand');
  await expect(teacher.getByLabel(/^Ada.*hand raised/)).toBeVisible();

  await expect(student.getByText('You are in the backup room')).toBeVisible();
  await expect(teacher.getByText('1 person is in the backup room')).toBeVisible();
  await buttonIn(teacher, 'Move class there').click();
  await expectToHear(student, instructor);
  await expect(buttonIn(student, 'Return to class')).toBeHidden();
  await expect(student.getByText(UNAVAILABLE)).toBeHidden();
});

test('media: it outlasts a server restart, moves to the newest device and can be taken back', async ({
  product,
  openAs,
}) => {
  const { instructor, ada, teacher, join } = await lesson(product, openAs);
  const laptop = await join(ada, { switchOn: ['Microphone'] });
  await expectToHear(teacher, ada);

  const phone = await join(ada);
  await expectToHear(phone, instructor);
  await expect(buttonIn(laptop, 'Use this device')).toBeVisible();
  await expect.poll(() => captured(laptop)).toEqual(['audio ended']);

  await product.killServer();
  await product.startServer();
  await expectToHear(phone, instructor);
  await expect(laptop.getByText('Reconnecting…')).toBeHidden();
  await expectArriving(laptop, { audio: 0, video: 0 });
  expect(await captured(teacher)).toEqual(['audio live']);

  await buttonIn(laptop, 'Use this device').click();
  await expectToHear(laptop, instructor);
  await expect(buttonIn(phone, 'Use this device')).toBeVisible();
});
