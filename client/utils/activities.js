import { serverNow } from '@/services/serverClock';
import { isSubmitted } from '@/utils/answerSheet';
import { countOf, unbroken, whenText } from '@/utils/wording';
import { ACTIVITY_TYPES } from '#rules/activities.js';
import { hasRunOut } from '#rules/attempts.js';
import { SECOND } from '#rules/limits.js';

/** Labels by value, as the options of a ChipChoice. */
export const choicesOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const TARGETS = choicesOf({ class: 'Whole class', rooms: 'Chosen rooms' });

export const ACTIVITY_LOOKS = {
  assignment: { icon: 'document-text', fill: 'infoFill' },
  quiz: { icon: 'help-circle', fill: 'berryFill' },
  test: { icon: 'school', fill: 'brandFill' },
  poll: { icon: 'stats-chart', fill: 'warningFill' },
};

/** The props of a Badge. */
export const STATE_BADGES = {
  draft: { label: 'Draft', icon: 'pencil' },
  launched: { label: 'Open', icon: 'radio', tone: 'success' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'info' },
  released: { label: 'Released', icon: 'ribbon', tone: 'brand' },
};

export const LATE_BADGE = { label: 'Late', icon: 'flag', tone: 'warning' };

export const pointsText = (points) => countOf(points, 'point');

export const scoreText = (points, total) => `${points} of ${pointsText(total)}`;

/** To the second, since that can decide whether it was late. */
export const momentText = (moment) => whenText(moment, 'd MMM, pp');

/** When answers were submitted, and when they reached the server if that took a while. */
export function timingText({ automatic, submittedAt, receivedAt }) {
  if (automatic) return `Time ran out ${momentText(submittedAt)}`;
  const delayed = Date.parse(receivedAt) - Date.parse(submittedAt) >= SECOND;
  return delayed
    ? `Submitted ${momentText(submittedAt)}\nArrived ${momentText(receivedAt)}`
    : `Arrived ${momentText(receivedAt)}`;
}

export const factsOf = ({ type, questionCount, totalPoints, timeLimitMin, dueAt }) =>
  [
    ACTIVITY_TYPES[type],
    countOf(questionCount, 'question'),
    type !== 'poll' && pointsText(totalPoints),
    timeLimitMin && `${timeLimitMin} min`,
    dueAt && unbroken(`Due ${whenText(dueAt)}`),
  ].filter(Boolean);

/** Where a student stands with an activity, as the props of a Badge. */
export function ownBadge(activity) {
  const { state, totalPoints, submission, queued } = activity;
  if (queued) return { label: 'Waiting to send', icon: 'cloud-offline', tone: 'warning' };
  if (submission?.state === 'graded') {
    return { label: scoreText(submission.points, totalPoints), icon: 'ribbon', tone: 'brand' };
  }
  if (isSubmitted(submission) || (submission && hasRunOut(activity, submission, serverNow()))) {
    return { label: 'Submitted', icon: 'checkmark', tone: 'success' };
  }
  if (submission) return { label: 'In progress', icon: 'pencil', tone: 'info' };
  return state === 'launched' ? { label: 'To do', tone: 'berry' } : { label: 'Not submitted' };
}

/** The same for graders, from a row of the submissions list. */
export function submissionBadge(activity, row) {
  if (row.state === 'submitted' && activity.type !== 'poll') {
    return { label: 'Needs grading', icon: 'create', tone: 'berry' };
  }
  if (!row.state && activity.state === 'launched') return { label: 'Not started' };
  return ownBadge({ ...activity, submission: row.state && row });
}
