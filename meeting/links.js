import { SECOND } from '#rules/limits.js';
import { CAMERA_LAYERS, MEDIA_EVENTS, MEDIA_LIMITS, streamKey } from '#rules/media.js';
import { createQueue } from '#rules/queue.js';

const SILENCE_MS = 5 * SECOND;
const SCREEN_BITRATE = 2_000_000;

/** One peer connection to Janus. `call` is `{ send, iceServers, onUp, onLost }`. */
class Link {
  wasUp = false;
  #call;
  #timer;
  #inTurn = createQueue();

  constructor(call, id) {
    this.id = id;
    this.#call = call;
    this.connection = new RTCPeerConnection({
      iceServers: call.iceServers(),
      bundlePolicy: 'max-bundle',
    });
    this.connection.onicecandidate = ({ candidate }) =>
      this.run(() => {
        // A browser takes no TCP connections, so Janus has no use for these.
        if (candidate?.protocol === 'tcp') return;
        const found = candidate?.candidate ? candidate.toJSON() : null;
        // Janus also learns addresses from the packets that reach it.
        this.send(MEDIA_EVENTS.candidate, { candidate: found }).catch(() => {});
      });
    this.connection.onconnectionstatechange = () => this.#follow(this.connection.connectionState);
    this.#giveUpIn(MEDIA_LIMITS.connectMs);
  }

  get closed() {
    return this.connection.signalingState === 'closed';
  }

  send(name, fields) {
    return this.#call.send(name, { linkId: this.id, ...fields });
  }

  /** Queues a step. If it fails, the link is lost. */
  run(task) {
    this.#inTurn(() => this.closed || task()).catch((error) => this.#lose(error));
  }

  close() {
    clearTimeout(this.#timer);
    this.connection.close();
  }

  #follow(state) {
    if (state === 'failed') this.#lose();
    if (state === 'disconnected' && this.wasUp) this.#giveUpIn(SILENCE_MS);
    if (state !== 'connected') return;
    clearTimeout(this.#timer);
    this.wasUp = true;
    this.#call.onUp();
  }

  #giveUpIn(ms) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.#lose(), ms);
  }

  #lose(error) {
    if (!this.closed) this.#call.onLost(this, error);
  }
}

function encodingsFor(source, track, layerCount) {
  if (source !== 'camera') return [source === 'screen' ? { maxBitrate: SCREEN_BITRATE } : {}];
  const { width, height } = track.getSettings();
  const shortSide = Math.min(width, height);
  const layers = CAMERA_LAYERS.slice(0, layerCount).filter((layer) => layer.height <= shortSide);
  if (layers.length < 2) return [{ maxBitrate: CAMERA_LAYERS[1].maxBitrate }];
  return layers.map((layer, index) => ({
    rid: 'lmh'[index],
    maxBitrate: layer.maxBitrate,
    scaleResolutionDownBy: shortSide / layer.height,
  }));
}

export class SendingLink extends Link {
  constructor(call, source, track, layerCount) {
    super(call, crypto.randomUUID());
    Object.assign(this, { source, track });
    this.run(async () => {
      const sendEncodings = encodingsFor(source, track, layerCount);
      this.connection.addTransceiver(track, { direction: 'sendonly', sendEncodings });
      await this.connection.setLocalDescription();
      await this.send(MEDIA_EVENTS.publish, { source, sdp: this.connection.localDescription.sdp });
    });
  }

  accept({ sdp }) {
    this.run(() => this.connection.setRemoteDescription({ type: 'answer', sdp }));
  }
}

// A browser would start the encryption handshake before Janus listens, and wait to send it again.
const janusLeads = (offer) => offer.replaceAll('a=setup:actpass', 'a=setup:active');

export class ReceivingLink extends Link {
  /** `onTracks` gets all that the link now carries, by stream key. */
  constructor(call, id, onTracks) {
    super(call, id);
    this.onTracks = onTracks;
  }

  accept({ sdp, streams }) {
    const { connection } = this;
    this.run(async () => {
      if (sdp) {
        await connection.setRemoteDescription({ type: 'offer', sdp: janusLeads(sdp) });
        await connection.setLocalDescription();
      }
      const trackAt = (mid) =>
        connection.getTransceivers().find((each) => each.mid === mid).receiver.track;
      this.onTracks(new Map(streams.map((stream) => [streamKey(stream), trackAt(stream.mid)])));
      if (sdp) await this.send(MEDIA_EVENTS.answer, { sdp: connection.localDescription.sdp });
    });
  }

  close() {
    super.close();
    this.onTracks(new Map());
  }
}
