import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { SetupProblem } from './problem.js';

/** The `stdio` of set-up steps. They keep off stdout, where `npm pack` prints the tarball's name. */
export const PROGRESS = ['ignore', process.stderr, process.stderr];

export const ADMIN_FOLDERS = ['/usr/sbin', '/sbin'];

export const inPackage = (...parts) => path.join(fileURLToPath(import.meta.url), '../..', ...parts);

export const isRoot = () => process.getuid() === 0;

export const listFolder = (folder) => (existsSync(folder) ? readdirSync(folder) : []);

/** The full path of a program on the PATH or in `otherFolders`, or undefined. */
export const findProgram = (name, otherFolders = []) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter(Boolean)
    .concat(otherFolders)
    .map((folder) => path.resolve(folder, name))
    .find(existsSync);

/** A program of an installed npm package. */
export const packageProgram = (name) => inPackage('node_modules', '.bin', name);

/** Runs `[program, ...args]` and gives what it prints. If it fails, `failure` heads the message. */
export async function runQuietly([program, ...args], failure) {
  try {
    return (await promisify(execFile)(program, args, { cwd: '/' })).stdout;
  } catch (error) {
    throw new SetupProblem(`${failure}\n${error.stderr || error.message}`);
  }
}

/** Runs `[program, ...args]` in this terminal, passing on stop signals. Gives its exit code. */
export async function runVisibly([program, ...args], { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: inPackage(),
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
