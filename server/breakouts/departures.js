/**
 * Ends these people's view of the chat in each open room that they have left, and restores it in the
 * one that they are in.
 */
export const noteDepartures = (tx, { sessionId, userIds }) =>
  tx.rows(
    `update room_visits visit set chat_before = case
       when visit.room_id is distinct from seats.room_id
       then coalesce(visit.chat_before, (select coalesce(max(id), 0) + 1 from chat_messages)) end
     from seats, breakout_rooms room
     where seats.session_id = $1 and seats.user_id = any($2) and visit.user_id = seats.user_id
       and room.id = visit.room_id and room.session_id = $1 and room.state <> 'closed'
       and (visit.room_id is distinct from seats.room_id) = (visit.chat_before is null)`,
    [sessionId, userIds],
  );
