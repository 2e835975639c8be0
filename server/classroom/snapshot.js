import { isInClass } from '#rules/classroom.js';
import { aboutSession } from '#rules/fields.js';
import { isStaff } from '#rules/permissions.js';

import { route } from '../core/operations.js';
import { isInLobby, lobbyView, ownView, sessionView } from './views.js';

async function takeSnapshot(actor, classroom, services) {
  const seat = classroom.seats.get(actor.userId);
  const outside = {
    session: sessionView(classroom.session, services.settings),
    me: seat ? ownView(seat) : null,
    role: actor.role,
    ...(isStaff(actor.role) && {
      lobby: [...classroom.seats.values()].filter(isInLobby).map(lobbyView),
    }),
  };
  if (!isInClass(classroom.session, seat)) return outside;
  const parts = await Promise.all(
    services.features.map((feature) => feature.snapshot?.({ actor, classroom, seat }, services)),
  );
  return Object.assign(outside, ...parts);
}

/** All that a device needs to draw the class, so that one request catches it up after a drop. */
export const snapshotRoute = route('GET /sessions/:sessionId/classroom', {
  capability: 'knock',
  schema: aboutSession(),
  async handler({ actor }, services) {
    const { classroom, release } = await services.classrooms.hold(actor.sessionId);
    return takeSnapshot(actor, classroom, services).finally(release);
  },
});
