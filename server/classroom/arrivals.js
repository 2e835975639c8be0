import { LIMITS } from '#rules/limits.js';

import { tooFast } from '../core/errors.js';
import { gathered } from '../core/gathered.js';
import { openConnections } from './connections.js';
import { admit, skipsLobby } from './lobby.js';
import { settlePodium } from './podium.js';
import { announceSeats, lockUnendedSession, userIdsOf } from './seats.js';

async function refuseIfLobbyIsFull(tx, session, userId) {
  const { waiting } = await tx.row(
    `select count(*) as waiting from seats
     where session_id = $1 and status = 'waiting' and user_id <> $3
       and not exists (select from memberships where course_id = $2 and user_id = seats.user_id)`,
    [session.id, session.courseId, userId],
  );
  if (waiting >= LIMITS.waitingNonMembers) throw tooFast('The lobby is full. Try again later.');
}

/** Finds or makes seats for `{ userId, at }`s of one role. Gives each one's connection id. */
async function seatArrivals(tx, services, { sessionId, role }, arrivals) {
  const session = await lockUnendedSession(tx, sessionId, { shared: role !== 'instructor' });
  const seats = await tx.rows(
    `insert into seats (session_id, user_id, knocked_at)
     select $1, user_id, min(at) from unnest($2::uuid[], $3::timestamptz[])
       with ordinality as arrival (user_id, at, place)
     group by user_id order by min(place)
     on conflict (session_id, user_id) do update set knocked_at = seats.knocked_at
     returning user_id, status`,
    [sessionId, userIdsOf(arrivals), arrivals.map(({ at }) => at)],
  );
  const connectionIds = await openConnections(tx, sessionId, arrivals);

  const waiting = seats.find(({ status }) => status === 'waiting');
  if (waiting && !role) await refuseIfLobbyIsFull(tx, session, waiting.userId);
  const walkingIn = seats.filter(({ status }) => skipsLobby(session, role, status));
  if (walkingIn.length > 0) await admit(tx, services, session, userIdsOf(walkingIn));
  announceSeats(tx, services, sessionId, userIdsOf(seats));
  if (role === 'instructor' && !session.podiumUserId) await settlePodium(tx, services, sessionId);
  return connectionIds;
}

/** By Classroom. */
const studentDoors = new WeakMap();

/** Seats the actor and gives their connection's id. Students who come together share a commit. */
export async function arrive(services, classroom, { sessionId, userId, role }) {
  const arrival = { userId, at: services.clock.now() };
  const seat = (arrivals) =>
    services.db.transaction((tx) => seatArrivals(tx, services, { sessionId, role }, arrivals));
  if (role !== 'student') return (await seat([arrival]))[0];
  if (!studentDoors.has(classroom)) studentDoors.set(classroom, gathered(0, seat));
  return studentDoors.get(classroom)(arrival);
}
