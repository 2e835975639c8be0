import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { idList, roomId } from '#rules/fields.js';

import { staffEvent } from '../classroom/lobby.js';
import { announceSeats, movePeople } from '../classroom/seats.js';
import { conflict } from '../core/errors.js';
import { requireRoom } from './rooms.js';

/** Moves people to a room, or to the main room for null. Staff join a room by moving themselves. */
export async function moveTo(tx, services, session, { userIds, roomId }) {
  if (roomId) await requireRoom(tx, session.id, roomId);
  const moves = await tx.rows(
    `select user_id, $3::uuid as room_id from seats
     where session_id = $1 and user_id = any($2) and status = 'admitted'`,
    [session.id, userIds, roomId],
  );
  if (moves.length === 0) throw conflict('Only people who are in the class can be moved.');
  await movePeople(tx, services, session.id, moves);
}

/** With a null `roomId`, stops looking in. */
async function lookIn(tx, services, session, { roomId }, { userId }) {
  if (roomId) await requireRoom(tx, session.id, roomId);
  // Their microphone or shared screen would pass the room on to the one that they sit in.
  const seat = await tx.row(
    `update seats set looking_in_room_id = nullif($3::uuid, room_id),
       mic_on = mic_on and nullif($3, room_id) is null,
       screen_on = screen_on and nullif($3, room_id) is null
     where session_id = $1 and user_id = $2 and status = 'admitted' returning user_id`,
    [session.id, userId, roomId],
  );
  if (!seat) throw conflict('Join the class before looking in on a room.');
  announceSeats(tx, services, session.id, [userId]);
}

export const visitingEvents = [
  staffEvent(BREAKOUT_EVENTS.move, { userIds: idList(), roomId: roomId() }, moveTo),
  staffEvent(BREAKOUT_EVENTS.lookIn, { roomId: roomId() }, lookIn),
];
