import { networkInterfaces } from 'node:os';

import pg from 'pg';

import { startServer } from '../server/index.js';
import { startPostgres } from './postgres.js';
import { startPrivateVideo } from './privateVideo.js';
import { SetupProblem } from './problem.js';
import { reserveData } from './reserve.js';
import { readSettings } from './settings.js';
import { isCheckout } from './setUp.js';

async function checkDatabase(connectionString) {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    await client.end();
  } catch (error) {
    throw new SetupProblem(`Could not connect to DATABASE_URL: ${error.message || error.code}`);
  }
}

async function checkJanusClient() {
  await import('janode').catch(() => {
    const again = isCheckout()
      ? 'run: npm ci --include=dev --foreground-scripts'
      : 'install Virtual Classroom again with: --allow-scripts=unix-dgram --foreground-scripts';
    throw new SetupProblem(
      `The Janus client is not compiled. With g++, make and python3 installed, ${again}`,
    );
  });
}

const hasNetwork = () =>
  Object.values(networkInterfaces())
    .flat()
    .some(({ internal, family }) => !internal && family === 'IPv4');

/**
 * Starts PostgreSQL and Janus, unless `env` names existing ones, and then the server. `stop()` ends
 * them in reverse order, as does a failure part of the way.
 */
export async function launch({ env, clock }) {
  const settings = readSettings(env);
  const report = console.log;
  let janus = [];
  const stops = [];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }

  /** Gives the Janus servers to use, which may be none. */
  async function startVideo() {
    if (settings.janus?.length === 0) return [];
    try {
      await checkJanusClient();
      if (settings.janus) return settings.janus;
      const video = await startPrivateVideo(settings, report);
      stops.push(video.stop);
      janus = video.processes;
      if (!hasNetwork()) report('Video will not connect until this machine is on a network.');
      return video.pair;
    } catch (error) {
      if (!(error instanceof SetupProblem)) throw error;
      report(`${error.message}\nEverything but managed video will work.`);
      return [];
    }
  }

  // Whatever is written from here on is people's data, and no other user's business.
  process.umask(0o077);
  try {
    stops.push(await reserveData(settings));

    let postgres = null;
    if (settings.sharedDatabase) {
      await checkDatabase(settings.databaseUrl);
    } else {
      report('Starting PostgreSQL…');
      postgres = await startPostgres(settings.dataDir, report);
      stops.push(postgres.stop);
      settings.databaseUrl = postgres.url;
    }
    settings.janus = await startVideo();

    const server = await startServer(settings, { clock });
    stops.push(server.close);
    return { settings, server, postgres, janus, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
