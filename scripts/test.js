import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createQueue } from '#rules/queue.js';

import { runCommand, SetupProblem } from '../launcher/problem.js';
import { runVisibly } from '../launcher/programs.js';
import { throwawayFolder } from '../testing/folders.js';
import { continueInIsolation } from './isolate.js';
import { AFTER_BUILD, IN_BACKGROUND, STAGES } from './stages.js';

const showHeading = (name) => console.log(`\n=== ${name} ===\n`);

async function runStage(name, run, args = []) {
  const startedAt = Date.now();
  const code = await STAGES[name](run, args).catch(console.error);
  return { name, passed: code === 0, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

function runInFront(name, args) {
  showHeading(name);
  return runStage(name, runVisibly, args);
}

/** Runs a stage at the lowest priority, and keeps its `output` for later. */
async function runBehind(name) {
  const logFile = path.join(await throwawayFolder(), 'output');
  const log = openSync(logFile, 'a');
  const result = await runStage(name, (command, options) =>
    runVisibly(['nice', '-n', '19', ...command], { ...options, stdio: ['ignore', log, log] }),
  );
  return { ...result, output: readFileSync(logFile, 'utf8') };
}

async function runAll() {
  const inTurn = createQueue();
  const behind = new Map(IN_BACKGROUND.map((name) => [name, inTurn(() => runBehind(name))]));
  const results = [];
  for (const name of Object.keys(STAGES).filter((each) => !behind.has(each))) {
    const canRun = !AFTER_BUILD.includes(name) || (await behind.get('build')).passed;
    results.push(canRun ? await runInFront(name) : { name, passed: false, seconds: 0 });
  }
  return [...(await Promise.all(behind.values())), ...results];
}

async function runOne(name, args) {
  if (AFTER_BUILD.includes(name)) {
    const build = await runStage('build', runVisibly);
    if (!build.passed) return [build];
  }
  return [await runInFront(name, args)];
}

function report(results) {
  for (const { name, output } of results.filter((result) => result.output)) {
    showHeading(name);
    console.log(output.trimEnd());
  }
  showHeading('summary');
  for (const { name, passed, seconds } of results) {
    console.log(`${passed ? 'ok    ' : 'FAILED'}  ${name.padEnd(9)}${seconds} s`);
  }
  const failed = results.filter(({ passed }) => !passed).length;
  console.log(`\nStages: ${results.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

await runCommand(async () => {
  const [chosen, ...args] = process.argv.slice(2);
  const names = Object.keys(STAGES);
  if (chosen && !names.includes(chosen)) {
    throw new SetupProblem(`Usage: npm test -- [${names.join(' | ')}] [arguments for its runner]`);
  }
  await continueInIsolation();
  report(await (chosen ? runOne(chosen, args) : runAll()));
});
