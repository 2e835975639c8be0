import { SECOND } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';

import { repeat } from '../core/repeat.js';
import { createBroadcaster } from './broadcast.js';
import { chatEvents, chatFor, chatRoutes, readChat, relayChat } from './chat.js';
import { handEvents } from './hands.js';
import { followMembership, passGuestSeats } from './identity.js';
import { lifecycleDeadlines, lifecycleRoutes } from './lifecycle.js';
import { lobbyEvents } from './lobby.js';
import { mediaStateEvents } from './mediaState.js';
import { createMirrors } from './mirror.js';
import { podiumDeadlines, podiumEvents } from './podium.js';
import { heartbeat, presenceEvents, watchSocket } from './presence.js';
import { snapshotRoute } from './snapshot.js';
import { personView } from './views.js';

const HEARTBEAT_MS = 5 * SECOND;

export default {
  routes: [snapshotRoute, ...lifecycleRoutes, ...chatRoutes],
  events: [
    presenceEvents,
    lobbyEvents,
    podiumEvents,
    handEvents,
    mediaStateEvents,
    chatEvents,
  ].flat(),
  deadlines: { ...lifecycleDeadlines, ...podiumDeadlines },
  hooks: { 'member:changed': followMembership, 'account:verified': passGuestSeats },

  snapshot: async ({ classroom, seat }, { db }) => ({
    people: classroom.present(isStaff(seat.role) ? undefined : seat.roomId).map(personView),
    chat: chatFor(seat, await readChat(db, classroom.id, seat.roomId)),
  }),

  start(services) {
    services.classrooms = createMirrors(services);
    services.classrooms.onChange(createBroadcaster(services));
    const leaving = new Set();
    services.io.on('connection', (socket) => watchSocket(socket, services, leaving));
    relayChat(services);
    const stopBeating = repeat(HEARTBEAT_MS, services.log, () => heartbeat(services));
    return () => Promise.all([stopBeating(), ...leaving]);
  },
};
