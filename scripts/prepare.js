// npm runs this before it packs the package, from a checkout or from a git URL.
import { existsSync, mkdirSync, realpathSync, rmSync, unlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { inPackage, runVisibly } from '../launcher/programs.js';
import { readManifest } from '../launcher/setUp.js';

const { devDependencies, scripts, ...manifest } = readManifest();

/**
 * During `npm install -g GIT_URL`, npm replaces the half-installed package with a link to a
 * temporary clone, and goes on unpacking dependencies through it. This puts a folder back in the
 * link's place, and gives its path.
 */
function undoGlobalLink() {
  if (!inPackage().includes('/_cacache/tmp/')) return null;
  const folder = path.join(process.env.npm_config_global_prefix, 'lib/node_modules', manifest.name);
  if (!existsSync(folder) || realpathSync(folder) !== inPackage()) return null;
  unlinkSync(folder);
  mkdirSync(folder, { recursive: true });
  return folder;
}

function reinstallDependencies(cwd) {
  rmSync(path.join(cwd, 'node_modules'), { recursive: true, force: true });
  writeFileSync(path.join(cwd, 'package.json'), JSON.stringify(manifest));
  const options = ['--no-global', `--prefix=${cwd}`, '--no-package-lock', '--ignore-scripts'];
  return runVisibly(['npm', 'install', ...options], { cwd });
}

// npm hands this option of a global install down, and then refuses it in the installs run here.
delete process.env.npm_config_allow_scripts;

const globalFolder = undoGlobalLink();
// A build starts `npm ci` when packages are missing, and that runs this script too.
if (process.env.npm_command !== 'ci') await import('./build.js');
if (globalFolder) process.exitCode = await reinstallDependencies(globalFolder);
