import assert from 'node:assert/strict';

import { eventually } from './waiting.js';

/** Signals a supervised PostgreSQL or Janus, and waits until its replacement is ready. */
export async function killAndAwaitRestart(service, signal) {
  const killed = service.pid();
  process.kill(killed, signal);
  await eventually(async () => {
    assert.ok(service.pid() !== killed && (await service.isReady()), 'It was not started again.');
  });
}
