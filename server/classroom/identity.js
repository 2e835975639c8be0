import { isStaff } from '#rules/permissions.js';

import { disconnectPeople } from './connections.js';
import { admit, deny } from './lobby.js';
import { settlePodium } from './podium.js';
import { announceSeats } from './seats.js';

/** Locks and returns the unfinished sessions in which this person has a seat. */
const lockSessionsOf = (tx, userId, courseId = null) =>
  tx.rows(
    `select sessions.* from sessions join seats on session_id = sessions.id
     where user_id = $1 and state <> 'ended' and ($2::uuid is null or course_id = $2)
     order by sessions.id for no key update of sessions`,
    [userId, courseId],
  );

const findMembership = (tx, courseId, userId) =>
  tx.row('select role, removed_at from memberships where course_id = $1 and user_id = $2', [
    courseId,
    userId,
  ]);

/** Brings a person's seats in line with their new role, or with their removal. */
export async function followMembership(tx, { courseId, userId }, services) {
  const { role, removedAt } = await findMembership(tx, courseId, userId);
  for (const session of await lockSessionsOf(tx, userId, courseId)) {
    announceSeats(tx, services, session.id, [userId]);
    if (removedAt) {
      await deny(tx, services, session.id, [userId]);
      await disconnectPeople(tx, services, session.id, userId);
    } else if (isStaff(role)) {
      await admit(tx, services, session, [userId]);
    }
    if ([userId, null].includes(session.podiumUserId)) await settlePodium(tx, services, session.id);
  }
}

async function passSeat(tx, services, session, guestId, userId) {
  const ids = [session.id, guestId, userId];
  const seats = await tx.rows(
    'select user_id, status from seats where session_id = $1 and user_id in ($2, $3)',
    ids,
  );
  const statusOf = (id) => seats.find((seat) => seat.userId === id)?.status;
  const membership = await findMembership(tx, session.courseId, userId);
  if (membership?.removedAt || statusOf(userId) === 'denied') return;
  // Turned away as a stranger, and now known as a member: they may knock as themselves.
  if (membership && statusOf(guestId) === 'denied') return;

  await disconnectPeople(tx, services, session.id, guestId);
  await tx.row(
    `with guest as (delete from seats where session_id = $1 and user_id = $2 returning *),
     visits as (
       insert into room_visits (room_id, user_id)
       select room_id, $3 from room_visits where user_id = $2 on conflict do nothing),
     history as (
       update presence_events set user_id = $3
       where session_id = $1 and user_id = $2 and (kind <> 'deny' or not $4))
     insert into seats (session_id, user_id, status, knocked_at, admitted_at, room_id, mic_lock,
       camera_locked, seat_number)
     select $1, $3, status, knocked_at, admitted_at, room_id, mic_lock, camera_locked, seat_number
     from guest where not $4
     on conflict (session_id, user_id) do update set status = excluded.status,
       knocked_at = least(seats.knocked_at, excluded.knocked_at),
       admitted_at = excluded.admitted_at, room_id = excluded.room_id`,
    [...ids, statusOf(userId) === 'admitted'],
  );
  announceSeats(tx, services, session.id, [guestId, userId]);
  await services.runHooks('seat:passed', tx, { sessionId: session.id, guestId, userId });
}

/** When a guest verifies, their admission, room and time in class pass to the account. */
export async function passGuestSeats(tx, { user, guestId }, services) {
  if (!guestId) return;
  for (const session of await lockSessionsOf(tx, guestId)) {
    await passSeat(tx, services, session, guestId, user.id);
  }
}
