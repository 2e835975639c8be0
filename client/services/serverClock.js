import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'serverClockOffset';

let offsetMs = 0;
let measured = false;

/** Resolves once the last run's offset is back, which serves until the server is heard from. */
export const clockRestored = AsyncStorage.getItem(STORAGE_KEY).then(
  (stored) => void (measured || (offsetMs = Number(stored))),
  () => {},
);

/** The server's time in milliseconds, whatever this device's clock says. */
export const serverNow = () => Date.now() + offsetMs;

/**
 * The server read its clock between a request's sending and its reply. The offset moves only when
 * it falls outside those bounds, so one slow request cannot spoil a good estimate.
 */
export function noteServerTime(serverMs, sentAtMs) {
  const bounded = Math.min(Math.max(offsetMs, serverMs - Date.now()), serverMs - sentAtMs);
  if (measured && bounded === offsetMs) return;
  measured = true;
  offsetMs = bounded;
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => {});
}
