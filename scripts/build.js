import { buildWhatIsStale } from '../launcher/build.js';
import { runCommand } from '../launcher/problem.js';
import { setUp } from '../launcher/setUp.js';

await runCommand(async () => {
  // npm also runs this as `prepare`, even during the `npm ci` that setUp starts.
  if (process.env.npm_command === 'ci') return;
  await setUp();
  await buildWhatIsStale();
});
