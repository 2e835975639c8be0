import { addMilliseconds } from 'date-fns';

import { SIGN_IN } from '#rules/limits.js';

import { hashSecret, randomSecret } from '../core/secrets.js';

/**
 * Gives `user`, a row of users, a new token. `previous` is whoever this device was signed in as: a
 * guest's place in class passes to the account that they have just proved.
 */
export async function signIn(tx, { clock, runHooks }, user, previous) {
  const token = randomSecret();
  await tx.row('insert into tokens (hash, user_id, expires_at) values ($1, $2, $3)', [
    hashSecret(token),
    user.id,
    addMilliseconds(clock.now(), SIGN_IN.tokenLifetimeMs),
  ]);
  if (user.verified) {
    const guestId = previous && !previous.verified ? previous.userId : null;
    await runHooks('account:verified', tx, { user, guestId });
  }
  return { token, user };
}
