import * as yup from 'yup';

import { aboutSession, CHOOSE_ROOMS, id, paragraph, roomIdList, wholeNumber } from './fields.js';
import { fileUrlField } from './files.js';

export const PUSH_EVENTS = {
  // Sent by staff, and then by the server to each recipient.
  push: 'breakout:broadcast',
  // Sent by a recipient's device.
  acknowledge: 'push:acknowledge',
  // Sent by the server: a push again, to someone connected who has not acknowledged it.
  reminder: 'push:reminder',
  // Sent by the server to staff: pushes, each with those of its `rooms` whose receipts changed.
  receipts: 'push:receipts',
};

export const PUSH_LIMITS = {
  bodyLength: 2000,
  perClass: 1000,
  /** How many of those missing a room's live receipt names. The rest are a request away. */
  namedMissing: 3,
  rate: { points: 60, seconds: 30 },
};

export const pushId = () => wholeNumber('A push id', 1, Number.MAX_SAFE_INTEGER).required();

const content = {
  roomIds: roomIdList().required(CHOOSE_ROOMS),
  fileUrl: fileUrlField().nullable(),
  body: paragraph('A message', PUSH_LIMITS.bodyLength)
    .default('')
    .when('fileUrl', ([fileUrl], body) =>
      fileUrl ? body : body.required('Type a message or attach a file.'),
    ),
};

export const pushContentSchema = yup.object(content);

/** `clientId` makes a retried send the same push. */
export const pushSchema = aboutSession({ clientId: id(), ...content });

export const acknowledgementSchema = aboutSession({
  pushIds: yup.array(pushId()).max(PUSH_LIMITS.perClass).required(),
});

/** A push that staff may already know, brought up to date by one from a `receipts` event. */
export function withReceipts(known, update) {
  const rooms = new Map([...(known?.rooms ?? []), ...update.rooms].map((room) => [room.id, room]));
  return { ...update, rooms: [...rooms.values()] };
}

/** One receipt for all of these rooms' receipts, each `{ total, delivered, missing }`. */
export const combineReceipts = (rooms) => ({
  total: rooms.reduce((sum, room) => sum + room.total, 0),
  delivered: rooms.reduce((sum, room) => sum + room.delivered, 0),
  missing: rooms.flatMap((room) => room.missing).slice(0, PUSH_LIMITS.namedMissing),
});

/** A push in one line. */
export const summaryOf = ({ body, fileName }) =>
  [fileName, body.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');

// Brackets are part of an address only in pairs.
const ADDRESS = /https?:\/\/(?:[^\s<>()"”，。、（）]|\([^\s()]*\))+/gi;

/** The web addresses in a message as `{ url, site }`, without the sentence's own punctuation. */
export function linksIn(body) {
  const addresses = (body.match(ADDRESS) ?? []).map((found) => found.replace(/[.,;:!?'’]+$/, ''));
  return [...new Set(addresses)].flatMap((address) => {
    try {
      const { href, hostname } = new URL(address);
      return { url: href, site: hostname };
    } catch {
      return [];
    }
  });
}

export const deliveredText = ({ total, delivered }) =>
  total === 0 ? 'Nobody there to receive it' : `Delivered ${delivered} of ${total}`;

const firstOf = (names, count) =>
  names.join(', ') + (count > names.length ? ` and ${count - names.length} more` : '');

/** "Missing: Ada, Ben, Cy and 2 more", or null when nobody is. */
export const missingText = ({ total, delivered, missing }) =>
  missing.length === 0 ? null : `Missing: ${firstOf(missing, total - delivered)}`;

/** "Room 1, Room 3, Room 4 and 2 more" */
export const roomsText = (rooms) =>
  firstOf(
    rooms.slice(0, 3).map((room) => room.name),
    rooms.length,
  );
