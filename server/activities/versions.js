import { ACTIVITY_LIMITS } from '#rules/activities.js';
import { attemptEnd } from '#rules/attempts.js';
import { scoreSubmission } from '#rules/scoring.js';

import { conflict } from '../core/errors.js';
import { announceProgress } from './announce.js';

// The ids are given again as $3 because the planner cannot see how few rows the JSON holds.
const COUNT_SQL = `with version as (
    select * from jsonb_to_recordset($2) as version ("submissionId" uuid, answers jsonb,
      "submittedAt" timestamptz, "receivedAt" timestamptz, automatic boolean, flag text,
      late boolean, reviewed boolean, marks jsonb, "autoScore" numeric, "manualScore" numeric,
      state text)),
  kept as (
    insert into submission_versions
      (submission_id, answers, submitted_at, received_at, automatic, flag)
    select "submissionId", answers, "submittedAt", "receivedAt", automatic, flag from version
    on conflict (submission_id, md5(answers::text)) do update
    set submitted_at = excluded.submitted_at, received_at = excluded.received_at,
      automatic = excluded.automatic, flag = excluded.flag)
  update submissions
  set answers = version.answers, revision = revision + 1, state = version.state,
    started_at = least(started_at, "submittedAt"), submitted_at = "submittedAt",
    received_at = "receivedAt", automatic = version.automatic, late = version.late,
    flagged = flagged or version.late, reviewed = version.reviewed, marks = version.marks,
    auto_score = "autoScore", manual_score = "manualScore",
    session_id = (
      select sessions.id from seats join sessions on sessions.id = seats.session_id
      where seats.user_id = submissions.user_id and course_id = $1 and status = 'admitted'
        and "submittedAt" between went_live_at and coalesce(ended_at, 'infinity')
        and version.answers <> '{}'
      order by sessions.id is not distinct from $4 desc, went_live_at desc limit 1)
  from version where submissions.id = "submissionId" and submissions.id = any($3)
  returning submissions.*`;

const isLate = ({ flag }) => flag === 'late' || flag === 'after_grading';

/**
 * Makes these versions the ones that count, scores them, and returns their submissions. A version
 * is a row of submission_versions, plus `marks` and `reviewed` when staff chose it.
 */
export function countVersions(tx, services, activity, versions) {
  const scored = versions
    .map((version) => ({ marks: {}, reviewed: false, ...version, late: isLate(version) }))
    .map((version) => ({ ...version, ...scoreSubmission(activity, version) }));
  announceProgress(tx, services, activity);
  return tx.rows(COUNT_SQL, [
    activity.courseId,
    JSON.stringify(scored),
    versions.map((version) => version.submissionId),
    activity.sessionId,
  ]);
}

/** A class can end as of an earlier time. Other work that was submitted since was not done in it. */
export const dropLaterResponses = (tx, { sessionId, endedAt }) =>
  tx.rows(
    `update submissions set session_id = null from activities
     where activities.id = activity_id and submissions.session_id = $1 and submitted_at > $2
       and activities.session_id is distinct from $1`,
    [sessionId, endedAt],
  );

export const submitSavedAnswers = (tx, services, activity, attempts) =>
  countVersions(
    tx,
    services,
    activity,
    attempts.map((attempt) => ({
      submissionId: attempt.id,
      answers: attempt.answers,
      submittedAt: new Date(Math.max(attemptEnd(activity, attempt), attempt.changedAt)),
      receivedAt: services.clock.now(),
      automatic: true,
      flag: null,
    })),
  );

/** Stores a flagged version beside the answers that count. Answers seen before add nothing. */
export async function holdVersion(tx, submission, { answers, submittedAt, receivedAt, flag }) {
  const added = await tx.row(
    `insert into submission_versions
       (submission_id, answers, submitted_at, received_at, automatic, flag)
     values ($1, $2, $3, $4, false, $5) on conflict do nothing
     returning (select count(*) from submission_versions where submission_id = $1) as earlier`,
    [submission.id, answers, submittedAt, receivedAt, flag],
  );
  if (!added) return submission;
  if (added.earlier >= ACTIVITY_LIMITS.versions) {
    throw conflict(`An activity can be submitted at most ${ACTIVITY_LIMITS.versions} times.`);
  }
  return tx.row('update submissions set flagged = true where id = $1 returning *', [submission.id]);
}
