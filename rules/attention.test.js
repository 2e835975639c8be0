import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { concernsOf, dominantVoice, helpQueue, QUIET_AFTER_MS, quietForMs } from './attention.js';
import { HOUR, SECOND } from './limits.js';

fc.configureGlobal({ seed: 6, numRuns: 300 });

const moment = fc.integer({ min: 0, max: HOUR });
const rarely = fc.constantFrom(false, false, false, true);
const voice = fc.record({ talkMs: moment, lastSpokeAt: fc.option(moment), speaking: rarely });
const person = fc.record({ staff: rarely, guest: rarely, offline: rarely, voice });

function situationOf(people, { help = null, behind = false } = {}) {
  const members = people.map((each, index) => ({ ...each, userId: `u${index}` }));
  const talk = Object.fromEntries(members.map((member) => [member.userId, member.voice ?? {}]));
  return { room: { members, help }, talk, behind, openedAt: 0 };
}

const situations = fc
  .tuple(fc.array(person, { maxLength: 8 }), fc.record({ help: rarely, behind: rarely }))
  .map(([people, flags]) => situationOf(people, flags));

test('a room turns quiet one minute after its last word, and not while someone speaks', () => {
  const lastSpokeAt = new Date(5 * SECOND).toISOString();
  const pair = situationOf([{ voice: { talkMs: SECOND, lastSpokeAt } }, {}]);
  assert.deepEqual(concernsOf(pair, 5 * SECOND + QUIET_AFTER_MS - 1), []);
  assert.deepEqual(concernsOf(pair, 5 * SECOND + QUIET_AFTER_MS), ['quiet']);
  assert.deepEqual(concernsOf(situationOf([{ voice: { speaking: true } }, {}]), HOUR), []);
});

test('during a quiz silence is no concern, and never hides that a room is behind', () => {
  const silent = situationOf([{}, {}]);
  assert.deepEqual(concernsOf({ ...silent, answering: true }, HOUR), []);
  assert.deepEqual(concernsOf({ ...silent, behind: true }, HOUR), ['behind', 'quiet']);
});

test('a student with nobody to talk to is neither quiet nor dominating', () => {
  const alone = [{ voice: { talkMs: HOUR } }, { guest: true }, { offline: true }];
  assert.deepEqual(concernsOf(situationOf(alone), HOUR), []);
});

test('one voice dominates from four fifths of at least a minute', () => {
  const dominates = (...seconds) => {
    const people = seconds.map((each) => ({ voice: { talkMs: each * SECOND } }));
    return concernsOf(situationOf(people), 0).includes('dominated');
  };
  assert.deepEqual([dominates(48, 12), dominates(47, 13), dominates(59, 0)], [true, false, false]);
});

test('help and falling behind always count, and nothing else does without measurements', () => {
  fc.assert(
    fc.property(situations, moment, (situation, now) => {
      const expected = [situation.room.help && 'help', situation.behind && 'behind'].filter(
        Boolean,
      );
      assert.deepEqual(concernsOf({ ...situation, talk: null }, now), expected);
      assert.ok(expected.every((concern) => concernsOf(situation, now).includes(concern)));
    }),
  );
});

test('waiting alone never clears a concern, and quiet time stays within the round', () => {
  fc.assert(
    fc.property(situations, moment, moment, (situation, now, waitMs) => {
      const later = concernsOf(situation, now + waitMs);
      assert.ok(concernsOf(situation, now).every((concern) => later.includes(concern)));
      const quietMs = quietForMs(situation.talk, 0, now);
      assert.ok(quietMs >= 0 && quietMs <= now);
    }),
  );
});

test('however long staff talk, it changes nothing about who dominates', () => {
  fc.assert(
    fc.property(situations, voice, ({ room, talk }, teacher) => {
      const visited = [...room.members, { userId: 'teacher', staff: true }];
      assert.equal(dominantVoice(visited, { ...talk, teacher }), dominantVoice(room.members, talk));
    }),
  );
});

test('every device makes the same oldest-first queue, whatever order it heard of rooms in', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.integer({ min: 1, max: 5 }))), (times) => {
      const rooms = times.map((askedAt, position) => ({ position, help: askedAt && { askedAt } }));
      const queue = helpQueue(rooms);
      assert.deepEqual(helpQueue(rooms.toReversed()), queue);
      assert.deepEqual(
        queue.map((room) => room.help.askedAt),
        times.filter(Boolean).sort(),
      );
    }),
  );
});
