import { freePort } from '../launcher/ports.js';
import { startDemo } from '../simulation/demo/index.js';
import { enterClass, openClassPanel } from './support/classroom.js';
import { expect, test } from './support/index.js';

test("the demo's link leads into a live class, as its instructor", async ({ openAs }) => {
  const demo = await startDemo(await freePort(), () => {});
  try {
    const page = await enterClass(await openAs(null, { path: demo.instructorLink }));
    await expect(page.getByRole('group', { name: 'Podium' })).toContainText('Demo Instructor');
    const lobby = await openClassPanel(page, 'Lobby');
    await expect(lobby.getByRole('group', { name: /\(simulated\)$/ })).toHaveCount(5);
    await page.close();
  } finally {
    await demo.stop();
  }
});
