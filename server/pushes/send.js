import { PUSH_EVENTS, PUSH_LIMITS, pushSchema } from '#rules/pushes.js';

import { lockLiveSession } from '../classroom/seats.js';
import { conflict } from '../core/errors.js';
import { event } from '../core/operations.js';
import { findOwnUpload } from '../uploads/files.js';
import { announcePush } from './delivery.js';
import { addressPush } from './recipients.js';
import { PUSHES_SQL, staffView } from './views.js';

/** The new push, or nothing if it is a repeat, names a room that is not open, or is one too many. */
const insertPush = (tx, draft, now) =>
  tx.row(
    `with pushes as (
       insert into pushes (session_id, sender_id, client_id, room_ids, kind, body, upload_id,
         activity_id, sent_at)
       select $1, $2, $3, array_agg(id order by position), $5, $6, $7, $8, $9
       from breakout_rooms where session_id = $1 and id = any($4) and state <> 'closed'
       having count(*) = cardinality($4)
         and (select count(*) from pushes where session_id = $1) < ${PUSH_LIMITS.perClass}
       on conflict do nothing returning *)
     ${PUSHES_SQL}`,
    [
      draft.sessionId,
      draft.senderId,
      draft.clientId,
      [...new Set(draft.roomIds)],
      draft.kind,
      draft.body,
      draft.uploadId,
      draft.activityId,
      now,
    ],
  );

async function findEarlierTry(tx, { sessionId, senderId, clientId }) {
  const push = await tx.row(
    `${PUSHES_SQL} where session_id = $1 and sender_id = $2 and client_id = $3`,
    [sessionId, senderId, clientId],
  );
  if (push) return push;
  const { count } = await tx.row('select count(*) from pushes where session_id = $1', [sessionId]);
  throw conflict(
    count < PUSH_LIMITS.perClass
      ? 'One of those rooms is not open, so nothing was sent.'
      : `A class can send at most ${PUSH_LIMITS.perClass} things to its rooms.`,
  );
}

async function sendPush(tx, services, draft) {
  // Moves take the same lock, so each person is in a room either before the send or after it.
  await lockLiveSession(tx, draft.sessionId);
  const push = await insertPush(tx, draft, services.clock.now());
  if (!push) return staffView(await findEarlierTry(tx, draft));
  announcePush(tx, services, push, await addressPush(tx, push));
  return staffView(push);
}

export const sendEvent = event(PUSH_EVENTS.push, {
  capability: 'runClass',
  schema: pushSchema,
  rate: PUSH_LIMITS.rate,
  handler: ({ input, actor }, services) =>
    services.db.transaction(async (tx) => {
      const file = input.fileUrl ? await findOwnUpload(tx, input.fileUrl, actor.userId) : null;
      const kind = file ? 'file' : 'message';
      return sendPush(tx, services, { ...input, kind, senderId: actor.userId, uploadId: file?.id });
    }),
});

export const pushActivity = (tx, { activity, sessionId, roomIds, senderId }, services) =>
  sendPush(tx, services, {
    sessionId,
    senderId,
    roomIds,
    // An activity is launched only once.
    clientId: activity.id,
    kind: 'activity',
    body: activity.title,
    activityId: activity.id,
  });
