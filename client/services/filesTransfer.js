import { timedOut } from '@/services/failures';
import { MINUTE } from '#rules/limits.js';

const STALL_MS = MINUTE;

/**
 * Runs `transfer(requestOptions, moved)` for as long as it keeps calling `moved`. A large file on a
 * slow link outlasts the usual timeout, yet a dead link must still end in an error.
 */
export async function whileMoving(signal, transfer) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  let stall;
  function moved() {
    clearTimeout(stall);
    stall = setTimeout(cancel, STALL_MS);
  }

  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  moved();
  try {
    return await transfer({ timeout: 0, signal: controller.signal }, moved);
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? timedOut() : error;
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', cancel);
  }
}
