import { CLASS_EVENTS, isInClass } from '#rules/classroom.js';
import { isStaff } from '#rules/permissions.js';

import { channels } from '../core/channels.js';
import { sendChatHistory } from './chat.js';
import { attachedSockets, detach, joinChannels, leaveOldChannels, socketsOf } from './devices.js';
import { createPresenceFeed } from './presenceFeed.js';
import { ownView, personView, sessionView } from './views.js';

/** The seats that changed rooms inside the class, by the room that they entered. */
function arrivalsByRoom(session, changes) {
  const arrivals = new Map();
  for (const { before, after } of changes) {
    if (!isInClass(session, before) || !isInClass(session, after)) continue;
    if (before.roomId === after.roomId) continue;
    if (!arrivals.has(after.roomId)) arrivals.set(after.roomId, []);
    arrivals.get(after.roomId).push(after);
  }
  return arrivals;
}

/** Returns the mirror listener that keeps this process's sockets in step with their seats. */
export function createBroadcaster(services) {
  const { io, settings } = services;
  const feed = createPresenceFeed(io);

  function welcome(classroom, roomId, seats) {
    // Staff already know where everyone is.
    const newcomers = seats
      .filter((seat) => !isStaff(seat.role))
      .map((seat) => channels.seat(classroom.id, seat.userId));
    if (newcomers.length > 0) {
      const people = classroom.present(roomId).map(personView);
      io.local.to(newcomers).emit(CLASS_EVENTS.roomEntered, { roomId, people });
    }
    return sendChatHistory(services, classroom.id, roomId, seats);
  }

  return async function broadcast({ classroom, sessionBefore, sessionChanged, changes }) {
    const { id, session, seats } = classroom;
    const arrivals = arrivalsByRoom(session, changes);
    const affected =
      session.state === sessionBefore.state
        ? changes.flatMap(({ userId }) => socketsOf(classroom, userId))
        : attachedSockets(classroom);

    affected.forEach(leaveOldChannels);
    if (session.state !== 'ended') feed.add(classroom, changes);
    // Sent while movers are between rooms: they get their new room's whole list instead.
    if (arrivals.size > 0) feed.flush(classroom);
    affected.forEach(joinChannels);

    if (sessionChanged) {
      io.local
        .to([channels.everyone(id), channels.lobby(id)])
        .emit(CLASS_EVENTS.sessionChanged, sessionView(session, settings));
    }
    for (const { userId, after } of changes) {
      for (const socket of after ? socketsOf(classroom, userId) : []) {
        socket.emit(CLASS_EVENTS.seatChanged, ownView(after));
      }
    }
    for (const socket of affected) {
      const seat = seats.get(socket.data.userId);
      if (!seat || seat.removed || session.state === 'ended') detach(socket);
    }
    await Promise.all([...arrivals].map(([roomId, moved]) => welcome(classroom, roomId, moved)));
  };
}
