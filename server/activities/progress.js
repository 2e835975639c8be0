import { aboutActivity, ACTIVITY_EVENTS } from '#rules/activities.js';
import { createQueue } from '#rules/queue.js';

import { channels } from '../core/channels.js';
import { route } from '../core/operations.js';
import { repeat } from '../core/repeat.js';
import { findActivity } from './lookups.js';
import { summaryView } from './views.js';

const BATCH_MS = 400;
const TEXTS_SHOWN = 30;

/** Counts by the room that each student is in now; null is the main room, or out of class. */
const countByRoom = (db, activity) =>
  db.rows(
    `select room_id, count(*) as assigned,
       count(*) filter (where state = 'in_progress') as working,
       count(*) filter (where state <> 'in_progress') as submitted,
       count(*) filter (where state = 'submitted') as ungraded,
       coalesce(sum((select count(*) from jsonb_object_keys(answers)))
         filter (where state = 'in_progress'), 0) as answered
     from student_work
     left join seats on seats.session_id = $2 and seats.user_id = student_work.user_id
     where activity_id = $1 group by room_id order by room_id`,
    [activity.id, activity.sessionId],
  );

/** For each question of a poll: how many answered, each option's votes, and the latest texts. */
async function tallyOf(db, activity) {
  const submissions = await db.rows(
    `select answers from student_work where activity_id = $1 and state <> 'in_progress'
       and (reviewed or not late)
     order by received_at desc`,
    [activity.id],
  );
  return activity.questions.map(({ id, kind, prompt, options }) => {
    const given = submissions.map(({ answers }) => answers[id]).filter((one) => one !== undefined);
    const picks = given.flat();
    return {
      id,
      prompt,
      answered: given.length,
      options: options.map((label, index) => ({
        label,
        votes: picks.filter((pick) => pick === index).length,
      })),
      texts: kind === 'text' ? given.slice(0, TEXTS_SHOWN) : [],
    };
  });
}

async function progressOf(db, activity) {
  const rooms = await countByRoom(db, activity);
  const total = (count) => rooms.reduce((sum, room) => sum + room[count], 0);
  return {
    ...summaryView(activity),
    assigned: total('assigned'),
    working: total('working'),
    submitted: total('submitted'),
    ungraded: total('ungraded'),
    roomIds: activity.roomIds,
    rooms: rooms.filter((room) => room.roomId),
    tally: activity.type === 'poll' ? await tallyOf(db, activity) : null,
  };
}

export async function progressInClass(db, sessionId) {
  const activities = await db.rows('select * from activities where session_id = $1', [sessionId]);
  return Promise.all(activities.map((activity) => progressOf(db, activity)));
}

/**
 * Gathers changes for a moment, then has every server count afresh for the staff connected to it.
 * Each counts in turn, so an older count never follows a newer one.
 */
export function startProgressFeed({ db, io, bus, classrooms, log }) {
  const changed = new Map();
  const inTurn = createQueue();

  async function report({ activityId, sessionId }) {
    if (!classrooms.get(sessionId)) return;
    const progress = await progressOf(db, await findActivity(db, activityId));
    io.local.to(channels.staff(sessionId)).emit(ACTIVITY_EVENTS.progress, progress);
  }
  bus.subscribe('activity:progress', (change) =>
    inTurn(() => report(change)).catch((error) => {
      if (error.code !== 'unavailable') throw error;
      changed.set(change.activityId, change);
    }),
  );

  const stop = repeat(BATCH_MS, log, () => {
    const batch = [...changed.values()];
    changed.clear();
    return Promise.all(batch.map((change) => bus.publish('activity:progress', change)));
  });
  return { add: ({ id, sessionId }) => changed.set(id, { activityId: id, sessionId }), stop };
}

export const progressRoute = route('GET /activities/:activityId/progress', {
  capability: 'launchActivities',
  schema: aboutActivity(),
  handler: async ({ input }, { db }) => progressOf(db, await findActivity(db, input.activityId)),
});
