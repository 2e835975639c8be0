import { isFurtherOn } from '#rules/activities.js';
import { tidyAnswer } from '#rules/answers.js';
import { attemptDeadline, hasRunOut, isOpen } from '#rules/attempts.js';

/** One student's work on one activity, as this device knows it. */
export const BLANK_SHEET = {
  /** As the server last gave it, with its `questions` and the student's `submission`. */
  activity: null,
  /** By question id. A file that is not uploaded yet has `keptAs` in place of `fileUrl`. */
  answers: {},
  /** The ids of the questions whose answers the server does not have. */
  unsaved: [],
  /** By the server's clock: the last change, and the tap on Submit while that waits to be sent. */
  changedAt: 0,
  tappedAt: null,
  /** Why the server will not take these answers. They stay here until the student tries again. */
  refusal: null,
};

const revisionOf = (activity) => activity?.submission?.revision ?? -1;

export const isSubmitted = (submission) =>
  Boolean(submission) && submission.state !== 'in_progress';

/** Takes in news of the activity, unless it is stale. Unsaved and queued answers stay as they are. */
export function withNews(sheet, news) {
  if (isFurtherOn(sheet.activity, { ...sheet.activity, ...news })) {
    return withNews(sheet, {
      ...news,
      state: sheet.activity.state,
      closedAt: sheet.activity.closedAt,
    });
  }
  const activity = { ...sheet.activity, ...news };
  if (revisionOf(activity) < revisionOf(sheet.activity)) return sheet;
  if (sheet.tappedAt) return { ...sheet, activity };

  const answers = { ...activity.submission?.answers };
  for (const [id, own] of Object.entries(sheet.answers)) {
    // The server trims text, which must not take the space from under someone who is typing.
    const sameText = typeof own === 'string' && tidyAnswer(own) === (answers[id] ?? null);
    if (sameText || sheet.unsaved.includes(id)) answers[id] = own;
  }
  return { ...sheet, activity, answers };
}

/** Begun after the deadline, so the server takes it only as a whole, when it is submitted. */
export const isLateDraft = ({ activity, changedAt }) =>
  !activity.submission && changedAt > attemptDeadline(activity);

export const hasWorkToSend = (sheet) =>
  Boolean(sheet.tappedAt) || (sheet.unsaved.length > 0 && !isLateDraft(sheet));

/** One of: unstarted, open, late (past the deadline, yet answerable), queued, over, submitted, missed. */
export function phaseOf(sheet, now) {
  const { activity, tappedAt, unsaved } = sheet;
  if (tappedAt) return 'queued';
  if (isSubmitted(activity.submission)) return 'submitted';
  if (!activity.questions) return isOpen(activity, now) ? 'unstarted' : 'missed';
  if (!hasRunOut(activity, activity.submission, now)) return 'open';
  if (activity.submission || hasWorkToSend(sheet)) return 'over';
  const pointless = activity.state === 'released' || activity.type === 'poll';
  return pointless && unsaved.length === 0 ? 'missed' : 'late';
}

/** Devices are shared, so finished work is not left on them. */
export const isWorthKeeping = (sheet, now) =>
  sheet.unsaved.length > 0 || ['open', 'queued'].includes(phaseOf(sheet, now));

/** Now, but never before what the server already knows of, should the clock have been set back. */
export function stampFor({ activity, changedAt }, now) {
  const known = activity.submission?.changedAt ?? activity.submission?.startedAt;
  return Math.max(now, changedAt, Date.parse(known ?? activity.launchedAt));
}
