import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Runs a module that ends with `answerParent()` as a child process. `call(name, ...args)` runs one
 * of its commands, and `onLine` hears what it prints.
 */
export async function startChild(moduleUrl, { args = [], env, execArgv = [], onLine } = {}) {
  const child = fork(moduleUrl, args, { env, execArgv, silent: true, detached: true });
  const lastLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (lastLines.push(line) > 30) lastLines.shift();
      onLine?.(line);
    });
  }

  const closed = once(child, 'close');
  const unlessClosed = (promise) =>
    Promise.race([
      promise,
      closed.then(() => Promise.reject(new Error(`The process ended:\n${lastLines.join('\n')}`))),
    ]);
  await unlessClosed(once(child, 'message'));

  const waiting = new Map();
  let lastId = 0;
  child.on('message', (reply) => waiting.get(reply.id)(reply));

  return {
    pid: child.pid,
    async call(name, ...values) {
      const id = ++lastId;
      const reply = new Promise((resolve) => waiting.set(id, resolve));
      if (child.connected) child.send({ id, name, values });
      const { result, error } = await unlessClosed(reply).finally(() => waiting.delete(id));
      if (error) throw new Error(error);
      return result;
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}

/** The child's side. It runs `cleanUp` and exits when asked to, or when its parent dies. */
export function answerParent(commands, cleanUp) {
  const all = {
    usage: () => {
      const { maxRSS, userCPUTime, systemCPUTime } = process.resourceUsage();
      return {
        rssMb: Math.round(process.memoryUsage.rss() / 2 ** 20),
        peakRssMb: Math.round(maxRSS / 2 ** 10),
        cpuMs: Math.round((userCPUTime + systemCPUTime) / 1000),
      };
    },
    ...commands,
  };
  process.on('message', async ({ id, name, values }) => {
    try {
      process.send({ id, result: await all[name](...values) });
    } catch (error) {
      process.send({ id, error: error.stack });
    }
  });
  Promise.race([once(process, 'SIGTERM'), once(process, 'disconnect')])
    .then(cleanUp)
    .then(() => process.exit());
  process.send('ready');
}
