import { buildWhatIsStale } from '../launcher/build.js';
import { runCommand } from '../launcher/problem.js';

await runCommand(buildWhatIsStale);
