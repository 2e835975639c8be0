import { randomUUID } from 'expo-crypto';

import { SESSIONS } from '@/config/endpoints/sessions';
import { api } from '@/services/api';
import { addMessage, changeUnsent, useChat } from '@/stores/chat';
import { sendToClass, useClassroom } from '@/stores/classroom';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { cleanText } from '#rules/fields.js';

/** A room's latest messages, or those before the message with id `before`. */
export const fetchChatPage = (sessionId, roomId, before) =>
  api.get(SESSIONS.chat(sessionId), { params: { roomId, before } });

/** Sends a message from the outbox. Its `clientId` stays the same, so a retry is never doubled. */
async function deliverTo(roomId, { clientId, body }) {
  changeUnsent({ clientId, roomId, failure: null });
  try {
    addMessage(await sendToClass(CLASS_EVENTS.chat, { clientId, roomId, body }));
  } catch (failure) {
    changeUnsent({ clientId, failure });
  }
}

export const deliverMessage = (unsent) =>
  deliverTo(useClassroom.getState().me?.roomId ?? null, unsent);

/** What was typed during a drop goes out by itself, but only to the room that it was meant for. */
export function deliverAfterDrop() {
  for (const unsent of useChat.getState().outbox) {
    if (unsent.failure?.transient) deliverTo(unsent.roomId, unsent);
  }
}

export function sendDraft() {
  const { draft, outbox } = useChat.getState();
  const body = cleanText(draft);
  if (!body) return;
  const unsent = { clientId: randomUUID(), body };
  useChat.setState({ draft: '', outbox: [...outbox, unsent] });
  deliverMessage(unsent);
}
