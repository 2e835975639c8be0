import { existsSync } from 'node:fs';
import { cp, rename } from 'node:fs/promises';
import path from 'node:path';

import { prepareFolder } from './folders.js';
import { clusterIn, programsFor, runningPostgres, startPostgres } from './postgres.js';
import { SetupProblem } from './problem.js';
import { listFolder, runQuietly } from './programs.js';
import { reserveData } from './reserve.js';
import { readSettings } from './settings.js';
import { installPrograms, POSTGRES } from './systemPackages.js';

const DUMP = 'database.dump';
const UPLOADS = 'uploads';
const COUNT_TABLES = "select count(*) from pg_tables where schemaname = 'public'";

async function prepare(env) {
  const settings = readSettings(env);
  if (settings.sharedDatabase) {
    throw new SetupProblem(
      'This command is for the private database. With DATABASE_URL, use pg_dump and pg_restore.',
    );
  }
  await installPrograms({ required: [POSTGRES] });
  process.umask(0o077);
  return settings;
}

/** Runs one of PostgreSQL's client programs on the database at `url`. */
async function runClient({ dataDir }, url, [program, ...args]) {
  const command = [path.join(await programsFor(dataDir), program), `--dbname=${url}`, ...args];
  return runQuietly(command, `${program} failed.`);
}

/** Runs the private database, and nothing else, while `work(url)` lasts. */
async function withDatabaseAlone(settings, work) {
  const release = await reserveData(settings);
  const postgres = await startPostgres(settings.dataDir, console.log);
  try {
    await work(postgres.url);
  } finally {
    await postgres.stop();
    await release();
  }
}

async function copyFiles(from, to) {
  for (const name of listFolder(from)) {
    await cp(path.join(from, name), path.join(to, name), { recursive: true }).catch((error) => {
      // A running server clears away unfinished uploads.
      if (existsSync(path.join(from, name))) throw error;
    });
  }
}

/** Copies the database and the uploads into a new folder, whether or not the server is running. */
export async function backUp(env, folder) {
  const settings = await prepare(env);
  if (!existsSync(clusterIn(settings.dataDir))) {
    throw new SetupProblem(
      `${settings.dataDir} holds no database. Set DATA_DIR as the server has it.`,
    );
  }
  await prepareFolder('FOLDER', folder);
  if (listFolder(folder).length > 0) {
    throw new SetupProblem(`${folder} is not empty. Name a new folder for each backup.`);
  }

  const unfinished = path.resolve(folder, `${DUMP}.unfinished`);
  const dump = (url) =>
    runClient(settings, url, ['pg_dump', '--format=custom', `--file=${unfinished}`]);
  const running = await runningPostgres(settings.dataDir);
  await (running ? dump(running.url) : withDatabaseAlone(settings, dump));
  // Files come second, so that every one the dump mentions is among them.
  await copyFiles(settings.uploadsDir, path.join(folder, UPLOADS));
  await rename(unfinished, path.join(folder, DUMP));
  console.log(`Backed up ${settings.dataDir} to ${path.resolve(folder)}`);
}

/** Loads a backup into a data folder that holds no data yet. */
export async function restore(env, folder) {
  const settings = await prepare(env);
  const dump = path.resolve(folder, DUMP);
  if (!existsSync(dump)) throw new SetupProblem(`${folder} is not a backup: it has no ${DUMP}.`);

  await withDatabaseAlone(settings, async (url) => {
    const tables = await runClient(settings, url, ['psql', '-XAt', `--command=${COUNT_TABLES}`]);
    if (Number(tables) > 0) {
      throw new SetupProblem(
        `${settings.dataDir} already holds data, which a restore never replaces. ` +
          'Move it aside, or set DATA_DIR to a new folder.',
      );
    }
    await copyFiles(path.join(folder, UPLOADS), settings.uploadsDir);
    await runClient(settings, url, ['pg_restore', '--no-owner', '--single-transaction', dump]);
  });
  console.log(`Restored ${path.resolve(folder)} to ${settings.dataDir}`);
}
