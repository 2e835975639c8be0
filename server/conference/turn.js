import { createHmac } from 'node:crypto';

import { MINUTE, SECOND } from '#rules/limits.js';

const RENEWAL_MS = 30 * MINUTE;

/** The school's TURN server, with a shared-secret credential that lasts 30 to 60 minutes. */
export function iceServers(turn, userId, now) {
  if (!turn) return [];
  const expiresAt = (Math.floor(now / RENEWAL_MS) + 2) * RENEWAL_MS;
  const username = `${expiresAt / SECOND}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
