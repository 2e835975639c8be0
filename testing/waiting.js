import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 20_000;

/** Retries `check` until it stops throwing, and returns what it gives. */
export async function eventually(check, patienceMs = PATIENCE_MS) {
  const giveUpAt = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(25);
    }
  }
}

/** A list that fills with the payloads of this event as the person's socket receives them. */
export function heardBy(person, eventName) {
  const payloads = [];
  person.socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** How many queries in this database are waiting for a lock. */
export async function countBlocked(db) {
  const { count } = await db.row(
    `select count(*) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return count;
}
