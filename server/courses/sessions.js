import { addMinutes } from 'date-fns';

import { sessionSchema } from '#rules/courses.js';
import { aboutCourse, aboutSession } from '#rules/fields.js';

import { goLive } from '../classroom/lifecycle.js';
import { announceSeats, lockSession } from '../classroom/seats.js';
import { readSession, SESSION_SQL, sessionView } from '../classroom/views.js';
import { meetingRefOf } from '../conference/meeting.js';
import { conflict, invalid } from '../core/errors.js';
import { route } from '../core/operations.js';
import { announceCourse } from './announce.js';
import { refuseIfArchived } from './courses.js';

const showSession = async ({ db, settings }, sessionId) =>
  sessionView(await readSession(db, sessionId), settings);

async function insertSession(tx, services, details) {
  const { courseId, clientId, startsAt, durationMin, meetingLinks } = details;
  const stored = await tx.row(
    `with remembered as (
       update courses set meeting_links = $4 where id = $1 and $4::jsonb is not null)
     insert into sessions (course_id, starts_at, duration_min, meeting_links, client_id)
     values ($1, $2, $3, $4, $5)
     on conflict (course_id, client_id) do update
       set starts_at = $2, duration_min = $3, meeting_links = $4 where sessions.state = 'scheduled'
     returning id`,
    [courseId, startsAt ?? services.clock.now(), durationMin, meetingLinks, clientId],
  );
  if (!stored) {
    return tx.row('select id from sessions where course_id = $1 and client_id = $2', [
      courseId,
      clientId,
    ]);
  }
  if (startsAt) announceCourse(tx, services, courseId);
  else await goLive(tx, services, stored.id);
  return stored;
}

export const sessionRoutes = [
  route('GET /courses/:courseId/sessions', {
    capability: 'readCourse',
    schema: aboutCourse(),
    async handler({ input }, { db, settings }) {
      const sessions = await db.rows(`${SESSION_SQL} where course_id = $1 order by starts_at`, [
        input.courseId,
      ]);
      return sessions.map((session) => sessionView(session, settings));
    },
  }),

  route('POST /courses/:courseId/sessions', {
    capability: 'manageCourse',
    schema: aboutCourse(sessionSchema.fields),
    status: 201,
    async handler({ input, actor }, services) {
      refuseIfArchived(actor);
      if (input.startsAt && addMinutes(input.startsAt, input.durationMin) < services.clock.now()) {
        throw invalid('That time has already passed.', 'startsAt');
      }
      const { id } = await services.db.transaction((tx) => insertSession(tx, services, input));
      return showSession(services, id);
    },
  }),

  route('GET /sessions/:sessionId', {
    capability: 'knock',
    schema: aboutSession(),
    handler: async ({ actor }, services) => ({
      ...(await showSession(services, actor.sessionId)),
      ...(actor.inClass && { meetingRef: await meetingRefOf(actor, services) }),
    }),
  }),

  route('DELETE /sessions/:sessionId', {
    capability: 'manageCourse',
    schema: aboutSession(),
    handler: ({ input }, services) =>
      services.db.transaction(async (tx) => {
        const session = await lockSession(tx, input.sessionId);
        if (session.state !== 'scheduled') {
          throw conflict('A class that has started cannot be cancelled.');
        }
        await tx.row('delete from sessions where id = $1', [session.id]);
        announceSeats(tx, services, session.id);
        announceCourse(tx, services, session.courseId);
      }),
  }),
];
