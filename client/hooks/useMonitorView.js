import { useState } from 'react';

import { useAttention } from '@/hooks/useAttention';
import { useSteadyList } from '@/hooks/useSteadyList';
import { setMonitorView, useBreakouts, useOpenRooms, useRoomlessCount } from '@/stores/breakouts';
import { searchFor } from '@/utils/people';

const OVERVIEW_FROM_ROOMS = 13;

function findRooms(text) {
  const matches = searchFor(text);
  return Object.values(useBreakouts.getState().rooms)
    .filter((room) => [room, ...room.members].some(({ name }) => matches(name)))
    .map((room) => room.id);
}

/**
 * What the monitor shows. Its `kind` is 'overview', a tile for each room, or cards: for 'all', for
 * those that need 'attention', for a 'search', or for 'one'. Only this person's own taps and typing
 * take a card away.
 */
export function useMonitorView() {
  const allIds = useOpenRooms().map((room) => room.id);
  const concerns = useAttention();
  const [flaggedIds, tidy] = useSteadyList([...concerns.keys()]);
  // Someone who is left without a room later goes below the cards, which would otherwise shift.
  const anyRoomless = useRoomlessCount() > 0;
  const [unassignedLeads, setUnassignedLeads] = useState(anyRoomless);
  const usual = allIds.length >= OVERVIEW_FROM_ROOMS ? 'overview' : 'all';
  const { kind = usual, search = '', roomIds = allIds } = useBreakouts((state) => state.view) ?? {};

  return {
    kind,
    search,
    concerns,
    attentionCount: concerns.size + Number(anyRoomless),
    unassignedLeads: unassignedLeads && !['search', 'one'].includes(kind),
    roomIds: kind === 'attention' ? flaggedIds : roomIds,
    settledCount: kind === 'attention' ? flaggedIds.length - concerns.size : 0,
    hideSettled: tidy,
    find: (text) => setMonitorView({ kind: 'search', search: text, roomIds: findRooms(text) }),
    show(wanted) {
      tidy();
      setUnassignedLeads(anyRoomless);
      setMonitorView({ kind: wanted });
    },
  };
}

export const showOneRoom = (roomId) => setMonitorView({ kind: 'one', roomIds: [roomId] });
