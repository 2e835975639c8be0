import { MINUTE, SECOND } from './limits.js';
import { timeOf } from './moments.js';

// Moments come in as dates, ISO text or milliseconds, and go out as milliseconds.

export const GRACE_MS = 30 * SECOND;

// While a timed activity waits for its last attempts, which may be submitted at any moment.
const LAST_ATTEMPTS_CHECK_MS = 3 * SECOND;

const limitMs = ({ timeLimitMin }) => (timeLimitMin ?? Infinity) * MINUTE;

export const isOpen = (activity, now) =>
  activity.state === 'launched' && timeOf(now) < timeOf(activity.dueAt);

/** When an attempt's countdown reaches zero: Infinity if nothing ends it yet. */
export const attemptEnd = (activity, attempt) =>
  Math.min(
    timeOf(attempt?.startedAt) + limitMs(activity),
    timeOf(activity.dueAt),
    timeOf(activity.closedAt),
  );

/** The last moment that is on time. */
export const attemptDeadline = (activity, attempt) => attemptEnd(activity, attempt) + GRACE_MS;

/** Release shows the key to the class, so it also ends the grace. */
export const hasRunOut = (activity, attempt, now) =>
  activity.state === 'released' || timeOf(now) > attemptDeadline(activity, attempt);

/**
 * When a submit that arrives `now` was made, and the `flag` that keeps it from counting, if any.
 * A tap time that cannot be right gives way to the time of arrival. `unchanged` says that the
 * answers are the ones that the server has saved.
 */
export function judgeSubmit(activity, attempt, { tappedAt, now, unchanged }) {
  const tap = Math.min(timeOf(tappedAt), timeOf(now));
  const opened = timeOf(activity.timeLimitMin ? attempt.startedAt : activity.launchedAt);
  const outdated = tap < timeOf(attempt.changedAt, -Infinity);
  const submittedAt = outdated || tap < opened ? timeOf(now) : tap;

  const flags = {
    after_grading: activity.state === 'released' || attempt.reviewed,
    late: submittedAt > attemptDeadline(activity, attempt),
    repeated: attempt.state !== 'in_progress' && !attempt.automatic,
    outdated: outdated && !unchanged,
  };
  return { submittedAt, flag: Object.keys(flags).find((flag) => flags[flag]) ?? null };
}

/** A timed activity launched in a live class is not homework: its limit also runs from launch. */
export const classTimerEnd = (activity) =>
  activity.sessionId ? timeOf(activity.launchedAt) + limitMs(activity) : Infinity;

/** The moment as of which a launched activity has closed by itself, or null while it is open. */
export function selfClosingTime(activity, runningAttempts, now) {
  if (timeOf(now) >= timeOf(activity.dueAt)) return timeOf(activity.dueAt);
  return timeOf(now) >= classTimerEnd(activity) && runningAttempts.length === 0
    ? timeOf(now)
    : null;
}

/**
 * When something can next run out: Infinity for never. An attempt that starts after `now` lasts
 * beyond `now` plus the limit, so starting one never has to move this time.
 */
export function nextCheckTime(activity, runningAttempts, now) {
  const times = runningAttempts.map((attempt) => attemptDeadline(activity, attempt) + 1);
  if (activity.state === 'launched') {
    const timerEnd = classTimerEnd(activity);
    times.push(
      timeOf(activity.dueAt),
      timeOf(now) + limitMs(activity),
      timerEnd > timeOf(now) ? timerEnd : timeOf(now) + LAST_ATTEMPTS_CHECK_MS,
    );
  } else if (!hasRunOut(activity, null, now)) {
    // A first answer can still be saved during the grace.
    times.push(attemptDeadline(activity, null) + 1);
  }
  return Math.min(...times);
}
