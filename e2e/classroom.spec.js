import { CLASS_EVENTS } from '#rules/classroom.js';

import { buttonIn } from './support/accounts.js';
import {
  buttonFor,
  classPath,
  controlsOf,
  endClass,
  enterClass,
  openClassPanel,
  pressControl,
  socketLine,
  tileOf,
} from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';
import { captured, expectToSee, joinWithMedia } from './support/media.js';

const onPhone = (session) => ({ path: classPath(session), viewport: VIEWPORTS.phone });
const entryOf = (lobby, person) => lobby.getByRole('group', { name: person.user.displayName });

test('acceptance 01: an unverified user is view-only', async ({ product, openAs }) => {
  const { session, instructor } = await product.school.openClass();
  const guest = await product.school.guest('Gil Marsh');
  const [staffPage, page] = await Promise.all([
    openAs(instructor, onPhone(session)),
    joinWithMedia(openAs, guest, session, { enter: false, viewport: VIEWPORTS.phone }),
  ]);
  const entry = entryOf(await openClassPanel(staffPage, 'Lobby'), guest);
  await expect(entry).toContainText('Unverified');
  await buttonIn(entry, 'Admit Gil Marsh').click();
  await expect(tileOf(page, 'Podium', instructor)).toBeVisible();

  for (const title of ['Microphone', 'Chat', 'Camera', 'Raise hand']) {
    const control = buttonFor(controlsOf(page), title);
    await expect(control).toBeDisabled();
    await control.click({ force: true });
  }
  await expect(page.getByRole('alert').getByText('Verify to participate')).toBeVisible();
  await expect(buttonIn(page, 'Verify now')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Chat' })).toBeHidden();
  expect(await captured(page)).toEqual([]);
  await expect(
    guest.connect().then(() => guest.send(CLASS_EVENTS.raiseHand, { sessionId: session.id })),
  ).rejects.toMatchObject({ status: 403, code: 'unverified' });
  await expectAccessible(page);
});

test('acceptance 04: a non-member waits in the lobby, and Deny turns them away', async ({
  product,
  openAs,
}) => {
  const { session, instructor } = await product.school.openClass();
  const outsider = await product.school.signUp('Omar Haddad');
  const [staffPage, page] = await Promise.all([
    openAs(instructor, onPhone(session)),
    openAs(outsider, onPhone(session)),
  ]);
  await expect(page.getByText('Waiting to be let in')).toBeVisible();
  await expectAccessible(page);

  const lobby = await openClassPanel(staffPage, 'Lobby');
  await expect(lobby.getByRole('heading', { name: 'Waiting · 1' })).toBeVisible();
  await expect(entryOf(lobby, outsider)).toContainText(/Verified.*Not a member/);
  await expectAccessible(staffPage);
  await buttonIn(lobby, 'Deny Omar Haddad').click();
  await expect(lobby).toContainText('Nobody is waiting.');
  await expect(page.getByText('Not admitted')).toBeVisible();
  await expect(controlsOf(page)).toBeHidden();

  await buttonIn(lobby, 'Let in Omar Haddad').click();
  await expect(tileOf(page, 'Students', outsider)).toBeVisible();
});

test('acceptance 10: a second instructor takes the podium from the first', async ({
  product,
  openAs,
}) => {
  const live = await product.school.openClass({ students: 1 });
  const { session, instructor: first, students } = live;
  const second = await product.school.appoint(live, 'Noor Rahman', 'instructor');
  const viewport = VIEWPORTS.phone;
  const pages = await Promise.all([
    joinWithMedia(openAs, students[0], session, { viewport }),
    joinWithMedia(openAs, second, session, { viewport, switchOn: ['Camera'] }),
    joinWithMedia(openAs, first, session, { viewport, switchOn: ['Camera'] }),
  ]);
  const [studentPage, secondPage] = pages;
  const expectVideoAt = (place, person) =>
    expectToSee(studentPage, person, { tile: tileOf(studentPage, place, person) });
  await expectVideoAt('Podium', first);

  await pressControl(secondPage, 'Take podium');
  for (const page of pages) {
    await expect(tileOf(page, 'Podium', second)).toBeVisible();
    await expect(tileOf(page, 'Front of class', first)).toBeVisible();
    await expect(tileOf(page, 'Podium', first)).toBeHidden();
  }
  await expectVideoAt('Podium', second);
  await expectVideoAt('Front of class', first);
});

test('Admit all and auto-admit let in members, and leave a guest waiting', async ({
  product,
  openAs,
}) => {
  const { school } = product;
  const live = await school.openClass();
  const [ann, bob, late] = await school.enrol(live.course, ['Ann Lee', 'Bob Diaz', 'Lat Comer']);
  const guest = await school.guest('Gil Marsh');
  for (const person of [bob, guest, ann]) await person.enter(live.session.id);
  const assistant = await school.appoint(live, 'Tomas Weber', 'ta');
  const page = await enterClass(await openAs(assistant, { path: classPath(live.session) }));

  const lobby = await openClassPanel(page, 'Lobby');
  await expect(lobby.getByRole('group')).toHaveText([
    /Bob Diaz.*Verified.*Member/,
    /Gil Marsh.*Unverified.*Not a member/,
    /Ann Lee.*Verified.*Member/,
  ]);
  await buttonIn(lobby, 'Admit all verified members').click();
  for (const member of [ann, bob]) await expect(tileOf(page, 'Students', member)).toBeVisible();

  const autoAdmit = lobby.getByRole('switch', { name: 'Auto-admit' });
  await autoAdmit.click();
  await expect(autoAdmit).toBeChecked();
  await late.enter(live.session.id);
  await expect(tileOf(page, 'Students', late)).toBeVisible();
  await expect(lobby.getByRole('group')).toHaveText([/Gil Marsh/]);
});

test('hands are answered in order, and End class ends it for everyone', async ({
  product,
  openAs,
}) => {
  const names = ['Ann Lee', 'Bob Diaz', 'Cy Park', 'Di Roy'];
  const { session, instructor, students } = await product.school.openClass({ students: names });
  const [ann, bob, cy, di] = students;
  const [staffPage, page] = await Promise.all([
    openAs(instructor, { path: classPath(session) }),
    openAs(ann, onPhone(session)),
  ]);
  await cy.send(CLASS_EVENTS.raiseHand);
  await pressControl(page, 'Raise hand');
  const ownTile = tileOf(page, 'Students', ann);
  await expect(ownTile).toHaveAccessibleName(/hand raised, number 2/);
  for (const student of [di, bob]) await student.send(CLASS_EVENTS.raiseHand);

  const people = await openClassPanel(staffPage, 'People');
  const hands = people.getByRole('list', { name: 'Raised hands' }).getByRole('listitem');
  await expect(hands).toContainText(['Cy Park', 'Ann Lee', 'Di Roy', 'Bob Diaz']);
  await buttonIn(people, 'Lower Cy Park’s hand').click();
  await expect(ownTile).toHaveAccessibleName(/hand raised, number 1/);
  await buttonIn(people, 'Call on Ann Lee').click();
  await expect(page.getByText('You are called on. Unmute to speak')).toBeVisible();
  await expectAccessible(staffPage);
  await buttonIn(people, 'Lower all').click();
  await expect(hands).toHaveCount(0);
  await buttonIn(people, 'End turn of Ann Lee').click();
  await expect(ownTile).not.toHaveAccessibleName(/called on/);

  await endClass(staffPage);
  for (const each of [staffPage, page]) {
    await expect(each.getByText('The class has ended')).toBeVisible();
  }
});

test('a drop and a reload miss nothing of the class', async ({ product, openAs }) => {
  const { session, instructor, students } = await product.school.openClass({ students: 2 });
  const [student, classmate] = students;
  const line = socketLine();
  const page = await openAs(student, { ...onPhone(session), beforeLoad: line.beforeLoad });
  await enterClass(page);
  await instructor.say('Good morning');
  await expect(buttonIn(page, 'Chat, 1')).toBeVisible();

  await line.cut();
  const banner = page.getByText('Reconnecting…');
  await expect(banner).toBeVisible();
  await instructor.say('Open page 12');
  await classmate.send(CLASS_EVENTS.raiseHand);
  line.mend();
  await expect(banner).toBeHidden();
  await expect(buttonIn(page, 'Chat, 2')).toBeVisible();
  await expect(tileOf(page, 'Students', classmate)).toHaveAccessibleName(/hand raised/);

  const chat = await openClassPanel(page, 'Chat');
  await line.cut();
  await expect(banner).toBeVisible();
  await chat.getByRole('textbox').fill('<b>Which</b> book?');
  await page.keyboard.press('Enter');
  await expect(chat).toContainText('Not sent');
  line.mend();
  await expect.poll(async () => (await instructor.snapshot()).chat.messages).toHaveLength(3);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(chat).toBeHidden();
  await expect(buttonIn(page, 'Chat')).toBeFocused();

  await page.reload();
  await expect(tileOf(page, 'Podium', instructor)).toBeVisible();
  await expect(await openClassPanel(page, 'Chat')).toContainText(
    /Good morning.*Open page 12.*<b>Which<\/b> book\?/,
  );
});
