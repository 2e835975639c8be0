import { randomUUID } from 'node:crypto';

import { Link } from './link.js';
import { feedId } from './rooms.js';

const VIDEO_BITRATE_CAP = 2_500_000;

/**
 * Carries one source from a page to Janus. It is never renegotiated, so no track can be added to
 * it, and closing it is what mutes.
 */
export class Publisher extends Link {
  #voice;

  constructor(peer, room, { linkId, source, sdp }) {
    super(peer, room, linkId);
    this.source = source;
    this.feedId = feedId(peer.userId, source, randomUUID());
    this.#voice = source === 'mic' ? peer.hub.talk.voiceOf(peer.seat) : null;
    peer.hub.publishers.set(this.feedId, this);

    this.attach({
      // Every publisher in the room hears of all talk. Each counts only its own, and so once.
      talking: ({ feed, talking }) => {
        if (feed === this.feedId && !this.closed) this.#voice?.(talking);
      },
    });
    this.run(async (handle) => {
      const answer = await handle.ask(
        {
          request: 'joinandconfigure',
          ptype: 'publisher',
          room: room.name,
          id: this.feedId,
          bitrate: VIDEO_BITRATE_CAP,
        },
        { type: 'offer', sdp, rid_order: 'lmh' },
      );
      this.describe({ sdp: answer.sdp });
    });
  }

  sendKeyframe() {
    this.run((handle) => handle.ask({ request: 'configure', keyframe: true }));
  }

  afterClose() {
    this.peer.hub.publishers.delete(this.feedId);
    // Janus reports no end of talk for a publisher that goes.
    this.#voice?.(false);
  }
}
