import { create } from 'zustand';

import { useClassroom } from '@/stores/classroom';
import { CLASS_EVENTS } from '#rules/classroom.js';

const UNSEEN_ROOM = { messages: [], hasOlder: false, readUpTo: null };
const EMPTY = {
  /** By room: its `messages`, oldest first, and the id of the last one read. */
  rooms: {},
  /** Own messages that the server has not confirmed: `{ clientId, roomId, body, failure }`. */
  outbox: [],
  /** Kept here so that closing the panel loses nothing. */
  draft: '',
};

export const useChat = create(() => EMPTY);

const keyOf = (roomId) => roomId ?? 'main';
const roomIn = (state, roomId) => state.rooms[keyOf(roomId)] ?? UNSEEN_ROOM;
const lastIdOf = (messages) => messages.at(-1)?.id ?? 0;

const changeRoom = (roomId, change) =>
  useChat.setState((state) => {
    const room = roomIn(state, roomId);
    return { rooms: { ...state.rooms, [keyOf(roomId)]: { ...room, ...change(room) } } };
  });

function merged(known, arrived) {
  const byId = new Map([...arrived, ...known].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => a.id - b.id);
}

/** After a long drop a gap may lie before the latest page. What precedes it is fetched again. */
const addLatestPage = ({ roomId, messages, hasOlder }) =>
  changeRoom(roomId, (room) => {
    const afterGap = hasOlder && !room.messages.some(({ id }) => id === messages[0].id);
    const kept = afterGap ? room.messages.filter(({ id }) => id > messages[0].id) : room.messages;
    return {
      messages: merged(kept, messages),
      hasOlder: afterGap || (hasOlder && room.hasOlder),
      readUpTo: room.readUpTo ?? lastIdOf(messages),
    };
  });

export const addOlderPage = ({ roomId, messages, hasOlder }) =>
  changeRoom(roomId, (room) => ({ messages: merged(room.messages, messages), hasOlder }));

export const takeFromOutbox = ({ clientId }) =>
  useChat.setState((state) => {
    const outbox = state.outbox.filter((unsent) => unsent.clientId !== clientId);
    return outbox.length < state.outbox.length ? { outbox } : state;
  });

export const changeUnsent = ({ clientId, ...changes }) =>
  useChat.setState(({ outbox }) => ({
    outbox: outbox.map((each) => (each.clientId === clientId ? { ...each, ...changes } : each)),
  }));

export function addMessage(message) {
  takeFromOutbox(message);
  changeRoom(message.roomId, (room) => ({ messages: merged(room.messages, [message]) }));
}

export const markRead = (roomId) =>
  changeRoom(roomId, (room) => ({ readUpTo: lastIdOf(room.messages) }));

export const setDraft = (draft) => useChat.setState({ draft });

export const chatSlice = {
  load: ({ chat }) => chat && addLatestPage(chat),
  events: { [CLASS_EVENTS.chat]: addMessage, [CLASS_EVENTS.chatHistory]: addLatestPage },
  reset: () => useChat.setState(EMPTY),
};

export const useRoomChat = (roomId) => useChat((state) => roomIn(state, roomId));

export function useUnreadCount() {
  const me = useClassroom((state) => state.me);
  return useChat((state) => {
    const { messages, readUpTo } = roomIn(state, me?.roomId);
    return messages.filter(({ id, userId }) => id > readUpTo && userId !== me?.userId).length;
  });
}
