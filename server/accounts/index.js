import { codeCheckSchema, codeRequestSchema, guestSchema, profileSchema } from '#rules/accounts.js';
import { nothing } from '#rules/fields.js';
import { HOUR, RATES } from '#rules/limits.js';

import { channels } from '../core/channels.js';
import { invalid } from '../core/errors.js';
import { route } from '../core/operations.js';
import { repeat } from '../core/repeat.js';
import { forgetOldCodes, redeemCode, sendCode } from './codes.js';
import { renewSignIn, signIn } from './signIn.js';

// Stands in until the person picks a name. It is not made from their address, which is private.
const PLACEHOLDER_NAME = 'New member';

const CODE_PROBLEMS = {
  wrong: 'That code is not right. Check it and try again.',
  spent: 'That code was tried too often. Ask for a new one, or enter the long code in the e-mail.',
  expired: 'That code has expired. Ask for a new one.',
};

const routes = [
  route('POST /auth/code', {
    capability: 'signIn',
    schema: codeRequestSchema,
    rate: RATES.signIn,
    async handler({ input }, services) {
      await sendCode(services, input.email);
      return { delivery: services.mailer.delivery };
    },
  }),

  route('POST /auth/verify', {
    capability: 'signIn',
    schema: codeCheckSchema,
    rate: RATES.signIn,
    async handler({ input, actor }, services) {
      const now = services.clock.now();
      const guestName = actor && !actor.verified ? actor.displayName : null;
      // A wrong guess must be committed, so it is refused after the transaction.
      const { problem, signedIn } = await services.db.transaction(async (tx) => {
        const outcome = await redeemCode(tx, input, now);
        if (outcome !== 'right') return { problem: CODE_PROBLEMS[outcome] };
        const user = await tx.row(
          `insert into users (email, display_name, named, verified, created_at)
           values ($1, $2, $3, true, $4)
           on conflict (email) where verified do update set
             display_name = case when users.named then users.display_name else $2 end,
             named = users.named or $3
           returning *`,
          [input.email, guestName ?? PLACEHOLDER_NAME, guestName !== null, now],
        );
        return { signedIn: await signIn(tx, services, user, actor) };
      });
      if (problem) throw invalid(problem, 'code');
      return signedIn;
    },
  }),

  route('POST /auth/guest', {
    capability: 'signIn',
    schema: guestSchema,
    rate: RATES.signIn,
    handler: ({ input }, services) =>
      services.db.transaction(async (tx) => {
        const user = await tx.row(
          `insert into users (email, display_name, named, verified, created_at)
           values ($1, $2, true, false, $3) returning *`,
          [input.email, input.displayName, services.clock.now()],
        );
        return signIn(tx, services, user);
      }),
  }),

  route('POST /auth/sign-out', {
    capability: 'readAccount',
    schema: nothing,
    async handler({ tokenHash }, { db, bus }) {
      await db.row('delete from tokens where hash = $1', [tokenHash]);
      await bus.publish('token:revoked', { tokenHash });
    },
  }),

  route('GET /me', {
    capability: 'readAccount',
    schema: nothing,
    async handler({ actor, tokenHash }, services) {
      await renewSignIn(services, tokenHash);
      return services.db.row('select * from users where id = $1', [actor.userId]);
    },
  }),

  route('PATCH /me', {
    capability: 'useAccount',
    schema: profileSchema,
    handler: ({ input, actor }, { db }) =>
      db.row('update users set display_name = $2, named = true where id = $1 returning *', [
        actor.userId,
        input.displayName,
      ]),
  }),
];

function start({ db, clock, bus, io, log }) {
  bus.subscribe('token:revoked', ({ tokenHash }) =>
    io.local.in(channels.token(tokenHash)).disconnectSockets(true),
  );
  return repeat(HOUR, log, async () => {
    await forgetOldCodes(db, clock.now());
    await db.row('delete from tokens where expires_at < $1', [clock.now()]);
  });
}

export default { routes, start };
