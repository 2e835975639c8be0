import { create } from 'zustand';

import { SECOND } from '#rules/limits.js';
import { VIDEO_EVENTS } from '#rules/media.js';

// The server repeats itself while someone speaks, so silence from it means that they stopped.
const SPEAKING_LAPSES_MS = 5 * SECOND;
const NOBODY = {};
const EMPTY = {
  /** By user id. */
  speaking: {},
  /** For staff, by room id or 'main', then by user id: `{ talkMs, lastSpokeAt, speaking }`. */
  byRoom: {},
};

export const useTalk = create(() => EMPTY);

const lapses = new Map();

function apply(entries) {
  const speaking = { ...useTalk.getState().speaking };
  const byRoom = { ...useTalk.getState().byRoom };
  for (const entry of entries) {
    const { userId, roomId, ...talk } = entry;
    const room = roomId ?? 'main';
    speaking[userId] = talk.speaking;
    if ('talkMs' in talk) byRoom[room] = { ...byRoom[room], [userId]: talk };

    const key = `${room} ${userId}`;
    const lapse = () => apply([{ ...entry, speaking: false }]);
    clearTimeout(lapses.get(key));
    if (talk.speaking) lapses.set(key, setTimeout(lapse, SPEAKING_LAPSES_MS));
  }
  useTalk.setState({ speaking, byRoom });
}

function reset() {
  lapses.forEach((timer) => clearTimeout(timer));
  lapses.clear();
  useTalk.setState(EMPTY);
}

export const talkSlice = {
  load({ talk = [] }) {
    reset();
    apply(talk);
  },
  events: { [VIDEO_EVENTS.talk]: apply },
  reset,
};

export const useIsSpeaking = (userId) => useTalk((state) => Boolean(state.speaking[userId]));

export const useRoomTalk = (roomId) => useTalk((state) => state.byRoom[roomId ?? 'main'] ?? NOBODY);
