// npm runs this before it packs the package, from a checkout or from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { inPackage, runVisibly } from '../launcher/programs.js';
import { readManifest } from '../launcher/setUp.js';

/**
 * During `npm install -g GIT_URL`, npm replaces the half-installed package, dependencies and all,
 * with a link to a temporary clone that it later deletes. This puts the folder back.
 */
async function repairGlobalInstall(env) {
  const isAboutToUnpack = inPackage().includes('/_cacache/tmp/') && !env._PACOTE_NO_PREPARE_;
  if (!isAboutToUnpack) return;
  const { devDependencies, scripts, ...manifest } = readManifest();
  const cwd = path.join(env.npm_config_global_prefix, 'lib/node_modules', manifest.name);
  if (!existsSync(cwd) || realpathSync(cwd) !== inPackage()) return;

  unlinkSync(cwd);
  mkdirSync(cwd);
  writeFileSync(path.join(cwd, 'package.json'), JSON.stringify(manifest));
  const options = ['--no-global', `--prefix=${cwd}`, '--no-package-lock', '--ignore-scripts'];
  process.exitCode = await runVisibly(['npm', 'install', ...options], { cwd });
}

// npm hands this option of a global install down, and then refuses it in the installs run here.
delete process.env.npm_config_allow_scripts;

// A build starts `npm ci` when packages are missing, and that runs this script too.
if (process.env.npm_command !== 'ci') await import('./build.js');
await repairGlobalInstall(process.env);
