import assert from 'node:assert/strict';
import { test } from 'node:test';

import { throwawayFolder } from '../testing/folders.js';
import { claimDataDir } from './lock.js';

test('of claims made together, at most one holds, and a released folder is free', async () => {
  const folder = await throwawayFolder();
  for (let round = 0; round < 20; round++) {
    const claims = await Promise.all([1, 2, 3, 4].map(() => claimDataDir(folder)));
    const held = claims.filter(Boolean);
    assert.ok(held.length <= 1);
    await held[0]?.();
  }

  const release = await claimDataDir(folder);
  assert.equal(await claimDataDir(folder), null);
  await release();
});
