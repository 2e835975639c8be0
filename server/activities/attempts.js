import { isDeepStrictEqual } from 'node:util';

import { clamp, isEqual, max, min } from 'date-fns';

import { aboutActivity, byQuestion } from '#rules/activities.js';
import { answeredCount, answersProblem, tidyAnswers, withChanges } from '#rules/answers.js';
import { hasRunOut, isOpen, judgeSubmit } from '#rules/attempts.js';
import { instant } from '#rules/fields.js';

import { conflict, invalid } from '../core/errors.js';
import { route } from '../core/operations.js';
import { announceProgress } from './announce.js';
import { attachFiles } from './answerFiles.js';
import { lockWork } from './lookups.js';
import { countVersions, holdVersion, submitSavedAnswers } from './versions.js';
import { ownSubmissionView, studentView } from './views.js';

/** An attempt shows a timed activity's questions, so once it has closed only answers begin one. */
function beginAttempt(tx, services, { activity, userId, input, now }) {
  const { answers = {}, submittedAt = now } = input;
  const open = isOpen(activity, now);
  if (activity.timeLimitMin && !open && answeredCount(answers) === 0) {
    throw conflict('This activity is closed.');
  }
  const startedAt = open ? clamp(submittedAt, { start: activity.launchedAt, end: now }) : now;
  announceProgress(tx, services, activity);
  return tx.row(
    'insert into submissions (activity_id, user_id, started_at) values ($1, $2, $3) returning *',
    [activity.id, userId, startedAt],
  );
}

function checkAnswers(tx, { activity, userId, input }) {
  const problem = answersProblem(activity.questions, input.answers);
  if (problem) throw invalid(problem, 'answers');
  return attachFiles(tx, activity, userId, input.answers);
}

async function start(tx, services, work) {
  const { activity, submission, now } = work;
  if (!submission && !isOpen(activity, now)) throw conflict('This activity is closed.');
  return studentView(activity, submission ?? (await beginAttempt(tx, services, work)));
}

async function autosave(tx, services, work) {
  const { activity, input, now } = work;
  const attempt = work.submission ?? (await beginAttempt(tx, services, work));
  if (attempt.state !== 'in_progress') throw conflict('These answers have been submitted.');
  if (hasRunOut(activity, attempt, now)) throw conflict('The time for this activity is up.');

  const changes = await checkAnswers(tx, work);
  const changedAt = min([input.changedAt ?? now, now]);
  const { answers, answeredAt } = withChanges(attempt, changes, changedAt);
  const saved = await tx.row(
    `update submissions set answers = $2, answered_at = $3, changed_at = $4, revision = revision + 1
     where id = $1 returning *`,
    [attempt.id, answers, answeredAt, max([changedAt, attempt.changedAt ?? 0])],
  );
  announceProgress(tx, services, activity);
  return ownSubmissionView(activity, saved);
}

async function storeVersion(tx, services, { activity, submission, now }, attempt, version) {
  // Late answers stand in when there are no others, though without a grade until staff accept them.
  if (!version.flag || !submission) {
    return (await countVersions(tx, services, activity, [version]))[0];
  }
  const overdue = attempt.state === 'in_progress' && hasRunOut(activity, attempt, now);
  const [onTime] = overdue
    ? await submitSavedAnswers(tx, services, activity, [attempt])
    : [attempt];
  return holdVersion(tx, onTime, version);
}

/**
 * Safe to repeat: the same answers are stored once, however often they arrive. A question that is
 * left out keeps its saved answer, so a second device cannot blank what the first one saved.
 */
async function submit(tx, services, work) {
  const { activity, input, now } = work;
  const attempt = work.submission ?? (await beginAttempt(tx, services, work));
  // Two tabs can send one queued tap, each with its own upload of the same file.
  const sameTap = !attempt.automatic && isEqual(attempt.submittedAt, input.submittedAt);
  if (sameTap) return ownSubmissionView(activity, attempt);

  const answers = tidyAnswers({ ...attempt.answers, ...(await checkAnswers(tx, work)) });
  const { submittedAt, flag } = judgeSubmit(activity, attempt, {
    tappedAt: input.submittedAt,
    now,
    unchanged: isDeepStrictEqual(answers, attempt.answers),
  });
  const stored = await storeVersion(tx, services, work, attempt, {
    submissionId: attempt.id,
    answers,
    submittedAt: new Date(submittedAt),
    receivedAt: now,
    automatic: false,
    flag,
  });
  return ownSubmissionView(activity, stored);
}

/** A student's route, whose `step` holds the lock on their work. */
const workRoute = (name, fields, step) =>
  route(name, {
    capability: 'submitWork',
    schema: aboutActivity(fields),
    handler({ input, actor: { userId } }, services) {
      // Read first, so that waiting for the database costs the student no time.
      const now = services.clock.now();
      return services.db.transaction(async (tx) => {
        const work = await lockWork(tx, input.activityId, userId);
        return step(tx, services, { ...work, userId, input, now });
      });
    },
  });

export const attemptRoutes = [
  workRoute('POST /activities/:activityId/attempt', {}, start),
  workRoute(
    'PATCH /activities/:activityId/attempt',
    { answers: byQuestion(), changedAt: instant('changedAt') },
    autosave,
  ),
  workRoute(
    'POST /activities/:activityId/submissions',
    { answers: byQuestion(), submittedAt: instant('submittedAt') },
    submit,
  ),
];
