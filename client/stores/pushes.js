import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { sendToClass, useClassroom } from '@/stores/classroom';
import { PUSH_EVENTS, summaryOf, withReceipts } from '#rules/pushes.js';

const EMPTY = {
  /** Newest first. Staff have every push, with its `rooms`; others have those sent to them. */
  pushes: [],
  /** The ids of those that this device has yet to show. */
  unseenIds: [],
};

export const usePushes = create(() => EMPTY);

const set = usePushes.setState;

// A failure needs no handling: the server reminds a device until it has acknowledged.
const acknowledge = (pushes) =>
  sendToClass(PUSH_EVENTS.acknowledge, { pushIds: pushes.map(({ id }) => id) }).catch(() => {});

/** Staff are told of what a colleague sends to the room that they are in. */
function reachesStaff(push) {
  const { me } = useClassroom.getState();
  return push.senderId !== me?.userId && push.roomIds.includes(me?.roomId);
}

/** Keeps one copy of each push. One that is new here is unseen if it `isNews`. */
function withPushes(state, arrived, isNews) {
  const byId = new Map(state.pushes.map((push) => [push.id, push]));
  // An activity is announced by the activity tray.
  const news = arrived.filter((push) => !byId.has(push.id) && !push.activityId && isNews(push));
  for (const push of arrived) {
    byId.set(push.id, push.rooms ? withReceipts(byId.get(push.id), push) : push);
  }
  return {
    pushes: [...byId.values()].sort((a, b) => b.id - a.id),
    unseenIds: [...state.unseenIds, ...news.map((push) => push.id)],
  };
}

function receive(push) {
  set((state) => withPushes(state, [push], () => true));
  acknowledge([push]);
}

const isOwed = (push) => push.delivered === false;

export const pushesSlice = {
  load({ pushes = [] }) {
    set((state) => ({
      pushes: [...pushes].reverse(),
      unseenIds: withPushes(state, pushes, isOwed).unseenIds.filter((id) =>
        pushes.some((push) => push.id === id),
      ),
    }));
    if (pushes.some(isOwed)) acknowledge(pushes.filter(isOwed));
  },
  events: {
    [PUSH_EVENTS.push]: receive,
    [PUSH_EVENTS.reminder]: receive,
    [PUSH_EVENTS.receipts]: ({ pushes }) => set((state) => withPushes(state, pushes, reachesStaff)),
  },
  reset: () => set(EMPTY),
};

export const markPushesSeen = () => set({ unseenIds: [] });

export const markPushSeen = (pushId) =>
  set(({ unseenIds }) => ({ unseenIds: unseenIds.filter((id) => id !== pushId) }));

export const useUnseenCount = () => usePushes((state) => state.unseenIds.length);

export const useNewestUnseen = () =>
  usePushes(({ pushes, unseenIds }) => pushes.find((push) => unseenIds.includes(push.id)));

/** `{ summary, receipt }` of a room's latest push, which other rooms' receipts leave alone. */
export const useLatestPushTo = (roomId) =>
  usePushes(
    useShallow(({ pushes }) => {
      const push = pushes.find((each) => each.roomIds?.includes(roomId));
      const receipt = push?.rooms.find((room) => room.id === roomId);
      return receipt && { summary: summaryOf(push), receipt };
    }),
  );
