import { useState } from 'react';

import { useAttention } from '@/hooks/useAttention';
import { useSteadyList } from '@/hooks/useSteadyList';
import { useBreakouts, useOpenRooms } from '@/stores/breakouts';

const folded = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();

function findRooms(text) {
  const matches = ({ name }) => folded(name).includes(folded(text));
  return Object.values(useBreakouts.getState().rooms)
    .filter((room) => matches(room) || room.members.some(matches))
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
    searchFor: (text) => setFilter({ search: text, foundIds: findRooms(text) }),
    showFlaggedOnly(on) {
      tidy();
      setFilter({ flaggedOnly: on });
    },
  };
}
