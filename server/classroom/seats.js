import { conflict, notFound } from '../core/errors.js';

/**
 * Locks a session for the rest of the transaction and returns it. Take it before touching seats.
 * Work on one's own seat may hold it `shared`, so that a whole class can arrive at once.
 */
export async function lockSession(tx, sessionId, { shared = false } = {}) {
  const session = await tx.row(
    `select * from sessions where id = $1 for ${shared ? 'share' : 'no key update'}`,
    [sessionId],
  );
  if (!session) throw notFound('That class does not exist.');
  return session;
}

export async function lockUnendedSession(tx, sessionId, options) {
  const session = await lockSession(tx, sessionId, options);
  if (session.state === 'ended') throw conflict('This class has ended.');
  return session;
}

export async function lockLiveSession(tx, sessionId, options) {
  const session = await lockUnendedSession(tx, sessionId, options);
  if (session.state !== 'live') throw conflict('This class has not started.');
  return session;
}

export const lockSeat = (tx, sessionId, userId) =>
  tx.row('select * from seats where session_id = $1 and user_id = $2 for no key update', [
    sessionId,
    userId,
  ]);

/** SQL assignments that end a seat's turn to speak. Under a lock, its microphone goes off too. */
export const END_TURN = `called_on_at = null, mic_on = mic_on and (called_on_at is null
  or not coalesce(mic_lock, (select mics_locked from sessions where id = seats.session_id)))`;

export const userIdsOf = (rows) => rows.map((row) => row.userId);

/**
 * After the commit, has every server reread the session and these people's seats (everyone's, if
 * no list is given) and tell the devices concerned.
 */
export const announceSeats = (tx, { bus }, sessionId, userIds = null) =>
  tx.afterCommit(() => bus.publish('seats:changed', { sessionId, userIds }));

/**
 * The one way to change rooms. `moves` is a list of `{ userId, roomId }`, where null is the main
 * room. Sockets, chat and media follow the seat. Returns the moves that took place.
 */
export async function movePeople(tx, services, sessionId, moves) {
  const made = await tx.rows(
    `with moved as (
       update seats
       set room_id = move.room_id, looking_in_room_id = null, screen_on = false,
         hand_raised_at = null, ${END_TURN}
       from unnest($2::uuid[], $3::uuid[]) as move (user_id, room_id)
       where session_id = $1 and seats.user_id = move.user_id and status = 'admitted'
         and seats.room_id is distinct from move.room_id
       returning seats.user_id, seats.room_id),
     visited as (
       insert into room_visits (room_id, user_id)
       select room_id, user_id from moved where room_id is not null on conflict do nothing)
     select user_id, room_id from moved`,
    [sessionId, userIdsOf(moves), moves.map((move) => move.roomId)],
  );
  if (made.length === 0) return made;
  announceSeats(tx, services, sessionId, userIdsOf(made));
  await services.runHooks('seat:moved', tx, { sessionId, moves: made });
  return made;
}
