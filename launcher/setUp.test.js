import assert from 'node:assert/strict';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { runCli, teachBriefly, trialSettings } from '../testing/command.js';
import { throwawayFolder } from '../testing/folders.js';
import { findProgram, inPackage } from './programs.js';

/** A PATH without Janus, on which the named programs only note how they were called, and fail. */
async function machineWith(standIns) {
  const bin = await throwawayFolder();
  const calls = path.join(bin, 'calls');
  const script = (name, body) =>
    writeFile(path.join(bin, name), `#!/bin/sh\n${body}\n`, { mode: 0o755 });
  for (const name of ['env', 'true', 'setpriv', 'c++', 'make', 'python3']) {
    await symlink(findProgram(name), path.join(bin, name));
  }
  await script('sudo', 'shift; exec "$@"');
  for (const name of standIns) await script(name, `echo "${name} $*" >> "${calls}"; exit 1`);
  return {
    settings: { ...(await trialSettings()), PATH: bin },
    calls: async () => (await readFile(calls, 'utf8')).trim().split('\n'),
  };
}

test("when Janus cannot be installed, Debian's service stays off and the rest works", async () => {
  const machine = await machineWith(['apt-get', 'systemctl', 'invoke-rc.d', 'update-rc.d']);
  const run = await runCli(machine.settings).ready();

  assert.deepEqual(await machine.calls(), [
    'apt-get update -qq',
    'systemctl mask janus',
    'apt-get install -y -qq --no-install-recommends janus',
    'invoke-rc.d janus stop',
    'update-rc.d janus disable',
  ]);
  assert.match(run.output, /^Installing Janus with apt/);
  assert.match(run.output, /Could not install Janus\. Run:[^]*apt-get install .* janus/);
  assert.match(run.output, /Everything but managed video will work/);
  await teachBriefly(run);
});

test('a fresh clone reaches npm ci with no packages of its own, even in production', async () => {
  const clone = await throwawayFolder();
  for (const name of ['package.json', 'package-lock.json', 'app.config.js', 'launcher']) {
    await cp(inPackage(name), path.join(clone, name), { recursive: true });
  }
  const machine = await machineWith(['apt-get', 'npm']);
  const settings = { ...machine.settings, JANUS_URLS: 'none', NODE_ENV: 'production' };

  const run = runCli(settings, [], [process.execPath, path.join(clone, 'launcher/cli.js')]);

  assert.equal(await run.exitCode, 1);
  assert.match((await machine.calls()).join('\n'), /^npm ci --include=dev .*$/);
  assert.match(run.output, /The npm packages could not be installed\. Run: npm ci/);
});
