import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { janusPair, startJanus } from './janus.js';
import { claimDataDir } from './lock.js';
import { answers } from './ports.js';

// Uneven, so that two servers do not keep colliding.
const pause = () => sleep(150 + Math.random() * 150);

/** The pair that another server is running, or null while it is still starting them. */
async function readLivePair(file) {
  try {
    const pair = JSON.parse(await readFile(file, 'utf8'));
    return (await answers({ host: '127.0.0.1', port: pair[0].port })) ? pair : null;
  } catch {
    return null;
  }
}

/**
 * Gives the addresses of a private main and backup Janus as `pair`. People see each other only
 * through the same Janus, so servers on one machine and data folder share them: the first runs
 * them, and when it goes another takes over at the same addresses.
 */
export async function startPrivateVideo(settings, report) {
  const folder = path.join(settings.machineDir, 'janus');
  const pairFile = path.join(folder, 'pair.json');
  const processes = [];
  let pair = null;
  let release = null;
  let stopped = false;

  async function letGo() {
    for (const janus of processes.splice(0)) await janus.stop();
    await release?.();
  }

  async function runIfNobodyDoes() {
    release = await claimDataDir(folder);
    if (!release) return;
    report('Starting Janus…');
    try {
      for (const [index, plan] of janusPair(settings).entries()) {
        processes.push(
          await startJanus(settings.machineDir, { ...plan, ...pair?.[index] }, report),
        );
      }
      pair = processes.map(({ url, port, secret }) => ({ url, port, secret }));
      await writeFile(pairFile, JSON.stringify(pair));
    } catch (error) {
      await letGo();
      throw error;
    }
  }

  async function standBy() {
    while (!release && !stopped) await pause().then(runIfNobodyDoes);
  }

  await runIfNobodyDoes();
  while (!(pair ??= await readLivePair(pairFile))) await pause().then(runIfNobodyDoes);
  const standingBy = standBy().catch((error) => report(error.message));

  return {
    pair,
    processes,
    async stop() {
      stopped = true;
      await standingBy;
      await letGo();
    },
  };
}
