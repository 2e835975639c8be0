import { notFound } from '../core/errors.js';

// The same words as for an id that nobody has, so that a student cannot tell the two apart.
const missing = () => notFound('That activity does not exist.');

async function activityFrom(db, sql, values) {
  const activity = await db.row(sql, values);
  if (!activity) throw missing();
  return activity;
}

export const findActivity = (db, activityId) =>
  activityFrom(db, 'select * from activities where id = $1', [activityId]);

/** Keeps everyone else away from an activity and its submissions for the rest of the transaction. */
export const lockActivity = (tx, activityId) =>
  activityFrom(tx, 'select * from activities where id = $1 for no key update', [activityId]);

const ASSIGNED_SQL = `select activities.* from activities join assignments on activity_id = id
  where id = $1 and user_id = $2`;

async function workFrom(db, sql, ids) {
  const activity = await activityFrom(db, sql, ids);
  const submission = await db.row(
    'select * from submissions where activity_id = $1 and user_id = $2',
    ids,
  );
  return { activity, submission };
}

/** `{ activity, submission }` for a student to whom it is assigned. They may have no submission. */
export const findWork = (db, activityId, userId) =>
  workFrom(db, ASSIGNED_SQL, [activityId, userId]);

/** The same, locked: one student's requests take turns, while classmates work side by side. */
export const lockWork = (tx, activityId, userId) =>
  workFrom(tx, `${ASSIGNED_SQL} for share of activities for no key update of assignments`, [
    activityId,
    userId,
  ]);
