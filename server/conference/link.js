import { MEDIA_EVENTS } from '#rules/media.js';
import { createQueue } from '#rules/queue.js';

/** One peer connection between a meeting page and a Janus room, and the handle behind it. */
export class Link {
  closed = false;
  #handle = null;
  #inTurn = createQueue();

  constructor(peer, room, id) {
    Object.assign(this, { peer, room, id });
    peer.links.set(id, this);
  }

  attach(listeners) {
    this.run(async () => {
      await this.room.open();
      const hangUp = () => this.close({ failed: true });
      this.#handle = await this.room.line.attach({ ...listeners, hangUp });
      if (this.closed) this.#handle.detach();
    });
  }

  /** Queues `task(handle)`. If it fails, the link closes. */
  run(task) {
    this.#inTurn(() => this.closed || task(this.#handle)).catch((error) => {
      if (!this.closed) this.peer.hub.log.warn(`A media link failed: ${error.message}`);
      this.close({ failed: true });
    });
  }

  trickle(candidate) {
    this.run((handle) => handle.trickle(candidate ?? { completed: true }));
  }

  describe(fields) {
    if (!this.closed)
      this.peer.socket.emit(MEDIA_EVENTS.description, { linkId: this.id, ...fields });
  }

  /** Cuts the media at once, whatever is queued and whatever the page does. */
  close({ failed = false } = {}) {
    if (this.closed) return;
    this.closed = true;
    this.#handle?.detach();
    this.peer.links.delete(this.id);
    this.peer.socket.emit(MEDIA_EVENTS.closed, { linkId: this.id, failed });
    this.afterClose({ failed });
  }
}
