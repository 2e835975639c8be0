import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';

import { gathered } from './gathered.js';

test('each item gets its own result, from a batch that began after it was added', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(3), { minLength: 1, maxLength: 40 }), async (pauses) => {
      let added = 0;
      const add = gathered(0, async (items) => {
        const results = items.map((item) => ({ item, addedAtStart: added }));
        await nextTurn().then(nextTurn);
        return results;
      });
      const answers = [];
      for (const turns of pauses) {
        answers.push(add(added++));
        for (let turn = 0; turn < turns; turn++) await nextTurn();
      }
      (await Promise.all(answers)).forEach(({ item, addedAtStart }, index) => {
        assert.equal(item, index);
        assert.ok(addedAtStart > index);
      });
    }),
    { seed: 7 },
  ));

test('a batch that fails takes only its own items with it', async () => {
  const add = gathered(0, async (items) => {
    await nextTurn().then(nextTurn);
    if (items.includes('bad')) throw new Error('refused');
    return items;
  });
  const first = [add('good'), add('bad')];
  await nextTurn();
  const outcomes = await Promise.allSettled([...first, add('later')]);
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason.message),
    ['refused', 'refused', 'later'],
  );
});
