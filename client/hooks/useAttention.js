import { useMemo, useSyncExternalStore } from 'react';

import { useRoomsAnswering, useRoomsBehind } from '@/hooks/useRoomWork';
import { serverNow } from '@/services/serverClock';
import { useBreakouts } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { useTalk } from '@/stores/talk';
import { CONCERNS, concernsOf, helpQueue } from '#rules/attention.js';
import { SECOND } from '#rules/limits.js';

export const useIsTalkMeasured = () =>
  useClassroom((state) => state.session?.meetingKind === 'managed');

export const useHandsIn = ({ members }) =>
  useClassroom(({ people }) => members.filter(({ userId }) => people[userId]?.handRaisedAt).length);

// A room turns quiet when nothing happens, so the clock is watched too.
function subscribe(recheck) {
  const timer = setInterval(recheck, SECOND);
  const stops = [useBreakouts.subscribe(recheck), useTalk.subscribe(recheck)];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}

function findConcerns({ measured, behindIds, answeringIds }) {
  const { round, rooms } = useBreakouts.getState();
  const all = Object.values(rooms);
  const found = [...new Set([...helpQueue(all), ...all])].map((room) => {
    const talk = measured ? (useTalk.getState().byRoom[room.id] ?? {}) : null;
    const situation = {
      room,
      talk,
      behind: behindIds.includes(room.id),
      answering: answeringIds.includes(room.id),
      openedAt: round.openedAt,
    };
    return [room.id, concernsOf(situation, serverNow())[0]];
  });
  return CONCERNS.flatMap((concern) => found.filter((entry) => entry[1] === concern));
}

/**
 * A Map from room id to its chief concern, most pressing room first. It changes only when that
 * does, however often the rooms themselves change.
 */
export function useAttention() {
  const measured = useIsTalkMeasured();
  const behindIds = useRoomsBehind();
  const answeringIds = useRoomsAnswering();
  const found = useSyncExternalStore(subscribe, () =>
    JSON.stringify(findConcerns({ measured, behindIds, answeringIds })),
  );
  return useMemo(() => new Map(JSON.parse(found)), [found]);
}
