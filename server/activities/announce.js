import { ACTIVITY_EVENTS } from '#rules/activities.js';

import { channels } from '../core/channels.js';
import { summaryView } from './views.js';

/** After the commit, has the activity's progress sent to staff with the next batch. */
export function announceProgress(tx, { progressFeed }, activity) {
  if (activity.sessionId) tx.afterCommit(() => progressFeed.add(activity));
}

function tell(io, people, eventName, activity) {
  const audience = people.map((person) => channels.user(person.userId));
  if (audience.length > 0) io.to(audience).emit(eventName, summaryView(activity));
}

export const announceAssigned = (tx, { io }, activity, students) =>
  tx.afterCommit(() => tell(io, students, ACTIVITY_EVENTS.launched, activity));

/** Tells staff of a new state, and its students too unless they hear of it as assigned. */
export function announceState(tx, services, activity) {
  announceProgress(tx, services, activity);
  tx.afterCommit(async () => {
    const people = await services.db.rows(
      `select user_id from memberships
       where course_id = $1 and removed_at is null and (role <> 'student'
         or ($3 and user_id in (select user_id from assignments where activity_id = $2)))`,
      [activity.courseId, activity.id, activity.state !== 'launched'],
    );
    tell(services.io, people, ACTIVITY_EVENTS.changed, activity);
  });
}
