import { randomInt, randomUUID } from 'node:crypto';

import { DAY, MINUTE, SIGN_IN } from '#rules/limits.js';

import { tooFast } from '../core/errors.js';
import { hashSecret } from '../core/secrets.js';

const hashCode = (codeId, code) => hashSecret(`${codeId}:${code}`);

/** Makes requests and guesses for one address take turns, so that limits hold exactly. */
const lockAddress = (tx, email) =>
  tx.row('select pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);

export async function sendCode({ db, clock, mailer }, email) {
  const codeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
  const now = clock.now();

  await db.transaction(async (tx) => {
    await lockAddress(tx, email);
    const sent = await tx.row(
      `select count(*) filter (where created_at > $2) as lately, count(*) as today
       from sign_in_codes where email = $1 and created_at > $3`,
      [email, new Date(now - SIGN_IN.codeLifetimeMs), new Date(now - DAY)],
    );
    if (sent.today >= SIGN_IN.dailyCodesPerAddress) {
      throw tooFast('Too many codes were sent to this address today. Try again tomorrow.');
    }
    if (sent.lately >= SIGN_IN.liveCodesPerAddress) {
      throw tooFast('Several codes were just sent to this address. Use one, or wait 10 minutes.');
    }
    await tx.row(
      `insert into sign_in_codes (id, email, hash, tries_left, created_at)
       values ($1, $2, $3, $4, $5)`,
      [codeId, email, hashCode(codeId, code), SIGN_IN.triesPerCode, now],
    );
  });

  try {
    await mailer.send({
      to: email,
      subject: `Your Virtual Classroom sign-in code is ${code}`,
      text:
        `Your sign-in code is ${code}\n\n` +
        `It works once, within ${SIGN_IN.codeLifetimeMs / MINUTE} minutes. ` +
        'If you did not ask for it, you can ignore this message.\n',
    });
  } catch (error) {
    // A code that never left must not use up the address's allowance.
    await db.row('delete from sign_in_codes where id = $1', [codeId]);
    throw error;
  }
}

/**
 * Answers 'right', 'wrong' or 'expired'. Any live code works, because mail arrives late and out of
 * order. A wrong guess costs each of them a try, and a right one ends them all.
 */
export async function redeemCode(tx, { email, code }, now) {
  await lockAddress(tx, email);
  const live = await tx.rows(
    `update sign_in_codes set tries_left = tries_left - 1
     where email = $1 and tries_left > 0 and created_at > $2 returning id, hash`,
    [email, new Date(now - SIGN_IN.codeLifetimeMs)],
  );
  if (live.length === 0) return 'expired';
  if (!live.some((stored) => stored.hash === hashCode(stored.id, code))) return 'wrong';
  await tx.row('delete from sign_in_codes where email = $1', [email]);
  return 'right';
}

export const forgetOldCodes = (db, now) =>
  db.row('delete from sign_in_codes where created_at < $1', [new Date(now - DAY)]);
