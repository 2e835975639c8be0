import { CLASS_EVENTS } from '#rules/classroom.js';
import { aboutSession, flag } from '#rules/fields.js';
import { RATES } from '#rules/limits.js';

import { event } from '../core/operations.js';
import { arrive } from './arrivals.js';
import {
  closeConnections,
  giveUpConnection,
  renewConnections,
  sweepConnections,
} from './connections.js';
import { attach, attachedSockets, detach } from './devices.js';
import { skipsLobby } from './lobby.js';
import { settlePodium } from './podium.js';
import { lockSeat, lockSession } from './seats.js';

/** Whether joining would put a newcomer on the stage without a moment to check their devices. */
const walksStraightIn = ({ session, seats }, { userId, role }) =>
  session.state === 'live' && !seats.has(userId) && skipsLobby(session, role);

/** Ends this socket's stay in a class, if it has one, as a drop that it may come back from. */
async function drop(socket, services, at) {
  const stay = detach(socket);
  if (!stay) return;
  await services.db.transaction((tx) => closeConnections(tx, services, [stay.connectionId], at));
}

/** Leaving on purpose also gives up the podium, a raised hand and a place in the lobby. */
async function leave(tx, services, { classroom, connectionId }, userId) {
  const onPodium = classroom.session.podiumUserId === userId;
  await lockSession(tx, classroom.id, { shared: !onPodium });
  // Another device of theirs that is arriving is then either seen or kept waiting.
  await lockSeat(tx, classroom.id, userId);
  await closeConnections(tx, services, [connectionId], services.clock.now());
  await tx.row(
    `with gone as (
       select where not exists (select from connections where session_id = $1 and user_id = $2)),
     unlisted as (
       delete from seats using gone where session_id = $1 and user_id = $2 and status = 'waiting')
     update seats set hand_raised_at = null, called_on_at = null, mic_on = false, camera_on = false
     from gone where session_id = $1 and user_id = $2 and status = 'admitted'`,
    [classroom.id, userId],
  );
  if (onPodium) await settlePodium(tx, services, classroom.id);
}

export const presenceEvents = [
  event(CLASS_EVENTS.join, {
    capability: 'knock',
    schema: aboutSession({ pauseAtDoor: flag() }),
    rate: RATES.knock,
    async handler({ input, actor, socket }, services) {
      const { clock, classrooms } = services;
      if (socket.disconnected) return;
      await drop(socket, services, clock.now());
      const { classroom, release } = await classrooms.hold(actor.sessionId);
      if (input.pauseAtDoor && walksStraightIn(classroom, actor)) {
        release();
        return { atDoor: true };
      }
      try {
        const connectionId = await arrive(services, classroom, actor);
        attach(socket, { classroom, release, connectionId, heardAt: clock.now() });
      } catch (error) {
        release();
        throw error;
      }
    },
  }),

  event(CLASS_EVENTS.leave, {
    capability: 'knock',
    schema: aboutSession(),
    async handler({ actor, socket }, services) {
      if (socket.data.stay?.classroom.id !== actor.sessionId) return;
      const stay = detach(socket);
      await services.db.transaction((tx) => leave(tx, services, stay, actor.userId));
    },
  }),
];

async function cutOff(socket, { db }, at) {
  const stay = detach(socket);
  if (stay) await giveUpConnection(db, stay.connectionId, at);
}

/** `leaving` holds the leaves that are being stored. */
export function watchSocket(socket, services, leaving) {
  const { clock, log } = services;
  socket.conn.on('heartbeat', () => {
    if (socket.data.stay) socket.data.stay.heardAt = clock.now();
  });
  socket.on('disconnect', (reason) => {
    const at = (reason === 'ping timeout' && socket.data.stay?.heardAt) || clock.now();
    const end = reason === 'server shutting down' ? cutOff : drop;
    const stored = socket.data
      .inTurn(() => end(socket, services, at))
      .catch((error) => log.warn(`A leave is left to the sweep: ${error.message}`))
      .finally(() => leaving.delete(stored));
    leaving.add(stored);
  });
}

/** Vouches for this server's connections, and catches up on anything it was not told. */
export async function heartbeat(services) {
  const classrooms = services.classrooms.all();
  const sockets = classrooms.flatMap(attachedSockets);
  const stays = sockets.map((socket) => socket.data.stay);
  const open = await renewConnections(services.db, stays);
  await sweepConnections(services);
  for (const classroom of classrooms) await classroom.refresh();

  // A socket that was swept while this server was cut off reconnects, and so joins afresh.
  sockets.forEach((socket, index) => {
    const stay = stays[index];
    if (socket.data.stay === stay && !open.has(stay.connectionId)) socket.conn.close();
  });
}
