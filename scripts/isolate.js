import { spawnSync } from 'node:child_process';

import { SetupProblem } from '../launcher/problem.js';
import { isRoot, runVisibly } from '../launcher/programs.js';
import { setUp } from '../launcher/setUp.js';
import { TEST_TOOLS } from './tools.js';

// Janus sends no media over `lo`, so the namespace gets a second link that leads nowhere.
const SET_UP_AND_RUN = `set -e
(PATH=$PATH:/usr/sbin:/sbin
 ip link set lo up
 ip link add media0 type veth peer name media1
 ip address add 127.0.0.2/32 dev media0
 ip link set media0 up
 ip link set media1 up)
exec "$@"`;

/**
 * Installs what tests need, runs this script again in a network namespace that is connected to
 * nothing, and exits with its result. It returns only inside, where no media or load can get out.
 */
export async function continueInIsolation() {
  if (process.env.CLASSROOM_ISOLATED) return;
  await setUp({ required: TEST_TOOLS });
  const asUser = isRoot() ? [] : ['--map-current-user', '--keep-caps'];
  const options = ['--net', ...asUser, 'sh', '-c', SET_UP_AND_RUN, 'sh'];

  const trial = spawnSync('unshare', [...options, 'true'], { encoding: 'utf8' });
  if (trial.status !== 0) {
    throw new SetupProblem(
      'Tests and benchmarks run in a Linux network namespace, and none could be made:\n' +
        `  ${trial.error?.message ?? trial.stderr.trim()}\n` +
        'Run them as root, or allow unprivileged user namespaces.',
    );
  }
  const thisScript = [process.execPath, ...process.execArgv, ...process.argv.slice(1)];
  const env = { CLASSROOM_ISOLATED: 1 };
  process.exit(await runVisibly(['unshare', ...options, ...thisScript], { env }));
}
