import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { throwawayFolder } from '../../testing/folders.js';
import { serveForTests } from '../../testing/server.js';

const SCRIPT = 'app/_expo/static/js/web/index-5f3a.js';

const distDir = await throwawayFolder();
for (const [file, content] of Object.entries({
  'app/index.html': 'the app',
  [SCRIPT]: 'plain',
  [`${SCRIPT}.br`]: brotliCompressSync('from the .br file'),
  [`${SCRIPT}.gz`]: gzipSync('from the .gz file'),
  'meeting/index.html': 'the meeting',
  'meeting/main.js': 'its script',
})) {
  await mkdir(path.dirname(path.join(distDir, file)), { recursive: true });
  await writeFile(path.join(distDir, file), content);
}
const { origin } = await serveForTests({ distDir });
const get = (address, headers) => fetch(`${origin}/${address}`, { headers });

test('scripts come precompressed as the browser asks, and are cached for good', async () => {
  for (const [accepted, body] of [
    ['gzip, deflate, br', 'from the .br file'],
    ['gzip', 'from the .gz file'],
    ['identity', 'plain'],
  ]) {
    const response = await get(SCRIPT, { 'accept-encoding': accepted });
    assert.equal(await response.text(), body);
    assert.match(response.headers.get('content-type'), /javascript/);
    assert.match(response.headers.get('cache-control'), /immutable/);
  }
});

test('pages are revalidated, and the address of any screen gives the app', async () => {
  for (const [address, body] of [
    ['', 'the app'],
    ['app', 'the app'],
    ['app/class/1234?from=mail.example', 'the app'],
    ['meeting', 'the meeting'],
    ['meeting/?room=1', 'the meeting'],
    ['meeting/main.js', 'its script'],
  ]) {
    const response = await get(address);
    assert.equal(await response.text(), body, address);
    assert.equal(response.headers.get('cache-control'), 'no-cache');
    assert.match(response.headers.get('content-security-policy'), /script-src 'self';/);
  }
});

test('a missing file is a 404 that is not cached, never the app', async () => {
  for (const address of ['app/_expo/old.js', 'app/assets/font', 'app/x.png', 'meeting/x.js']) {
    const response = await get(address);
    assert.equal(response.status, 404, address);
    assert.equal(response.headers.get('cache-control'), null);
  }
});

test('a malformed address is refused', async () => {
  for (const address of ['app/%E0%A4%A', 'app/assets/..%2F..%2Fmeeting/main.js', 'meeting/%00']) {
    assert.equal((await get(address)).status, 400, address);
  }
});
