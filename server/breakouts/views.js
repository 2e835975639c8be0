import { isStaff } from '#rules/permissions.js';

const CHAT_LINE_LENGTH = 120;

/** The round under way, or null, with its rooms and their latest chat messages by room id. */
export async function readRound(db, sessionId) {
  const everyRound = await db.rows(
    `select room.id, room.name, position, round_id, method, opened_at, timer_ends_at, closes_at,
       help_asked_at, asker.display_name as asker, help_taken_by, taker.display_name as taker,
       (select json_build_object('id', chat.id, 'name', display_name, 'body', body)
        from chat_messages chat join users on users.id = user_id
        where coalesce(chat.room_id, chat.session_id) = room.id
        order by chat.id desc limit 1) as chat_line
     from breakout_rounds round
     left join breakout_rooms room on round_id = round.id and closed_at is null
     left join users asker on asker.id = help_asked_by
     left join users taker on taker.id = help_taken_by
     where round.session_id = $1 order by position`,
    [sessionId],
  );
  const rows = everyRound.filter((row) => row.id);
  return {
    hasHadRooms: everyRound.length > 0,
    round: rows.length > 0 ? roundView(rows[0]) : null,
    rooms: new Map(rows.map((row) => [row.id, roomView(row)])),
    chatLines: new Map(rows.map((row) => [row.id, row.chatLine])),
  };
}

const roundView = ({ roundId, method, openedAt, timerEndsAt, closesAt }) => ({
  id: roundId,
  method,
  openedAt,
  timerEndsAt,
  closesAt,
});

const roomView = ({ id, name, position, helpAskedAt, asker, helpTakenBy, taker }) => ({
  id,
  name,
  position,
  help: helpAskedAt && {
    askedAt: helpAskedAt,
    askedBy: asker,
    takenBy: helpTakenBy && { userId: helpTakenBy, name: taker },
  },
});

export const chatLineView = ({ id, name, body }) => ({
  id,
  name,
  body: [...body.replace(/\s+/g, ' ')].slice(0, CHAT_LINE_LENGTH).join(''),
});

const memberView = (seat) => ({
  userId: seat.userId,
  name: seat.displayName,
  staff: isStaff(seat.role) || undefined,
  guest: !seat.verified || undefined,
  offline: !seat.connected || undefined,
});

export const watchedRoomId = (seat) =>
  seat?.status === 'admitted' && isStaff(seat.role) ? seat.lookingInRoomId : null;

const peopleWhere = ({ classroom }, matches) =>
  [...classroom.seats.values()].filter(matches).map(memberView);

const membersOf = (live, roomId) =>
  peopleWhere(live, (seat) => seat.roomId === roomId && seat.status === 'admitted');

function roomForMembers(live, roomId) {
  const room = live.rooms.get(roomId);
  const helper = live.classroom.seats.get(room.help?.takenBy?.userId);
  const isBeingHelped = live.classroom.isPresent(helper) && isStaff(helper.role);
  return {
    ...room,
    // A request whose helper has dropped is waiting again.
    help: room.help && !isBeingHelped ? { ...room.help, takenBy: null } : room.help,
    watchers: peopleWhere(live, (seat) => watchedRoomId(seat) === roomId),
  };
}

/** What the students in one room, or in the main room, are told. */
export const memberUpdate = (live, roomId) => ({
  round: live.round,
  rooms: live.rooms.has(roomId) ? [roomForMembers(live, roomId)] : [],
});

/** What staff are told of these rooms, or of all. `inMainRoom` lists who is in none. */
export const staffUpdate = (live, roomIds = [null, ...live.rooms.keys()]) => ({
  round: live.round,
  rooms: roomIds
    .filter((roomId) => live.rooms.has(roomId))
    .map((roomId) => ({
      ...roomForMembers(live, roomId),
      members: membersOf(live, roomId),
      chatLine: live.chatLines.get(roomId) ?? null,
    })),
  ...(live.round && roomIds.includes(null) && { inMainRoom: membersOf(live, null) }),
});
