import { addMilliseconds, addMinutes, max } from 'date-fns';

import {
  BREAKOUT_EVENTS,
  CLOSING_COUNTDOWN_MS,
  TIMER_MAX_MINUTES,
  timerMinutes,
} from '#rules/breakouts.js';

import { staffEvent } from '../classroom/lobby.js';
import { announceSeats, lockSession, movePeople, userIdsOf } from '../classroom/seats.js';
import { clearDeadline, setDeadline } from '../core/deadlines.js';
import { conflict } from '../core/errors.js';
import { announceRooms, lockRound, requireRound } from './rooms.js';

const ROUND_DUE = 'breakouts:due';

/** Stores a round's timer and countdown, either of which may be null. A countdown comes first. */
export async function scheduleRound(tx, services, round, { timerEndsAt, closesAt }) {
  await tx.row(
    `with rooms as (update breakout_rooms set state = $4 where round_id = $1 and state <> $4)
     update breakout_rounds set timer_ends_at = $2, closes_at = $3 where id = $1`,
    [round.id, timerEndsAt, closesAt, closesAt ? 'closing' : 'open'],
  );
  const dueAt = closesAt ?? timerEndsAt;
  if (dueAt) await setDeadline(tx, ROUND_DUE, round.sessionId, dueAt);
  else await clearDeadline(tx, ROUND_DUE, round.sessionId);
  announceRooms(tx, services, round.sessionId);
}

/** Asking again leaves a running countdown as it is. */
async function startCountdown(tx, services, round) {
  const closesAt = round.closesAt ?? addMilliseconds(services.clock.now(), CLOSING_COUNTDOWN_MS);
  await scheduleRound(tx, services, round, { timerEndsAt: round.timerEndsAt, closesAt });
  return { roundId: round.id, deadline: closesAt };
}

/** Closes the rooms, if any are open, and brings everyone back, connected or not. */
export async function closeRooms(tx, { sessionId }, services) {
  const round = await lockRound(tx, sessionId);
  if (!round) return;
  // Whoever was absent keeps their place in the group, for the next time that it is used.
  await tx.row(
    `with round as (update breakout_rounds set closed_at = $3 where id = $2),
     inside as (select user_id, room_id from seats where session_id = $1 and status = 'admitted'),
     places as materialized (
       select user_id, room_id from inside
       union all
       select user_id, id from breakout_rooms, unnest(group_ids) as user_id
       where round_id = $2 and user_id not in (select user_id from inside))
     update breakout_rooms
     set state = 'closed', help_asked_at = null, help_asked_by = null, help_taken_by = null,
       group_ids = array(select user_id from places where room_id = breakout_rooms.id)
     where round_id = $2`,
    [sessionId, round.id, services.clock.now()],
  );
  await clearDeadline(tx, ROUND_DUE, sessionId);
  const watchers = await tx.rows(
    `update seats set looking_in_room_id = null
     where session_id = $1 and looking_in_room_id is not null returning user_id`,
    [sessionId],
  );
  announceSeats(tx, services, sessionId, userIdsOf(watchers));
  announceRooms(tx, services, sessionId);
  const moves = await tx.rows(
    'select user_id, null as room_id from seats where session_id = $1 and room_id is not null',
    [sessionId],
  );
  await movePeople(tx, services, sessionId, moves);
}

async function advanceRound(tx, { id: sessionId }, services) {
  const round = await requireRound(tx, sessionId);
  if (round.closesAt) await closeRooms(tx, { sessionId }, services);
  else await startCountdown(tx, services, round);
}

export const closingDeadlines = { [ROUND_DUE]: { lock: lockSession, fire: advanceRound } };

const roundEvent = (name, fields, work) =>
  staffEvent(name, fields, async (tx, services, session, input) =>
    work(tx, services, await requireRound(tx, session.id), input),
  );

export const closingEvents = [
  roundEvent(BREAKOUT_EVENTS.close, {}, startCountdown),

  // A timer that still has time on it carries on.
  roundEvent(BREAKOUT_EVENTS.keepOpen, {}, (tx, services, round) =>
    scheduleRound(tx, services, round, {
      timerEndsAt: round.timerEndsAt > services.clock.now() ? round.timerEndsAt : null,
      closesAt: null,
    }),
  ),

  // Also starts a timer where there was none, and calls off a countdown.
  roundEvent(
    BREAKOUT_EVENTS.addTime,
    { minutes: timerMinutes().required() },
    (tx, services, round, { minutes }) => {
      const now = services.clock.now();
      const timerEndsAt = addMinutes(max([round.timerEndsAt ?? now, now]), minutes);
      if (timerEndsAt > addMinutes(now, TIMER_MAX_MINUTES)) {
        throw conflict(`The timer can hold at most ${TIMER_MAX_MINUTES} minutes.`);
      }
      return scheduleRound(tx, services, round, { timerEndsAt, closesAt: null });
    },
  ),

  roundEvent(BREAKOUT_EVENTS.stopTimer, {}, (tx, services, round) =>
    scheduleRound(tx, services, round, { timerEndsAt: null, closesAt: round.closesAt }),
  ),
];
