import { freePort } from '../launcher/ports.js';
import { startDemo } from '../simulation/demo/index.js';
import { enterClass, openClassPanel } from './support/classroom.js';
import { expect, test } from './support/index.js';

test("the demo's link leads into a live class, as its instructor, who stays signed in", async ({
  openAs,
}) => {
  const demo = await startDemo(await freePort(), () => {});
  try {
    const page = await enterClass(await openAs(null, { path: demo.instructorLink }));
    await expect(page.getByRole('group', { name: 'Podium' })).toContainText('Demo Instructor');
    await expect(page.getByRole('group', { name: 'Front of class' })).toContainText('(simulated)');
    const lobby = await openClassPanel(page, 'Lobby');
    await expect(lobby.getByRole('group', { name: /\(simulated\)$/ })).toHaveCount(5);

    await page.goto(demo.studentLink);
    await expect(page.getByRole('heading')).toHaveText('Open this link in a private window');
    expect(await page.evaluate(() => localStorage.account)).toContain('Demo Instructor');
    await page.close();
  } finally {
    await demo.stop();
  }
});
