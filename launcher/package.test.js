import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { runCli, teachBriefly, trialSettings } from '../testing/command.js';
import { throwawayFolder } from '../testing/folders.js';
import { inPackage } from './programs.js';

/** Unpacks the package beside its required dependencies, and no others. Gives its command. */
async function installTarball() {
  const folder = await throwawayFolder();
  const pack = ['pack', inPackage(), '--ignore-scripts', '--silent', '--no-update-notifier'];
  const tarball = execFileSync('npm', pack, { cwd: folder, encoding: 'utf8' }).trim();
  execFileSync('tar', ['-xzf', tarball], { cwd: folder });

  const { bin, dependencies } = JSON.parse(await readFile(`${folder}/package/package.json`));
  for (const name of Object.keys(dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    await mkdir(path.dirname(link), { recursive: true });
    await symlink(inPackage('node_modules', name), link);
  }
  return path.join(folder, 'package', bin['virtual-classroom']);
}

test('the packed command serves the app and a class, even without the Janus client', async () => {
  const run = await runCli(await trialSettings(), [], [await installTarball()]).ready();
  assert.doesNotMatch(run.output, /Installing|Building/);
  assert.match(run.output, /The Janus client is not compiled/);

  const read = async (address) => (await fetch(run.origin + address)).text();
  const script = await read((await read('/app/')).match(/\/app\/_expo\/[^"]+\.js/)[0]);
  for (const font of script.match(/\/app\/assets\/[^"']+\.ttf/g)) {
    assert.equal((await fetch(run.origin + font, { method: 'HEAD' })).status, 200, font);
  }
  assert.match(await read('/meeting/'), /main\.js/);
  await teachBriefly(run);
});
