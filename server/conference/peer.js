import { isDeepStrictEqual } from 'node:util';

import { isInClass, viewedRoomId } from '#rules/classroom.js';
import {
  chooseFeeds,
  isOnBackup,
  layersSentBy,
  maySend,
  MEDIA_EVENTS,
  SOURCES,
} from '#rules/media.js';

import { conflict, forbidden, unavailable } from '../core/errors.js';
import { Publisher } from './publisher.js';
import { holdRoom, roomName } from './rooms.js';
import { Subscriber } from './subscriber.js';

/** One person's meeting page. Its links follow their seat, whatever the page asks for. */
export class Peer {
  links = new Map();
  #tiles = [];
  #subscriber = null;
  #plan = null;
  /** The rooms that this person sends to and receives from, each as `{ room, release }`. */
  #holds = { own: null, viewed: null };

  constructor(hub, socket, classroom) {
    Object.assign(this, { hub, socket, classroom, userId: socket.data.userId });
  }

  get seat() {
    return this.classroom.seats.get(this.userId);
  }

  refresh() {
    this.hub.reconcileSoon(this);
  }

  watch(tiles) {
    this.#tiles = tiles;
    this.refresh();
  }

  publish(offer) {
    this.reconcile();
    if (this.socket.disconnected || !this.#plan.sources.includes(offer.source)) {
      throw forbidden('That source is switched off.');
    }
    if (!this.#holds.own) throw unavailable('The video server is out of reach.');
    if (this.links.has(offer.linkId)) throw conflict('A link cannot be changed. Open another.');
    for (const link of this.links.values()) if (link.source === offer.source) link.close();
    return new Publisher(this, this.#holds.own.room, offer);
  }

  answer({ linkId, sdp }) {
    if (this.#subscriber?.id === linkId) this.#subscriber.answer(sdp);
  }

  reconcile() {
    const { socket, seat, classroom } = this;
    const { session } = classroom;
    if (socket.disconnected) return;
    const inClass = isInClass(session, seat);
    if (!inClass || seat.mediaSocketId !== socket.id) {
      if (inClass) socket.emit(MEDIA_EVENTS.replaced);
      socket.disconnect(true);
      return;
    }

    const onBackup = isOnBackup(session, seat);
    const line = this.hub.janusFor(onBackup)?.line;
    // Someone whom the class cannot see as present may not listen in.
    const usableLine = seat.connected ? line : null;
    this.#hold('own', usableLine, roomName(session, seat.roomId));
    this.#hold('viewed', usableLine, roomName(session, viewedRoomId(seat)));

    const sources = SOURCES.filter((source) => maySend(session, seat, source));
    // Sent before any link closes, so that the page does not reopen what it may not.
    this.#sendPlan({
      available: Boolean(line),
      onBackup,
      sources,
      layers: layersSentBy(seat),
      iceServers: this.hub.iceServersFor(seat),
    });
    for (const link of this.links.values()) {
      const hold = link.source
        ? sources.includes(link.source) && this.#holds.own
        : this.#holds.viewed;
      if (link.room !== hold?.room) link.close();
    }
    if (this.#holds.viewed) this.#receiveFrom(this.#holds.viewed.room);
  }

  close() {
    this.links.forEach((link) => link.close());
    Object.values(this.#holds).forEach((hold) => hold?.release());
  }

  #hold(use, line, name) {
    const held = this.#holds[use];
    if (held?.room.line !== line || held?.room.name !== name) {
      this.#holds[use] = line ? holdRoom(line, name, () => this.refresh()) : null;
      held?.release();
    }
    // A room that could not be opened is tried again at the next change.
    this.#holds[use]?.room.open().catch(() => {});
  }

  #sendPlan(plan) {
    if (!isDeepStrictEqual(plan, this.#plan)) this.socket.emit(MEDIA_EVENTS.plan, plan);
    this.#plan = plan;
  }

  #receiveFrom(room) {
    const viewer = { userId: this.userId, roomId: viewedRoomId(this.seat), tiles: this.#tiles };
    const feeds = chooseFeeds(this.classroom, viewer, room.feeds.values());
    if (this.#subscriber?.replaceable) this.#subscriber = null;
    if (feeds.length > 0) this.#subscriber ??= new Subscriber(this, room);
    this.#subscriber?.receive(feeds);
  }
}
