import { ACCOUNTS } from '@/config/endpoints/accounts';
import { api } from '@/services/api';
import { serverNow } from '@/services/serverClock';
import { SECOND } from '#rules/limits.js';

const TOLERANCE_MS = 3 * SECOND;

let checking = false;

/**
 * Measures the server's clock again if an event's stamp is far from it. The stamp alone cannot tell
 * a changed clock from a delayed event, but any REST answer can.
 */
export async function checkClockAgainst(sentAt) {
  const looksWrong = Math.abs(new Date(sentAt) - serverNow()) > TOLERANCE_MS;
  if (checking || !looksWrong) return;
  checking = true;
  // After a failure the next event asks again.
  await api.get(ACCOUNTS.me).catch(() => {});
  checking = false;
}
