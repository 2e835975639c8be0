import { setTimeout as sleep } from 'node:timers/promises';

import { prepareFolder } from './folders.js';
import { claimDataDir } from './lock.js';
import { tryPort } from './ports.js';
import { SetupProblem } from './problem.js';

// A server that was just told to stop gets this long to let go.
const HANDOVER_MS = 2000;

/** Makes the data folders and claims them. Gives a function that releases them. */
export async function reserveData({ dataDir, serverDir, uploadsDir }) {
  await prepareFolder('DATA_DIR', dataDir);
  await prepareFolder('UPLOADS_DIR', uploadsDir);
  const giveUpAt = Date.now() + HANDOVER_MS;
  while (Date.now() < giveUpAt) {
    const release = await claimDataDir(serverDir);
    if (release) return release;
    await sleep(50 + Math.random() * 100);
  }
  throw new SetupProblem(
    `Virtual Classroom is already running on ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}

export async function checkPort({ port, host }) {
  await tryPort(port, host).catch(({ code }) => {
    const advice = {
      EADDRINUSE: `Port ${port} is in use by another program. Stop that, or set PORT to a free port.`,
      EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    };
    throw new SetupProblem(advice[code] ?? `HOST must be an address of this machine (${code}).`);
  });
}
