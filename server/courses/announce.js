import { CLASS_EVENTS } from '#rules/classroom.js';

import { channels } from '../core/channels.js';

function announceTo(tx, { db, io }, peopleSql, [courseId, ...values]) {
  tx.afterCommit(async () => {
    // The owner is always among them, so the audience is never empty.
    const people = await db.rows(peopleSql, [courseId, ...values]);
    const audience = people.map((person) => channels.user(person.userId));
    io.to(audience).emit(CLASS_EVENTS.courseChanged, { courseId });
  });
}

/** After the commit, tells the course's members to fetch it again. */
export const announceCourse = (tx, services, courseId) =>
  announceTo(
    tx,
    services,
    'select user_id from memberships where course_id = $1 and removed_at is null',
    [courseId],
  );

/** When one person joins, leaves or changes role, only they and the staff need to hear at once. */
export const announceMember = (tx, services, courseId, userId) =>
  announceTo(
    tx,
    services,
    `select user_id from memberships
     where course_id = $1 and (user_id = $2 or (role <> 'student' and removed_at is null))`,
    [courseId, userId],
  );
