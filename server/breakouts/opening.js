import { addMinutes } from 'date-fns';

import { BREAKOUT_EVENTS, planFields, roomCapacity, tooFewLinks } from '#rules/breakouts.js';
import { placeArrivals } from '#rules/roomAssignment.js';

import { staffEvent } from '../classroom/lobby.js';
import { lockLiveSession, movePeople } from '../classroom/seats.js';
import { conflict } from '../core/errors.js';
import { scheduleRound } from './closing.js';
import { lockRound } from './rooms.js';

/** Sends these people, or everyone, from the main room to their rooms. Returns the rooms. */
async function fillRooms(tx, services, round, userIds) {
  const rooms = await tx.rows(
    'select id, name, group_ids from breakout_rooms where round_id = $1 order by position',
    [round.id],
  );
  // Staff choose where to go, unless the plan names them.
  const people = await tx.rows(
    `select user_id, room_id,
       user_id in (select user_id from connections where session_id = $1) as connected
     from seats
     where session_id = $1 and status = 'admitted' and user_id not in (
       select user_id from memberships join sessions using (course_id)
       where sessions.id = $1 and role <> 'student' and not exists (
         select from breakout_rooms where round_id = $2 and user_id = any(group_ids)))
     order by random()`,
    [round.sessionId, round.id],
  );
  const wanted = userIds && new Set(userIds);
  const moves = placeArrivals({
    rooms,
    method: round.method,
    seated: people.filter((person) => person.roomId),
    arrivals: people.filter(({ userId, roomId }) => !roomId && (!wanted || wanted.has(userId))),
  });
  await movePeople(tx, services, round.sessionId, moves);
  return rooms.map(({ id, name }) => ({ id, name }));
}

async function openRooms(tx, services, { id: sessionId }, plan) {
  const session = await lockLiveSession(tx, sessionId);
  if (await lockRound(tx, sessionId)) throw conflict('Breakout rooms are already open.');
  const capacity = roomCapacity(session.meetingLinks);
  if (plan.rooms.length > capacity) throw conflict(tooFewLinks(capacity));

  const round = await tx.row(
    `with round as (
       insert into breakout_rounds (session_id, method, opened_at) values ($1, $2, $3) returning *),
     rooms as (
       insert into breakout_rooms (session_id, round_id, name, position, group_ids)
       select $1, round.id, room ->> 'name', number - 1,
         array(select jsonb_array_elements_text(room -> 'memberIds')::uuid)
       from round, jsonb_array_elements($4) with ordinality as plan (room, number))
     select * from round`,
    [sessionId, plan.method, services.clock.now(), JSON.stringify(plan.rooms)],
  );
  const rooms = await fillRooms(tx, services, round);
  // This announces the rooms after the seats, so that they are never seen empty.
  await scheduleRound(tx, services, round, {
    timerEndsAt: plan.timerMin && addMinutes(round.openedAt, plan.timerMin),
    closesAt: null,
  });
  return { rooms };
}

/** The round's lock makes arrivals take turns, so that each sees the true smallest room. */
export async function placeLateArrivals(tx, { sessionId, userIds }, services) {
  const round = await lockRound(tx, sessionId);
  if (round) await fillRooms(tx, services, round, userIds);
}

export const openEvent = staffEvent(BREAKOUT_EVENTS.open, planFields, openRooms);
