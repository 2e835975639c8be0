import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { exportApp } from '../launcher/build.js';
import { startPostgres } from '../launcher/postgres.js';
import { inPackage, packageProgram } from '../launcher/programs.js';
import { throwawayFolder } from '../testing/folders.js';

// A test file that hangs fails its stage instead of holding up the run.
const FILE_LIMIT_MS = 5 * 60_000;
// More than a small machine has cores, since these tests mostly wait for other processes.
const FILES_AT_ONCE = 4;

const testFilesIn = (folder) =>
  readdirSync(inPackage(folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

function nodeTests(folders, args) {
  const namesFiles = args.some((arg) => arg.endsWith('.js'));
  return [
    process.execPath,
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    `--test-timeout=${FILE_LIMIT_MS}`,
    ...args,
    ...(namesFiles ? [] : folders.flatMap(testFilesIn)),
  ];
}

/** Each takes a way to `run` a command and further arguments for it, and gives an exit code. */
export const STAGES = {
  build: (run) => run([process.execPath, 'scripts/build.js']),
  lint: (run) => run(['npm', 'run', '--silent', '--no-update-notifier', 'lint']),
  bundles(run) {
    const outdir = inPackage('dist', 'phones');
    const options = ['--platform=android', '--platform=ios', '--no-bytecode', '--no-minify'];
    return exportApp([...options, '--output-dir', outdir], run).finally(() =>
      rm(outdir, { recursive: true, force: true }),
    );
  },
  rules: (run, args) => run(nodeTests(['rules', 'meeting'], args)),
  app: (run, args) => run([packageProgram('jest'), ...args], { env: { NODE_ENV: 'test' } }),
  async server(run, args) {
    const tuning = ['fsync=off', 'max_connections=400'];
    const { url, stop } = await startPostgres(await throwawayFolder(), console.log, tuning);
    const env = { TEST_DATABASE_URL: url };
    return run(nodeTests(['server', 'simulation'], args), { env }).finally(stop);
  },
  launcher: (run, args) => run(nodeTests(['launcher'], args)),
  browser: (run, args) => run([packageProgram('playwright'), 'test', ...args]),
};

/** Nothing in these has a time limit, so they can make do with the CPU that the others leave. */
export const IN_BACKGROUND = ['build', 'lint', 'bundles'];

export const AFTER_BUILD = ['launcher', 'browser'];
