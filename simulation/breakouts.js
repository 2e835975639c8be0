import { BREAKOUT_EVENTS } from '#rules/breakouts.js';

const idsOf = (people) => people.map((person) => person.id);

/**
 * Opens "Room 1", "Room 2" and so on, one for each list of people, and returns their
 * `{ id, name }`s. Anyone left out stays in the main room, unless `plan` has another `method`.
 */
export async function openRooms(staff, groups, plan = {}) {
  const { rooms } = await staff.send(BREAKOUT_EVENTS.open, {
    method: 'manual',
    rooms: groups.map((people, index) => ({ name: `Room ${index + 1}`, memberIds: idsOf(people) })),
    ...plan,
  });
  return rooms;
}

/** Moves people to a room, or to the main room for null. */
export const moveToRoom = (staff, people, room) =>
  staff.send(BREAKOUT_EVENTS.move, { userIds: idsOf(people), roomId: room?.id ?? null });
