import { setTimeout as sleep } from 'node:timers/promises';

import { createQueue } from '#rules/queue.js';

/**
 * Returns `add(item)`. Items added within `gatherMs`, or while the batch before is being handled,
 * go to `handle(items)` together. `add` settles as its item's batch does.
 */
export function gathered(gatherMs, handle) {
  const inTurn = createQueue();
  let open = null;
  return (item) => {
    if (!open) {
      const items = [];
      const done = inTurn(async () => {
        await sleep(gatherMs);
        open = null;
        await handle(items);
      });
      open = { items, done };
    }
    open.items.push(item);
    return open.done;
  };
}
