import { addMilliseconds } from 'date-fns';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { aboutSession } from '#rules/fields.js';
import { RECONNECT_GRACE_MS } from '#rules/limits.js';

import { clearDeadline, setDeadline } from '../core/deadlines.js';
import { event } from '../core/operations.js';
import { announceSeats, lockLiveSession, lockSession, userIdsOf } from './seats.js';

const HOLD_ENDS = 'podium:hold-ends';

async function givePodium(tx, services, sessionId, userId) {
  await tx.row('update sessions set podium_user_id = $2 where id = $1', [sessionId, userId]);
  const stoppedSharing = await tx.rows(
    `update seats set screen_on = false
     where session_id = $1 and screen_on and room_id is null and user_id is distinct from $2
     returning user_id`,
    [sessionId, userId],
  );
  await clearDeadline(tx, HOLD_ENDS, sessionId);
  announceSeats(tx, services, sessionId, userIdsOf(stoppedSharing));
}

/**
 * Unless its holder is a connected instructor, passes the podium to the instructor who came first,
 * or leaves it empty.
 */
export async function settlePodium(tx, services, sessionId) {
  const session = await lockSession(tx, sessionId);
  if (session.state !== 'live') return;
  const next = await tx.row(
    `select user_id from seats join memberships using (user_id)
     where session_id = $1 and course_id = $2 and role = 'instructor' and removed_at is null
       and status = 'admitted'
       and exists (select from connections where session_id = $1 and user_id = seats.user_id)
     order by user_id is not distinct from $3 desc, knocked_at limit 1`,
    [sessionId, session.courseId, session.podiumUserId],
  );
  const holderId = next?.userId ?? null;
  if (holderId !== session.podiumUserId) await givePodium(tx, services, sessionId, holderId);
}

export const holdPodiumAfterDrop = (tx, sessionId, droppedAt) =>
  setDeadline(tx, HOLD_ENDS, sessionId, addMilliseconds(droppedAt, RECONNECT_GRACE_MS));

export const podiumDeadlines = {
  [HOLD_ENDS]: {
    lock: lockSession,
    fire: (tx, { id }, services) => settlePodium(tx, services, id),
  },
};

export const podiumEvents = [
  event(CLASS_EVENTS.takePodium, {
    capability: 'takePodium',
    schema: aboutSession(),
    handler: ({ actor }, services) =>
      services.db.transaction(async (tx) => {
        await lockLiveSession(tx, actor.sessionId);
        await givePodium(tx, services, actor.sessionId, actor.userId);
      }),
  }),
];
