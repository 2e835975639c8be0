import { userIdsOf } from '../classroom/seats.js';
import { announceAssigned, announceProgress } from './announce.js';
import { SUMMARY_COLUMNS } from './views.js';

/** Gives an activity to the students that it is for: all of them, or those among `userIds`. */
export async function assign(tx, services, activity, userIds = null) {
  const newcomers = await tx.rows(
    `insert into assignments (activity_id, user_id)
     select $1, user_id from memberships
     where course_id = $2 and role = 'student' and removed_at is null
       and ($3::uuid[] is null or user_id = any($3))
       and ($5::uuid[] is null
         or user_id in (select user_id from seats where session_id = $4 and room_id = any($5)))
     on conflict do nothing returning user_id`,
    [activity.id, activity.courseId, userIds, activity.sessionId, activity.roomIds],
  );
  announceAssigned(tx, services, activity, newcomers);
  announceProgress(tx, services, activity);
}

const OPEN_SQL = `select ${SUMMARY_COLUMNS} from activities where state = 'launched'`;

async function assignInClass(tx, services, sessionId, userIds) {
  for (const activity of await tx.rows(`${OPEN_SQL} and session_id = $1`, [sessionId])) {
    await assign(tx, services, activity, userIds);
  }
}

/** Whoever joins the course, or a chosen room, while an activity is open gets it too. */
export const assignmentHooks = {
  async 'member:changed'(tx, { courseId, userId }, services) {
    // Waits for a launch that is under way, which cannot see this member yet.
    await tx.row('select from courses where id = $1 for share', [courseId]);
    for (const activity of await tx.rows(`${OPEN_SQL} and course_id = $1`, [courseId])) {
      await assign(tx, services, activity, [userId]);
    }
  },
  'seat:moved': (tx, { sessionId, moves }, services) =>
    assignInClass(tx, services, sessionId, userIdsOf(moves)),
  'seat:passed': (tx, { sessionId, userId }, services) =>
    assignInClass(tx, services, sessionId, [userId]),
};
