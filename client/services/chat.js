import { randomUUID } from 'expo-crypto';

import { SESSIONS } from '@/config/endpoints/sessions';
import { api } from '@/services/api';
import { addMessage, markUnsent, useChat } from '@/stores/chat';
import { sendToClass, useClassroom } from '@/stores/classroom';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { cleanText } from '#rules/fields.js';

/** A room's latest messages, or those before the message with id `before`. */
export const fetchChatPage = (sessionId, roomId, before) =>
  api.get(SESSIONS.chat(sessionId), { params: { roomId, before } });

/** Sends a message from the outbox. Its `clientId` stays the same, so a retry is never doubled. */
export async function deliverMessage({ clientId, body }) {
  markUnsent({ clientId }, null);
  const roomId = useClassroom.getState().me?.roomId ?? null;
  try {
    addMessage(await sendToClass(CLASS_EVENTS.chat, { clientId, roomId, body }));
  } catch (failure) {
    markUnsent({ clientId }, failure);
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
