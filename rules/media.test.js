import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { toApp, toPage } from './bridge.js';
import { chooseFeeds, layerFor, MEDIA_LIMITS, SOURCE_FLAGS, SOURCES, streamKey } from './media.js';

fc.configureGlobal({ seed: 4 });

const classroomOf = (seats) => ({
  session: { state: 'live' },
  seats: new Map(seats.map((seat, index) => [`u${index}`, seat])),
});

function feedOf(userId, source, activeAt = 0) {
  return { userId, source, key: streamKey({ userId, source }), talking: false, activeAt };
}

const mostly = (usual, other) => fc.constantFrom(usual, usual, usual, other);
const anySeat = fc.record({
  status: mostly('admitted', 'denied'),
  connected: mostly(true, false),
  verified: mostly(true, false),
  roomId: mostly(null, 'room'),
  micOn: fc.boolean(),
  cameraOn: fc.boolean(),
  screenOn: fc.boolean(),
  shown: fc.subarray(['camera', 'screen']),
});

test('whatever is published, a person receives just what is on, in their room and on screen', () => {
  fc.assert(
    fc.property(fc.array(anySeat, { maxLength: 12 }), (seats) => {
      const classroom = classroomOf(seats);
      const people = [...classroom.seats];
      const feeds = [...classroom.seats.keys(), 'unseated'].flatMap((userId) =>
        SOURCES.map((source) => feedOf(userId, source)),
      );
      const tiles = people.flatMap(([userId, { shown }]) =>
        shown.map((source) => ({ userId, source })),
      );

      const expected = people
        .slice(1)
        .filter(([, seat]) => seat.status === 'admitted' && seat.connected && seat.verified)
        .filter(([, seat]) => seat.roomId === null)
        .flatMap(([userId, seat]) =>
          ['mic', ...seat.shown]
            .filter((source) => seat[SOURCE_FLAGS[source]])
            .map((source) => `${userId}:${source}`),
        );
      const chosen = chooseFeeds(classroom, { userId: 'u0', roomId: null, tiles }, feeds);
      assert.deepEqual(chosen.map((feed) => feed.key).sort(), expected.sort());
    }),
  );
});

test('300 open microphones and cameras cost no more than 30, and staff and speakers are heard', () => {
  for (const size of [30, 300]) {
    const seat = { status: 'admitted', connected: true, verified: true, roomId: null };
    const seats = Array(size).fill({ ...seat, micOn: true, cameraOn: true, role: 'student' });
    const classroom = classroomOf(seats.with(1, { ...seats[1], role: 'instructor' }));
    const feeds = [...classroom.seats.keys()].flatMap((userId, index) => [
      { ...feedOf(userId, 'mic', index), talking: index === 2 },
      feedOf(userId, 'camera'),
    ]);
    const tiles = [{ userId: 'u1', source: 'camera', layer: 2 }];

    const chosen = chooseFeeds(classroom, { userId: 'u0', roomId: null, tiles }, feeds);
    assert.equal(chosen.length, MEDIA_LIMITS.voices + 1);
    assert.deepEqual(
      chosen.slice(0, 3).map((feed) => feed.userId),
      ['u1', 'u2', `u${size - 1}`],
    );
  }
});

test('a tile gets the smallest layer that covers it', () => {
  assert.equal(layerFor({ width: 116, height: 87 }, 3), 0);
  assert.equal(layerFor({ width: 374, height: 210 }, 3), 1);
  assert.equal(layerFor({ width: 240, height: 135 }, 1), 0);
  assert.equal(layerFor({ width: 960, height: 540 }, 1), 2);
  assert.equal(layerFor({ width: 2400, height: 1350 }, 2), 2);
});

test('the bridge carries its own well-formed messages, and nothing else', () => {
  assert.deepEqual(toApp.read(toApp.write('level', { level: 0.5 })), { type: 'level', level: 0.5 });
  const malformed = [
    toApp.write('level', { level: '0.5' }),
    toApp.write('capture', { source: 'mic' }),
    toApp.write('constructor'),
    toPage.write('disconnect'),
    JSON.stringify({ type: 'ready' }),
  ];
  for (const message of malformed) assert.equal(toApp.read(message), null);
  fc.assert(fc.property(fc.oneof(fc.anything(), fc.json()), (data) => toPage.read(data) === null));
});
