import { buttonIn, signUp } from './support/accounts.js';
import { enterClass } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';

const cardOf = (page, name) => page.getByRole('group', { name });
const badgeOn = (card, label) => card.getByText(label, { exact: true });
const tabPath = (course, tab) => `/app/course/${course.id}/${tab}`;

test('acceptance 02: a first launch is empty, and a new course shows its badge and code', async ({
  product,
  openAs,
}) => {
  const page = await openAs(null);
  await signUp(page, product, 'Ines Okafor');
  await expect(page.getByText('No courses yet. Create one or join with a code.')).toBeVisible();
  await expectAccessible(page);

  await buttonIn(page, 'Create course').click();
  await page.getByLabel('Title').fill('Biology 101');
  await page.getByLabel('Term').fill('Spring 2027');
  await buttonIn(page, 'Close').click();
  await expect(page.getByText('Close without saving?')).toBeVisible();
  await expectAccessible(page);
  await buttonIn(page, 'Create').click();

  const card = cardOf(page, 'Biology 101');
  await expect(badgeOn(card, 'Instructor')).toBeVisible();
  await expect(card.getByText(/^[A-Z0-9]{6}$/)).toBeVisible();
  await expect(page.getByText('No courses yet.')).toBeHidden();

  // Any part that stayed light would fail on contrast.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(card).not.toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expectAccessible(page);
});

test('acceptance 03: a student joins by code and is listed in the roster', async ({
  product,
  openAs,
}) => {
  const { instructor } = await product.school.openCourse();
  const teacher = await openAs(instructor);
  const code = await cardOf(teacher, 'Biology 101')
    .getByText(/^[A-Z0-9]{6}$/)
    .textContent();
  await teacher.getByText('Biology 101').click();
  await teacher.getByRole('tab', { name: 'Roster' }).click();
  await expect(teacher.getByText('0 students')).toBeVisible();

  const student = await openAs(null, { viewport: VIEWPORTS.phone });
  await signUp(student, product, 'Sam Rivera');
  await buttonIn(student, 'Join with a code').click();
  await student.getByLabel('Join code').fill('000000');
  await buttonIn(student, 'Join').click();
  await expect(student.getByText('No course has that code.')).toBeVisible();
  await expectAccessible(student);
  await student.getByLabel('Join code').fill(` ${code.toLowerCase()} `);
  await buttonIn(student, 'Join').click();

  await expect(badgeOn(cardOf(student, 'Biology 101'), 'Student')).toBeVisible();
  await expect(student.getByText(code)).toBeHidden();
  await expect(badgeOn(cardOf(teacher, 'Sam Rivera'), 'Student')).toBeVisible();
});

test('an instructor invites, promotes and removes, then archives the course', async ({
  product,
  openAs,
}) => {
  const { course, instructor, students } = await product.school.openCourse({
    students: ['Sam Rivera'],
  });
  const page = await openAs(instructor, { path: tabPath(course, 'roster'), colorScheme: 'dark' });
  const sam = await openAs(students[0], { path: tabPath(course, 'roster') });

  const invited = `${crypto.randomUUID()}@school.example`;
  await buttonIn(page, 'Invite').click();
  await page.getByLabel('E-mail address').fill(invited);
  await expectAccessible(page);
  await buttonIn(page, 'Send invitation').click();
  await expect(badgeOn(cardOf(page, invited), 'Invited')).toBeVisible();
  expect(product.mailbox.messagesFor(invited)[0].text).toContain('Your role: TA');
  await page.getByRole('button', { name: 'Withdraw the invitation' }).click();
  await expect(cardOf(page, invited)).toBeHidden();

  await buttonIn(page, 'Manage Sam Rivera').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Student' }).press('ArrowRight');
  await buttonIn(page, 'Save role').click();
  await expect(badgeOn(cardOf(sam, 'Sam Rivera'), 'TA')).toBeVisible();
  await expectAccessible(sam);

  await buttonIn(page, 'Manage Sam Rivera').click();
  await buttonIn(page, 'Remove from course').click();
  await expectAccessible(page);
  await buttonIn(page, 'Remove').click();
  await expect(sam.getByText('No courses yet.')).toBeVisible();
  await expect(sam.getByText('Biology 101')).toHaveCount(0);
  await expect(cardOf(page, 'Sam Rivera')).toBeHidden();

  await buttonIn(page, 'Course settings').click();
  await page.getByLabel('Title').fill('Botany');
  await page.getByRole('switch', { name: 'TAs can grade' }).press('Space');
  await expectAccessible(page);
  await buttonIn(page, 'Save').click();
  await expect(page.getByText('Botany · Spring 2027')).toBeVisible();
  expect(await instructor.get(`/courses/${course.id}`)).toMatchObject({ taGrading: true });

  await buttonIn(page, 'Course settings').click();
  await buttonIn(page, 'Archive course').click();
  await buttonIn(page, 'Archive').click();
  await expect(buttonIn(page, 'Restore')).toBeVisible();
  await buttonIn(page, 'Back').click();
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await expect(badgeOn(cardOf(page, 'Botany'), 'Archived')).toBeVisible();
});

test("classes are scheduled in the user's zone, shared, cancelled and started", async ({
  product,
  openAs,
}) => {
  const { course, instructor } = await product.school.openCourse();
  const page = await openAs(instructor, {
    path: tabPath(course, 'sessions'),
    timezoneId: 'America/New_York',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
  });
  const rooms = ['https://meet.school.example/1', 'https://meet.school.example/2'];
  const linked = page.getByRole('switch', { name: "Use your school's meeting platform" });

  await buttonIn(page, 'Schedule').click();
  await page.getByLabel('Starts').fill('2020-03-02T09:30');
  await buttonIn(page, 'Schedule class').click();
  await expect(page.getByText('That time has already passed.')).toBeVisible();
  // Key by key, this passes through 2:30 AM on the day that the clocks skip that hour.
  await page.getByLabel('Starts').click({ position: { x: 18, y: 24 } });
  await page.keyboard.type('030820990230P');
  await linked.click();
  await page.getByLabel('Meeting link').fill('https://meet.school.example/bio');
  await page.getByLabel('Breakout links').fill(`${rooms[0]}\nroom two`);
  await buttonIn(page, 'Schedule class').click();
  await expect(page.getByText(/^Each breakout link must be one link[^.]*$/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Breakout links').fill(rooms.join(', '));
  await buttonIn(page, 'Schedule class').click();

  const card = cardOf(page, 'Class on Sun 8 Mar');
  await expect(card).toContainText('2:30 PM – 3:30 PM · Linked meeting');
  const [session] = await instructor.get(`/courses/${course.id}/sessions`);
  expect(session.startsAt).toBe('2099-03-08T18:30:00.000Z');
  await expectAccessible(page);
  await buttonIn(card, 'Share class link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(session.classLink);

  await buttonIn(card, 'Cancel class').click();
  await buttonIn(page.getByRole('dialog'), 'Cancel class').click();
  await expect(page.getByText('No classes yet')).toBeVisible();

  await buttonIn(page, 'Start now').click();
  await linked.click();
  await expect(page.getByLabel('Breakout links')).toHaveValue(rooms.join('\n'));
  await linked.click();
  await buttonIn(page, 'Start class').click();
  await enterClass(page);
});
