import { useShallow } from 'zustand/react/shallow';

import { useClassActivities, withProgress } from '@/stores/activities';
import { shareDone } from '#rules/progress.js';

/** What a room is behind with, else its newest open activity, else the last that was sent to it. */
function workOf(activities, roomId) {
  const countsIn = ({ rooms }) => rooms.find((room) => room.roomId === roomId);
  const given = activities.filter(countsIn);
  const activity =
    given.find(({ behind }) => behind.includes(roomId)) ??
    given.find(({ state }) => state === 'launched') ??
    given.find(({ roomIds }) => roomIds?.includes(roomId));
  if (!activity) return null;
  const counts = countsIn(activity);
  const share = shareDone(counts, activity.questionCount);
  return { ...counts, share, title: activity.title, open: activity.state === 'launched' };
}

const useFromProgress = (select) =>
  useClassActivities(useShallow((state) => select(withProgress(state))));

/**
 * A room's `{ title, open, share, assigned, working, submitted }`, or null. Other rooms' progress
 * leaves it alone.
 */
export const useRoomWork = (roomId) => useFromProgress((activities) => workOf(activities, roomId));

export const useRoomsBehind = () =>
  useFromProgress((activities) => activities.flatMap(({ behind }) => behind));

/** The ids of the rooms in which someone is part way through an open activity. */
export const useRoomsAnswering = () =>
  useFromProgress((activities) =>
    activities
      .flatMap(({ state, rooms }) => (state === 'launched' ? rooms : []))
      .flatMap(({ roomId, working }) => (working > 0 ? [roomId] : [])),
  );
