import { randomUUID } from 'node:crypto';

import { holdPodiumAfterDrop } from './podium.js';
import { announceSeats, userIdsOf } from './seats.js';

// Leases run on the database's clock, the one that all servers share.
const LEASE = `interval '20 seconds'`;

/** Gives the id of a new connection for each `{ userId, at }`. */
export async function openConnections(tx, sessionId, arrivals) {
  const connectionIds = arrivals.map(() => randomUUID());
  await tx.rows(
    `with opened as (
       insert into connections (id, user_id, heard_at, session_id, lease_until)
       select *, $1, now() + ${LEASE} from unnest($2::uuid[], $3::uuid[], $4::timestamptz[])
       returning id, user_id, heard_at)
     insert into presence_events (session_id, user_id, kind, connection_id, at)
     select $1, user_id, 'join', id, heard_at from opened`,
    [sessionId, connectionIds, userIdsOf(arrivals), arrivals.map(({ at }) => at)],
  );
  return connectionIds;
}

/** Records these connections as left at `at`, or for null as cut off at their last heartbeat. */
export async function closeConnections(tx, services, connectionIds, at) {
  const closed = await tx.rows(
    `with closed as (delete from connections where id = any($1) returning *),
     noted as (
       insert into presence_events (session_id, user_id, kind, connection_id, at, outage_until)
       select session_id, user_id, 'leave', id, coalesce($2, heard_at),
         case when $2 is null and heard_at < $3 then $3 end
       from closed),
     unshared as (
       update seats set screen_on = false, looking_in_room_id = null from closed
       where seats.session_id = closed.session_id and seats.user_id = closed.user_id
         and (screen_on or looking_in_room_id is not null)
         and not exists (select from connections where session_id = seats.session_id
                         and user_id = seats.user_id and id <> all($1)))
     select session_id, user_id, coalesce($2, heard_at) as at, podium_user_id = user_id as on_podium
     from closed join sessions on sessions.id = session_id`,
    [connectionIds, at, services.startedAt],
  );
  for (const left of closed) {
    if (left.onPodium) await holdPodiumAfterDrop(tx, left.sessionId, left.at);
  }
  for (const sessionId of new Set(closed.map((left) => left.sessionId))) {
    const leavers = closed.filter((left) => left.sessionId === sessionId);
    announceSeats(tx, services, sessionId, userIdsOf(leavers));
  }
}

/** Closes, as of now, one person's connections to a session, or everyone's. */
export async function disconnectPeople(tx, services, sessionId, userId = null) {
  const open = await tx.rows(
    'select id from connections where session_id = $1 and ($2::uuid is null or user_id = $2)',
    [sessionId, userId],
  );
  const connectionIds = open.map((connection) => connection.id);
  await closeConnections(tx, services, connectionIds, services.clock.now());
}

/** Renews this server's `{ connectionId, heardAt }`s, and returns the ids that are still open. */
export async function renewConnections(db, connections) {
  const renewed = await db.rows(
    `update connections set heard_at = beat.at, lease_until = now() + ${LEASE}
     from unnest($1::uuid[], $2::timestamptz[]) as beat (id, at)
     where connections.id = beat.id returning connections.id`,
    [connections.map((each) => each.connectionId), connections.map((each) => each.heardAt)],
  );
  return new Set(renewed.map((connection) => connection.id));
}

/** A server that is stopping leaves a connection to the sweep, which notes how long it was gone. */
export const giveUpConnection = (db, connectionId, at) =>
  db.row('update connections set heard_at = $2, lease_until = now() where id = $1', [
    connectionId,
    at,
  ]);

/** Closes what dead servers left open. After a database restart the living get time to renew. */
export async function sweepConnections(services) {
  const lapsed = await services.db.rows(
    `select id from connections
     where lease_until < now() and pg_postmaster_start_time() < now() - ${LEASE}`,
  );
  if (lapsed.length === 0) return;
  const connectionIds = lapsed.map((connection) => connection.id);
  await services.db.transaction((tx) => closeConnections(tx, services, connectionIds, null));
}
