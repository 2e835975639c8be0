import assert from 'node:assert/strict';

/** The most gzipped JavaScript that a browser may need for a class, in thousands of bytes. */
export const SCRIPT_LIMIT_KB = 650;

/** What the server sends for these files to a browser that takes only gzip. */
export async function gzippedKb(urls) {
  let bytes = 0;
  for (const url of urls) {
    const { headers } = await fetch(url, {
      method: 'HEAD',
      headers: { 'accept-encoding': 'gzip' },
    });
    assert.equal(headers.get('content-encoding'), 'gzip', url);
    assert.ok(headers.has('content-length'), url);
    bytes += Number(headers.get('content-length'));
  }
  return Math.ceil(bytes / 1000);
}
