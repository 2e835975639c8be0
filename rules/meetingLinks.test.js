import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { linkFor, meetingLinksSchema } from './meetingLinks.js';

const at = (path) => `https://meet.example/${path}`;
const nameOf = (roomId) => `secret-${roomId}`;
const clean = (links) => meetingLinksSchema.validateSync({ url: at('class'), ...links });

test('only https links are taken, as people paste them', () => {
  assert.equal(clean({ url: ` ${at('%7BRoom%7D')}\n` }).url, at('{room}'));
  const others = [
    'http://meet.example',
    'javascript:void(0)',
    'meet.example',
    'https://',
    'https:///x',
  ];
  for (const url of [...others, `${at('a')} ${at('b')}`]) {
    assert.throws(() => clean({ url }), /starts with https/, url);
  }
});

test('a view-only link cannot be one that lets a guest speak', () => {
  const links = { backupUrl: at('spare'), breakoutUrls: [at('one')] };
  for (const path of ['class', 'Class/', 'class#muted', 'spare', 'one', 'watch/{room}']) {
    assert.throws(() => clean({ ...links, viewOnlyUrl: at(path) }), /Guests get this link/, path);
  }
  assert.equal(clean({ ...links, viewOnlyUrl: at('watch') }).viewOnlyUrl, at('watch'));
});

test('a room takes its listed link, then a template, and else stays with the class', () => {
  const second = { verified: true, room: { id: 'b', position: 1 }, nameOf };
  const cases = [
    [{ breakoutUrls: [at('one'), at('two')] }, {}, 'two'],
    [{ breakoutUrls: [at('{room}')] }, {}, 'secret-b'],
    [{ url: at('x-{room}') }, {}, 'x-secret-b'],
    [{ url: at('x-{room}') }, { room: undefined }, 'x-secret-null'],
    [{ breakoutUrls: [at('one')] }, {}, 'class', true],
    [{ backupUrl: at('spare-{room}') }, { onBackup: true }, 'spare-secret-b'],
    [{ backupUrl: at('spare'), breakoutUrls: [at('{room}')] }, { onBackup: true }, 'spare', true],
  ];
  for (const [links, where, path, sharedWithClass = false] of cases) {
    const place = linkFor(clean(links), { ...second, ...where });
    assert.deepEqual(place, { meetingRef: at(path), sharedWithClass });
  }
});

test('wherever a guest is, they get the view-only link or none', () => {
  const link = fc.constantFrom(...['a', 'b', 'c/{room}'].map(at));
  const anyLinks = fc.record({
    url: link,
    backupUrl: fc.option(link),
    viewOnlyUrl: fc.constantFrom(null, at('watch')),
    breakoutUrls: fc.array(link, { maxLength: 3 }),
  });
  const anyRoom = fc.option(fc.record({ id: fc.uuid(), position: fc.nat(4) }));
  fc.assert(
    fc.property(anyLinks, anyRoom, fc.boolean(), (links, room, onBackup) => {
      const { meetingRef } = linkFor(links, { verified: false, onBackup, room, nameOf });
      assert.ok([null, at('watch')].includes(meetingRef));
    }),
    { seed: 4 },
  );
});
