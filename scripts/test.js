import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { buildWhatIsStale, exportApp } from '../launcher/build.js';
import { startPostgres } from '../launcher/postgres.js';
import { runCommand, SetupProblem } from '../launcher/problem.js';
import { inPackage, packageProgram, runVisibly } from '../launcher/programs.js';
import { throwawayFolder } from '../testing/folders.js';
import { continueInIsolation } from './isolate.js';

// A test file that hangs fails its stage instead of holding up the run.
const FILE_LIMIT_MS = 5 * 60_000;

const testFilesIn = (folder) =>
  readdirSync(inPackage(folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

function runNodeTests(folders, args, env) {
  const namesFiles = args.some((arg) => arg.endsWith('.js'));
  const options = [
    '--test-reporter=spec',
    `--test-concurrency=${Math.min(availableParallelism(), 4)}`,
    `--test-timeout=${FILE_LIMIT_MS}`,
  ];
  const files = namesFiles ? [] : folders.flatMap(testFilesIn);
  if (!namesFiles && files.length === 0) throw new Error(`No tests in ${folders.join(', ')}.`);
  return runVisibly([process.execPath, '--test', ...options, ...args, ...files], { env });
}

/** Each takes further arguments for its runner, and gives an exit code. */
const STAGES = {
  lint: () => runVisibly(['npm', 'run', '--silent', 'lint']),
  rules: (args) => runNodeTests(['rules', 'meeting'], args),
  async server(args) {
    const tuning = ['fsync=off', 'max_connections=400'];
    const { url, stop } = await startPostgres(await throwawayFolder(), console.log, tuning);
    return runNodeTests(['server', 'simulation'], args, { TEST_DATABASE_URL: url }).finally(stop);
  },
  async launcher(args) {
    await buildWhatIsStale();
    return runNodeTests(['launcher'], args);
  },
  app: (args) => runVisibly([packageProgram('jest'), ...args], { env: { NODE_ENV: 'test' } }),
  bundles() {
    const outdir = inPackage('dist', 'phones');
    const platforms = ['--platform', 'android', '--platform', 'ios'];
    return exportApp([
      ...platforms,
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      outdir,
    ]).finally(() => rm(outdir, { recursive: true, force: true }));
  },
  browser: (args) => runVisibly([process.execPath, 'scripts/e2e.js', ...args]),
};

await runCommand(async () => {
  const [chosen, ...args] = process.argv.slice(2);
  const names = Object.keys(STAGES);
  if (chosen && !names.includes(chosen)) {
    throw new SetupProblem(`Usage: npm test -- [${names.join(' | ')}] [arguments for its runner]`);
  }
  await continueInIsolation();

  const summary = [];
  for (const name of chosen ? [chosen] : names) {
    console.log(`\n=== ${name} ===\n`);
    const startedAt = Date.now();
    let passed = false;
    try {
      passed = (await STAGES[name](args)) === 0;
    } catch (error) {
      console.error(error);
    }
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    summary.push(`${passed ? 'ok    ' : 'FAILED'}  ${name.padEnd(9)}${seconds} s`);
    if (!passed) process.exitCode = 1;
  }
  console.log(`\n=== summary ===\n\n${summary.join('\n')}`);
});
