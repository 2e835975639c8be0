import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { originIn, sessionIdIn } from './addresses.js';

fc.configureGlobal({ seed: 4, numRuns: 200 });

test('a shared message gives its server and its class', () => {
  const endings = fc.constantFrom('', '.', '/', '?from=mail', '\nSee you!');
  fc.assert(
    fc.property(fc.domain(), fc.uuid(), endings, (host, sessionId, ending) => {
      const message = `Join Biology 101: https://${host}/app/class/${sessionId}${ending}`;
      assert.deepEqual([originIn(message), sessionIdIn(message)], [`https://${host}`, sessionId]);
    }),
  );
});

test('a bare host name means https, and http must be asked for', () => {
  assert.equal(originIn(' Class.School.Example/app/ '), 'https://class.school.example');
  assert.equal(originIn('HTTP://localhost:3000/'), 'http://localhost:3000');
});

test('other text names no server and no class', () => {
  for (const text of ['', 'my school', 'ada@school.example', 'ftp://school.example', 'https://']) {
    assert.deepEqual([originIn(text), sessionIdIn(text)], [null, null], text);
  }
});
