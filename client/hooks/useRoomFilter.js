import { useState } from 'react';

import { useAttention } from '@/hooks/useAttention';
import { useSteadyList } from '@/hooks/useSteadyList';
import { useBreakouts, useOpenRooms } from '@/stores/breakouts';
import { searchFor } from '@/utils/people';

function findRooms(text) {
  const matches = searchFor(text);
  return Object.values(useBreakouts.getState().rooms)
    .filter((room) => [room, ...room.members].some(({ name }) => matches(name)))
    .map((room) => room.id);
}

/** Which cards the monitor shows. Only this person's own taps and typing take one away. */
export function useRoomFilter() {
  const rooms = useOpenRooms();
  const concerns = useAttention();
  const [flaggedIds, tidy] = useSteadyList([...concerns.keys()]);
  const [{ flaggedOnly = false, search = '', foundIds }, setFilter] = useState({});

  return {
    concerns,
    flaggedOnly,
    search,
    roomIds: flaggedOnly ? flaggedIds : (foundIds ?? rooms.map((room) => room.id)),
    settledCount: flaggedOnly ? flaggedIds.length - concerns.size : 0,
    hideSettled: tidy,
    typeSearch: (text) => setFilter({ search: text, foundIds: findRooms(text) }),
    showFlaggedOnly(on) {
      tidy();
      setFilter({ flaggedOnly: on });
    },
  };
}
