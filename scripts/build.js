import { buildWhatIsStale } from '../launcher/build.js';
import { runCommand } from '../launcher/problem.js';
import { setUp } from '../launcher/setUp.js';

await runCommand(async () => {
  await setUp();
  await buildWhatIsStale();
});
