import { classTime, enrolledAfter } from '#rules/attendance.js';
import { aboutCourse } from '#rules/fields.js';
import { gradeCell, totalsOf } from '#rules/gradebook.js';

import { route } from '../core/operations.js';
import { countContributions, participationIn } from './participation.js';
import { JOIN_STUDENTS, readableStudents, withFreshPlans } from './students.js';

// A list of places per activity is read several times faster than a row per cell.
const perActivity = (source, otherLists = '') =>
  `select activity_id, json_agg(place) as places ${otherLists} from ${source} ${JOIN_STUDENTS}
   where activity_id = any($1) group by activity_id`;

const UNGRADED = `(select * from submissions where state = 'submitted') as ungraded`;

/** How far a piece of work can have got. Each stage overrides the one before. */
const STAGES = [
  { submitted: false, sql: perActivity('assignments') },
  { submitted: true, sql: perActivity(UNGRADED) },
  { submitted: true, sql: perActivity('grades', ', json_agg(points) as points') },
];

/** The launched activities, each with the `work` of those students it was assigned to, by place. */
async function readActivities(db, courseId, studentIds) {
  const activities = await db.rows(
    `select id, title, type, state, total_points from activities
     where course_id = $1 and state <> 'draft' order by launched_at, id`,
    [courseId],
  );
  const work = new Map(activities.map(({ id }) => [id, new Array(studentIds.length)]));
  for (const { submitted, sql } of STAGES) {
    const lists = await db.rows(sql, [[...work.keys()], studentIds]);
    for (const { activityId, places, points } of lists) {
      const column = work.get(activityId);
      places.forEach((place, index) => (column[place] = { submitted, points: points?.[index] }));
    }
  }
  return activities.map((activity) => ({ ...activity, work: work.get(activity.id) }));
}

/** The classes that have gone live, each with the students' `contributions`, by place. */
async function readSessions(db, courseId, studentIds) {
  const sessions = await db.rows(
    `select * from sessions where course_id = $1 and state <> 'scheduled' order by went_live_at`,
    [courseId],
  );
  const contributions = await countContributions(db, sessions, studentIds);
  return sessions.map((session, index) => ({ ...session, contributions: contributions[index] }));
}

function participationCell(session, counts, enrolledAt) {
  if (!counts && enrolledAfter(session, enrolledAt)) return 'not_enrolled';
  return participationIn(session, counts).score;
}

/** A student's `grades` and `participation` hold a cell per activity and per session, in order. */
export async function readGradebook(db, actor) {
  const { ownOnly, students, studentIds } = await readableStudents(db, actor);
  const [activities, sessions] = await Promise.all([
    withFreshPlans(db, (tx) => readActivities(tx, actor.courseId, studentIds)),
    withFreshPlans(db, (tx) => readSessions(tx, actor.courseId, studentIds)),
  ]);
  const sight = { releasedOnly: ownOnly };
  return {
    ownOnly,
    activities: activities.map(({ work, ...activity }) => activity),
    sessions: sessions.map((session) => ({
      id: session.id,
      heldAt: new Date(classTime(session).from),
    })),
    students: students.map(({ enrolledAt, ...student }, place) => {
      const grades = activities.map((activity) => gradeCell(activity, activity.work[place], sight));
      const participation = sessions.map((session) =>
        participationCell(session, session.contributions[place], enrolledAt),
      );
      return { ...student, grades, ...totalsOf(activities, grades, sight), participation };
    }),
  };
}

export const gradebookRoute = route('GET /courses/:courseId/gradebook', {
  capability: 'readCourse',
  schema: aboutCourse(),
  handler: ({ actor }, { db }) => readGradebook(db, actor),
});
