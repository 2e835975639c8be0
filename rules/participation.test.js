import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { participationScore } from './participation.js';

const SILENT = { talkSeconds: 0, chatCount: 0, handRaises: 0, responses: 0 };

for (const [counts, score] of [
  [{}, 0],
  [{ talkSeconds: 14 }, 0],
  [{ talkSeconds: 15 }, 1],
  [{ talkSeconds: 44 }, 1],
  [{ talkSeconds: 45 }, 2],
  [{ chatCount: 1 }, 2],
  [{ handRaises: 1 }, 5],
  [{ responses: 1 }, 10],
  [{ talkSeconds: 90, chatCount: 4, handRaises: 2, responses: 3 }, 51],
  [{ talkSeconds: null, chatCount: 4 }, 8],
  [{ talkSeconds: 2984 }, 99],
  [{ talkSeconds: 2985 }, 100],
  [{ responses: 10, chatCount: 1 }, 100],
]) {
  test(`${JSON.stringify(counts)} scores ${score}`, () => {
    assert.equal(participationScore({ ...SILENT, ...counts }), score);
  });
}

test('a score is a whole number up to 100 that taking part never lowers', () => {
  const anyCounts = fc.record({
    talkSeconds: fc.nat(4000),
    chatCount: fc.nat(20),
    handRaises: fc.nat(8),
    responses: fc.nat(4),
  });
  fc.assert(
    fc.property(anyCounts, fc.constantFrom(...Object.keys(SILENT)), (counts, kind) => {
      const score = participationScore(counts);
      assert.ok(Number.isInteger(score) && score >= 0 && score <= 100);
      assert.ok(participationScore({ ...counts, [kind]: counts[kind] + 1 }) >= score);
    }),
    { seed: 5, numRuns: 500 },
  );
});
