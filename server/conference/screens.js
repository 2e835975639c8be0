import { addMilliseconds } from 'date-fns';

import { MEDIA_LIMITS } from '#rules/media.js';

import { announceSeats, lockSession, userIdsOf } from '../classroom/seats.js';
import { setDeadline } from '../core/deadlines.js';

// A laptop can close while its owner stays in class on a phone. Its dead share would otherwise
// cover the podium, and keep the room's one screen from anyone else.
const SCREEN_LOST = 'video:screen-lost';

/** Gives a meeting page that was sharing a screen a moment to connect again. */
export const awaitSharingPage = (services, { sessionId, userId }, socketId) =>
  services.db.transaction(async (tx) => {
    const dueAt = addMilliseconds(services.clock.now(), MEDIA_LIMITS.connectMs);
    await setDeadline(tx, SCREEN_LOST, sessionId, dueAt);
    await tx.row(
      `update seats set media_socket_id = null
       where session_id = $1 and user_id = $2 and media_socket_id = $3`,
      [sessionId, userId, socketId],
    );
    announceSeats(tx, services, sessionId, [userId]);
  });

async function stopLostScreens(tx, session, services) {
  const stopped = await tx.rows(
    `update seats set screen_on = false
     where session_id = $1 and screen_on and media_socket_id is null returning user_id`,
    [session.id],
  );
  announceSeats(tx, services, session.id, userIdsOf(stopped));
}

export const screenDeadlines = { [SCREEN_LOST]: { lock: lockSession, fire: stopLostScreens } };
