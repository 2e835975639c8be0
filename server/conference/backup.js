import { aboutSession, flag } from '#rules/fields.js';
import { isOnBackup, MEDIA_RATES, VIDEO_EVENTS } from '#rules/media.js';

import { staffEvent } from '../classroom/lobby.js';
import { announceSeats, lockLiveSession, userIdsOf } from '../classroom/seats.js';
import { conflict } from '../core/errors.js';
import { event } from '../core/operations.js';

export const hasBackup = ({ meetingLinks }, settings) =>
  meetingLinks ? Boolean(meetingLinks.backupUrl) : settings.janus.length > 1;

/** Puts a whole class, breakout rooms included, on the backup or back on the main meeting. */
export async function moveClass(tx, services, sessionId, onBackup) {
  const moved = await tx.row(
    'update sessions set on_backup = $2 where id = $1 and on_backup <> $2 returning id',
    [sessionId, onBackup],
  );
  const rejoined = moved
    ? await tx.rows(
        'update seats set apart = false where session_id = $1 and apart returning user_id',
        [sessionId],
      )
    : [];
  announceSeats(tx, services, sessionId, userIdsOf(rejoined));
}

function refuseIfClosed(session, onBackup, { settings, media }) {
  if (!hasBackup(session, settings)) throw conflict('This class has no backup room.');
  if (!session.meetingLinks && !media.janusFor(onBackup)?.line) {
    throw conflict('The backup room is unavailable too.');
  }
}

export const backupEvents = [
  event(VIDEO_EVENTS.fallBack, {
    capability: 'watch',
    schema: aboutSession({ apart: flag().required() }),
    rate: MEDIA_RATES.fallBack,
    handler: ({ input, actor: { sessionId, userId } }, services) =>
      services.db.transaction(async (tx) => {
        const session = await lockLiveSession(tx, sessionId, { shared: true });
        if (input.apart) refuseIfClosed(session, isOnBackup(session, input), services);
        await tx.row('update seats set apart = $3 where session_id = $1 and user_id = $2', [
          sessionId,
          userId,
          input.apart,
        ]);
        announceSeats(tx, services, sessionId, [userId]);
      }),
  }),

  // The class joins those who fell back. Once nobody is apart, a second tap does nothing.
  staffEvent(VIDEO_EVENTS.moveClass, {}, async (tx, services, session) => {
    const someoneIsApart = await tx.row(
      'select user_id from seats where session_id = $1 and apart limit 1',
      [session.id],
    );
    if (!someoneIsApart) return;
    refuseIfClosed(session, !session.onBackup, services);
    await moveClass(tx, services, session.id, !session.onBackup);
  }),
];
