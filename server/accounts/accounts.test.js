import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, SIGN_IN } from '#rules/limits.js';

import { inBatches } from '../../simulation/school.js';
import { serveForTests } from '../../testing/server.js';
import { eventually } from '../../testing/waiting.js';

const { stranger, mailbox, school, db, advance, logLines } = await serveForTests();

async function askForCode(email) {
  const answer = await stranger.post('/auth/code', { email });
  assert.deepEqual(answer, { delivery: 'email' });
  return mailbox.readCode(email);
}
const verify = (email, code) => stranger.post('/auth/verify', { email, code });
const longCodeFor = (email) =>
  mailbox
    .messagesFor(email)
    .at(-1)
    .text.match(/(\d{4} ){3}\d{4}/)[0];
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

test('a code signs in once, however the address and code are typed', async () => {
  const code = await askForCode(' Ada@School.Example ');
  const { user } = await verify('Ada <ADA@school.example>', `${code.slice(0, 3)} ${code.slice(3)}`);
  assert.deepEqual([user.email, user.verified, user.named], ['ada@school.example', true, false]);
  await assert.rejects(verify('ada@school.example', code), { status: 400, field: 'code' });
});

test('an earlier code still works after a second was asked for', async () => {
  const first = await askForCode('late@school.example');
  await askForCode('late@school.example');
  assert.equal((await verify('late@school.example', first)).user.verified, true);
});

test('a code expires', async () => {
  const code = await askForCode('slow@school.example');
  await advance(SIGN_IN.codeLifetimeMs);
  await assert.rejects(verify('slow@school.example', code), /expired/);
});

test('guesses made all at once get no more than the allowed tries', async () => {
  const code = await askForCode('guess@school.example');
  const guesses = await Promise.allSettled(
    Array.from({ length: 20 }, () => verify('guess@school.example', otherThan(code))),
  );
  const counted = guesses.filter((guess) => /not right/.test(guess.reason.message));
  assert.equal(counted.length, SIGN_IN.triesPerCode);
  await assert.rejects(verify('guess@school.example', code), /tried too often/);
});

test('one address cannot be flooded with codes', async () => {
  for (let sent = 0; sent < SIGN_IN.liveCodesPerAddress; sent++)
    await askForCode('a@flood.example');
  await assert.rejects(askForCode('a@flood.example'), { status: 429 });
});

test("using up someone's tries and codes does not lock them out", async () => {
  const email = 'victim@school.example';
  for (let sent = 0; sent < SIGN_IN.liveCodesPerAddress; sent++) await askForCode(email);
  for (let tried = 0; tried < SIGN_IN.triesPerCode * 2; tried++) {
    await assert.rejects(verify(email, '0'.repeat(SIGN_IN.longCodeDigits)), /not right/);
  }
  await assert.rejects(askForCode(email), /Use the newest/);
  await assert.rejects(verify(email, mailbox.readCode(email)), /long code/);

  assert.equal((await verify(email, longCodeFor(email))).user.email, email);
  await assert.rejects(verify(email, longCodeFor(email)), /expired/);
});

test('past its daily allowance an address gets one long code at a time, which expires', async () => {
  const email = 'besieged@school.example';
  for (let sent = 0; sent < SIGN_IN.dailyCodesPerAddress; sent++) {
    await askForCode(email);
    await advance(SIGN_IN.codeLifetimeMs);
  }
  await assert.rejects(verify(email, longCodeFor(email)), /expired/);

  await askForCode(email);
  await assert.rejects(askForCode(email), { status: 429 });
  assert.doesNotMatch(mailbox.messagesFor(email).at(-1).text, /\d{6}/);
  await assert.rejects(verify(email, '123456'), /long code/);
  assert.equal((await verify(email, longCodeFor(email))).user.email, email);
});

test('an address cannot add recipients or headers to its message', async () => {
  for (const glue of ['\r\nBcc: ', ', ', ';', '> <']) {
    const email = `ada@school.example${glue}spy@school.example`;
    await assert.rejects(askForCode(email), { status: 400, field: 'email' });
  }
  assert.deepEqual(mailbox.messagesFor('spy@school.example'), []);
});

test('many people behind one address sign in together', async () => {
  const people = await inBatches([...Array(120).keys()], (n) => school.signUp(`Person ${n}`));
  assert.equal(new Set(people.map((person) => person.id)).size, 120);
});

test('codes and tokens are neither stored nor logged', async () => {
  const { token } = await school.signUp('Kept Secret');
  const code = await askForCode('secret@school.example');
  const stored = [await db.rows('table tokens'), await db.rows('table sign_in_codes'), logLines];
  assert.doesNotMatch(JSON.stringify(stored), new RegExp(`${token}|\\b${code}\\b`));
});

test("a guest who types someone's address gets nothing of theirs", async () => {
  const { instructor } = await school.openCourse();
  const guest = await school.guest('Impostor', instructor.user.email);
  await instructor.verify(instructor.user.email, mailbox.readCode);

  assert.notEqual(guest.id, instructor.id);
  assert.equal((await guest.get('/me')).verified, false);
  assert.deepEqual(await guest.get('/courses'), []);
  await assert.rejects(guest.post('/courses', { title: 'Mine' }), { code: 'unverified' });
});

test('a guest who verifies keeps their name', async () => {
  const guest = await school.guest('  Zoë   Ñúñez ');
  await guest.verify(guest.user.email, mailbox.readCode);
  assert.deepEqual([guest.user.displayName, guest.user.verified], ['Zoë Ñúñez', true]);
});

test('signing out ends that token and its socket', async () => {
  const person = await school.signUp('Leaving');
  await person.connect();
  await person.post('/auth/sign-out');
  await assert.rejects(person.get('/me'), { status: 401 });
  await eventually(() => assert.equal(person.socket.connected, false));
});

test('a token lasts while the app is opened now and then, and ends when it is not', async () => {
  const [regular, absent] = [await school.signUp('Regular'), await school.signUp('Absent')];
  await advance(SIGN_IN.tokenLifetimeMs - DAY);
  await regular.get('/me');
  await advance(2 * DAY);
  assert.deepEqual(await regular.get('/courses'), []);
  await assert.rejects(absent.get('/me'), { status: 401 });
});
