import { create } from 'zustand';

import { BREAKOUT_EVENTS } from '#rules/breakouts.js';

const EMPTY = {
  /** `{ id, method, openedAt, timerEndsAt, closesAt }` while rooms are open. */
  round: null,
  /** By id. Staff have every room, with its `members`; others have those that they were put in. */
  rooms: {},
  /** The same rooms in order, as `{ id, name }`. */
  openRooms: [],
  /** For staff: those in no breakout room. */
  inMainRoom: [],
};

export const useBreakouts = create(() => EMPTY);

/** Rooms that an update does not name keep their identity, so their cards are not redrawn. */
function withUpdate(state, { round, rooms: changed, inMainRoom }) {
  const known = round?.id === state.round?.id ? state : EMPTY;
  const rooms = { ...known.rooms, ...Object.fromEntries(changed.map((room) => [room.id, room])) };
  return {
    round: JSON.stringify(round) === JSON.stringify(known.round) ? known.round : round,
    rooms,
    openRooms: changed.every((room) => known.rooms[room.id])
      ? known.openRooms
      : Object.values(rooms)
          .sort((a, b) => a.position - b.position)
          .map(({ id, name }) => ({ id, name })),
    inMainRoom: inMainRoom ?? known.inMainRoom,
  };
}

const set = useBreakouts.setState;

export const breakoutsSlice = {
  load: ({ breakouts }) => set((state) => (breakouts ? withUpdate(state, breakouts) : EMPTY)),
  events: {
    [BREAKOUT_EVENTS.update]: (update) => set((state) => withUpdate(state, update)),
    [BREAKOUT_EVENTS.close]: ({ roundId, deadline }) =>
      set(({ round }) =>
        round?.id === roundId ? { round: { ...round, closesAt: deadline } } : {},
      ),
  },
  reset: () => set(EMPTY),
};

export const useOpenRooms = () => useBreakouts((state) => state.openRooms);
export const useRound = () => useBreakouts((state) => state.round);
export const useRoom = (roomId) => useBreakouts((state) => state.rooms[roomId]);
