import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, realpathSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { answers, freePort } from './ports.js';
import { SetupProblem } from './problem.js';
import { findProgram, listFolder } from './programs.js';
import { supervise } from './supervise.js';

// Janus's own number for 1.1.0.
const OLDEST_VERSION = 1100;
const MODULES = ['plugins/libjanus_videoroom.so', 'transports/libjanus_websockets.so'];
const START_MS = 30_000;

export const findJanus = () => findProgram('janus', ['/opt/janus/bin']);

function findInstallation() {
  const program = findJanus();
  if (!program) throw new SetupProblem('Janus is not installed.');

  const banner = spawnSync(program, ['--help'], { encoding: 'utf8' }).stdout ?? '';
  const [, number = 0, version = 'unknown'] = banner.match(/version: (\d+) \((.+)\)/) ?? [];
  if (Number(number) < OLDEST_VERSION) {
    throw new SetupProblem(`Janus 1.1 or later is needed, and ${program} is version ${version}.`);
  }

  const lib = path.resolve(realpathSync(program), '../../lib');
  const modulesDir = [lib, `${lib}64`, ...listFolder(lib).map((name) => path.join(lib, name))]
    .map((folder) => path.join(folder, 'janus'))
    .find((folder) => MODULES.every((module) => existsSync(path.join(folder, module))));
  if (!modulesDir) {
    throw new SetupProblem(`${program} lacks the VideoRoom plugin or the WebSockets transport.`);
  }
  return { program, modulesDir };
}

const configFiles = ({ port, secret, mediaPorts, mediaPublicIp }) => ({
  'janus.jcfg': {
    general: {
      plugins_folder: './plugins',
      transports_folder: './transports',
      loggers_folder: './loggers',
      api_secret: secret,
      // Without this, Janus probes an outside address to learn its own.
      interface: '127.0.0.1',
      debug_level: 3,
      debug_colors: false,
      debug_timestamps: true,
    },
    media: { rtp_port_range: mediaPorts.join('-') },
    nat: {
      ignore_mdns: true,
      ...(mediaPublicIp
        ? { nat_1_1_mapping: mediaPublicIp, keep_private_host: true }
        : { ice_lite: true }),
    },
  },
  'janus.plugin.videoroom.jcfg': { general: { string_ids: true } },
  'janus.transport.websockets.jcfg': {
    general: { json: 'compact', ws: true, ws_ip: '127.0.0.1', ws_port: port },
  },
});

const formatConfig = (sections) =>
  Object.entries(sections)
    .flatMap(([section, values]) => [
      `${section}: {`,
      ...Object.entries(values).map(([key, value]) => `  ${key} = ${JSON.stringify(value)}`),
      '}\n',
    ])
    .join('\n');

/** The main and the backup Janus, each with half of the media ports. */
export function janusPair({ mediaPorts: [first, last], mediaPublicIp }) {
  const middle = first + Math.floor((last - first + 1) / 2);
  return [
    { name: 'main', mediaPorts: [first, middle - 1], mediaPublicIp },
    { name: 'backup', mediaPorts: [middle, last], mediaPublicIp },
  ];
}

/** Runs a Janus that offers only video rooms, on loopback, to whoever has its `secret`. */
export async function startJanus(dataDir, { name, port, secret, ...media }, report) {
  const { program, modulesDir } = findInstallation();
  const folder = path.join(dataDir, 'janus', name);
  port ??= await freePort();
  secret ??= randomBytes(32).toString('hex');

  await rm(folder, { recursive: true, force: true });
  for (const kind of ['plugins', 'transports', 'loggers']) {
    await mkdir(path.join(folder, kind), { recursive: true, mode: 0o700 });
  }
  for (const module of MODULES) {
    await symlink(path.join(modulesDir, module), path.join(folder, module));
  }
  for (const [file, sections] of Object.entries(configFiles({ port, secret, ...media }))) {
    await writeFile(path.join(folder, file), formatConfig(sections), { mode: 0o600 });
  }

  const service = await supervise({
    name: `Janus (${name})`,
    command: [program, '--configs-folder=.', '--config=janus.jcfg'],
    cwd: folder,
    logFile: path.join(dataDir, 'logs', `janus-${name}.log`),
    // It stores nothing, and a polite stop takes seconds.
    stopSignal: 'SIGKILL',
    patienceMs: START_MS,
    isReady: () => answers({ host: '127.0.0.1', port }),
    report,
  });
  return { ...service, url: `ws://127.0.0.1:${port}`, port, secret };
}
