import { conflict } from '../core/errors.js';

export const ROOMS_CHANGED = 'breakouts:changed';

/** After the commit, has every server reread the round and its rooms and tell those concerned. */
export const announceRooms = (tx, { bus }, sessionId) =>
  tx.afterCommit(() => bus.publish(ROOMS_CHANGED, { sessionId }));

/** Locks and returns the round that is under way, if there is one. */
export const lockRound = (tx, sessionId) =>
  tx.row(
    'select * from breakout_rounds where session_id = $1 and closed_at is null for no key update',
    [sessionId],
  );

export async function requireRound(tx, sessionId) {
  const round = await lockRound(tx, sessionId);
  if (!round) throw conflict('No breakout rooms are open.');
  return round;
}

export async function requireRoom(tx, sessionId, roomId) {
  const room = await tx.row(
    `select * from breakout_rooms where session_id = $1 and id = $2 and state <> 'closed'`,
    [sessionId, roomId],
  );
  if (!room) throw conflict('That room is not open.');
  return room;
}
