import { useMemo, useState } from 'react';

import { useIsLinked, useClassroom } from '@/stores/classroom';
import { handsQueue, viewedRoomId } from '#rules/classroom.js';
import { arrangeStage } from '#rules/stage.js';

/** The room that this person is viewing, laid out on a stage of `size`. */
export function useStage(size) {
  const people = useClassroom((state) => state.people);
  const roomId = useClassroom(({ me }) => me && viewedRoomId(me));
  const viewerId = useClassroom(({ me }) => me?.userId);
  const podiumUserId = useClassroom(({ session }) => session?.podiumUserId);
  const linked = useIsLinked();
  const [turned, setTurned] = useState({ roomId, page: 0 });
  const [enlarged, setEnlarged] = useState(false);
  const page = turned.roomId === roomId ? turned.page : 0;

  const stage = useMemo(() => {
    const present = Object.values(people).filter((person) => (person.roomId ?? null) === roomId);
    const room = {
      people: present,
      podiumUserId,
      viewerId,
      linked,
      enlarged,
      inBreakout: roomId !== null,
    };
    return {
      ...arrangeStage(room, size, page),
      handPlaces: new Map(handsQueue(present).map(({ person, place }) => [person.userId, place])),
      turnTo: (next) => setTurned({ roomId, page: next }),
      enlarged,
      setEnlarged,
    };
  }, [people, roomId, viewerId, podiumUserId, linked, enlarged, size, page]);

  if (enlarged && stage.podium?.shows !== 'screen') setEnlarged(false);
  return stage;
}
