import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const made = [];
process.on('exit', () => {
  for (const folder of made) rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
});

/** An empty folder that is deleted when this process exits. */
export async function throwawayFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'classroom-test-'));
  made.push(folder);
  return folder;
}
