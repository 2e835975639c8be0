import { SECOND } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';

import { userIdsOf } from '../classroom/seats.js';
import { repeat } from '../core/repeat.js';
import { closeRooms, closingDeadlines, closingEvents } from './closing.js';
import { noteDepartures } from './departures.js';
import { followHelpers, helpEvents } from './help.js';
import { historyRoutes } from './history.js';
import { followRole, passToAccount } from './identity.js';
import { LiveRooms } from './liveRooms.js';
import { openEvent, placeLateArrivals } from './opening.js';
import { ROOMS_CHANGED } from './rooms.js';
import { memberUpdate, staffUpdate } from './views.js';
import { visitingEvents } from './visiting.js';

const CATCH_UP_MS = 5 * SECOND;

const byClassroom = new WeakMap();

function liveRoomsOf(classroom, services) {
  if (!byClassroom.has(classroom)) byClassroom.set(classroom, new LiveRooms(classroom, services));
  return byClassroom.get(classroom);
}

export default {
  routes: historyRoutes,
  events: [openEvent, ...visitingEvents, ...helpEvents, ...closingEvents],
  deadlines: closingDeadlines,
  hooks: {
    'seat:admitted': placeLateArrivals,
    async 'seat:moved'(tx, { sessionId, moves }, services) {
      await noteDepartures(tx, { sessionId, userIds: userIdsOf(moves) });
      await followHelpers(tx, { sessionId, moves }, services);
    },
    'seat:denied': noteDepartures,
    'seat:passed': passToAccount,
    'seat:role-changed': followRole,
    'class:ended': closeRooms,
  },

  async snapshot({ classroom, seat }, services) {
    const live = liveRoomsOf(classroom, services);
    await live.settled();
    const update = isStaff(seat.role) ? staffUpdate(live) : memberUpdate(live, seat.roomId);
    return { breakouts: { ...update, hasHadRooms: live.hasHadRooms } };
  },

  start(services) {
    const { bus, classrooms, log } = services;
    function heldHere(sessionId) {
      const classroom = classrooms.get(sessionId);
      return classroom && liveRoomsOf(classroom, services);
    }

    classrooms.onChange(({ classroom, changes }) => {
      const live = liveRoomsOf(classroom, services);
      live.followSeats(changes);
      return live.settled();
    });
    bus.subscribe(ROOMS_CHANGED, ({ sessionId }) => heldHere(sessionId)?.refresh());
    bus.subscribe('chat:sent', ({ sessionId, message }) =>
      heldHere(sessionId)?.followChat(message),
    );
    // A sibling's announcement is lost while the database is down.
    return repeat(CATCH_UP_MS, log, async () => {
      for (const classroom of classrooms.all()) await liveRoomsOf(classroom, services).refresh();
    });
  },
};
