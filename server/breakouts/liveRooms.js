import { isDeepStrictEqual } from 'node:util';

import { BREAKOUT_EVENTS } from '#rules/breakouts.js';

import { channels } from '../core/channels.js';
import { gathered } from '../core/gathered.js';
import { chatLineView, memberUpdate, readRound, staffUpdate, watchedRoomId } from './views.js';

const STAFF_BATCH_MS = 40;

const SHOWN_ON_CARDS = ['status', 'roomId', 'connected', 'displayName', 'role'];

/**
 * This process's copy of one class's round and rooms, which keeps its sockets told: members at
 * once and of their own room only, staff in batches of the rooms that changed. The main room's id
 * is null.
 */
export class LiveRooms {
  hasHadRooms = false;
  round = null;
  rooms = new Map();
  chatLines = new Map();

  #services;
  #loaded = false;
  #latestRead;
  #reread = gathered(0, async () =>
    this.#adopt(await readRound(this.#services.db, this.classroom.id)),
  );
  #staffBatch = null;

  constructor(classroom, services) {
    this.classroom = classroom;
    this.#services = services;
  }

  /** Rereads the round. Requests made during one read share the next. */
  refresh() {
    this.#latestRead = this.#reread();
    return this.#latestRead;
  }

  /** Resolves once every change announced so far has been read. */
  settled() {
    return this.#loaded ? this.#latestRead.catch(() => {}) : this.refresh();
  }

  followSeats(changes) {
    if (!this.round) return;
    const [forMembers, forStaff] = [new Set(), new Set()];
    for (const { userId, before, after } of changes) {
      const seats = [before, after].filter((seat) => seat?.status === 'admitted');
      const differs = (field) => before?.[field] !== after?.[field];
      if (SHOWN_ON_CARDS.some(differs)) seats.forEach((seat) => forStaff.add(seat.roomId));
      if (after?.roomId && differs('roomId')) forMembers.add(after.roomId);
      const wasHelping = this.rooms.get(before?.roomId)?.help?.takenBy?.userId === userId;
      if (wasHelping) forMembers.add(before.roomId);
      if (watchedRoomId(before) === watchedRoomId(after)) continue;
      for (const roomId of seats.map(watchedRoomId).filter(Boolean)) forMembers.add(roomId);
    }
    this.#tellMembers(forMembers);
    this.#tellStaff([...forMembers, ...forStaff]);
  }

  followChat(message) {
    if (this.rooms.has(message.roomId) && this.#noteChat(message.roomId, message)) {
      this.#tellStaff([message.roomId]);
    }
  }

  #noteChat(roomId, message) {
    const isNewer = message?.id > (this.chatLines.get(roomId)?.id ?? 0);
    if (isNewer) this.chatLines.set(roomId, chatLineView(message));
    return isNewer;
  }

  #adopt({ hasHadRooms, round, rooms, chatLines }) {
    const before = { round: this.round, rooms: this.rooms };
    Object.assign(this, { hasHadRooms, round, rooms });
    this.#loaded = true;
    if (round?.id !== before.round?.id) this.chatLines.clear();

    const changed = isDeepStrictEqual(round, before.round)
      ? [...rooms.keys()].filter((id) => !isDeepStrictEqual(rooms.get(id), before.rooms.get(id)))
      : [...new Set([null, ...rooms.keys(), ...before.rooms.keys()])];
    const chatted = [...rooms.keys()].filter((id) => this.#noteChat(id, chatLines.get(id)));
    this.#tellMembers(changed);
    this.#tellStaff([...changed, ...chatted]);

    if (round?.closesAt && !isDeepStrictEqual(round.closesAt, before.round?.closesAt)) {
      this.#services.io.local
        .to(channels.everyone(this.classroom.id))
        .emit(BREAKOUT_EVENTS.close, { roundId: round.id, deadline: round.closesAt });
    }
  }

  /** The stamp lets a device notice that its clock has been changed since it joined. */
  #stamped(update) {
    return { ...update, sentAt: this.#services.clock.now() };
  }

  #tellMembers(roomIds) {
    const { id } = this.classroom;
    for (const roomId of roomIds) {
      this.#services.io.local
        .to(channels.room(id, roomId))
        .except(channels.staff(id))
        .emit(BREAKOUT_EVENTS.update, this.#stamped(memberUpdate(this, roomId)));
    }
  }

  #tellStaff(roomIds) {
    if (roomIds.length === 0) return;
    if (!this.#staffBatch) {
      this.#staffBatch = new Set();
      setTimeout(() => this.#sendStaffBatch(), STAFF_BATCH_MS);
    }
    roomIds.forEach((roomId) => this.#staffBatch.add(roomId));
  }

  #sendStaffBatch() {
    const roomIds = [...this.#staffBatch];
    this.#staffBatch = null;
    this.#services.io.local
      .to(channels.staff(this.classroom.id))
      .emit(BREAKOUT_EVENTS.update, this.#stamped(staffUpdate(this, roomIds)));
  }
}
