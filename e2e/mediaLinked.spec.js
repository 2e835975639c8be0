import { openRooms } from '../simulation/breakouts.js';
import { buttonIn } from './support/accounts.js';
import { classPath } from './support/classroom.js';
import { expect, test } from './support/index.js';
import { startPlatform } from './support/platform.js';

let platform;
test.beforeAll(async () => (platform = await startPlatform()));
test.afterAll(() => platform.stop());

function expectReport(page, report) {
  const output = page.getByTitle('Class meeting').contentFrame().locator('output');
  return expect.poll(async () => JSON.parse(await output.textContent())).toMatchObject(report);
}

test('media: a linked meeting gets devices but no token or bridge, and a guest only watches', async ({
  product,
  openAs,
}) => {
  const { origin } = platform;
  const opened = await product.school.openClass({
    students: ['Ada'],
    meetingLinks: {
      url: `${origin}/class`,
      backupUrl: `${origin}/spare`,
      viewOnlyUrl: `${origin}/watch`,
      breakoutUrls: [`${origin}/group-{room}`],
    },
  });
  const [ada] = opened.students;
  const gil = await product.school.letIn(opened, await product.school.guest('Gil'));
  // The platform signs its own certificate.
  const options = { path: classPath(opened.session), ignoreHTTPSErrors: true };
  const [student, guest] = [await openAs(ada, options), await openAs(gil, options)];

  const sealedOff = { readsApp: false, messages: 0, autoplay: true };
  const devices = (given) => ({ camera: given, microphone: given, screen: given });
  await expectReport(student, { room: '/class', ...devices(true), ...sealedOff });
  await expectReport(guest, { room: '/watch', ...devices(false), ...sealedOff });
  await expect(buttonIn(guest, 'Open in window')).toHaveCount(0);

  const loads = () => platform.requests.filter(({ url }) => url === '/class').length;
  await buttonIn(student, 'Retry meeting').click();
  await expect.poll(loads).toBe(2);
  await buttonIn(student, 'Backup room').click();
  await expectReport(student, { room: '/spare' });
  await buttonIn(student, 'Return to class').click();
  await expectReport(student, { room: '/class' });

  await openRooms(opened.instructor, [[ada, gil], []]);
  await expectReport(student, { room: expect.stringMatching(/^\/group-\w{32}$/), ...sealedOff });
  await expect(buttonIn(guest, 'Verify to join')).toBeVisible();
  await expect(guest.getByTitle('Class meeting')).toHaveCount(0);

  const opening = student.context().waitForEvent('page');
  await buttonIn(student, 'Open in window').click();
  const ownWindow = await opening;
  await expect(ownWindow).toHaveURL(/\/group-\w{32}$/);
  expect(await ownWindow.evaluate(() => window.opener)).toBeNull();
  for (const { token } of [ada, gil])
    expect(JSON.stringify(platform.requests)).not.toContain(token);
});
