import { readFile, writeFile } from 'node:fs/promises';

import { LIMITS } from '#rules/limits.js';
import { PUSH_EVENTS } from '#rules/pushes.js';

import { openRooms } from '../simulation/breakouts.js';
import { acknowledge } from '../simulation/pushes.js';
import { heardBy } from '../testing/waiting.js';
import { buttonIn } from './support/accounts.js';
import { classPath, enterClass, openClassPanel } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';

/** Ada, Ben, Cy and Di, each in a room of their own. */
async function classInFourRooms(product, openAs) {
  const live = await product.school.openClass({ students: ['Ada', 'Ben', 'Cy', 'Di'] });
  await openRooms(
    live.instructor,
    live.students.map((student) => [student]),
  );
  const onPhone = async (person) =>
    enterClass(await openAs(person, { path: classPath(live.session), viewport: VIEWPORTS.phone }));
  return { ...live, onPhone };
}

const cardOf = (page, name) => page.getByRole('group', { name, exact: true });

async function composeFor(page, roomNames) {
  const monitor = await openClassPanel(page, 'Breakout rooms');
  for (const name of roomNames) {
    await monitor.getByRole('checkbox', { name: `Select ${name}` }).click();
  }
  await monitor.getByRole('button', { name: /^Send to/ }).click();
  return page.getByRole('dialog', { name: 'Send to rooms' });
}

test('acceptance 05: a broadcast reaches rooms 1 and 3 only, and shows as delivered', async ({
  product,
  openAs,
}) => {
  const { instructor, students, onPhone } = await classInFourRooms(product, openAs);
  const [ada, ben, cy] = students;
  const heard = students.map((student) => heardBy(student, PUSH_EVENTS.push));
  const [teacher, inRoom1, inRoom2] = await Promise.all([instructor, ada, ben].map(onPhone));

  const composer = await composeFor(teacher, ['Room 1', 'Room 3']);
  await composer.getByRole('textbox', { name: 'Message' }).fill('Compare your diagrams');
  await expectAccessible(teacher);
  await buttonIn(composer, 'Send').click();

  const notice = inRoom1.getByRole('alert').filter({ hasText: 'Compare your diagrams' });
  await expect(notice).toHaveText('Ines Okafor: Compare your diagrams');
  await expect(cardOf(teacher, 'Room 1')).toContainText('Delivered 1 of 1');
  await expect(cardOf(teacher, 'Room 2')).toContainText('Nothing sent yet');
  await expect(cardOf(teacher, 'Room 3')).toContainText('Delivered 0 of 1 · Missing: Cy');
  await acknowledge(cy, heard[2]);
  await expect(cardOf(teacher, 'Room 3')).toContainText('Delivered 1 of 1');
  expect(heard.map((pushes) => pushes.length)).toEqual([1, 0, 1, 0]);
  await expect(inRoom2.getByText('Compare your diagrams')).toHaveCount(0);

  await buttonIn(teacher, 'Latest broadcast: Delivered 2 of 2').click();
  const history = teacher.getByRole('region', { name: 'Broadcasts' });
  await buttonIn(history, 'Receipts by person').click();
  await expect(history.getByText(/^Received: /)).toHaveText(['Received: Ada', 'Received: Cy']);
  await expectAccessible(teacher);
});

test('a file push survives mishaps, and someone who was offline saves it under its own name', async ({
  product,
  openAs,
}) => {
  const { instructor, students, onPhone } = await classInFourRooms(product, openAs);
  const [name, bytes] = ['実験ノート №1.pdf', Buffer.alloc(300_000, 'ミ')];
  students[0].drop();
  const teacher = await onPhone(instructor);
  const composer = await composeFor(teacher, ['Room 1']);
  async function attach(file = { name, mimeType: 'application/pdf', buffer: bytes }) {
    const choosing = teacher.waitForEvent('filechooser');
    await composer.getByRole('button', { name: /^Attach a file/ }).click();
    await (await choosing).setFiles(file);
  }

  await composer.getByRole('textbox', { name: 'Message' }).fill('Use this method');
  const tooLarge = test.info().outputPath('film.mp4');
  await writeFile(tooLarge, Buffer.alloc(LIMITS.fileBytes + 1));
  await attach(tooLarge);
  await expect(composer).toContainText('That file is over 25 MB');
  await teacher.route('**/uploads', () => {}, { times: 1 });
  await attach();
  await buttonIn(composer, 'Cancel upload').click();
  await teacher.route('**/uploads', (route) => route.abort(), { times: 1 });
  await attach();
  await buttonIn(composer, 'Retry').click();
  await expect(composer).toContainText('293 KB, ready to send');

  await teacher.reload();
  await composeFor(await enterClass(teacher), ['Room 1']);
  await buttonIn(composer, 'Send').click();
  await expect(cardOf(teacher, 'Room 1')).toContainText('Missing: Ada');

  const student = await onPhone(students[0]);
  await buttonIn(student, 'Open broadcasts').click();
  await expect(student.getByRole('article')).toContainText('Use this method');
  const downloading = student.waitForEvent('download');
  await buttonIn(student, `Save ${name}`).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(name);
  expect(bytes.equals(await readFile(await download.path()))).toBe(true);
  await expect(cardOf(teacher, 'Room 1')).toContainText('Delivered 1 of 1');
  await expectAccessible(student);
});
