import assert from 'node:assert/strict';
import { chown, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { processesIn, runCli, trialSettings } from '../testing/command.js';
import { throwawayFolder } from '../testing/folders.js';
import { clusterIn } from './postgres.js';
import { isRoot } from './programs.js';

const backups = await throwawayFolder();
const [whileRunning, whileStopped] = ['running', 'stopped'].map((name) => path.join(backups, name));
const original = { ...(await trialSettings('school data')), JANUS_URLS: 'none' };

async function expectExit(code, message, settings, args) {
  const run = runCli(settings, args);
  assert.equal(await run.exitCode, code, run.output);
  assert.match(run.output, message);
}

test('backups', async (t) => {
  const server = await runCli(original).ready();
  const teacher = await server.signIn('ines@school.example');
  const course = await teacher.post('/courses', { title: 'Biología 101', term: 'Spring' });
  await writeFile(path.join(original.DATA_DIR, 'uploads', 'worksheet'), 'Label the cell');

  await t.test('are made while the server runs, and while it is stopped', async () => {
    await expectExit(0, /Backed up/, original, ['backup', whileRunning]);
    await server.stop();
    await expectExit(0, /Backed up/, original, ['backup', whileStopped]);
    assert.deepEqual(processesIn(original), []);
  });

  await t.test('bring back accounts, courses and files', async () => {
    for (const backup of [whileRunning, whileStopped]) {
      const copy = { ...original, DATA_DIR: await throwawayFolder() };
      await expectExit(0, /Restored/, copy, ['restore', backup]);
      const restored = await runCli(copy).ready();
      const [{ id, title }] = await teacher.get('/courses');
      assert.deepEqual([id, title], [course.id, 'Biología 101']);
      const worksheet = await readFile(path.join(copy.DATA_DIR, 'uploads', 'worksheet'), 'utf8');
      assert.equal(worksheet, 'Label the cell');
      await restored.stop();
    }
  });

  await t.test('never replace data, or pass off nothing as a backup', async () => {
    await expectExit(1, /already holds data/, original, ['restore', whileRunning]);
    await expectExit(1, /is not empty/, original, ['backup', whileRunning]);
    await expectExit(1, /is not a backup/, await trialSettings(), ['restore', backups]);
    await expectExit(1, /holds no database/, await trialSettings(), ['backup', `${backups}/none`]);
  });

  await t.test("never take a database from the server's user", { skip: !isRoot() }, async () => {
    const [cluster, serviceUser] = [clusterIn(original.DATA_DIR), 4321];
    await chown(cluster, serviceUser, serviceUser);
    await expectExit(1, /belongs to another user/, original, ['backup', `${backups}/as-root`]);
    assert.equal((await stat(cluster)).uid, serviceUser);
  });
});
