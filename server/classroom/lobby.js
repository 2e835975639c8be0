import { CLASS_EVENTS } from '#rules/classroom.js';
import { aboutSession, flag, idList } from '#rules/fields.js';
import { isStaff } from '#rules/permissions.js';

import { forbidden } from '../core/errors.js';
import { event } from '../core/operations.js';
import { announceSeats, lockUnendedSession, userIdsOf } from './seats.js';

/** Staff always do. With auto-admit, so does any member who has not been turned away. */
export const skipsLobby = (session, role, status = 'waiting') =>
  isStaff(role) || Boolean(role && session.autoAdmit && status === 'waiting');

/** Admits people who are waiting or were denied. Someone removed from the course stays out. */
export async function admit(tx, services, session, userIds) {
  const admitted = await tx.rows(
    `with admitted as (
       update seats set status = 'admitted', admitted_at = $4
       where session_id = $1 and user_id = any($3) and status <> 'admitted'
         and not exists (select from memberships where course_id = $2
                         and user_id = seats.user_id and removed_at is not null)
       returning user_id)
     insert into presence_events (session_id, user_id, kind, at)
     select $1, user_id, 'admit', $4 from admitted returning user_id`,
    [session.id, session.courseId, userIds, services.clock.now()],
  );
  if (admitted.length === 0) return;
  const details = { sessionId: session.id, userIds: userIdsOf(admitted) };
  // The hook may pick their breakout room, which they must be in before anyone is told.
  await services.runHooks('seat:admitted', tx, details);
  announceSeats(tx, services, session.id, details.userIds);
}

/**
 * Turns people away from the lobby, or puts them out of the class, until staff admit them. With the
 * `status` of 'waiting', they may knock again.
 */
export async function deny(tx, services, sessionId, userIds, status = 'denied') {
  const denied = await tx.rows(
    `with denied as (
       update seats set status = $4, room_id = null, hand_raised_at = null,
         called_on_at = null, mic_on = false, camera_on = false, screen_on = false
       where session_id = $1 and user_id = any($2) and status <> 'denied' returning user_id)
     insert into presence_events (session_id, user_id, kind, at)
     select $1, user_id, 'deny', $3 from denied returning user_id`,
    [sessionId, userIds, services.clock.now(), status],
  );
  announceSeats(tx, services, sessionId, userIds);
  await services.runHooks('seat:denied', tx, { sessionId, userIds: userIdsOf(denied) });
}

export async function refuseIfStaff(tx, courseId, userIds, message) {
  const staff = await tx.row(
    `select user_id from memberships
     where course_id = $1 and user_id = any($2) and role <> 'student' and removed_at is null`,
    [courseId, userIds],
  );
  if (staff) throw forbidden(message);
}

async function admitWaitingMembers(tx, services, session) {
  const members = await tx.rows(
    `select user_id from seats join memberships using (user_id)
     where session_id = $1 and course_id = $2 and status = 'waiting'`,
    [session.id, session.courseId],
  );
  await admit(tx, services, session, userIdsOf(members));
}

/** An event for staff whose `work(tx, services, session, input, actor)` holds the session's lock. */
export const staffEvent = (name, fields, work) =>
  event(name, {
    capability: 'runClass',
    schema: aboutSession(fields),
    handler: ({ input, actor }, services) =>
      services.db.transaction(async (tx) =>
        work(tx, services, await lockUnendedSession(tx, input.sessionId), input, actor),
      ),
  });

export const lobbyEvents = [
  staffEvent(CLASS_EVENTS.admit, { userIds: idList() }, (tx, services, session, input) =>
    admit(tx, services, session, input.userIds),
  ),

  staffEvent(CLASS_EVENTS.admitMembers, {}, admitWaitingMembers),

  staffEvent(CLASS_EVENTS.deny, { userIds: idList() }, async (tx, services, session, input) => {
    await refuseIfStaff(tx, session.courseId, input.userIds, 'Staff cannot be put out of a class.');
    await deny(tx, services, session.id, input.userIds);
  }),

  staffEvent(
    CLASS_EVENTS.autoAdmit,
    { on: flag().required() },
    async (tx, services, session, { on }) => {
      await tx.row('update sessions set auto_admit = $2 where id = $1', [session.id, on]);
      if (on) await admitWaitingMembers(tx, services, session);
      announceSeats(tx, services, session.id, []);
    },
  ),
];
