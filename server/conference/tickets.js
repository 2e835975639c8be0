import { addMilliseconds } from 'date-fns';

import { aboutSession, flag, id } from '#rules/fields.js';
import { MEDIA_LIMITS, MEDIA_RATES, VIDEO_EVENTS } from '#rules/media.js';
import { refusal } from '#rules/permissions.js';

import { conflict, notAllowed } from '../core/errors.js';
import { event } from '../core/operations.js';
import { hashSecret, randomSecret } from '../core/secrets.js';

/** Answers `{ ticket }`. It is null if another device carries the media, unless this takes over. */
export const ticketEvent = event(VIDEO_EVENTS.ticket, {
  capability: 'watch',
  schema: aboutSession({ deviceId: id(), takeOver: flag().default(true) }),
  rate: MEDIA_RATES.ticket,
  async handler({ input: { deviceId, takeOver }, actor, tokenHash }, { db, clock }) {
    const { linked, mediaDeviceId } = await db.row(
      `select meeting_links is not null as linked, media_device_id
       from sessions left join seats on session_id = sessions.id and user_id = $2
       where sessions.id = $1`,
      [actor.sessionId, actor.userId],
    );
    if (linked) throw conflict("This class meets on the school's own platform.");
    if (!takeOver && (mediaDeviceId ?? deviceId) !== deviceId) return { ticket: null };

    const ticket = randomSecret();
    const expiresAt = addMilliseconds(clock.now(), MEDIA_LIMITS.ticketLifetimeMs);
    await db.row(
      `insert into media_tickets (hash, session_id, token_hash, device_id, expires_at)
       values ($1, $2, $3, $4, $5)`,
      [hashSecret(ticket), actor.sessionId, tokenHash, deviceId, expiresAt],
    );
    return { ticket };
  },
});

/** Uses up a ticket, and makes this socket the one that carries its owner's media. */
export async function redeemTicket(services, ticket, socketId) {
  const { db, bus, clock } = services;
  const redeemed =
    typeof ticket === 'string' &&
    (await db.row('delete from media_tickets where hash = $1 and expires_at > $2 returning *', [
      hashSecret(ticket),
      clock.now(),
    ]));
  if (!redeemed) throw notAllowed('unauthenticated', 'Open this class from the app.');

  const { sessionId, tokenHash, deviceId } = redeemed;
  const actor = await services.findActor(tokenHash, 'sessionId', sessionId);
  const reason = refusal('watch', actor);
  if (reason) throw notAllowed(reason);

  const { userId } = actor;
  await db.row(
    `update seats set media_device_id = $3, media_socket_id = $4
     where session_id = $1 and user_id = $2`,
    [sessionId, userId, deviceId, socketId],
  );
  await bus.publish('seats:changed', { sessionId, userIds: [userId] });
  return { sessionId, userId, tokenHash };
}

export const forgetOldTickets = ({ db, clock }) =>
  db.row('delete from media_tickets where expires_at < $1', [clock.now()]);
