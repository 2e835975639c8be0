import { chatSchema, CLASS_EVENTS } from '#rules/classroom.js';
import { aboutSession, roomId, wholeNumber } from '#rules/fields.js';
import { LIMITS, RATES } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';

import { channels } from '../core/channels.js';
import { conflict, forbidden } from '../core/errors.js';
import { event, route } from '../core/operations.js';

const THE_END = Number.MAX_SAFE_INTEGER;

/** A room's latest page of messages, or the page before message `before`, oldest first. */
export async function readChat(db, sessionId, roomId, before = THE_END) {
  const newest = await db.rows(
    `select chat_messages.id, room_id, chat_messages.user_id, display_name as name, role,
       client_id, body, sent_at
     from chat_messages join users on users.id = user_id
     left join memberships on memberships.user_id = users.id
       and course_id = (select course_id from sessions where id = $1)
     where session_id = $1 and coalesce(room_id, session_id) = coalesce($2, $1)
       and chat_messages.id < $3
     order by chat_messages.id desc limit $4`,
    [sessionId, roomId, before, LIMITS.chatPage + 1],
  );
  const messages = newest.slice(0, LIMITS.chatPage).reverse();
  return { roomId, messages, hasOlder: newest.length > messages.length };
}

/** The part of a page that a reader may see: someone outside the course, from their admission on. */
export function chatFor({ role, admittedAt }, page) {
  if (role) return page;
  const messages = page.messages.filter((message) => message.sentAt >= admittedAt);
  return { ...page, messages, hasOlder: page.hasOlder && messages.length === page.messages.length };
}

/** Gives those who have just entered a room its chat so far. */
export async function sendChatHistory({ db, io }, sessionId, roomId, seats) {
  const page = await readChat(db, sessionId, roomId);
  const members = seats.filter((seat) => seat.role);
  const outsiders = seats.filter((seat) => !seat.role);
  for (const readers of [members, ...outsiders.map((seat) => [seat])]) {
    if (readers.length === 0) continue;
    io.local
      .to(readers.map((seat) => channels.seat(sessionId, seat.userId)))
      .emit(CLASS_EVENTS.chatHistory, chatFor(readers[0], page));
  }
}

export const chatEvents = [
  event(CLASS_EVENTS.chat, {
    capability: 'participate',
    schema: chatSchema,
    rate: RATES.chat,
    async handler({ input, actor }, { db, bus, clock }) {
      const { sessionId, userId, displayName: name, role } = actor;
      if (input.roomId !== undefined && input.roomId !== actor.roomId) {
        throw conflict('You have changed rooms since writing this.');
      }
      const stored = await db.row(
        `insert into chat_messages (session_id, room_id, user_id, client_id, body, sent_at)
         values ($1, $2, $3, $4, $5, $6)
         on conflict (session_id, user_id, client_id) do update set client_id = $4
         returning id, room_id, user_id, client_id, body, sent_at`,
        [sessionId, actor.roomId, userId, input.clientId, input.body, clock.now()],
      );
      // A retry is announced again, in case the first never was. Devices keep one copy per id.
      const message = { ...stored, name, role };
      await bus.publish('chat:sent', { sessionId, message });
      return message;
    },
  }),
];

export const relayChat = ({ bus, io }) =>
  bus.subscribe('chat:sent', ({ sessionId, message }) =>
    io.local.to(channels.room(sessionId, message.roomId)).emit(CLASS_EVENTS.chat, message),
  );

/** The first message of a room that is not for this reader, who may have been moved out of it. */
async function readableBefore(db, { userId, role }, roomId) {
  if (!roomId || isStaff(role)) return THE_END;
  const visit = await db.row(
    'select chat_before from room_visits where room_id = $1 and user_id = $2',
    [roomId, userId],
  );
  if (!visit) throw forbidden("Only a room's members and staff can read its chat.");
  return visit.chatBefore ?? THE_END;
}

export const chatRoutes = [
  route('GET /sessions/:sessionId/chat', {
    capability: 'reviewClass',
    schema: aboutSession({
      roomId: roomId(),
      before: wholeNumber('before', 1, THE_END).default(THE_END),
    }),
    async handler({ input, actor }, { db }) {
      const before = Math.min(input.before, await readableBefore(db, actor, input.roomId));
      return chatFor(actor, await readChat(db, input.sessionId, input.roomId, before));
    },
  }),
];
