let offsetMs = 0;

/** The server's time in milliseconds, whatever this device's clock says. */
export const serverNow = () => Date.now() + offsetMs;

/**
 * The server read its clock between a request's sending and its reply. The offset moves only when
 * it falls outside those bounds, so one slow request cannot spoil a good estimate.
 */
export function noteServerTime(serverMs, sentAtMs) {
  const [least, most] = [serverMs - Date.now(), serverMs - sentAtMs];
  if (offsetMs < least || offsetMs > most) offsetMs = offsetMs < least ? least : most;
}
