import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { sizeProblem, sizeText, tidyFileName, UPLOADS } from './files.js';

test('25 MB is allowed to the byte', () => {
  assert.equal(sizeProblem(25 * 1024 * 1024), null);
  assert.match(sizeProblem(25 * 1024 * 1024 + 1), /over 25 MB/);
  assert.match(sizeProblem(0), /empty/);
});

test('a file name loses only what could mislead or could not be saved', () => {
  assert.equal(tidyFileName('実験ノート (1) 50%.pdf'), '実験ノート (1) 50%.pdf');
  assert.equal(tidyFileName('Re\u0301sume\u0301.doc'), 'Résumé.doc');
  assert.equal(tidyFileName('notes\u202Efdp.exe'), 'notesfdp.exe');
  assert.equal(tidyFileName('../a\\b\r\n.txt'), '.._a_b .txt');
  assert.equal(tidyFileName(' .. '), 'file');
  assert.match(tidyFileName(`${'課'.repeat(200)}.docx`), /^課{82}…\.docx$/);
});

test('any name becomes one that a device can save under, and stays as it is after that', () => {
  const names = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  const property = fc.property(fc.oneof(names, fc.string()), (given) => {
    const name = tidyFileName(given);
    assert.ok(Buffer.byteLength(name) <= UPLOADS.nameBytes);
    assert.doesNotMatch(name, /^\.*$|[/\\\n\r\0]/);
    assert.equal(tidyFileName(name), name);
  });
  fc.assert(property, { seed: 25, numRuns: 300 });
});

test('sizes read as people say them', () => {
  const sizes = [1, 812, 34_900, 1_048_000, 2_621_440, 26_214_400].map(sizeText);
  assert.deepEqual(sizes, ['1 byte', '812 bytes', '34 KB', '1 MB', '2.5 MB', '25 MB']);
});
