import { aboutActivity, launchProblems, launchSchema } from '#rules/activities.js';
import { hasRunOut, nextCheckTime, selfClosingTime } from '#rules/attempts.js';

import { lockLiveSession } from '../classroom/seats.js';
import { setDeadline } from '../core/deadlines.js';
import { conflict, invalid, notFound } from '../core/errors.js';
import { route } from '../core/operations.js';
import { refuseIfArchived } from '../courses/courses.js';
import { announceState } from './announce.js';
import { assign } from './assignments.js';
import { lockActivity } from './lookups.js';
import { submitSavedAnswers } from './versions.js';
import { staffView } from './views.js';

const CHECK = 'activity:check';
const PROBLEMS_NAMED = 3;

async function moveOn(tx, services, activity, state, closedAt = activity.closedAt) {
  await tx.row('update activities set state = $2, closed_at = $3 where id = $1', [
    activity.id,
    state,
    closedAt,
  ]);
  const moved = { ...activity, state, closedAt };
  announceState(tx, services, moved);
  return moved;
}

/** Submits the attempts that have run out, closes a locked activity if it is time, and sets the next check. */
async function keepTime(tx, services, locked) {
  const now = services.clock.now();
  const attempts = await tx.rows(
    `select * from submissions where activity_id = $1 and state = 'in_progress'`,
    [locked.id],
  );
  const over = attempts.filter((attempt) => hasRunOut(locked, attempt, now));
  const running = attempts.filter((attempt) => !hasRunOut(locked, attempt, now));
  if (over.length > 0) await submitSavedAnswers(tx, services, locked, over);

  const closedAt = locked.state === 'launched' && selfClosingTime(locked, running, now);
  const activity = closedAt
    ? await moveOn(tx, services, locked, 'closed', new Date(closedAt))
    : locked;
  const next = nextCheckTime(activity, running, now);
  if (next < Infinity) await setDeadline(tx, CHECK, activity.id, new Date(next));
  return activity;
}

/** Holds still the people that a launch is for: the class's seats and the course's members. */
async function lockAudience(tx, courseId, { sessionId, roomIds }) {
  if (roomIds && !sessionId) throw invalid('Rooms can only be chosen in a live class.', 'roomIds');
  if (sessionId) {
    const ours = await tx.row('select from sessions where id = $1 and course_id = $2', [
      sessionId,
      courseId,
    ]);
    if (!ours) throw notFound('That class does not exist.');
    await lockLiveSession(tx, sessionId);
  }
  if (roomIds) {
    const rooms = await tx.rows(
      `select from breakout_rooms where session_id = $1 and id = any($2) and state <> 'closed'`,
      [sessionId, roomIds],
    );
    if (rooms.length < roomIds.length) throw conflict('One of those rooms is no longer open.');
  }
  await tx.row('select from courses where id = $1 for no key update', [courseId]);
}

function refuseIfUnready(draft, roomIds, now) {
  if (draft.state !== 'draft') throw conflict('This activity has already been launched.');
  const problems = launchProblems(draft, now);
  const more = problems.splice(PROBLEMS_NAMED).length;
  if (more > 0) problems.push(`The editor lists ${more} more.`);
  if (problems.length > 0) throw invalid(problems.join(' '));
  if (draft.target === 'rooms' && roomIds === undefined) {
    throw invalid('This activity is for chosen rooms. Launch it in class, once they are open.');
  }
}

/** Of a course's live classes, the one that this person is in, or else the latest. */
async function liveClassId(tx, { courseId, userId }) {
  const session = await tx.row(
    `select id from sessions where course_id = $1 and state = 'live'
     order by exists (select from connections where session_id = sessions.id and user_id = $2) desc,
       went_live_at desc
     limit 1`,
    [courseId, userId],
  );
  return session?.id ?? null;
}

async function launch(tx, services, { activityId, ...input }, actor) {
  refuseIfArchived(actor);
  const { sessionId = await liveClassId(tx, actor) } = input;
  const roomIds = input.roomIds && [...new Set(input.roomIds)];
  await lockAudience(tx, actor.courseId, { sessionId, roomIds });
  const now = services.clock.now();
  refuseIfUnready(await lockActivity(tx, activityId), roomIds, now);
  const activity = await tx.row(
    `update activities
     set state = 'launched', launched_at = $2, session_id = $3, room_ids = $4, target = $5
     where id = $1 returning *`,
    [activityId, now, sessionId, roomIds, roomIds ? 'rooms' : 'class'],
  );
  await assign(tx, services, activity);
  announceState(tx, services, activity);
  if (roomIds) {
    await services.runHooks('activity:launched', tx, {
      activity: { id: activity.id, title: activity.title },
      sessionId,
      roomIds,
      senderId: actor.userId,
    });
  }
  return activity;
}

async function close(tx, services, { activityId }) {
  const activity = await lockActivity(tx, activityId);
  if (activity.state === 'draft') throw conflict('This activity has not been launched.');
  if (activity.state !== 'launched') return activity;
  return moveOn(tx, services, activity, 'closed', services.clock.now());
}

async function release(tx, services, { activityId }) {
  const activity = await lockActivity(tx, activityId);
  if (activity.state === 'released') return activity;
  if (activity.state !== 'closed') throw conflict('Close the activity before releasing grades.');
  return moveOn(tx, services, activity, 'released');
}

/** A route that moves an activity on through `step`, and answers with the activity. */
const stepRoute = (name, capability, schema, step) =>
  route(name, {
    capability,
    schema,
    handler: ({ input, actor }, services) =>
      services.db.transaction(async (tx) =>
        staffView(await keepTime(tx, services, await step(tx, services, input, actor))),
      ),
  });

export const lifecycleRoutes = [
  stepRoute('POST /activities/:activityId/launch', 'launchActivities', launchSchema, launch),
  stepRoute('POST /activities/:activityId/close', 'launchActivities', aboutActivity(), close),
  stepRoute('POST /activities/:activityId/release', 'grade', aboutActivity(), release),
];

export const lifecycleDeadlines = {
  [CHECK]: {
    lock: lockActivity,
    fire: (tx, activity, services) => keepTime(tx, services, activity),
  },
};
