import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { LIMITS } from './limits.js';
import { dealEvenly, placeArrivals, smallestRooms } from './roomAssignment.js';

fc.configureGlobal({ seed: 3, numRuns: 200 });

const roomCount = fc.integer({ min: LIMITS.minRooms, max: LIMITS.maxRooms });
const upTo = (length) => Array.from({ length }, (_, index) => index);

function spreadOf(count, roomIds) {
  const sizes = upTo(count).map((room) => roomIds.filter((id) => id === room).length);
  return Math.max(...sizes) - Math.min(...sizes);
}

const classes = fc
  .tuple(
    roomCount,
    fc.array(fc.record({ connected: fc.boolean(), group: fc.option(fc.nat(), { freq: 2 }) }), {
      maxLength: 150,
      size: 'max',
    }),
  )
  .map(([count, people]) => {
    const arrivals = people.map(({ connected, group }, userId) => ({
      userId,
      connected,
      group: group === null ? null : group % count,
    }));
    const groupIds = (id) => arrivals.filter(({ group }) => group === id).map((p) => p.userId);
    return {
      rooms: upTo(count).map((id) => ({ id, groupIds: groupIds(id) })),
      arrivals,
      seated: [],
    };
  });

test('dealing gives everyone one room, and rooms differ by one person at most', () => {
  const numbers = fc.infiniteStream(fc.double({ min: 0, max: 1, noNaN: true }));
  fc.assert(
    fc.property(roomCount, fc.nat(1000), numbers, (count, students, stream) => {
      const roomOf = dealEvenly(upTo(students), count, () => stream.next().value);
      assert.deepEqual(Object.keys(roomOf).map(Number), upTo(students));
      assert.ok(Object.values(roomOf).every((room) => room >= 0 && room < count));
      assert.ok(spreadOf(count, Object.values(roomOf)) <= 1);
    }),
  );
});

test('who shares a room depends on the draw', () => {
  const draw = (...numbers) => dealEvenly(['a', 'b', 'c'], 2, () => numbers.shift());
  assert.deepEqual(draw(0.1, 0.2, 0.3), { a: 0, b: 1, c: 0 });
  assert.deepEqual(draw(0.1, 0.3, 0.2), { a: 0, b: 0, c: 1 });
});

test('nobody is added to a room while a smaller one exists', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30), { minLength: 2 }), fc.nat(100), (before, count) => {
      const sizes = [...before];
      const chosen = smallestRooms(before, count);
      assert.equal(chosen.length, count);
      for (const room of chosen) assert.equal(Math.min(...sizes), sizes[room]++);
    }),
  );
});

test('groups are kept; the rest get one room each, or none when rooms were made by hand', () => {
  fc.assert(
    fc.property(classes, fc.constantFrom('random', 'manual', 'repeat'), (given, method) => {
      const moves = placeArrivals({ ...given, method });
      for (const { userId, group } of given.arrivals) {
        const places = moves.filter((move) => move.userId === userId).map((move) => move.roomId);
        if (group === null) assert.equal(places.length, method === 'manual' ? 0 : 1);
        else assert.deepEqual(places, [group]);
      }
    }),
  );
});

test('rooms come out even both in who is online and in all', () => {
  fc.assert(
    fc.property(classes, ({ rooms, arrivals }) => {
      const empty = rooms.map(({ id }) => ({ id, groupIds: [] }));
      const moves = placeArrivals({ rooms: empty, method: 'random', seated: [], arrivals });
      for (const counted of [moves, moves.filter(({ userId }) => arrivals[userId].connected)]) {
        assert.ok(
          spreadOf(
            rooms.length,
            counted.map((move) => move.roomId),
          ) <= 1,
        );
      }
    }),
  );
});

test('a late arrival joins the room with the fewest people online', () => {
  const seat = (roomId, connected) => ({ roomId, connected });
  const moves = placeArrivals({
    rooms: ['a', 'b'].map((id) => ({ id, groupIds: [] })),
    method: 'random',
    seated: [seat('a', true), seat('a', true), seat('b', true), seat('b', false), seat('b', false)],
    arrivals: [{ userId: 'late', connected: true }],
  });
  assert.deepEqual(moves, [{ userId: 'late', roomId: 'b' }]);
});
