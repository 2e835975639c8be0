import accounts from './accounts/index.js';
import activities from './activities/index.js';
import breakouts from './breakouts/index.js';
import classroom from './classroom/index.js';
import conference from './conference/index.js';
import courses from './courses/index.js';
import passkeys from './passkeys/index.js';
import pushes from './pushes/index.js';
import records from './records/index.js';
import uploads from './uploads/index.js';

/**
 * A feature may have any of:
 * - `routes` and `events`: lists made with `route()` and `event()`.
 * - `deadlines`: `{ kind: { lock(tx, id), fire(tx, subject, services) } }`. The subject is what
 *   `lock` returns, or `{ id }` without one.
 * - `hooks`: `{ name: (tx, details, services) }`, run inside another feature's transaction.
 * - `snapshot({ actor, classroom, seat }, services)`: its part of GET /sessions/:id/classroom,
 *   for someone who is in the class.
 * - `mayOpenFile({ uploadId, userId }, services)`: whether it gave this person that upload.
 * - `start(services)`: sets up listeners and timers, and may return a function that stops them.
 * Hooks and starts run in this order.
 */
export const features = [
  accounts,
  passkeys,
  courses,
  classroom,
  uploads,
  breakouts,
  conference,
  activities,
  pushes,
  records,
];

export const routes = features.flatMap((feature) => feature.routes ?? []);
export const events = features.flatMap((feature) => feature.events ?? []);
