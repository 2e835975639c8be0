import { MINUTE, SECOND } from '#rules/limits.js';
import { SOURCE_FLAGS } from '#rules/media.js';

import { repeat } from '../core/repeat.js';
import { moveClass } from './backup.js';
import { Peer } from './peer.js';
import { createTalkMeter } from './talk.js';
import { iceServers } from './turn.js';

// Browsers ignore a keyframe request that comes within 300 ms of the last, so each is repeated.
const KEYFRAME_REPEAT_MS = 350;

const isSending = (seat) => Object.values(SOURCE_FLAGS).some((flag) => seat?.[flag]);

/** This process's side of managed meetings: its Janus connections and its meeting pages. */
export class Hub {
  /** By feed id. */
  publishers = new Map();
  #services;
  #servers = [];
  /** By Classroom. */
  #peers = new Map();
  #stale = new Set();
  #keyframesDue = new Set();
  #stops;

  constructor(services) {
    const { classrooms, bus, log } = services;
    this.#services = services;
    this.log = log;
    this.talk = createTalkMeter(services);

    classrooms.onChange((update) => this.#follow(update));
    bus.subscribe('media:keyframe', ({ feedId }) => this.publishers.get(feedId)?.sendKeyframe());
    bus.subscribe('token:revoked', ({ tokenHash }) => {
      for (const { socket } of this.#allPeers()) {
        if (socket.data.tokenHash === tokenHash) socket.disconnect(true);
      }
    });
    this.#stops = [
      repeat(SECOND, log, () => this.#rescueClasses()),
      // Renews TURN credentials.
      repeat(MINUTE, log, () => this.#allPeers().forEach((peer) => peer.refresh())),
      this.talk.stop,
    ];
  }

  async connect() {
    const { janus } = this.#services.settings;
    if (janus.length === 0) return;
    // janode needs a compiled add-on, which a server without video may lack.
    const { watchJanus } = await import('./janus.js');
    this.#servers = janus.map((each) => watchJanus(each, this.log, () => this.#followJanus()));
  }

  async stop() {
    this.#servers.forEach((server) => server.stop());
    for (const stop of this.#stops) await stop();
  }

  janusFor(onBackup) {
    return this.#servers[Number(onBackup)];
  }

  iceServersFor({ userId }) {
    return iceServers(this.#services.settings.turn, userId, this.#services.clock.now());
  }

  /** Serves a meeting page's socket until it disconnects. */
  welcome(socket, classroom) {
    const peer = new Peer(this, socket, classroom);
    if (!this.#peers.has(classroom)) this.#peers.set(classroom, new Set());
    const peers = this.#peers.get(classroom).add(peer);
    socket.on('disconnect', () => {
      peer.close();
      if (peers.delete(peer) && peers.size === 0) this.#peers.delete(classroom);
    });
    peer.refresh();
    return peer;
  }

  /** Changes that come together, as when rooms open, cost each page one pass. */
  reconcileSoon(peer) {
    if (this.#stale.size === 0) setImmediate(() => this.#reconcileStale());
    this.#stale.add(peer);
  }

  /** Has a feed's publisher, on whichever server, send a picture that a new viewer can start from. */
  requestKeyframe(feedId) {
    if (this.#keyframesDue.has(feedId)) return;
    const request = () => this.#services.bus.publish('media:keyframe', { feedId });
    this.#keyframesDue.add(feedId);
    request();
    setTimeout(() => this.#keyframesDue.delete(feedId) && request(), KEYFRAME_REPEAT_MS).unref();
  }

  #allPeers() {
    return [...this.#peers.values()].flatMap((peers) => [...peers]);
  }

  #reconcileStale() {
    for (const peer of this.#stale) {
      this.#stale.delete(peer);
      peer.reconcile();
    }
  }

  #follow({ classroom, sessionChanged, changes }) {
    const changed = new Set(changes.map((change) => change.userId));
    const concernsAll =
      sessionChanged || changes.some(({ before, after }) => isSending(before) || isSending(after));
    for (const peer of this.#peers.get(classroom) ?? []) {
      if (concernsAll || changed.has(peer.userId)) peer.refresh();
    }
  }

  #followJanus() {
    this.#allPeers().forEach((peer) => peer.reconcile());
    // If this fails, it is tried again within a second.
    this.#rescueClasses().catch(() => {});
  }

  /** Moves each class whose Janus is down to the other, if that is up. */
  async #rescueClasses() {
    const services = this.#services;
    const stranded = [...this.#peers.keys()].filter(({ session: { onBackup } }) => {
      const isDown = this.janusFor(onBackup)?.down ?? true;
      return isDown && this.janusFor(!onBackup)?.line;
    });
    await Promise.all(
      stranded.map(({ id, session }) =>
        services.db.transaction((tx) => moveClass(tx, services, id, !session.onBackup)),
      ),
    );
  }
}
