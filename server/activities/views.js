import { gradeOf } from '#rules/scoring.js';

/** An activity's columns without its questions, which can be long. */
export const SUMMARY_COLUMNS = `activities.id, activities.course_id, type, title, total_points,
  time_limit_min, due_at, target, activities.state, activities.session_id, room_ids, launched_at,
  closed_at, jsonb_array_length(questions) as question_count`;

/** What anyone who is given an activity may know of it, at any time. */
export const summaryView = (activity) => ({
  id: activity.id,
  courseId: activity.courseId,
  sessionId: activity.sessionId,
  type: activity.type,
  title: activity.title,
  questionCount: activity.questionCount ?? activity.questions.length,
  totalPoints: activity.totalPoints,
  timeLimitMin: activity.timeLimitMin,
  dueAt: activity.dueAt,
  target: activity.target,
  state: activity.state,
  launchedAt: activity.launchedAt,
  closedAt: activity.closedAt,
});

export const staffView = (activity) => ({
  ...summaryView(activity),
  roomIds: activity.roomIds,
  questions: activity.questions,
});

/** A submission for its student. Until release, not even its state tells that it has a score. */
export function ownSubmissionView(activity, submission) {
  const { state, autoScore, manualScore, marks } = submission;
  const scored = activity.state === 'released' && state === 'graded';
  return {
    id: submission.id,
    activityId: submission.activityId,
    userId: submission.userId,
    answers: submission.answers,
    revision: submission.revision,
    startedAt: submission.startedAt,
    changedAt: submission.changedAt,
    submittedAt: submission.submittedAt,
    automatic: submission.automatic,
    late: submission.late,
    flagged: submission.flagged,
    state: state === 'graded' && !scored ? 'submitted' : state,
    ...(scored && { autoScore, manualScore, marks, points: gradeOf(submission) }),
  };
}

function questionsFor(activity, submission) {
  if (activity.timeLimitMin && !submission) return null;
  if (activity.state === 'released') return activity.questions;
  return activity.questions.map(({ id, kind, prompt, options, points }) => ({
    id,
    kind,
    prompt,
    options,
    points,
  }));
}

/** `questions` is null for a timed activity until the attempt has started. */
export const studentView = (activity, submission) => ({
  ...summaryView(activity),
  questions: questionsFor(activity, submission),
  submission: submission ? ownSubmissionView(activity, submission) : null,
});
