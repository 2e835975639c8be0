import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { combineReceipts, deliveredText, linksIn, missingText, withReceipts } from './pushes.js';

test('a receipt counts everyone and names the first few who are missing', () => {
  const receipt = combineReceipts([
    { total: 5, delivered: 4, missing: ['Ada'] },
    { total: 6, delivered: 2, missing: ['Ben', 'Cy', 'Di'] },
  ]);
  assert.equal(deliveredText(receipt), 'Delivered 6 of 11');
  assert.equal(missingText(receipt), 'Missing: Ada, Ben, Cy and 2 more');
  assert.equal(missingText({ total: 5, delivered: 5, missing: [] }), null);
});

test('an update replaces the rooms that it names, and leaves the others and their order alone', () => {
  const rooms = [0, 1, 2, 3, 4].map((id) => ({ id, delivered: 0 }));
  const property = fc.property(fc.shuffledSubarray(rooms), (named) => {
    const update = { rooms: named.map((room) => ({ ...room, delivered: 1 })) };
    const merged = withReceipts({ rooms }, update).rooms;
    assert.equal(merged.length, rooms.length);
    merged.forEach((room, id) =>
      assert.equal(room, update.rooms.find((changed) => changed.id === id) ?? rooms[id]),
    );
  });
  fc.assert(property, { seed: 5 });
});

test('links are found as people type them, and only web links', () => {
  const urlsIn = (body) => linksIn(body).map((link) => link.url);
  assert.deepEqual(urlsIn('Read https://a.example/p?q=1. Then (HTTP://b.example/x), ok?'), [
    'https://a.example/p?q=1',
    'http://b.example/x',
  ]);
  assert.deepEqual(urlsIn('見てhttps://a.example/Cell_(biology)。'), [
    'https://a.example/Cell_(biology)',
  ]);
  assert.deepEqual(urlsIn('ftp://a.example https://... https://[ mailto:a@b.example'), []);
  assert.equal(linksIn('https://school.example@other.example')[0].site, 'other.example');
});
