import { enrolledAfter } from '#rules/attendance.js';
import { aboutCourse } from '#rules/fields.js';
import { gradeCell, totalsOf } from '#rules/gradebook.js';

import { route } from '../core/operations.js';
import { countContributions, participationIn } from './participation.js';
import { listStudents, onlyStudentOf } from './students.js';

/** A Map of everyone whom the activity was assigned to. Lists cross the wire faster than rows. */
async function readWork(db, activityId, onlyUserId) {
  const { userIds, submitted, points } = await db.row(
    `select json_agg(user_id::text) as user_ids, json_agg(state <> 'in_progress') as submitted,
       json_agg(points) as points
     from assignments left join submissions using (activity_id, user_id)
     left join grades using (activity_id, user_id)
     where activity_id = $1 and ($2::uuid is null or user_id = $2)`,
    [activityId, onlyUserId],
  );
  return new Map(
    userIds?.map((userId, index) => [
      userId,
      { submitted: submitted[index], points: points[index] },
    ]),
  );
}

/** The launched activities, each with its `work`. */
async function readActivities(db, actor) {
  const activities = await db.rows(
    `select id, title, type, state, total_points from activities
     where course_id = $1 and state <> 'draft' order by launched_at, id`,
    [actor.courseId],
  );
  // One at a time, so that a large gradebook holds up neither the pool nor a live class's messages.
  for (const activity of activities) {
    activity.work = await readWork(db, activity.id, onlyStudentOf(actor));
  }
  return activities;
}

/** The classes that have gone live, each with its `contributions`. */
async function readSessions(db, actor) {
  const sessions = await db.rows(
    `select * from sessions where course_id = $1 and state <> 'scheduled' order by starts_at, id`,
    [actor.courseId],
  );
  const contributions = await countContributions(db, sessions, onlyStudentOf(actor));
  return sessions.map((session, index) => ({ ...session, contributions: contributions[index] }));
}

function participationCell(session, { userId, enrolledAt }) {
  const counts = session.contributions.get(userId);
  if (!counts && enrolledAfter(session, enrolledAt)) return 'not_enrolled';
  return participationIn(session, counts).score;
}

/** A student's `grades` and `participation` hold a cell per activity and per session, in order. */
export async function readGradebook(db, actor) {
  const [students, activities, sessions] = await Promise.all([
    listStudents(db, actor),
    readActivities(db, actor),
    readSessions(db, actor),
  ]);
  const ownOnly = onlyStudentOf(actor) !== null;
  const sight = { releasedOnly: ownOnly };
  return {
    ownOnly,
    activities: activities.map(({ work, ...activity }) => activity),
    sessions: sessions.map(({ id, startsAt }) => ({ id, startsAt })),
    students: students.map((student) => {
      const { userId, name, email } = student;
      const grades = activities.map((each) => gradeCell(each, each.work.get(userId), sight));
      return {
        userId,
        name,
        email,
        grades,
        ...totalsOf(activities, grades, sight),
        participation: sessions.map((session) => participationCell(session, student)),
      };
    }),
  };
}

export const gradebookRoute = route('GET /courses/:courseId/gradebook', {
  capability: 'readCourse',
  schema: aboutCourse(),
  handler: ({ actor }, { db }) => readGradebook(db, actor),
});
