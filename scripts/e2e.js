import { buildWhatIsStale } from '../launcher/build.js';
import { runCommand } from '../launcher/problem.js';
import { packageProgram, runVisibly } from '../launcher/programs.js';
import { continueInIsolation } from './isolate.js';

await runCommand(async () => {
  await continueInIsolation();
  await buildWhatIsStale();
  const args = process.argv.slice(2);
  process.exitCode = await runVisibly([packageProgram('playwright'), 'test', ...args]);
});
