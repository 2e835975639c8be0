import { randomUUID } from 'node:crypto';

import { PUSH_EVENTS, withReceipts } from '#rules/pushes.js';

/** Sends `{ body, fileUrl }` to these rooms, and returns the push. */
export const sendPush = (staff, rooms, content) =>
  staff.send(PUSH_EVENTS.push, {
    clientId: randomUUID(),
    roomIds: rooms.map((room) => room.id),
    ...content,
  });

export const acknowledge = (person, pushes) =>
  person.send(PUSH_EVENTS.acknowledge, { pushIds: pushes.map((push) => push.id) });

/** Follows receipts as the monitor does. Returns `(push) => rooms`, as heard so far. */
export function watchReceipts(staff) {
  const pushes = new Map();
  staff.socket.on(PUSH_EVENTS.receipts, (changes) => {
    for (const push of changes.pushes) pushes.set(push.id, withReceipts(pushes.get(push.id), push));
  });
  return (push) => pushes.get(push.id)?.rooms ?? [];
}
