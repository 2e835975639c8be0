import { addMilliseconds } from 'date-fns';

import { SIGN_IN } from '#rules/limits.js';

import { hashSecret, randomSecret } from '../core/secrets.js';

const expiryFrom = (clock) => addMilliseconds(clock.now(), SIGN_IN.tokenLifetimeMs);

/**
 * Gives `user`, a row of users, a new token. `previous` is whoever this device was signed in as: a
 * guest's place in class passes to the account that they have just proved.
 */
export async function signIn(tx, { clock, runHooks }, user, previous) {
  const token = randomSecret();
  await tx.row('insert into tokens (hash, user_id, expires_at) values ($1, $2, $3)', [
    hashSecret(token),
    user.id,
    expiryFrom(clock),
  ]);
  if (user.verified) {
    const guestId = previous && !previous.verified ? previous.userId : null;
    await runHooks('account:verified', tx, { user, guestId });
  }
  return { token, user };
}

/** The app asks for this each time it opens, so a token in use never runs out during a class. */
export const renewSignIn = ({ db, clock }, tokenHash) =>
  db.row('update tokens set expires_at = $2 where hash = $1', [tokenHash, expiryFrom(clock)]);
