import { subSeconds } from 'date-fns';

import { PUSH_EVENTS } from '#rules/pushes.js';

import { channels } from '../core/channels.js';
import { announceReceipts } from './receiptFeed.js';
import { PUSHES_SQL, pushView } from './views.js';

const SENT = 'push:sent';
const SECONDS_TO_ACKNOWLEDGE = 3;

/** Goes by person, not by room: a socket can be in a room's channel just after its seat has left. */
function emitToPeople(io, eventName, push, userIds) {
  if (userIds.length === 0) return;
  io.local.to(userIds.map((userId) => channels.seat(push.sessionId, userId))).emit(eventName, push);
}

/** After the commit, sends a stored push to these people's devices, and its receipts to staff. */
export function announcePush(tx, services, push, userIds) {
  tx.afterCommit(() => services.bus.publish(SENT, { push: pushView(push), userIds }));
  announceReceipts(tx, services, push.sessionId, [{ pushId: push.id }]);
}

export const relayPushes = ({ bus, io }) =>
  bus.subscribe(SENT, ({ push, userIds }) => emitToPeople(io, PUSH_EVENTS.push, push, userIds));

/**
 * Sends again what connected people have not acknowledged. A sibling server may have died before
 * announcing a push, or the database been down when the acknowledgement came.
 */
export async function remindRecipients({ db, io, clock }, classroom) {
  const owed = await db.rows(
    `select push.*, user_ids from (${PUSHES_SQL}) as push
     join lateral (select json_agg(user_id) as user_ids from push_recipients
                   where push_id = push.id and delivered_at is null) as owed on user_ids is not null
     where session_id = $1 and sent_at < $2 order by push.id`,
    [classroom.id, subSeconds(clock.now(), SECONDS_TO_ACKNOWLEDGE)],
  );
  for (const push of owed) emitToPeople(io, PUSH_EVENTS.reminder, pushView(push), push.userIds);
}
