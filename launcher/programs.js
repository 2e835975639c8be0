import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const PACKAGE_DIR = path.dirname(import.meta.dirname);

export const isRoot = () => process.getuid() === 0;

export const listFolder = (folder) => (existsSync(folder) ? readdirSync(folder) : []);

/** The full path of a program on the PATH, or undefined. */
export const findProgram = (name) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter(Boolean)
    .map((folder) => path.resolve(folder, name))
    .find(existsSync);

/** A program of an installed npm package. */
export const packageProgram = (name) => path.join(PACKAGE_DIR, 'node_modules', '.bin', name);

/** Runs `[program, ...args]` in this terminal, passing on stop signals. Gives its exit code. */
export async function runVisibly([program, ...args], { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: PACKAGE_DIR,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  let received;
  const passOn = (signal) => child.kill((received = signal));
  process.on('SIGINT', passOn).on('SIGTERM', passOn);
  try {
    const [code] = await once(child, 'exit');
    return code ?? 1;
  } finally {
    process.off('SIGINT', passOn).off('SIGTERM', passOn);
    if (received) process.kill(process.pid, received);
  }
}
