import { clamp } from 'date-fns';

import { attendanceOf, classTime } from '#rules/attendance.js';
import { aboutSession } from '#rules/fields.js';

import { SESSION_SQL, sessionView } from '../classroom/views.js';
import { notFound } from '../core/errors.js';
import { route } from '../core/operations.js';
import { countContributions, participationIn } from './participation.js';
import { listStudents, onlyStudentOf } from './students.js';

/** Each person's presence events. A connection whose server has died ends at its last heartbeat. */
async function readPresence(db, sessionId, onlyUserId) {
  const events = await db.rows(
    `select user_id, kind, connection_id, at from (
       select id, session_id, user_id, kind, connection_id, at from presence_events
       union all
       select null, session_id, user_id, 'leave', id, heard_at from connections
       where lease_until < now()) as events
     where session_id = $1 and ($2::uuid is null or user_id = $2) order by id`,
    [sessionId, onlyUserId],
  );
  const byUser = new Map(events.map((event) => [event.userId, []]));
  for (const event of events) byUser.get(event.userId).push(event);
  return byUser;
}

async function takeAttendance({ db, clock }, actor, session) {
  const [students, presence, [contributions]] = await Promise.all([
    listStudents(db, actor),
    readPresence(db, session.id, onlyStudentOf(actor)),
    countContributions(db, [session], onlyStudentOf(actor)),
  ]);
  const now = clock.now();
  const { from, to } = classTime(session);
  return {
    judgedFrom: new Date(from),
    judgedTo: clamp(now, { start: from, end: to }),
    students: students.map(({ userId, name, enrolledAt }) => ({
      userId,
      name,
      ...attendanceOf(session, { events: presence.get(userId) ?? [], enrolledAt }, now),
      participation: participationIn(session, contributions.get(userId)),
    })),
  };
}

export const attendanceRoute = route('GET /sessions/:sessionId/attendance', {
  capability: 'readCourse',
  schema: aboutSession(),
  async handler({ actor }, services) {
    const { db, settings } = services;
    const session = await db.row(`${SESSION_SQL} where sessions.id = $1`, [actor.sessionId]);
    if (!session) throw notFound('That class was cancelled.');
    return {
      session: sessionView(session, settings),
      provisional: session.state !== 'ended',
      ownOnly: onlyStudentOf(actor) !== null,
      ...(session.wentLiveAt ? await takeAttendance(services, actor, session) : { students: [] }),
    };
  },
});
