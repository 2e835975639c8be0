import { spawn } from 'node:child_process';
import { closeSync, existsSync, mkdirSync, openSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SetupProblem } from './problem.js';

const READY_POLL_MS = 25;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 10_000;
const QUOTED_LOG_LINES = 8;

/** Has `child` signalled when this process ends, even by SIGKILL: that closes the shell's input. */
function tieToThisProcess(child, signal) {
  const script = `read _; kill -s ${signal.replace('SIG', '')} ${child.pid}`;
  const guard = spawn('/bin/sh', ['-c', script], {
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
  child.once('exit', () => guard.kill('SIGKILL'));
}

/**
 * Starts `command`, waits until `isReady(pid)`, and starts it again whenever it dies, until
 * `stop()`. Its output goes to `logFile`; the previous run's is kept beside that.
 */
export async function supervise(service) {
  const { name, command, cwd, logFile, stopSignal, isReady, patienceMs, report } = service;
  const stopping = new AbortController();
  let child;
  let ended;

  async function start() {
    const log = openSync(logFile, 'a', 0o600);
    // Its own process group keeps Ctrl-C from reaching it before the server has finished with it.
    child = spawn(command[0], command.slice(1), {
      cwd,
      stdio: ['ignore', log, log],
      detached: true,
    });
    closeSync(log);
    if (child.pid) tieToThisProcess(child, stopSignal);

    let cause = null;
    ended = new Promise((resolve) => {
      child.once('error', (error) => resolve((cause = error.message)));
      child.once('exit', (code, signal) => resolve((cause = signal ?? `exit code ${code}`)));
    });

    const giveUpAt = Date.now() + patienceMs;
    while (!cause) {
      if (await isReady(child.pid)) return;
      if (Date.now() > giveUpAt) child.kill(stopSignal);
      await sleep(READY_POLL_MS);
    }
    const lastLines = readFileSync(logFile, 'utf8').trimEnd().split('\n').slice(-QUOTED_LOG_LINES);
    throw new SetupProblem([`${name} did not start (${cause}).`, ...lastLines].join('\n  '));
  }

  async function keepRunning() {
    let delay = FIRST_RETRY_MS;
    for (;;) {
      const cause = await ended;
      await sleep(delay, null, { signal: stopping.signal }).catch(() => {});
      if (stopping.signal.aborted) return;
      report(`${name} stopped (${cause}). Starting it again; its log is ${logFile}`);
      delay = await start().then(
        () => FIRST_RETRY_MS,
        () => Math.min(delay * 2, LONGEST_RETRY_MS),
      );
    }
  }

  mkdirSync(path.dirname(logFile), { recursive: true, mode: 0o700 });
  if (existsSync(logFile)) renameSync(logFile, `${logFile}.previous`);
  await start();
  const running = keepRunning();

  return {
    pid: () => child.pid,
    isReady: () => isReady(child.pid),
    async stop() {
      stopping.abort();
      child.kill(stopSignal);
      await running;
    },
  };
}
