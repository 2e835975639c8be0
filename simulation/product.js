import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { freePort } from '../launcher/ports.js';
import { startChild } from './childProcess.js';
import { openMailbox } from './mailbox.js';
import { createSchool } from './school.js';

const ENTRY = new URL('./productProcess.js', import.meta.url);

/** Whether a line of the product's output is one that the server logged as an error. */
export const isErrorLine = (line) => /^\{"level":[56]0,/.test(line);

/**
 * Runs the whole product as a child process, on throwaway data and with real SMTP, until `stop()`.
 * `env` holds further settings, `execArgv` options for Node, and `onLine` hears its output.
 */
export async function startProduct({ env, execArgv, onLine } = {}) {
  const mailbox = await openMailbox();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'classroom-'));
  const port = await freePort();
  const school = createSchool(`http://127.0.0.1:${port}`, mailbox);
  // Settings in the caller's own environment could name real data, so none is passed on.
  const settings = { PORT: String(port), DATA_DIR: dataDir, SMTP_URL: mailbox.url, ...env };
  const output = [];
  let clockOffsetMs = 0;
  let child = null;

  async function end(signal) {
    await child?.stop(signal);
    child = null;
  }

  const product = {
    origin: `http://localhost:${port}`,
    dataDir,
    mailbox,
    school,
    output,
    now: () => new Date(Date.now() + clockOffsetMs),
    /** Moves the server's clock on, and fires whatever falls due. */
    async advance(ms) {
      clockOffsetMs += ms;
      await child?.call('advance', ms);
    },
    /** Starts it, if it is not running, on the same port, data and clock. */
    async startServer() {
      child ??= await startChild(ENTRY, {
        args: [String(clockOffsetMs), JSON.stringify(settings)],
        execArgv,
        onLine(line) {
          output.push(line);
          onLine?.(line);
        },
      });
    },
    killServer: () => end('SIGKILL'),
    restartDatabase: () => child.call('restartDatabase'),
    /** 0 is the main Janus and 1 the backup. Resolves once an empty one has taken its place. */
    killJanus: (index = 0) => child.call('killJanus', index),
    freezeJanus: (index = 0) => child.call('signalJanus', index, 'SIGSTOP'),
    thawJanus: (index = 0) => child.call('signalJanus', index, 'SIGCONT'),
    settings: () => child.call('settings'),
    /** `{ rssMb, peakRssMb, cpuMs }` of the server's process. */
    usage: () => child.call('usage'),
    async stop() {
      school.dismiss();
      await end('SIGTERM');
      await mailbox.close();
      await rm(dataDir, { recursive: true, force: true, maxRetries: 10 });
    },
  };

  try {
    await product.startServer();
  } catch (error) {
    await product.stop();
    throw error;
  }
  return product;
}
