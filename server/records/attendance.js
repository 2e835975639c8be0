import { clamp } from 'date-fns';

import { attendanceOf, classTime } from '#rules/attendance.js';
import { aboutSession } from '#rules/fields.js';

import { readSession, sessionView } from '../classroom/views.js';
import { notFound } from '../core/errors.js';
import { route } from '../core/operations.js';
import { countContributions, participationIn } from './participation.js';
import { JOIN_STUDENTS, readableStudents, withFreshPlans } from './students.js';

/** Each student's presence events. A connection whose server has died ends at its last heartbeat. */
async function readPresence(db, sessionId, studentIds) {
  const events = await db.rows(
    `select place, kind, connection_id, at, outage_until from (
       select id, session_id, user_id, kind, connection_id, at, outage_until from presence_events
       union all
       select null, session_id, user_id, 'leave', id, heard_at, null from connections
       where lease_until < now()) as events ${JOIN_STUDENTS}
     where session_id = $1 order by id`,
    [sessionId, studentIds],
  );
  const byPlace = studentIds.map(() => []);
  for (const event of events) byPlace[event.place].push(event);
  return byPlace;
}

async function takeAttendance({ db, clock }, session, { students, studentIds }) {
  const [presence, [contributions]] = await withFreshPlans(db, async (tx) => [
    await readPresence(tx, session.id, studentIds),
    await countContributions(tx, [session], studentIds),
  ]);
  const now = clock.now();
  const { from, to } = classTime(session);
  return {
    judgedFrom: new Date(from),
    judgedTo: clamp(now, { start: from, end: to }),
    students: students.map(({ userId, name, enrolledAt }, place) => ({
      sessionId: session.id,
      userId,
      name,
      ...attendanceOf(session, { events: presence[place], enrolledAt }, now),
      participation: participationIn(session, contributions[place]),
    })),
  };
}

export const attendanceRoute = route('GET /sessions/:sessionId/attendance', {
  capability: 'readCourse',
  schema: aboutSession(),
  async handler({ actor }, services) {
    const { db, settings } = services;
    const session = await readSession(db, actor.sessionId);
    if (!session) throw notFound('That class was cancelled.');
    const readable = await readableStudents(db, actor);
    return {
      session: sessionView(session, settings),
      provisional: session.state !== 'ended',
      ownOnly: readable.ownOnly,
      ...(session.wentLiveAt
        ? await takeAttendance(services, session, readable)
        : { students: [] }),
    };
  },
});
