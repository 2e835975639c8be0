import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { Link } from './link.js';

const NO_SUCH_FEED = 428;
const STALE_FEED_TRIES = 10;
const STALE_FEED_PAUSE_MS = 50;
const REST_AFTER_FAILURE_MS = 1000;

const streamOf = ({ id, mid, layer }) => ({ feed: id, mid, substream: layer });

/** Carries all that one page receives. It makes one change at a time, towards the latest wish. */
export class Subscriber extends Link {
  replaceable = false;
  #wanted = [];
  /** By feed id: the feed, and `subMid`, its place in this connection. */
  #current = new Map();
  #needKeyframes = [];
  #joined = false;
  #isUp = false;
  #busy = false;
  #awaitingAnswer = false;
  #staleTries = 0;

  constructor(peer, room) {
    super(peer, room, randomUUID());
    this.attach({
      up: () => {
        this.#isUp = true;
        this.#askForKeyframes([...this.#current.values()]);
      },
    });
  }

  receive(feeds) {
    this.#wanted = feeds;
    this.#advance();
  }

  answer(sdp) {
    if (!this.#awaitingAnswer) return;
    this.#awaitingAnswer = false;
    this.#step(async (handle) => {
      await handle.ask({ request: 'start' }, { type: 'answer', sdp });
      this.#askForKeyframes(this.#needKeyframes);
    });
  }

  afterClose({ failed }) {
    const giveWay = () => {
      this.replaceable = true;
      this.peer.refresh();
    };
    if (failed) setTimeout(giveWay, REST_AFTER_FAILURE_MS).unref();
    else giveWay();
  }

  #askForKeyframes(feeds) {
    // One sent too soon is lost, and makes its sender ignore the request that matters.
    if (!this.#isUp) return;
    for (const feed of feeds) if (feed.source !== 'mic') this.peer.hub.requestKeyframe(feed.id);
  }

  #step(task) {
    this.#busy = true;
    this.run(async (handle) => {
      await task(handle);
      this.#busy = false;
      this.#advance();
    });
  }

  #differences() {
    const wantedIds = new Set(this.#wanted.map((feed) => feed.id));
    const has = (feed) => this.#current.has(feed.id);
    return {
      added: this.#wanted.filter((feed) => !has(feed)),
      removed: [...this.#current.keys()].filter((id) => !wantedIds.has(id)),
      resized: this.#wanted.filter(
        (feed) => has(feed) && this.#current.get(feed.id).layer !== feed.layer,
      ),
    };
  }

  #advance() {
    if (this.#busy || this.#awaitingAnswer) return;
    if (Object.values(this.#differences()).flat().length === 0) return;
    this.#step(async (handle) => {
      const { added, removed, resized } = this.#differences();
      if (resized.length > 0) await this.#resize(handle, resized);
      if (added.length + removed.length === 0) return;
      try {
        await this.#swap(handle, added, removed);
        this.#staleTries = 0;
      } catch (error) {
        // A feed can go just before it is asked for. The room hears of that in a moment.
        if (error._code !== NO_SUCH_FEED || ++this.#staleTries > STALE_FEED_TRIES) throw error;
        await sleep(STALE_FEED_PAUSE_MS);
      }
    });
  }

  #resize(handle, feeds) {
    const streams = feeds.map(({ id, layer }) => {
      const { subMid } = Object.assign(this.#current.get(id), { layer });
      return { mid: subMid, substream: layer };
    });
    return handle.ask({ request: 'configure', streams }).then(() => this.#askForKeyframes(feeds));
  }

  async #swap(handle, added, removed) {
    // Janus refuses an empty list. Without autoupdate it makes no offers of its own.
    const listOf = (items) => (items.length > 0 ? items : undefined);
    const { streams, sdp } = await handle.ask(
      this.#joined
        ? {
            request: 'update',
            subscribe: listOf(added.map(streamOf)),
            unsubscribe: listOf(removed.map((feed) => ({ feed }))),
          }
        : {
            request: 'join',
            ptype: 'subscriber',
            room: this.room.name,
            autoupdate: false,
            streams: added.map(streamOf),
          },
    );
    const first = !this.#joined;
    this.#needKeyframes = first ? [] : added;
    this.#joined = true;
    this.#awaitingAnswer = Boolean(sdp);

    removed.forEach((id) => this.#current.delete(id));
    for (const feed of added) this.#current.set(feed.id, { ...feed });
    const carried = [];
    for (const feed of this.#current.values()) {
      feed.subMid = streams.find((stream) => stream.feed_id === feed.id)?.mid;
      if (feed.subMid) carried.push({ mid: feed.subMid, userId: feed.userId, source: feed.source });
    }
    this.describe({ first, sdp, streams: carried });
  }
}
