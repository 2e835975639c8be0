import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { withChanges } from './answers.js';

test('each question ends with its newest answer, in whatever order and however often saves arrive', () => {
  const changes = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.option(fc.nat(9)));
  const saves = fc.uniqueArray(fc.record({ at: fc.nat(100), changes }), {
    selector: ({ at }) => at,
  });
  fc.assert(
    fc.property(saves, (arrivals) => {
      const { answers } = [...arrivals, ...arrivals].reduce(
        (attempt, save) => withChanges(attempt, save.changes, save.at),
        { answers: {} },
      );
      const asMade = arrivals.toSorted((a, b) => a.at - b.at).map((save) => save.changes);
      const newest = Object.entries(Object.assign({}, ...asMade));
      assert.deepEqual(answers, Object.fromEntries(newest.filter(([, value]) => value !== null)));
    }),
    { seed: 5, numRuns: 300 },
  );
});
