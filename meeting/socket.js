import { Manager } from 'socket.io-client';

import { MEDIA_LIMITS, MEDIA_NAMESPACE } from '#rules/media.js';

const openLine = () => new Manager({ transports: ['websocket'], timeout: MEDIA_LIMITS.connectMs });

// Kept open while in the lobby, so that admission need not wait for its handshakes.
let spareLine = openLine();

/** A socket that gets in with this ticket. A ticket works once, so it never reconnects. */
export function openSocket(ticket) {
  let line = spareLine?.reconnection(false);
  spareLine = null;
  if (line?.engine.readyState !== 'open') {
    line?.engine.close();
    line = openLine().reconnection(false);
  }
  return line.socket(MEDIA_NAMESPACE, { auth: { ticket } });
}
