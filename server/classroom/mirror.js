import { isDeepStrictEqual } from 'node:util';

import { isInClass } from '#rules/classroom.js';

import { gathered } from '../core/gathered.js';
import { readSession } from './views.js';

const SEATS_SQL = `select seats.*, display_name, email, verified,
    case when removed_at is null then role end as role,
    removed_at is not null as removed,
    exists (select from connections
            where session_id = seats.session_id and user_id = seats.user_id) as connected
  from seats
  join users on users.id = seats.user_id
  left join memberships on memberships.user_id = seats.user_id
    and memberships.course_id = (select course_id from sessions where id = $1)
  where seats.session_id = $1`;

/** This process's read-only copy of one session and its seats. PostgreSQL stays the authority. */
class Classroom {
  session = null;
  /** By user id. A row of seats plus displayName, email, verified, role, removed and connected. */
  seats = new Map();

  #db;
  #notify;
  #latestRead;
  #reread = gathered(0, (lists) =>
    this.#read(this.session && lists.every(Boolean) ? [...new Set(lists.flat())] : null),
  );

  constructor(id, db, notify) {
    this.id = id;
    this.#db = db;
    this.#notify = notify;
  }

  /** Admitted to the live class, and connected. */
  isPresent(seat) {
    return isInClass(this.session, seat) && seat.connected;
  }

  /** Those present in one room (null is the main room), or in any room when none is given. */
  present(roomId) {
    return [...this.seats.values()].filter(
      (seat) => this.isPresent(seat) && (roomId === undefined || seat.roomId === roomId),
    );
  }

  /** Rereads these people, or everyone. Requests made during one read share the next. */
  refresh(userIds) {
    this.#latestRead = this.#reread(userIds);
    return this.#latestRead;
  }

  /** Resolves once every change announced so far has been read. */
  settled() {
    return this.session ? this.#latestRead.catch(() => {}) : this.refresh();
  }

  async #read(userIds) {
    const [session, seats] = await Promise.all([
      readSession(this.#db, this.id),
      userIds
        ? this.#db.rows(`${SEATS_SQL} and seats.user_id = any($2)`, [this.id, userIds])
        : this.#db.rows(SEATS_SQL, [this.id]),
    ]);
    const sessionBefore = this.session;
    // A cancelled session is deleted; those who were waiting for it see it end.
    this.session = session ?? { ...sessionBefore, state: 'ended' };

    const fresh = new Map(seats.map((seat) => [seat.userId, seat]));
    const changes = [];
    for (const userId of userIds ?? new Set([...this.seats.keys(), ...fresh.keys()])) {
      const change = { userId, before: this.seats.get(userId), after: fresh.get(userId) };
      if (isDeepStrictEqual(change.before, change.after)) continue;
      if (change.after) this.seats.set(userId, change.after);
      else this.seats.delete(userId);
      changes.push(change);
    }

    const sessionChanged = !isDeepStrictEqual(sessionBefore, this.session);
    if (sessionBefore && (sessionChanged || changes.length > 0)) {
      this.#notify({ classroom: this, sessionBefore, sessionChanged, changes });
    }
  }
}

/** Keeps a Classroom for each session that something in this process holds. */
export function createMirrors({ db, bus, log }) {
  const held = new Map();
  const listeners = [];

  function notify(update) {
    for (const listener of listeners) {
      (async () => listener(update))().catch((error) =>
        log.error({ err: error }, 'A classroom listener failed'),
      );
    }
  }

  bus.subscribe('seats:changed', ({ sessionId, userIds }) =>
    held.get(sessionId)?.classroom.refresh(userIds),
  );

  return {
    get: (sessionId) => held.get(sessionId)?.classroom,
    all: () => [...held.values()].map((entry) => entry.classroom),

    /**
     * Calls `listener({ classroom, sessionBefore, sessionChanged, changes })` after each change,
     * wherever it was made. A change is `{ userId, before, after }`; either seat may be undefined.
     * Every process hears it, so a listener emits through `io.local`.
     */
    onChange: (listener) => listeners.push(listener),

    /** An up-to-date `{ classroom, release }`, kept current until released. */
    async hold(sessionId) {
      if (!held.has(sessionId)) {
        held.set(sessionId, {
          classroom: new Classroom(sessionId, db, notify),
          holders: new Set(),
        });
      }
      const { classroom, holders } = held.get(sessionId);
      const release = () => {
        if (holders.delete(release) && holders.size === 0) held.delete(sessionId);
      };
      holders.add(release);
      try {
        await classroom.settled();
      } catch (error) {
        release();
        throw error;
      }
      return { classroom, release };
    },
  };
}
