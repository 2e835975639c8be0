import { addMilliseconds } from 'date-fns';
import * as yup from 'yup';

import { id, nothing } from '#rules/fields.js';
import { HOUR, RATES } from '#rules/limits.js';
import { passkeyOptionsSchema, passkeyProofSchema, PASSKEYS } from '#rules/passkeys.js';
import { refusal } from '#rules/permissions.js';

import { signIn } from '../accounts/signIn.js';
import { conflict, forbidden, invalid, notAllowed } from '../core/errors.js';
import { route } from '../core/operations.js';
import { repeat } from '../core/repeat.js';
import { phoneAppRoutes } from './phoneApps.js';
import { addingOptions, checkNewPasskey, checkSignature, signInOptions } from './webauthn.js';

/** The user's passkeys, or a refusal if there is no room for another. */
async function passkeysWithRoom(db, userId) {
  const passkeys = await db.rows('select credential_id from passkeys where user_id = $1', [userId]);
  if (passkeys.length < PASSKEYS.perAccount) return passkeys;
  throw conflict(`An account can have ${PASSKEYS.perAccount} passkeys. Remove one first.`);
}

async function optionsToAdd({ db, settings }, actor) {
  const reason = refusal('useAccount', actor);
  if (reason) throw notAllowed(reason);
  const user = await db.row('select * from users where id = $1', [actor.userId]);
  return addingOptions(settings, user, await passkeysWithRoom(db, user.id));
}

async function addPasskey({ db, clock, settings }, proof, userId) {
  const passkey = await checkNewPasskey(settings, proof);
  await passkeysWithRoom(db, userId);
  const added = await db.row(
    `insert into passkeys (user_id, credential_id, public_key, counter, created_at)
     values ($1, $2, $3, $4, $5) on conflict do nothing returning id, created_at, last_used_at`,
    [userId, passkey.id, passkey.publicKey, passkey.counter, clock.now()],
  );
  if (!added) throw conflict('That passkey has been added already.');
  return added;
}

async function signInByPasskey(tx, services, proof, actor) {
  const passkey = await tx.row('select * from passkeys where credential_id = $1 for update', [
    proof.credential.id,
  ]);
  if (!passkey) throw invalid('That passkey is not known here. Sign in with a code instead.');
  const counter = await checkSignature(services.settings, proof, passkey);
  const user = await tx.row(
    `update passkeys set counter = $2, last_used_at = $3 from users
     where passkeys.id = $1 and users.id = user_id returning users.*`,
    [passkey.id, counter, services.clock.now()],
  );
  return signIn(tx, services, user, actor);
}

const routes = [
  route('POST /auth/passkey/options', {
    capability: 'signIn',
    schema: passkeyOptionsSchema,
    rate: RATES.signIn,
    async handler({ input, actor }, services) {
      const { db, clock, settings } = services;
      const adding = input.purpose === 'add';
      const options = await (adding ? optionsToAdd(services, actor) : signInOptions(settings));
      await db.row(
        'insert into passkey_challenges (challenge, user_id, expires_at) values ($1, $2, $3)',
        [
          options.challenge,
          adding ? actor.userId : null,
          addMilliseconds(clock.now(), PASSKEYS.challengeLifetimeMs),
        ],
      );
      return options;
    },
  }),

  route('POST /auth/passkey/verify', {
    capability: 'signIn',
    schema: passkeyProofSchema,
    rate: RATES.signIn,
    async handler({ input, actor }, services) {
      const { db, clock } = services;
      // A challenge is spent by its first answer, right or wrong.
      const asked = await db.row(
        'delete from passkey_challenges where challenge = $1 and expires_at > $2 returning user_id',
        [input.challenge, clock.now()],
      );
      if (!asked) throw invalid('That passkey request has expired. Try again.');
      if (!asked.userId) return db.transaction((tx) => signInByPasskey(tx, services, input, actor));
      if (asked.userId !== actor?.userId) throw forbidden();
      return addPasskey(services, input, asked.userId);
    },
  }),

  route('GET /me/passkeys', {
    capability: 'useAccount',
    schema: nothing,
    handler: ({ actor }, { db }) =>
      db.rows(
        'select id, created_at, last_used_at from passkeys where user_id = $1 order by created_at',
        [actor.userId],
      ),
  }),

  route('DELETE /me/passkeys/:passkeyId', {
    capability: 'useAccount',
    schema: yup.object({ passkeyId: id() }),
    handler: ({ input, actor }, { db }) =>
      db.row('delete from passkeys where id = $1 and user_id = $2', [
        input.passkeyId,
        actor.userId,
      ]),
  }),
];

const start = ({ db, clock, log }) =>
  repeat(HOUR, log, () =>
    db.row('delete from passkey_challenges where expires_at < $1', [clock.now()]),
  );

export default { routes: [...routes, ...phoneAppRoutes], start };
