import { aboutActivity } from '#rules/activities.js';
import { aboutCourse } from '#rules/fields.js';
import { isStaff } from '#rules/permissions.js';

import { route } from '../core/operations.js';
import { findActivity, findWork } from './lookups.js';
import {
  ownSubmissionView,
  staffView,
  studentView,
  SUMMARY_COLUMNS,
  summaryView,
} from './views.js';

async function listForStaff(db, courseId) {
  const activities = await db.rows(
    `select ${SUMMARY_COLUMNS}, assigned, submitted, ungraded, flagged
     from activities, lateral (
       select count(*) as assigned, count(submitted_at) as submitted,
         count(*) filter (where state = 'submitted') as ungraded,
         count(*) filter (where flagged) as flagged
       from student_work where activity_id = activities.id) as counts
     where course_id = $1
     order by array_position('{launched,draft,closed,released}', state),
       coalesce(launched_at, created_at) desc`,
    [courseId],
  );
  return activities.map(({ assigned, submitted, ungraded, flagged, ...activity }) => ({
    ...summaryView(activity),
    assigned,
    submitted,
    flagged,
    ungraded: activity.type === 'poll' ? 0 : ungraded,
  }));
}

/** A student's work in a course. For a `sessionId`, what is open or was launched in that class. */
export async function listForStudent(db, { courseId, userId, sessionId = null }) {
  const rows = await db.rows(
    `select ${SUMMARY_COLUMNS}, submissions.state as own_state, started_at, submitted_at, late,
       auto_score, manual_score, flagged
     from activities join assignments on activity_id = activities.id
     left join submissions using (activity_id, user_id)
     where course_id = $1 and user_id = $2
       and ($3::uuid is null or activities.session_id = $3 or activities.state = 'launched')
     order by activities.state <> 'launched', launched_at desc`,
    [courseId, userId, sessionId],
  );
  return rows.map(({ id, ownState, ...row }) => ({
    ...summaryView({ id, ...row }),
    submission: ownState && ownSubmissionView(row, { ...row, state: ownState }),
  }));
}

export const listRoutes = [
  route('GET /courses/:courseId/activities', {
    capability: 'readCourse',
    schema: aboutCourse(),
    handler: ({ actor }, { db }) =>
      isStaff(actor.role) ? listForStaff(db, actor.courseId) : listForStudent(db, actor),
  }),

  route('GET /activities/:activityId', {
    capability: 'readCourse',
    schema: aboutActivity(),
    async handler({ input, actor }, { db }) {
      if (isStaff(actor.role)) return staffView(await findActivity(db, input.activityId));
      const { activity, submission } = await findWork(db, input.activityId, actor.userId);
      return studentView(activity, submission);
    },
  }),
];
