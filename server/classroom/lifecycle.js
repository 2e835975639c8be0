import { addMilliseconds, addMinutes, max } from 'date-fns';

import { aboutSession } from '#rules/fields.js';
import { HOUR, RECONNECT_GRACE_MS } from '#rules/limits.js';

import { clearDeadline, setDeadline } from '../core/deadlines.js';
import { conflict } from '../core/errors.js';
import { route } from '../core/operations.js';
import { announceCourse } from '../courses/announce.js';
import { refuseIfArchived } from '../courses/courses.js';
import { disconnectPeople } from './connections.js';
import { settlePodium } from './podium.js';
import { announceSeats, lockSession, lockUnendedSession } from './seats.js';

const OVERDUE = 'class:overdue';
// A forgotten tab must not keep a class live: it needs both staff and someone to teach.
const LONGEST_ONE_SIDED_MS = HOUR;
const LONGEST_OVERRUN_MS = 12 * HOUR;

const plannedEnd = ({ startsAt, wentLiveAt, durationMin }) =>
  addMinutes(max([startsAt, wentLiveAt]), durationMin);

export async function goLive(tx, services, sessionId) {
  const session = await lockUnendedSession(tx, sessionId);
  if (session.state === 'live') return;
  const now = services.clock.now();
  await tx.row(`update sessions set state = 'live', went_live_at = $2 where id = $1`, [
    sessionId,
    now,
  ]);
  await setDeadline(tx, OVERDUE, sessionId, plannedEnd({ ...session, wentLiveAt: now }));
  announceSeats(tx, services, sessionId);
  await settlePodium(tx, services, sessionId);
  announceCourse(tx, services, session.courseId);
}

async function endClass(tx, services, session, endedAt) {
  await tx.row(
    `update sessions set state = 'ended', ended_at = $2, podium_user_id = null where id = $1`,
    [session.id, endedAt],
  );
  announceSeats(tx, services, session.id);
  await disconnectPeople(tx, services, session.id);
  await clearDeadline(tx, OVERDUE, session.id);
  await services.runHooks('class:ended', tx, { sessionId: session.id, endedAt });
  announceCourse(tx, services, session.courseId);
}

/** For a class's staff, or for the rest: whether any is `here`, and when the last one left. */
const readSide = (tx, session, ofStaff) =>
  tx.row(
    `with side as (
       select session_id, seats.user_id, status from seats
       left join memberships on memberships.user_id = seats.user_id and course_id = $2
       where session_id = $1 and coalesce(role <> 'student', false) = $3)
     select greatest(max(at), $4) as left_at,
       greatest(max(at), max(outage_until), $4) as missed_since,
       exists (select from connections join side using (session_id, user_id)
               where status = 'admitted') as here
     from presence_events join side using (session_id, user_id)
     where session_id = $1 and kind = 'leave'`,
    [session.id, session.courseId, ofStaff, session.wentLiveAt],
  );

/** The moment as of which a class that is past its time is over, or null while it may go on. */
function abandonedAt(session, staff, others, now) {
  const dueAt = plannedEnd(session);
  if (staff.here && others.here) return now - dueAt >= LONGEST_OVERRUN_MS ? dueAt : null;
  if (staff.here || others.here) {
    const gone = staff.here ? others : staff;
    return now - max([gone.missedSince, dueAt]) >= LONGEST_ONE_SIDED_MS ? gone.leftAt : null;
  }
  const emptySince = max([staff.missedSince, others.missedSince]);
  return now - emptySince >= RECONNECT_GRACE_MS ? staff.leftAt : null;
}

async function endIfAbandoned(tx, session, services) {
  if (session.state !== 'live') return;
  const now = services.clock.now();
  const [staff, others] = [await readSide(tx, session, true), await readSide(tx, session, false)];
  const endedAt = abandonedAt(session, staff, others, now);
  if (endedAt) await endClass(tx, services, session, endedAt);
  else await setDeadline(tx, OVERDUE, session.id, addMilliseconds(now, RECONNECT_GRACE_MS));
}

export const lifecycleDeadlines = { [OVERDUE]: { lock: lockSession, fire: endIfAbandoned } };

export const lifecycleRoutes = [
  route('POST /sessions/:sessionId/start', {
    capability: 'runClass',
    schema: aboutSession(),
    handler({ actor }, services) {
      refuseIfArchived(actor);
      return services.db.transaction((tx) => goLive(tx, services, actor.sessionId));
    },
  }),

  route('POST /sessions/:sessionId/end', {
    capability: 'runClass',
    schema: aboutSession(),
    handler: ({ actor }, services) =>
      services.db.transaction(async (tx) => {
        const session = await lockSession(tx, actor.sessionId);
        if (session.state === 'scheduled') throw conflict('This class has not started.');
        if (session.state === 'live') await endClass(tx, services, session, services.clock.now());
      }),
  }),
];
