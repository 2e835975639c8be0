import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SetupProblem } from './problem.js';
import { inPackage, PROGRESS, runVisibly } from './programs.js';
import { COMPILER, installPrograms } from './systemPackages.js';

// npm writes this last, so an interrupted install lacks it.
const INSTALLED = 'node_modules/.package-lock.json';

const readJson = (file) => JSON.parse(readFileSync(inPackage(file), 'utf8'));

export const readManifest = () => readJson('package.json');

/** A checkout has the app's sources. An installed package has only their build. */
export const isCheckout = () => existsSync(inPackage('app.config.js'));

function checkNode() {
  const oldest = readManifest().engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new SetupProblem(`Node.js ${oldest} or later is needed, and this is ${process.version}.`);
  }
}

function matchesLockFile() {
  if (!existsSync(inPackage(INSTALLED))) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional }]) =>
      !folder || (installed[folder] ? installed[folder].version === version : optional),
  );
}

/** node-gyp would download the headers that come with Node, which fails behind many a firewall. */
function ownHeaders() {
  const nodeDir = path.resolve(process.execPath, '../..');
  return existsSync(path.join(nodeDir, 'include/node/node.h')) && { npm_config_nodedir: nodeDir };
}

async function installNpmPackages() {
  console.error('Installing npm packages, which takes a minute or two…');
  // These outweigh NODE_ENV=production, and the options of the npm command that runs this.
  const options = ['--include=dev', '--no-dry-run', '--no-global', '--no-audit', '--no-fund'];
  const code = await runVisibly(['npm', 'ci', ...options], { stdio: PROGRESS, env: ownHeaders() });
  if (code !== 0) {
    throw new SetupProblem('The npm packages could not be installed. Run: npm ci --include=dev');
  }
}

/**
 * Installs the programs in `needs` and, in a checkout, the npm packages. It runs before those
 * exist, so this module and all that it imports use only Node's own modules.
 */
export async function setUp(needs = {}) {
  checkNode();
  const hadCompiler = COMPILER.isHere();
  await installPrograms(needs);
  // An install without a compiler left the optional Janus client out.
  const gainedCompiler = !hadCompiler && COMPILER.isHere();
  if (isCheckout() && (gainedCompiler || !matchesLockFile())) await installNpmPackages();
}
