import { CLASS_EVENTS } from '#rules/classroom.js';

import { channels } from '../core/channels.js';
import { isInLobby, lobbyView, personView } from './views.js';

// Each batch goes to everyone in a room, so larger classes gather changes for longer.
const batchDelayMs = (classroom) => Math.min(30 + classroom.seats.size / 4, 400);

/** `{ people, gone }` for these people: a view of those who belong in a list, the ids of the rest. */
function listChanges(classroom, userIds, belongs, view) {
  const changes = { people: [], gone: [] };
  for (const userId of userIds) {
    const seat = classroom.seats.get(userId);
    if (belongs(seat)) changes.people.push(view(seat));
    else changes.gone.push(userId);
  }
  return changes;
}

/** Sends changes to people in batches: a room hears of its own, staff of everyone and the lobby. */
export function createPresenceFeed(io) {
  const batches = new WeakMap();

  function flush(classroom) {
    const batch = batches.get(classroom);
    if (!batch) return;
    batches.delete(classroom);
    clearTimeout(batch.timer);

    const staff = channels.staff(classroom.id);
    const send = (audience, name, userIds, belongs, view) => {
      if (userIds.size > 0) audience.emit(name, listChanges(classroom, userIds, belongs, view));
    };
    const isPresent = (seat) => classroom.isPresent(seat);

    send(io.local.to(staff), CLASS_EVENTS.lobbyChanged, batch.lobby, isInLobby, lobbyView);
    send(io.local.to(staff), CLASS_EVENTS.presenceChanged, batch.inside, isPresent, personView);
    for (const [roomId, userIds] of batch.rooms) {
      const room = io.local.to(channels.room(classroom.id, roomId)).except(staff);
      const isHere = (seat) => isPresent(seat) && seat.roomId === roomId;
      send(room, CLASS_EVENTS.presenceChanged, userIds, isHere, personView);
    }
  }

  function add(classroom, changes) {
    if (!batches.has(classroom)) {
      const timer = setTimeout(() => flush(classroom), batchDelayMs(classroom));
      batches.set(classroom, { timer, lobby: new Set(), inside: new Set(), rooms: new Map() });
    }
    const { lobby, inside, rooms } = batches.get(classroom);
    for (const seat of changes.flatMap((change) => [change.before, change.after])) {
      if (seat?.status === 'admitted') {
        inside.add(seat.userId);
        rooms.set(seat.roomId, (rooms.get(seat.roomId) ?? new Set()).add(seat.userId));
      } else if (seat) {
        lobby.add(seat.userId);
      }
    }
  }

  return { add, flush };
}
