import { isInClass } from '#rules/classroom.js';
import { isStaff } from '#rules/permissions.js';

import { channels } from '../core/channels.js';

/** For each Classroom, this process's sockets in it, by user id. */
const attached = new WeakMap();

export const socketsOf = (classroom, userId) => [...(attached.get(classroom)?.get(userId) ?? [])];

export const attachedSockets = (classroom) =>
  [...(attached.get(classroom)?.values() ?? [])].flatMap((sockets) => [...sockets]);

function channelsFor({ id, session, seats }, userId) {
  const seat = seats.get(userId);
  if (!isInClass(session, seat)) return [channels.lobby(id)];
  return [
    channels.everyone(id),
    channels.seat(id, userId),
    channels.room(id, seat.roomId),
    ...(isStaff(seat.role) ? [channels.staff(id)] : []),
  ];
}

function leaveChannels(socket, classroom, kept = []) {
  for (const channel of [...socket.rooms]) {
    if (channel.startsWith(classroom.id) && !kept.includes(channel)) socket.leave(channel);
  }
}

/** Takes a socket out of the channels that its seat no longer gives it. */
export function leaveOldChannels(socket) {
  const { stay, userId } = socket.data;
  leaveChannels(socket, stay.classroom, channelsFor(stay.classroom, userId));
}

export const joinChannels = (socket) =>
  socket.join(channelsFor(socket.data.stay.classroom, socket.data.userId));

/** Puts a socket in a class. Its stay is `{ classroom, release, connectionId, heardAt }`. */
export function attach(socket, stay) {
  const { classroom } = stay;
  const { userId } = socket.data;
  socket.data.stay = stay;
  if (!attached.has(classroom)) attached.set(classroom, new Map());
  attached.get(classroom).set(userId, new Set([...socketsOf(classroom, userId), socket]));
  joinChannels(socket);
}

/** Takes a socket out of its class and returns its stay, if it had one. */
export function detach(socket) {
  const { stay, userId } = socket.data;
  if (!stay) return undefined;
  socket.data.stay = undefined;
  attached.get(stay.classroom).get(userId).delete(socket);
  leaveChannels(socket, stay.classroom);
  stay.release();
  return stay;
}
