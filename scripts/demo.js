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

The tour takes five minutes. Press "Enter class", then use the bar at the bottom:
  1. Lobby      Admit everyone. Yusuf is unverified, so he can only watch.
  2. Camera     You are on the podium, with two TAs at the front of the class.
  3. People     Call on a raised hand. The answer comes in Chat.
  4. Rooms      Open the rooms. One soon asks for help: look in on it, or join it.
  5.            Tick two rooms, send them a message or a file, and see it delivered.
  6.            Send every room the activity "${quizTitle}", and watch them work.
  7.            Close all. Everyone is back after a minute's countdown.
  8. End class  See attendance, then the course's Gradebook, with yesterday's class.

To see a student's side as well, open this in a private window and admit them:

  ${studentLink}

Simulated people have no camera or voice, so their rooms show as quiet.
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
