import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { checkClockAgainst } from '@/services/clockCheck';
import { closePanel, useClassroom } from '@/stores/classroom';
import { discardPlan } from '@/stores/roomPlan';
import { helpQueue } from '#rules/attention.js';
import { BREAKOUT_EVENTS } from '#rules/breakouts.js';

const NO_ROUND = {
  /** `{ id, method, openedAt, timerEndsAt, closesAt }` while rooms are open. */
  round: null,
  /** By id. Staff have every room, with its `members`; others have those that they were put in. */
  rooms: {},
  /** The same rooms in order, as `{ id, name }`. */
  openRooms: [],
  /** For staff: those in no breakout room. */
  inMainRoom: [],
  /** The rooms ticked on the monitor. */
  selectedIds: [],
  /** What the monitor shows, kept while it is closed. See useMonitorView. */
  view: null,
};
const EMPTY = { ...NO_ROUND, hasHadRooms: false };

export const useBreakouts = create(() => EMPTY);

/** Rooms that an update does not name keep their identity, so their cards are not redrawn. */
function withUpdate(state, { round, rooms: changed, inMainRoom, hasHadRooms }) {
  const known = round?.id === state.round?.id ? state : NO_ROUND;
  const rooms = { ...known.rooms, ...Object.fromEntries(changed.map((room) => [room.id, room])) };
  return {
    ...known,
    round: JSON.stringify(round) === JSON.stringify(known.round) ? known.round : round,
    rooms,
    openRooms: changed.every((room) => known.rooms[room.id])
      ? known.openRooms
      : Object.values(rooms)
          .sort((a, b) => a.position - b.position)
          .map(({ id, name }) => ({ id, name })),
    inMainRoom: inMainRoom ?? known.inMainRoom,
    hasHadRooms: Boolean(round || hasHadRooms || state.hasHadRooms),
  };
}

const set = useBreakouts.setState;

const ROUND_PANELS = ['breakouts', 'help'];

useBreakouts.subscribe(({ round }, before) => {
  // Whoever opened the rooms, the plan on this device is spent.
  if (round && !before.round) discardPlan();
  // The class is back, and "Open rooms" must not appear under a finger that was going for Send.
  const isWatching = ROUND_PANELS.includes(useClassroom.getState().panel?.key);
  if (!round && before.round && isWatching) closePanel();
});

export const breakoutsSlice = {
  load: ({ breakouts }) => set((state) => (breakouts ? withUpdate(state, breakouts) : EMPTY)),
  events: {
    [BREAKOUT_EVENTS.update](update) {
      set((state) => withUpdate(state, update));
      checkClockAgainst(update.sentAt);
    },
    [BREAKOUT_EVENTS.close]: ({ roundId, deadline }) =>
      set(({ round }) =>
        round?.id === roundId ? { round: { ...round, closesAt: deadline } } : {},
      ),
  },
  reset() {
    set(EMPTY);
    discardPlan();
  },
};

export const useOpenRooms = () => useBreakouts((state) => state.openRooms);
export const useRound = () => useBreakouts((state) => state.round);
export const useRoom = (roomId) => useBreakouts((state) => state.rooms[roomId]);

export const useHelpQueue = () =>
  useBreakouts(useShallow(({ rooms }) => helpQueue(Object.values(rooms))));

export const useUnassigned = () =>
  useBreakouts(useShallow(({ inMainRoom }) => inMainRoom.filter((person) => !person.staff)));

/** How many connected students are in no room. */
export const useRoomlessCount = () =>
  useBreakouts(
    ({ inMainRoom }) => inMainRoom.filter(({ staff, offline }) => !staff && !offline).length,
  );

export const setMonitorView = (view) => set({ view });

export const useIsRoomSelected = (roomId) =>
  useBreakouts((state) => state.selectedIds.includes(roomId));

export const selectRooms = (selectedIds) => set({ selectedIds });

export const setRoomSelected = (roomId, selected) =>
  set(({ selectedIds }) => ({
    selectedIds: selected ? [...selectedIds, roomId] : selectedIds.filter((id) => id !== roomId),
  }));
