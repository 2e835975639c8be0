import { acknowledgementSchema, PUSH_EVENTS } from '#rules/pushes.js';

import { gathered } from '../core/gathered.js';
import { event } from '../core/operations.js';
import { announceReceipts } from './receiptFeed.js';

const GATHER_MS = 10;

async function storeReceipts(tx, services, receipts) {
  const stored = await tx.rows(
    `with stored as (
       update push_recipients set delivered_at = $3
       from unnest($1::bigint[], $2::uuid[]) as heard (push_id, user_id)
       where push_recipients.push_id = heard.push_id and push_recipients.user_id = heard.user_id
         and delivered_at is null
       returning heard.push_id)
     select id as push_id, session_id from pushes where id in (select push_id from stored)`,
    [
      receipts.map((receipt) => receipt.pushId),
      receipts.map((receipt) => receipt.userId),
      services.clock.now(),
    ],
  );
  for (const push of stored) announceReceipts(tx, services, push.sessionId, [push]);
}

/** A whole class acknowledges in the same instant, so receipts share transactions. */
export const createReceiptWriter = (services) =>
  gathered(GATHER_MS, (lists) =>
    services.db.transaction((tx) => storeReceipts(tx, services, lists.flat())),
  );

export const acknowledgeEvent = event(PUSH_EVENTS.acknowledge, {
  capability: 'watch',
  schema: acknowledgementSchema,
  handler: ({ input, actor: { userId } }, { writeReceipts }) =>
    writeReceipts(input.pushIds.map((pushId) => ({ pushId, userId }))),
});
