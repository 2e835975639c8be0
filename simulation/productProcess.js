// The product as `npm start` runs it, plus a movable clock and ways to break its parts.
import { launch } from '../launcher/launch.js';
import { createMovableClock } from '../testing/clock.js';
import { killAndAwaitRestart } from '../testing/faults.js';
import { answerParent } from './childProcess.js';

const clock = createMovableClock();
clock.advance(Number(process.argv[2]));
const env = JSON.parse(process.argv[3]);
const { settings, server, postgres, janus, stop } = await launch({ env, clock });

answerParent(
  {
    settings: () => settings,
    async advance(ms) {
      clock.advance(ms);
      await server.services.fireDeadlines();
    },
    // SIGQUIT skips the checkpoint, so PostgreSQL has to recover as after a crash.
    restartDatabase: () => killAndAwaitRestart(postgres, 'SIGQUIT'),
    killJanus: (index) => killAndAwaitRestart(janus[index], 'SIGKILL'),
    signalJanus: (index, signal) => process.kill(janus[index].pid(), signal),
  },
  stop,
);
