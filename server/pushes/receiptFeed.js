import { PUSH_EVENTS } from '#rules/pushes.js';

import { channels } from '../core/channels.js';
import { gathered } from '../core/gathered.js';
import { readSent } from './views.js';

const CHANGED = 'push:receipts-changed';
const GATHER_MS = 80;

/** After the commit, has every server tell its staff of the pushes that these rows name. */
export function announceReceipts(tx, { bus }, sessionId, rows) {
  const pushIds = [...new Set(rows.map((row) => row.pushId))];
  if (pushIds.length > 0) tx.afterCommit(() => bus.publish(CHANGED, { sessionId, pushIds }));
}

/**
 * Sends this process's staff the receipts that changed, in batches. Each batch is read from the
 * database, so it is right whichever server stored what. Returns `refresh(classroom, pushIds)`,
 * which, given no ids, looks at every push that is not known to have reached everyone.
 */
export function createReceiptFeed({ db, io, bus, classrooms, log }) {
  const feeds = new WeakMap();

  function openFeed(sessionId) {
    const staff = channels.staff(sessionId);
    const lastSent = new Map();
    const complete = new Set();
    function isNews(push, room) {
      const [key, receipt] = [`${push.id} ${room.id}`, JSON.stringify(room)];
      if (lastSent.get(key) === receipt) return false;
      lastSent.set(key, receipt);
      return true;
    }

    return gathered(GATHER_MS, async (requests) => {
      if (!io.sockets.adapter.rooms.has(staff)) return lastSent.clear();
      const which = requests.includes(null)
        ? { exceptIds: [...complete].filter((id) => !requests.flat().includes(id)) }
        : { pushIds: requests.flat() };
      const current = await readSent(db, { sessionId, ...which });
      for (const { id, rooms } of current) {
        if (rooms.every((room) => room.delivered === room.total)) complete.add(id);
        else complete.delete(id);
      }
      const pushes = current
        .map((push) => ({ ...push, rooms: push.rooms.filter((room) => isNews(push, room)) }))
        .filter((push) => push.rooms.length > 0);
      if (pushes.length > 0) io.local.to(staff).emit(PUSH_EVENTS.receipts, { pushes });
    });
  }

  function refresh(classroom, pushIds = null) {
    if (!feeds.has(classroom)) feeds.set(classroom, openFeed(classroom.id));
    const feed = feeds.get(classroom);
    feed(pushIds).catch((error) => log.warn(`Receipts will be late: ${error.message}`));
  }

  bus.subscribe(CHANGED, ({ sessionId, pushIds }) => {
    const classroom = classrooms.get(sessionId);
    if (classroom) refresh(classroom, pushIds);
  });
  return refresh;
}
