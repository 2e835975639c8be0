import { addMilliseconds, addMinutes, max } from 'date-fns';

import { aboutSession } from '#rules/fields.js';
import { RECONNECT_GRACE_MS } from '#rules/limits.js';

import { clearDeadline, setDeadline } from '../core/deadlines.js';
import { route } from '../core/operations.js';
import { announceCourse } from '../courses/announce.js';
import { refuseIfArchived } from '../courses/courses.js';
import { disconnectPeople } from './connections.js';
import { settlePodium } from './podium.js';
import { announceSeats, lockSession, lockUnendedSession } from './seats.js';

const OVERDUE = 'class:overdue';

export async function goLive(tx, services, sessionId) {
  const session = await lockUnendedSession(tx, sessionId);
  if (session.state === 'live') return;
  const now = services.clock.now();
  await tx.row(`update sessions set state = 'live', went_live_at = $2 where id = $1`, [
    sessionId,
    now,
  ]);
  const plannedEnd = addMinutes(max([session.startsAt, now]), session.durationMin);
  await setDeadline(tx, OVERDUE, sessionId, plannedEnd);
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
  await services.runHooks('class:ended', tx, { sessionId: session.id });
  announceCourse(tx, services, session.courseId);
}

/** Ends a class that is past its time once it has stood empty, as of when its staff left. */
async function endIfAbandoned(tx, sessionId, services) {
  const session = await lockSession(tx, sessionId);
  if (session.state !== 'live') return;
  const now = services.clock.now();
  const { occupied, lastLeave, lastStaffLeave } = await tx.row(
    `select max(at) as last_leave, max(at) filter (where role <> 'student') as last_staff_leave,
       exists (select from connections join seats using (session_id, user_id)
               where session_id = $1 and status = 'admitted') as occupied
     from presence_events
     left join memberships on memberships.user_id = presence_events.user_id and course_id = $2
     where session_id = $1 and kind = 'leave'`,
    [sessionId, session.courseId],
  );
  if (occupied || (lastLeave && now - lastLeave < RECONNECT_GRACE_MS)) {
    await setDeadline(tx, OVERDUE, sessionId, addMilliseconds(now, RECONNECT_GRACE_MS));
  } else {
    await endClass(tx, services, session, max([lastStaffLeave ?? 0, session.wentLiveAt]));
  }
}

export const lifecycleDeadlines = { [OVERDUE]: endIfAbandoned };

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
        if (session.state === 'live') await endClass(tx, services, session, services.clock.now());
      }),
  }),
];
