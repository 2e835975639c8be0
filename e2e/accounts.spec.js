import { REQUEST_TIMEOUT_MS } from '#rules/limits.js';

import { askForCode, buttonIn, enterCode, signInByCode } from './support/accounts.js';
import { classPath, controlsOf } from './support/classroom.js';
import { expect, expectAccessible, test, VIEWPORTS } from './support/index.js';

async function signOut(page) {
  await buttonIn(page, 'Your account').click();
  await buttonIn(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

/** Makes the first request that is given `limitMs` run out of time almost at once. */
function hurryFirstTimeout(limitMs) {
  const timeout = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
    set(ms) {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', timeout);
      this.timeout = ms === limitMs ? 100 : ms;
    },
  });
}

test('a class link leads through a bumpy sign-in to its class', async ({ product, openAs }) => {
  const { session, instructor } = await product.school.openClass();
  const expired = { user: instructor.user, token: 'no-longer-valid' };
  const page = await openAs(expired, { path: classPath(session), viewport: VIEWPORTS.phone });
  const email = `${crypto.randomUUID()}@school.example`;

  await page.getByLabel('E-mail address').fill('ada.school.example');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter an e-mail address like name@school.edu.')).toBeVisible();

  await page.evaluate(hurryFirstTimeout, REQUEST_TIMEOUT_MS);
  await page.route('**/auth/code', () => {});
  await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()} `);
  await buttonIn(page, 'Send code').click();
  await expect(page.getByText('The server took too long to answer.')).toBeVisible();
  await expectAccessible(page);
  await page.unroute('**/auth/code');
  await buttonIn(page, 'Retry').click();

  await buttonIn(page, 'Send again').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  const code = product.mailbox.readCode(email);
  await enterCode(
    page,
    code.replace(/\d/g, (digit) => 9 - digit),
  );
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await expectAccessible(page);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Your name').fill('Ada Lovelace');
  await expectAccessible(page);
  await buttonIn(page, 'Continue').click();
  await expect(page.getByText('Biology 101')).toBeVisible();
  await expect(page).toHaveURL(classPath(session));
});

test('a guest verifies during class, and the stage stays', async ({ product, openAs }) => {
  const { session, instructor } = await product.school.openClass();
  const page = await openAs(null);
  const email = `${crypto.randomUUID()}@school.example`;
  await askForCode(page, email);
  await buttonIn(page, 'Continue as a guest').click();
  await page.getByLabel('Your name').fill('Grace Hopper');
  await expectAccessible(page);
  await buttonIn(page, 'Continue as a guest').click();

  await expect(page.getByText('Verify to participate')).toBeVisible();
  await buttonIn(page, 'Create course').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
  await expectAccessible(page);
  await buttonIn(page, 'Close').click();

  await buttonIn(page, 'Open a class link').click();
  await page.getByLabel('Class link', { exact: true }).fill(`See you there: ${session.classLink}.`);
  await expectAccessible(page);
  await buttonIn(page, 'Open').click();
  await expect(async () => {
    const [waiting] = (await instructor.snapshot()).lobby;
    await instructor.send('lobby:admit', { userIds: [waiting.userId] });
  }).toPass();
  await expect(buttonIn(controlsOf(page), 'Raise hand')).toBeDisabled();
  const stage = await page.getByTestId('stage').elementHandle();

  await buttonIn(page, 'Verify now').click();
  await signInByCode(page, product, email);
  await expect(buttonIn(controlsOf(page), 'Raise hand')).toBeEnabled();
  expect(await stage.evaluate((view) => view.isConnected)).toBe(true);
});

test('a passkey is added, signs in, and stops once removed', async ({ product, openAs }) => {
  const { instructor } = await product.school.openCourse();
  const page = await openAs(instructor);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  await buttonIn(page, 'Your account').click();
  await buttonIn(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await buttonIn(page, 'Add a passkey').click();
  await expect(page.getByText('This device already has a passkey')).toBeVisible();
  await expectAccessible(page);
  await buttonIn(page, 'Sign out').click();

  await buttonIn(page, 'Use a passkey').click();
  await expect(page.getByRole('group', { name: 'Biology 101' })).toBeVisible();
  await buttonIn(page, 'Your account').click();
  await expect(page.getByText('Last used')).toBeVisible();
  await page.getByRole('button', { name: 'Remove the passkey' }).click();
  await expect(page.getByText('Last used')).toBeHidden();
  await buttonIn(page, 'Sign out').click();

  await buttonIn(page, 'Use a passkey').click();
  await expect(page.getByText('That passkey is not known here.')).toBeVisible();
});

test('signing out leaves nothing for the next person, in any tab', async ({ product, openAs }) => {
  const { course, instructor } = await product.school.openCourse();
  const next = await product.school.signUp('Next Person');
  const page = await openAs(instructor);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/app/course/${course.id}/roster`);
  await expect(otherTab.getByText(course.joinCode)).toBeVisible();

  await page.bringToFront();
  await signOut(page);
  await expect(otherTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(otherTab).toHaveURL('/app/');
  await expect.poll(async () => (await instructor.fetch('GET', '/me')).status).toBe(401);

  await signInByCode(page, product, next.user.email);
  await expect(page.getByText('No courses yet.')).toBeVisible();
  await expect(page.getByText('Biology 101')).toHaveCount(0);
});

test('an unreachable server shows the retry banner and signs nobody out', async ({
  product,
  openAs,
}) => {
  const { instructor } = await product.school.openCourse();
  const calls = /\/(courses|me)$/;
  const page = await openAs(instructor, {
    async beforeLoad(opening) {
      await opening.route(calls, (route) => route.abort());
      await opening.routeWebSocket(/socket\.io/, (socket) => socket.close());
    },
  });
  await expect(page.getByText('Cannot reach the server.')).toBeVisible();
  await expectAccessible(page);

  await page.unroute(calls);
  await buttonIn(page, 'Retry').click();
  await expect(page.getByRole('group', { name: 'Biology 101' })).toBeVisible();
  await expect(page.getByText('Cannot reach the server.')).toBeHidden();
});
