import { randomUUID } from 'node:crypto';

import { DAY, MINUTE, SIGN_IN } from '#rules/limits.js';

import { Refusal } from '../core/errors.js';
import { randomText } from '../core/randomText.js';
import { hashSecret } from '../core/secrets.js';

// Anyone can use up the tries and the daily allowance of someone else's short codes. So each
// message also holds a code too long to guess, which needs neither, and a request is refused only
// while such a code is alive in the owner's inbox. Nobody can be locked out.

const DIGITS = '0123456789';

const hashCode = (codeId, code) => hashSecret(`${codeId}:${code}`);

/** Makes requests and guesses for one address take turns, so that limits hold exactly. */
const lockAddress = (tx, email) =>
  tx.row('select pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);

async function issueCodes(tx, email, now) {
  await lockAddress(tx, email);
  const sent = await tx.row(
    `select count(*) filter (where created_at > $2) as live, count(*) as today
     from sign_in_codes where email = $1 and created_at > $3`,
    [email, new Date(now - SIGN_IN.codeLifetimeMs), new Date(now - DAY)],
  );
  const withinAllowance = sent.today < SIGN_IN.dailyCodesPerAddress;
  if (sent.live >= (withinAllowance ? SIGN_IN.liveCodesPerAddress : 1)) {
    const message = 'Several codes were sent to this address already. Use the newest one.';
    throw new Refusal(429, 'codes_sent', message);
  }
  const id = randomUUID();
  const long = randomText(DIGITS, SIGN_IN.longCodeDigits);
  const short = withinAllowance ? randomText(DIGITS, SIGN_IN.codeDigits) : null;
  await tx.row(
    `insert into sign_in_codes (id, email, short_hash, long_hash, tries_left, created_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [id, email, short && hashCode(id, short), hashCode(id, long), SIGN_IN.triesPerCode, now],
  );
  return { id, short, long };
}

function messageWith({ short, long }) {
  const grouped = long.match(/\d{4}/g).join(' ');
  const paragraphs = [
    `Your sign-in code is ${short ?? grouped}`,
    `It works once, within ${SIGN_IN.codeLifetimeMs / MINUTE} minutes. ` +
      'If you did not ask for it, you can ignore this message.',
    short && `Should the app ask for the long code, it is ${grouped}`,
  ];
  return {
    subject: `Your Virtual Classroom sign-in code is ${short ?? grouped}`,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}

export async function sendCode({ db, clock, mailer }, email) {
  const codes = await db.transaction((tx) => issueCodes(tx, email, clock.now()));
  try {
    await mailer.send({ to: email, ...messageWith(codes) });
  } catch (error) {
    // A code that never left must not use up the address's allowance.
    await db.row('delete from sign_in_codes where id = $1', [codes.id]);
    throw error;
  }
}

/**
 * Answers 'right', 'wrong', 'spent' or 'expired'. Any live code works, because mail arrives late and
 * out of order. A wrong guess costs each short code a try, and a right one ends all codes.
 */
export async function redeemCode(tx, { email, code }, now) {
  await lockAddress(tx, email);
  const live = await tx.rows(
    `update sign_in_codes set tries_left = tries_left - 1 where email = $1 and created_at > $2
     returning id, long_hash, case when tries_left >= 0 then short_hash end as short_hash`,
    [email, new Date(now - SIGN_IN.codeLifetimeMs)],
  );
  if (live.length === 0) return 'expired';
  const kind = code.length === SIGN_IN.codeDigits ? 'shortHash' : 'longHash';
  if (!live.some((stored) => stored[kind])) return 'spent';
  if (!live.some((stored) => stored[kind] === hashCode(stored.id, code))) return 'wrong';
  await tx.row('delete from sign_in_codes where email = $1', [email]);
  return 'right';
}

export const forgetOldCodes = (db, now) =>
  db.row('delete from sign_in_codes where created_at < $1', [new Date(now - DAY)]);
