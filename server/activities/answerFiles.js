import { canInCourse } from '#rules/permissions.js';

import { findOwnUpload } from '../uploads/files.js';

/** The answers with each file checked to be the student's own, and named as it was uploaded. */
export async function attachFiles(tx, activity, userId, answers) {
  const attached = { ...answers };
  for (const question of activity.questions) {
    if (question.kind !== 'file' || !answers[question.id]) continue;
    const { id, ...file } = await findOwnUpload(tx, answers[question.id].fileUrl, userId);
    await tx.row(
      'insert into answer_files (upload_id, activity_id) values ($1, $2) on conflict do nothing',
      [id, activity.id],
    );
    attached[question.id] = file;
  }
  return attached;
}

export async function mayOpenFile({ uploadId, userId }, { db }) {
  const standings = await db.rows(
    `select role, ta_grading from answer_files
     join activities on activities.id = activity_id
     join memberships using (course_id) join courses on courses.id = course_id
     where upload_id = $1 and user_id = $2 and removed_at is null`,
    [uploadId, userId],
  );
  return standings.some((standing) => canInCourse('grade', standing));
}
