/** A room index for each user id, at random and evenly. */
export const dealEvenly = (userIds, roomCount, random = Math.random) =>
  Object.fromEntries(
    userIds
      .map((userId) => ({ userId, draw: random() }))
      .sort((a, b) => a.draw - b.draw)
      .map(({ userId }, turn) => [userId, turn % roomCount]),
  );

/** The index of the room for each of `count` people who take, in turn, the smallest of `sizes`. */
export function smallestRooms(sizes, count) {
  const grown = [...sizes];
  return Array.from({ length: count }, () => {
    const index = grown.indexOf(Math.min(...grown));
    grown[index] += 1;
    return index;
  });
}

/**
 * Finds rooms for `arrivals` and returns their `{ userId, roomId }`s. `rooms` are
 * `{ id, groupIds }`; `seated` and `arrivals` are students, as `{ userId, roomId, connected }`.
 * Someone in a group joins it. The rest take the smallest room, unless rooms were made by hand.
 */
export function placeArrivals({ rooms, method, seated, arrivals }) {
  const groupOf = new Map(rooms.flatMap((room) => room.groupIds.map((id) => [id, room.id])));
  const placed = arrivals
    .filter((person) => groupOf.has(person.userId))
    .map((person) => ({ ...person, roomId: groupOf.get(person.userId) }));
  const rest = method === 'manual' ? [] : arrivals.filter(({ userId }) => !groupOf.has(userId));

  // Those online are evened out among themselves, so nobody gets a room of absentees.
  for (const online of [true, false]) {
    const sizes = new Map(rooms.map((room) => [room.id, 0]));
    for (const { roomId, connected } of [...seated, ...placed]) {
      if (connected || !online) sizes.set(roomId, sizes.get(roomId) + 1);
    }
    const people = rest.filter((person) => person.connected === online);
    smallestRooms([...sizes.values()], people.length).forEach((index, turn) =>
      placed.push({ ...people[turn], roomId: rooms[index].id }),
    );
  }
  return placed.map(({ userId, roomId }) => ({ userId, roomId }));
}
