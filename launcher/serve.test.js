import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { lstatSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { processesIn, runCli, trialSettings } from '../testing/command.js';
import { gzippedKb, SCRIPT_LIMIT_KB } from '../testing/scripts.js';
import { eventually } from '../testing/waiting.js';
import { freePort } from './ports.js';
import { runningPostgres } from './postgres.js';

const titlesOf = async (person) => (await person.get('/courses')).map(({ title }) => title);

async function startWithCourse(settings) {
  const run = await runCli(settings).ready();
  const teacher = await run.signIn('ines@school.example');
  await teacher.post('/courses', { title: 'Biology 101', term: 'Spring' });
  return { run, teacher };
}

test('a trial', async (t) => {
  const settings = await trialSettings('my classes');
  const { run, teacher } = await startWithCourse(settings);

  await t.test('prints its address and serves the built pages, within their size', async () => {
    assert.ok(run.output.includes(`ready at ${run.origin}\n`));
    const scripts = (await (await fetch(run.origin)).text()).match(/\/app\/_expo\/[^"]+\.js/g);
    const kb = await gzippedKb([...scripts, '/meeting/main.js'].map((file) => run.origin + file));
    assert.ok(kb <= SCRIPT_LIMIT_KB, `${kb} KB of gzipped JavaScript`);
  });

  await t.test('keeps its data and secrets from other users', () => {
    const open = ['', ...readdirSync(settings.DATA_DIR, { recursive: true })].filter((name) => {
      const stats = lstatSync(path.join(settings.DATA_DIR, name), { throwIfNoEntry: false });
      return (stats?.isFile() || stats?.isDirectory()) && stats.mode & 0o077;
    });
    assert.deepEqual(open, []);
  });

  await t.test('refuses a second start on its data, or on its port, and carries on', async () => {
    const sameData = runCli({ ...settings, PORT: String(await freePort()) });
    const samePort = runCli({ ...(await trialSettings()), PORT: settings.PORT });
    assert.equal(await sameData.exitCode, 1);
    assert.match(sameData.output, /already running on .*my classes/);
    assert.equal(await samePort.exitCode, 1);
    assert.match(samePort.output, new RegExp(`Port ${settings.PORT} is in use`));
    assert.deepEqual(await titlesOf(teacher), ['Biology 101']);
  });

  await t.test('starts PostgreSQL again when it is killed', async () => {
    process.kill((await runningPostgres(settings.DATA_DIR)).pid, 'SIGKILL');
    await eventually(() => assert.match(run.output, /PostgreSQL stopped \(SIGKILL\)/));
    assert.deepEqual(await eventually(() => titlesOf(teacher)), ['Biology 101']);
  });

  await t.test('stops its children on Ctrl-C', async () => {
    assert.ok(processesIn(settings).length >= 3);
    assert.equal(await run.stop('SIGINT'), 0);
    assert.deepEqual(processesIn(settings), []);
  });
});

test('a data folder whose path is too long for a socket', async (t) => {
  const settings = await trialSettings(`École d'été, "A" ${'x'.repeat(110)}`);
  const { run, teacher } = await startWithCourse(settings);
  const pidFile = path.join(settings.DATA_DIR, 'postgres', 'postmaster.pid');
  const pidFileText = await readFile(pidFile, 'utf8');

  async function expectCleanStart() {
    const again = await runCli(settings).ready();
    assert.deepEqual(await titlesOf(teacher), ['Biology 101']);
    assert.equal(await again.stop('SIGTERM'), 0);
    assert.deepEqual(processesIn(settings), []);
  }

  await t.test('starts at once after a kill, leaving no orphans', async () => {
    await run.stop('SIGKILL');
    await expectCleanStart();
  });

  await t.test('takes over from a PostgreSQL that was left running', async () => {
    const doomed = await runCli(settings).ready();
    const postgres = await runningPostgres(settings.DATA_DIR);
    const readProc = (file) => readFileSync(`/proc/${file}`, 'utf8');
    const guard = readProc(`${doomed.pid}/task/${doomed.pid}/children`)
      .match(/\d+/g)
      .find((pid) => readProc(`${pid}/cmdline`).includes(`kill -s INT ${postgres.pid}`));
    process.kill(Number(guard), 'SIGKILL');
    await doomed.stop('SIGKILL');
    assert.deepEqual(await runningPostgres(settings.DATA_DIR), postgres);
    await expectCleanStart();
  });

  await t.test('starts after a power cut, when another program has its old id', async () => {
    const { uid } = lstatSync(path.dirname(pidFile));
    const bystander = spawn('cat', { uid, cwd: '/' });
    t.after(() => bystander.kill());
    await writeFile(pidFile, pidFileText.replace(/^\d+/, bystander.pid));
    await expectCleanStart();
    bystander.stdin.end();
    assert.deepEqual(await once(bystander, 'exit'), [0, null]);
  });

  for (const signal of ['SIGTERM', 'SIGKILL']) {
    await t.test(`stops everything when npm start gets ${signal}`, async () => {
      const npm = await runCli(settings, [], ['npm', 'start', '--no-update-notifier']).ready();
      await npm.stop(signal);
      assert.deepEqual(processesIn(settings), []);
    });
  }
});

test('a data folder keeps what its owner already had in it', async () => {
  const settings = { ...(await trialSettings()), JANUS_URLS: 'none' };
  const files = ['claims', 'socket', 'logs', 'uploads'].map((folder) =>
    path.join(settings.DATA_DIR, folder, 'notes.txt'),
  );
  for (const file of files) {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, 'Mine');
  }
  await (await runCli(settings).ready()).stop();
  for (const file of files) assert.equal(await readFile(file, 'utf8'), 'Mine');
});

test('mistakes end it with a message and no stack trace', async () => {
  const nowhere = `postgresql://ines:hunter2@127.0.0.1:${await freePort()}/school`;
  for (const [mistake, args, message] of [
    [{ PORT: 'eighty' }, [], /PORT must be a number/],
    [{ DATA_DIR: '/dev/null/data' }, [], /cannot be written to/],
    [{ DATABASE_URL: nowhere }, [], /Could not connect to DATABASE_URL: .*ECONNREFUSED/],
    [{}, ['serve'], /Usage:/],
    [{}, ['backup'], /Usage:/],
  ]) {
    const run = runCli({ ...(await trialSettings()), ...mistake }, args);
    assert.equal(await run.exitCode, 1);
    assert.match(run.output, message);
    assert.doesNotMatch(run.output, /\n +at |hunter2/);
  }
});
