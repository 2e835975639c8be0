import { can } from '#rules/permissions.js';

// The database's own order depends on its locale, and may put "Émile" after "Zoe".
const names = new Intl.Collator('en', { numeric: true });

/** The one student whose records this actor may read, or null when they may read everyone's. */
export const onlyStudentOf = (actor) => (can('readAllRecords', actor) ? null : actor.userId);

/** The current students whose records this actor may read, by name. */
export async function listStudents(db, actor) {
  const students = await db.rows(
    `select user_id, display_name as name, email, added_at as enrolled_at
     from memberships join users on users.id = user_id
     where course_id = $1 and role = 'student' and removed_at is null
       and ($2::uuid is null or user_id = $2)
     order by email`,
    [actor.courseId, onlyStudentOf(actor)],
  );
  return students.sort((a, b) => names.compare(a.name, b.name));
}
