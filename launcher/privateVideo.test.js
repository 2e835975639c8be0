import assert from 'node:assert/strict';
import { test } from 'node:test';

import { throwawayFolder } from '../testing/folders.js';
import { eventually } from '../testing/waiting.js';
import { answers } from './ports.js';
import { startPrivateVideo } from './privateVideo.js';
import { readSettings } from './settings.js';

const answering = (pair) =>
  Promise.all(pair.map(({ port }) => answers({ host: '127.0.0.1', port })));

test('servers that start together share one Janus pair, which outlasts the one that ran it', async (t) => {
  const settings = readSettings({ DATA_DIR: await throwawayFolder() });
  const servers = await Promise.all([1, 2].map(() => startPrivateVideo(settings, () => {})));
  t.after(() => Promise.all(servers.map((server) => server.stop())));
  const [sharer, runner] = servers.toSorted((a, b) => a.processes.length - b.processes.length);
  assert.deepEqual([sharer.processes.length, runner.processes.length], [0, 2]);
  assert.deepEqual(sharer.pair, runner.pair);

  await runner.stop();
  const secretsOf = (list) => list.map(({ secret }) => secret);
  await eventually(() => assert.deepEqual(secretsOf(sharer.processes), secretsOf(runner.pair)));
  assert.deepEqual(await answering(runner.pair), [true, true]);

  await sharer.stop();
  assert.deepEqual(await answering(runner.pair), [false, false]);
});
