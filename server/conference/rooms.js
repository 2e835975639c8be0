import { createHmac } from 'node:crypto';

import { MEDIA_LIMITS, streamKey } from '#rules/media.js';

const ALREADY_EXISTS = 427;

const ROOM_SETTINGS = {
  is_private: true,
  publishers: 5000,
  audiocodec: 'opus',
  videocodec: 'vp8',
  opus_fec: true,
  // A viewer whose keyframe was lost waits at most this many seconds for another.
  fir_freq: 10,
  // Speech is half a second louder than -50 dBov. Janus's defaults detect none.
  audiolevel_event: true,
  audio_active_packets: 25,
  audio_level_average: 50,
};

/** A name for a room, in Janus or in a meeting link, that tells nothing of the other rooms'. */
export const roomName = (session, roomId) =>
  createHmac('sha256', session.roomNameKey)
    .update(roomId ?? 'main')
    .digest('hex')
    .slice(0, 32);

export const feedId = (userId, source, linkId) => `${userId}:${source}:${linkId}`;

/** What is being published in one Janus room, through any server, as Janus tells an observer. */
class Room {
  /** By feed id: `{ id, mid, userId, source, key, talking, activeAt }`. */
  feeds = new Map();
  watchers = new Set();
  #observer = null;

  constructor(line, name) {
    this.line = line;
    this.name = name;
  }

  /** Resolves once the room exists and is observed. After a failure, it tries again. */
  open() {
    this.#observer ??= this.#observe().catch((error) => {
      this.#observer = null;
      throw error;
    });
    return this.#observer;
  }

  async #observe() {
    const forget = ({ feed }) => this.feeds.delete(feed) && this.#tell();
    const handle = await this.line.attach({
      published: ({ publishers }) => publishers.forEach((each) => this.#add(each.feed, each)),
      unpublished: forget,
      left: forget,
      talking: ({ feed, talking }) => this.#noteTalk(feed, talking),
    });
    try {
      await handle.ask({ request: 'create', room: this.name, ...ROOM_SETTINGS }).catch((error) => {
        if (error._code !== ALREADY_EXISTS) throw error;
      });
      const joined = await handle.ask({ request: 'join', ptype: 'publisher', room: this.name });
      joined.publishers.forEach((each) => this.#add(each.id, each));
      return handle;
    } catch (error) {
      handle.detach();
      throw error;
    }
  }

  #add(id, { streams: [stream] = [] }) {
    if (!stream?.codec || stream.disabled) return;
    const [userId, source] = id.split(':');
    const key = streamKey({ userId, source });
    const talking = Boolean(stream.talking);
    this.feeds.set(id, { id, mid: stream.mid, userId, source, key, talking, activeAt: Date.now() });
    this.#tell();
  }

  #noteTalk(id, talking) {
    if (!this.feeds.has(id)) return;
    Object.assign(this.feeds.get(id), { talking, activeAt: Date.now() });
    const voices = [...this.feeds.values()].filter((feed) => feed.source === 'mic');
    if (talking && voices.length > MEDIA_LIMITS.voices) this.#tell();
  }

  #tell() {
    this.watchers.forEach((watcher) => watcher());
  }

  async close() {
    (await this.#observer?.catch(() => {}))?.detach();
  }
}

const roomsByLine = new WeakMap();

/** `{ room, release }`. Until released, `watcher` is called when the room's feeds change. */
export function holdRoom(line, name, watcher) {
  if (!roomsByLine.has(line)) roomsByLine.set(line, new Map());
  const rooms = roomsByLine.get(line);
  if (!rooms.has(name)) rooms.set(name, new Room(line, name));
  const room = rooms.get(name);
  room.watchers.add(watcher);

  function release() {
    room.watchers.delete(watcher);
    if (room.watchers.size > 0) return;
    rooms.delete(name);
    room.close();
  }
  return { room, release };
}

/** Frees these rooms in Janus. Most were never made there, which is no fault. */
export async function destroyRooms(line, names) {
  const handle = await line.attach();
  await Promise.allSettled(names.map((room) => handle.ask({ request: 'destroy', room })));
  await handle.detach();
}
