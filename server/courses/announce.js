import { CLASS_EVENTS } from '#rules/classroom.js';

import { channels } from '../core/channels.js';

/** After the commit, tells the course's members, and anyone just removed, to fetch it again. */
export function announceCourse(tx, { db, io }, courseId, removedUserId = null) {
  tx.afterCommit(async () => {
    const people = await db.rows(
      `select user_id from memberships
       where course_id = $1 and (removed_at is null or user_id = $2)`,
      [courseId, removedUserId],
    );
    const audience = people.map((person) => channels.user(person.userId));
    io.to(audience).emit(CLASS_EVENTS.courseChanged, { courseId });
  });
}
