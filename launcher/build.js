import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import zlib from 'node:zlib';

import { prepareFolder } from './folders.js';
import { SetupProblem } from './problem.js';
import { inPackage, packageProgram, runVisibly } from './programs.js';

const STAMP = '.sources';
const ONLY_FOR_TESTS = /\.test\.jsx?$|^client\/testing\//;
const WORTH_COMPRESSING = /\.(js|css|ttf)$/;
// The highest quality takes ten times as long, to save under a tenth more.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Runs `expo export` with `run`, by default showing only its complaints. Gives its exit code. */
export async function exportApp(args, run = runVisibly) {
  // Metro caches in the temporary folder, where a second user of the machine could not write.
  const cacheHome = process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache');
  const cache = path.join(cacheHome, 'virtual-classroom');
  await prepareFolder('XDG_CACHE_HOME', cache);
  return run([packageProgram('expo'), 'export', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_OFFLINE: 1, EXPO_NO_TELEMETRY: 1, CI: 1, NODE_ENV: 'production', TMPDIR: cache },
  });
}

const PARTS = {
  app: {
    title: 'the browser app, which takes about a minute the first time',
    sources: ['client', 'rules', 'app.config.js', 'babel.config.cjs', 'jsconfig.json'],
    async build(outdir) {
      const code = await exportApp(['--platform', 'web', '--output-dir', outdir]);
      if (code !== 0) throw new SetupProblem('The browser app could not be built; see above.');
    },
  },
  meeting: {
    title: 'the meeting page',
    sources: ['meeting', 'rules'],
    async build(outdir) {
      const { build } = await import('esbuild');
      await build({
        absWorkingDir: inPackage(),
        entryPoints: ['meeting/index.html', 'meeting/main.js'],
        loader: { '.html': 'copy' },
        bundle: true,
        minify: true,
        target: 'es2020',
        outdir,
      });
    },
  },
};

function filesIn(source) {
  if (statSync(inPackage(source)).isFile()) return [source];
  return readdirSync(inPackage(source)).flatMap((name) => filesIn(path.join(source, name)));
}

function fingerprint(sources) {
  const files = [...sources, 'package-lock.json', 'launcher/build.js'].flatMap(filesIn);
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !ONLY_FOR_TESTS.test(name)).sort()) {
    hash.update(`${file}\0`).update(readFileSync(inPackage(file)));
  }
  return hash.digest('hex');
}

async function compress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!WORTH_COMPRESSING.test(name)) continue;
    const file = path.join(folder, name);
    const content = readFileSync(file);
    await writeFile(`${file}.gz`, zlib.gzipSync(content, { level: 9 }));
    await writeFile(`${file}.br`, zlib.brotliCompressSync(content, BROTLI));
  }
}

/** Builds dist/app and dist/meeting, each only if its sources have changed. */
export async function buildWhatIsStale() {
  for (const [name, { title, sources, build }] of Object.entries(PARTS)) {
    const target = inPackage('dist', name);
    const stamp = path.join(target, STAMP);
    const current = fingerprint(sources);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;

    console.error(`Building ${title}…`);
    // A failed build leaves the last good one in place.
    const draft = inPackage('dist', `${name}-${process.pid}`);
    try {
      await build(draft);
      await compress(draft);
      await writeFile(path.join(draft, STAMP), current);
      await rm(target, { recursive: true, force: true });
      await rename(draft, target);
    } finally {
      await rm(draft, { recursive: true, force: true });
    }
  }
}
