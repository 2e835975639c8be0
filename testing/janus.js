import { after } from 'node:test';

import { janusPair, startJanus } from '../launcher/janus.js';
import { readSettings } from '../launcher/settings.js';
import { killAndAwaitRestart } from './faults.js';
import { throwawayFolder } from './folders.js';

/**
 * Runs a real main and backup Janus until this test file ends. The list can be given to
 * `serveForTests({ janus })`. `kill()` resolves once an empty Janus is back at the same address.
 */
export async function janusForTests() {
  const folder = await throwawayFolder();
  const pair = [];
  for (const plan of janusPair(readSettings({}))) {
    pair.push(await startJanus(folder, plan, () => {}));
  }
  after(() => Promise.all(pair.map((janus) => janus.stop())));
  return pair.map((janus) => ({
    url: janus.url,
    secret: janus.secret,
    kill: () => killAndAwaitRestart(janus, 'SIGKILL'),
    freeze: () => process.kill(janus.pid(), 'SIGSTOP'),
    thaw: () => process.kill(janus.pid(), 'SIGCONT'),
  }));
}
