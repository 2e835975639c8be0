import { spawn } from 'node:child_process';

import { buildWhatIsStale } from '../launcher/build.js';
import { freePort } from '../launcher/ports.js';
import { runCommand } from '../launcher/problem.js';
import { checkPort } from '../launcher/reserve.js';
import { readSettings } from '../launcher/settings.js';
import { setUp } from '../launcher/setUp.js';
import { stopWithNpm, untilStopSignal } from '../launcher/signals.js';
import { COMPILER, JANUS, POSTGRES } from '../launcher/systemPackages.js';

const guide = ({ instructorLink, studentLink, quizTitle }) => `
Your class is waiting. Open this link to teach it:

  ${instructorLink}

Things to try:
  1. Admit those in the lobby. The unverified guest can only watch.
  2. Turn on your camera, answer the chat, and call on a raised hand.
  3. Open breakout rooms. Soon one of them will ask for help.
  4. Tick two rooms, send them a message or a file, and watch the receipts.
  5. Send the quiz "${quizTitle}" to some rooms, and watch their progress.
  6. Close the rooms, end the class, and open the gradebook and the attendance.

To see a student's side as well, open this in a private window and admit them:

  ${studentLink}

Simulated students have no camera or voice, so their rooms show as quiet.
Press Ctrl-C to stop. Everything in the demo is then deleted.`;

/** Only for someone at a desktop. The link is printed in any case. */
function openInBrowser(link) {
  if (!process.stdout.isTTY || !(process.env.DISPLAY || process.env.WAYLAND_DISPLAY)) return;
  spawn('xdg-open', [link], { stdio: 'ignore', detached: true })
    .on('error', () => {})
    .unref();
}

await runCommand(async () => {
  if (process.env.npm_lifecycle_event === 'demo') stopWithNpm();
  // Any other setting could name a real school's data.
  const settings = readSettings({ PORT: process.env.PORT || String(await freePort()) });
  await checkPort(settings);
  await setUp({ required: [POSTGRES], forVideo: [JANUS, COMPILER] });
  await buildWhatIsStale();

  // From here there is data to delete, also if the terminal is closed.
  const stopSignal = untilStopSignal();
  process.on('SIGHUP', () => process.emit('SIGTERM'));
  const { startDemo } = await import('../simulation/demo/index.js');
  const demo = await startDemo(settings.port, console.log);
  console.log(guide(demo));
  openInBrowser(demo.instructorLink);

  await stopSignal;
  await demo.stop();
  console.log('\nThe demo has stopped, and its data is deleted.');
  process.exit();
});
