import { isStaff } from '#rules/permissions.js';

import { noteDepartures } from './departures.js';
import { followHelpers } from './help.js';

/** An account gets its guest's groups, and as much of each room's chat as either could read. */
export async function passToAccount(tx, { sessionId, guestId, userId }) {
  await tx.row(
    `with regrouped as (
       update breakout_rooms room set group_ids = case
         when exists (select from breakout_rooms
                      where round_id = room.round_id and $3 = any(group_ids))
         then array_remove(group_ids, $2) else array_replace(group_ids, $2, $3) end
       where session_id = $1 and $2 = any(group_ids)),
     visits as (
       delete from room_visits using breakout_rooms
       where id = room_id and session_id = $1 and user_id = $2 returning room_id, chat_before)
     insert into room_visits as own (room_id, user_id, chat_before)
     select room_id, $3, chat_before from visits
     on conflict (room_id, user_id) do update set chat_before = excluded.chat_before
       where excluded.chat_before is null or excluded.chat_before > own.chat_before`,
    [sessionId, guestId, userId],
  );
  await noteDepartures(tx, { sessionId, userIds: [userId] });
}

/** Only staff look in, and hold help requests. */
export async function followRole(tx, { sessionId, userId, roomId, role }, services) {
  if (!isStaff(role)) {
    await tx.row(
      'update seats set looking_in_room_id = null where session_id = $1 and user_id = $2',
      [sessionId, userId],
    );
  }
  await followHelpers(tx, { sessionId, moves: [{ userId, roomId }] }, services);
}
