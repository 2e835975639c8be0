import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import Janode from 'janode';
import VideoRoom from 'janode/plugins/videoroom';

import { SECOND } from '#rules/limits.js';
import { MEDIA_LIMITS } from '#rules/media.js';

const HANDSHAKE_MS = 2 * SECOND;
const RECONNECT_MS = SECOND;
const PULSE_MS = SECOND;
const PULSES_TO_FREEZE = 5;

const HANDLE_EVENTS = {
  up: Janode.EVENT.HANDLE_WEBRTCUP,
  hangUp: Janode.EVENT.HANDLE_HANGUP,
  published: VideoRoom.EVENT.VIDEOROOM_PUB_LIST,
  unpublished: VideoRoom.EVENT.VIDEOROOM_UNPUBLISHED,
  left: VideoRoom.EVENT.VIDEOROOM_LEAVING,
  talking: VideoRoom.EVENT.VIDEOROOM_TALKING,
};

Janode.Logger.setLevel('none');

/** A VideoRoom handle that tells `listeners`, which are named as in HANDLE_EVENTS. */
async function attach(session, listeners = {}) {
  const handle = await session.attach(VideoRoom);
  for (const [name, listener] of Object.entries(listeners))
    handle.on(HANDLE_EVENTS[name], listener);
  // Requests have no time limit of their own.
  const request = (message) => handle.sendRequest(message, MEDIA_LIMITS.connectMs);
  return {
    async ask(body, jsep) {
      const reply = await request({ janus: 'message', body, jsep });
      return { ...reply.plugindata.data, sdp: reply.jsep?.sdp };
    },
    trickle: (candidate) => request({ janus: 'trickle', candidate }),
    // It fails only when the handle has already gone.
    detach: () => handle.detach().catch(() => {}),
  };
}

/** Resolves when Janus dies or freezes. Counting pulses, not time, excuses this process's stalls. */
async function untilLost(session, signal) {
  const destroyed = once(session, Janode.EVENT.SESSION_DESTROYED, { signal });
  let timer;
  const frozen = new Promise((resolve) => {
    let unanswered = 0;
    timer = setInterval(() => {
      if (++unanswered > PULSES_TO_FREEZE) resolve();
      session.sendRequest({ janus: 'keepalive' }).then(() => (unanswered = 0), resolve);
    }, PULSE_MS);
  });
  await Promise.race([destroyed, frozen]).finally(() => clearInterval(timer));
}

/**
 * Stays connected to one Janus, and calls `onChange` when either of these changes: `line`, which
 * is `{ attach }` for as long as one connection lasts, and `down`, true once a retry has failed.
 */
export function watchJanus({ url, secret }, log, onChange) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const { host } = new URL(url);
  const janus = { line: null, down: false, stop: () => stopping.abort() };
  const change = (fields) => onChange(Object.assign(janus, fields));

  async function stayConnected() {
    const connection = await Janode.connect({
      address: { url, apisecret: secret },
      max_retries: 0,
      ws_options: { handshakeTimeout: HANDSHAKE_MS },
    });
    try {
      const session = await connection.create();
      change({ line: { attach: (listeners) => attach(session, listeners) }, down: false });
      await untilLost(session, signal);
      change({ line: null });
    } finally {
      connection.close().catch(() => {});
    }
  }

  (async () => {
    while (!signal.aborted) {
      try {
        await stayConnected();
      } catch (error) {
        if (!janus.down && !signal.aborted) {
          log.warn(`The Janus at ${host} is out of reach: ${error.message}`);
          change({ down: true });
        }
        await sleep(RECONNECT_MS, null, { ref: false });
      }
    }
  })();

  return janus;
}
