import { buttonIn } from './support/accounts.js';
import { controlsOf, enterClass, openClassPanel } from './support/classroom.js';
import { expect, expectAccessible, test } from './support/index.js';

/** Two clicks on one spot, with the page changing `between` them. */
async function doubleClick(control, between) {
  const { mouse } = control.page();
  await control.click();
  await between();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test('a sheet gives the focus back, and Back does not drop what was typed in it', async ({
  product,
  openAs,
}) => {
  const { instructor } = await product.school.openCourse();
  const page = await openAs(instructor);
  const sheet = page.getByRole('dialog');

  await buttonIn(page, 'Create course').press('Enter');
  await expect(sheet.getByLabel('Title')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(buttonIn(page, 'Create course')).toBeFocused();

  await page.getByText('Biology 101').click();
  await buttonIn(page, 'Schedule').click();
  await sheet.getByLabel('Duration in minutes').fill('45');
  await page.goBack();
  await expect(sheet).toContainText('Close without saving?');
  await expect(sheet.getByLabel('Duration in minutes')).toHaveValue('45');
  await expect(page).toHaveURL(/sessions$/);
  await expect(page).toHaveTitle('Sessions · Virtual Classroom');
});

test('a double click admits one person, and Back asks before leaving the class', async ({
  product,
  openAs,
}) => {
  const { school } = product;
  const { course, session, instructor } = await school.openClass();
  const [ann] = await school.enrol(course, ['Ann Lee']);
  for (const person of [ann, await school.guest('Gil Marsh')]) await person.enter(session.id);
  const page = await openAs(instructor, { path: `/app/course/${course.id}/sessions` });
  await buttonIn(page, 'Join class').click();
  const lobby = await openClassPanel(await enterClass(page), 'Lobby');

  const admitAnn = buttonIn(lobby, 'Admit Ann Lee');
  await doubleClick(admitAnn, () => expect(admitAnn).toBeHidden());
  // The server answers a page's commands in order, so a second Admit would have shown by now.
  await lobby.getByRole('switch', { name: 'Auto-admit' }).click();
  await expect(lobby.getByRole('switch', { name: 'Auto-admit' })).toBeChecked();
  expect((await instructor.snapshot()).lobby).toMatchObject([{ name: 'Gil Marsh' }]);

  const people = await openClassPanel(page, 'People');
  await people.getByRole('button', { name: /^Ann Lee/ }).click();
  await expect(buttonIn(people, 'Put out of class')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(people).toBeHidden();
  const devices = await openClassPanel(page, 'Devices');
  await expectAccessible(page);

  const classUrl = page.url();
  await page.goBack();
  await expect(devices).toBeHidden();
  await expect(page).toHaveURL(classUrl);
  await page.goBack();
  await buttonIn(page, 'Stay').click();
  await expect(page).toHaveURL(classUrl);
  await expect(controlsOf(page)).toBeVisible();
});
