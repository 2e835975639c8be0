import { setTimeout as sleep } from 'node:timers/promises';

import { createQueue } from '#rules/queue.js';

/**
 * Returns `add(item)`. Items added within `gatherMs`, or while the batch before is being handled,
 * go to `handle(items)` together. `add` settles as its item's batch does, with what `handle` gave
 * in its item's place, if that was a list.
 */
export function gathered(gatherMs, handle) {
  const inTurn = createQueue();
  let open = null;
  return async (item) => {
    if (!open) {
      const items = [];
      const done = inTurn(async () => {
        if (gatherMs > 0) await sleep(gatherMs);
        open = null;
        return handle(items);
      });
      open = { items, done };
    }
    const place = open.items.push(item) - 1;
    return (await open.done)?.[place];
  };
}
