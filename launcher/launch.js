import { startServer } from '../server/index.js';
import { prepareFolder } from './folders.js';
import { janusPair, startJanus } from './janus.js';
import { claimDataDir } from './lock.js';
import { tryPort } from './ports.js';
import { startPostgres } from './postgres.js';
import { SetupProblem } from './problem.js';
import { readSettings } from './settings.js';

async function checkPort({ port, host }) {
  await tryPort(port, host).catch(({ code }) => {
    const advice = {
      EADDRINUSE: `Port ${port} is in use by another program. Stop that, or set PORT to a free port.`,
      EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    };
    throw new SetupProblem(advice[code] ?? `HOST must be an address of this machine (${code}).`);
  });
}

/**
 * Starts PostgreSQL and Janus, unless `env` names existing ones, and then the server. `stop()` ends
 * them in reverse order, as does a failure part of the way.
 */
export async function launch({ env, clock, report = console.log }) {
  const settings = readSettings(env);
  const { dataDir } = settings;
  const stops = [];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }

  async function startVideo() {
    const started = [];
    try {
      for (const plan of janusPair(settings)) {
        started.push(await startJanus(dataDir, plan, report));
        stops.push(started.at(-1).stop);
      }
    } catch (error) {
      if (!(error instanceof SetupProblem)) throw error;
      const lost = started.length > 0 ? 'the backup room' : 'managed video';
      report(`${error.message}\nEverything but ${lost} will work.`);
    }
    return started;
  }

  try {
    await prepareFolder('DATA_DIR', dataDir);
    await prepareFolder('UPLOADS_DIR', settings.uploadsDir);
    const release = await claimDataDir(dataDir);
    if (!release) {
      throw new SetupProblem(
        `Virtual Classroom is already running on ${dataDir}. Stop it, or set another DATA_DIR.`,
      );
    }
    stops.push(release);
    await checkPort(settings);

    let postgres = null;
    if (!settings.sharedDatabase) {
      report('Starting PostgreSQL…');
      postgres = await startPostgres(dataDir, report);
      stops.push(postgres.stop);
      settings.databaseUrl = postgres.url;
    }

    let janus = [];
    if (settings.janus.length === 0) {
      report('Starting Janus…');
      janus = await startVideo();
      settings.janus = janus.map(({ url, secret }) => ({ url, secret }));
    }

    const server = await startServer(settings, { clock });
    stops.push(server.close);
    return { settings, server, postgres, janus, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
