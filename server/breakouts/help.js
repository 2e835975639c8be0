import { BREAKOUT_EVENTS, HELP_RATE } from '#rules/breakouts.js';
import { aboutSession, id } from '#rules/fields.js';

import { staffEvent } from '../classroom/lobby.js';
import { lockLiveSession, userIdsOf } from '../classroom/seats.js';
import { conflict } from '../core/errors.js';
import { event } from '../core/operations.js';
import { announceRooms, requireRoom } from './rooms.js';
import { moveTo } from './visiting.js';

/** An event whose `work(tx, services, room, actor)` is about the room that its sender is in. */
const ownRoomEvent = (name, work, rate) =>
  event(name, {
    capability: 'participate',
    schema: aboutSession(),
    rate,
    handler: ({ actor }, services) =>
      services.db.transaction(async (tx) => {
        if (!actor.roomId) throw conflict('You are not in a breakout room.');
        await lockLiveSession(tx, actor.sessionId, { shared: true });
        await work(tx, services, await requireRoom(tx, actor.sessionId, actor.roomId), actor);
      }),
  });

/** A room has one request, so asking again keeps its place in the queue. */
async function askForHelp(tx, services, room, actor) {
  await tx.row(
    `update breakout_rooms set help_asked_at = $2, help_asked_by = $3
     where id = $1 and help_asked_at is null`,
    [room.id, services.clock.now(), actor.userId],
  );
  announceRooms(tx, services, room.sessionId);
}

async function clearRequest(tx, services, room) {
  await tx.row(
    `update breakout_rooms set help_asked_at = null, help_asked_by = null, help_taken_by = null
     where id = $1`,
    [room.id],
  );
  announceRooms(tx, services, room.sessionId);
}

/** Takes a request and joins its room, unless a colleague who is still connected got there first. */
async function takeRequest(tx, services, session, { roomId }, { userId }) {
  const room = await requireRoom(tx, session.id, roomId);
  if (!room.helpAskedAt) throw conflict(`${room.name} no longer needs help.`);
  const colleague = await tx.row(
    `select display_name from users join connections on user_id = users.id
     where session_id = $1 and users.id = $2 and users.id <> $3`,
    [session.id, room.helpTakenBy, userId],
  );
  if (colleague) throw conflict(`${colleague.displayName} is already helping ${room.name}.`);
  await moveTo(tx, services, session, { userIds: [userId], roomId });
  await tx.row('update breakout_rooms set help_taken_by = $2 where id = $1', [roomId, userId]);
  announceRooms(tx, services, session.id);
}

/** Staff take a request by entering its room. Leaving it unresolved passes it on, or puts it back. */
export async function followHelpers(tx, { sessionId, moves }, services) {
  const changed = await tx.rows(
    `update breakout_rooms room set help_taken_by = (
       select user_id from seats join memberships using (user_id)
       where session_id = $1 and room_id = room.id and role <> 'student'
         and course_id = (select course_id from sessions where id = $1)
       order by exists (select from connections
                        where session_id = $1 and user_id = seats.user_id) desc,
         user_id is not distinct from room.help_taken_by desc
       limit 1)
     where session_id = $1 and help_asked_at is not null
       and (help_taken_by = any($2) or id = any($3))
     returning id`,
    [sessionId, userIdsOf(moves), [...new Set(moves.map((move) => move.roomId))]],
  );
  if (changed.length > 0) announceRooms(tx, services, sessionId);
}

export const helpEvents = [
  ownRoomEvent(BREAKOUT_EVENTS.askHelp, askForHelp, HELP_RATE),
  ownRoomEvent(BREAKOUT_EVENTS.withdrawHelp, clearRequest),
  staffEvent(BREAKOUT_EVENTS.takeHelp, { roomId: id() }, takeRequest),
  staffEvent(BREAKOUT_EVENTS.resolveHelp, { roomId: id() }, async (tx, services, session, input) =>
    clearRequest(tx, services, await requireRoom(tx, session.id, input.roomId)),
  ),
];
