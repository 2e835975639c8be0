import { disconnectPeople } from './connections.js';
import { admit, deny, skipsLobby } from './lobby.js';
import { applyLocks } from './mediaState.js';
import { settlePodium } from './podium.js';
import { announceSeats, lockSeat } from './seats.js';

/** Returns the unfinished sessions in which this person has a seat, with both locked. */
const lockSessionsOf = (tx, userId, courseId = null) =>
  tx.rows(
    `select sessions.* from sessions join seats on session_id = sessions.id
     where user_id = $1 and state <> 'ended' and ($2::uuid is null or course_id = $2)
     order by sessions.id for no key update`,
    [userId, courseId],
  );

const findMembership = (tx, courseId, userId) =>
  tx.row('select role, removed_at from memberships where course_id = $1 and user_id = $2', [
    courseId,
    userId,
  ]);

/** Gives a seat what `role` allows, and takes away what it does not. Null is no member. */
async function fitSeatToRole(tx, services, session, userId, role) {
  const person = { ...(await lockSeat(tx, session.id, userId)), role };
  announceSeats(tx, services, session.id, [userId]);
  await applyLocks(tx, session, person);
  await services.runHooks('seat:role-changed', tx, person);
  if (skipsLobby(session, role, person.status)) await admit(tx, services, session, [userId]);
  if ([userId, null].includes(session.podiumUserId)) await settlePodium(tx, services, session.id);
}

/** A removal is no denial: someone who is invited back can knock like any other member. */
async function showOut(tx, services, session, userId) {
  const { status } = await lockSeat(tx, session.id, userId);
  if (status === 'admitted') await deny(tx, services, session.id, [userId], 'waiting');
  await disconnectPeople(tx, services, session.id, userId);
}

/** Brings a person's seats in line with their new role, or with their removal. */
export async function followMembership(tx, { courseId, userId }, services) {
  const { role, removedAt } = await findMembership(tx, courseId, userId);
  if (removedAt) {
    // Waits for an arrival that is under way, whose seat cannot be seen yet.
    await tx.rows(
      `select from sessions where course_id = $1 and state <> 'ended'
       order by id for no key update`,
      [courseId],
    );
  }
  for (const session of await lockSessionsOf(tx, userId, courseId)) {
    if (removedAt) await showOut(tx, services, session, userId);
    await fitSeatToRole(tx, services, session, userId, removedAt ? null : role);
  }
}

/** An account that is in the class already keeps its own place. A lock on either seat holds. */
const mergeSeats = (tx, ids, keepsPlace) =>
  tx.row(
    `with guest as (delete from seats where session_id = $1 and user_id = $2 returning *),
     history as (
       update presence_events set user_id = $3
       where session_id = $1 and user_id = $2 and (kind <> 'deny' or not $4))
     insert into seats (session_id, user_id, status, knocked_at, admitted_at, room_id, mic_lock,
       camera_locked, apart, seat_number)
     select $1, $3, status, knocked_at, admitted_at, room_id, mic_lock, camera_locked, apart,
       seat_number
     from guest
     on conflict (session_id, user_id) do update set
       status = case when $4 then seats.status else excluded.status end,
       admitted_at = case when $4 then seats.admitted_at else excluded.admitted_at end,
       room_id = case when $4 then seats.room_id else excluded.room_id end,
       knocked_at = least(seats.knocked_at, excluded.knocked_at),
       mic_lock = greatest(seats.mic_lock, excluded.mic_lock),
       camera_locked = seats.camera_locked or excluded.camera_locked`,
    [...ids, keepsPlace],
  );

async function passSeat(tx, services, session, guestId, userId) {
  const guestSeat = await lockSeat(tx, session.id, guestId);
  const ownSeat = await lockSeat(tx, session.id, userId);
  const membership = await findMembership(tx, session.courseId, userId);
  if (membership?.removedAt || ownSeat?.status === 'denied') {
    await deny(tx, services, session.id, [guestId]);
    return;
  }
  // Turned away as a stranger, and now known as a member: they may knock as themselves.
  if (membership && guestSeat.status === 'denied') return;

  await disconnectPeople(tx, services, session.id, guestId);
  await mergeSeats(tx, [session.id, guestId, userId], ownSeat?.status === 'admitted');
  announceSeats(tx, services, session.id, [guestId, userId]);
  await services.runHooks('seat:passed', tx, { sessionId: session.id, guestId, userId });
  await fitSeatToRole(tx, services, session, userId, membership?.role ?? null);
}

/** When a guest verifies, their admission, room and time in class pass to the account. */
export async function passGuestSeats(tx, { user, guestId }, services) {
  if (!guestId) return;
  for (const session of await lockSessionsOf(tx, guestId)) {
    await passSeat(tx, services, session, guestId, user.id);
  }
}
