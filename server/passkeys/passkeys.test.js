import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PASSKEYS } from '#rules/passkeys.js';

import { createAuthenticator } from '../../testing/authenticator.js';
import { serveForTests } from '../../testing/server.js';

const publicUrl = 'https://class.school.example';
const phoneApps = {
  iosAppId: 'A1B2C3D4E5.example.school.classroom',
  androidPackage: 'example.school.classroom',
  androidFingerprints: [Array(32).fill('FF').join(':')],
};
const { stranger, school, advance } = await serveForTests({ publicUrl, phoneApps });

const askOptions = (person, purpose) => person.post('/auth/passkey/options', { purpose });
const verify = (person, proof) => person.post('/auth/passkey/verify', proof);

async function proofToAdd(person, device, changes) {
  const options = await askOptions(person, 'add');
  return { challenge: options.challenge, credential: device.create(options, changes) };
}

async function proofToSignIn(device, changes) {
  const options = await askOptions(stranger);
  return { challenge: options.challenge, credential: device.get(options, changes) };
}

async function addPasskey(person) {
  const device = createAuthenticator(publicUrl);
  return { person, device, passkey: await verify(person, await proofToAdd(person, device)) };
}

const someoneWithPasskey = async () => addPasskey(await school.signUp('Ada Lovelace'));
const refusedAsInvalid = (attempt) => assert.rejects(attempt, { status: 400, code: 'invalid' });

test('a verified user adds a passkey, signs in with it, and removes it', async () => {
  const { person, device, passkey } = await someoneWithPasskey();
  const elsewhere = Object.assign(
    stranger.otherDevice(),
    await verify(stranger, await proofToSignIn(device)),
  );
  assert.deepEqual(await elsewhere.get('/me'), person.user);
  const [listed, ...others] = await elsewhere.get('/me/passkeys');
  assert.deepEqual([listed.id, Boolean(listed.lastUsedAt), others], [passkey.id, true, []]);

  await person.request('DELETE', `/me/passkeys/${passkey.id}`);
  await assert.rejects(verify(stranger, await proofToSignIn(device)), /not known here/);
});

test('only a verified user adds a passkey, and only to their own account', async () => {
  const [owner, other] = [await school.signUp('Owner'), await school.signUp('Other')];
  const guest = await school.guest('Guest', owner.user.email);
  await assert.rejects(askOptions(stranger, 'add'), { status: 401 });
  await assert.rejects(askOptions(guest, 'add'), { status: 403, code: 'unverified' });
  for (const person of [stranger, guest, other]) {
    const proof = await proofToAdd(owner, createAuthenticator(publicUrl));
    await assert.rejects(verify(person, proof), { status: 403 });
  }
  assert.deepEqual(await owner.get('/me/passkeys'), []);
});

test("nobody takes over or removes another account's passkey", async () => {
  const { person, device, passkey } = await someoneWithPasskey();
  const other = await school.signUp('Other');
  await assert.rejects(verify(other, await proofToAdd(other, device)), { status: 409 });
  await other.request('DELETE', `/me/passkeys/${passkey.id}`);
  assert.equal((await verify(stranger, await proofToSignIn(device))).user.id, person.id);
});

test('a challenge works once, even when sent twice together, and expires', async () => {
  const { device } = await someoneWithPasskey();
  const proof = await proofToSignIn(device);
  const outcomes = await Promise.allSettled([verify(stranger, proof), verify(stranger, proof)]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);

  const late = await proofToSignIn(device);
  await advance(PASSKEYS.challengeLifetimeMs);
  await assert.rejects(verify(stranger, late), /expired/);
});

test('a proof from another site, another key or a device that checked nobody is refused', async () => {
  const { person, device } = await someoneWithPasskey();
  for (const changes of [{ origin: 'https://class.school.example.test' }, { verified: false }]) {
    await refusedAsInvalid(verify(stranger, await proofToSignIn(device, changes)));
    const another = createAuthenticator(publicUrl);
    await refusedAsInvalid(verify(person, await proofToAdd(person, another, changes)));
  }
  const { id, rawId } = (await proofToSignIn(device)).credential;
  const forged = await proofToSignIn(createAuthenticator(publicUrl));
  Object.assign(forged.credential, { id, rawId });
  await refusedAsInvalid(verify(stranger, forged));
});

test('answers work in the shape that phones give them, with null for absent parts', async () => {
  const absent = { attestationObject: null, authenticatorData: null, userHandle: null };
  const fromPhone = ({ challenge, credential }) => ({
    challenge,
    credential: { ...credential, response: { ...absent, ...credential.response } },
  });
  const [person, device] = [await school.signUp('Ada'), createAuthenticator(publicUrl)];
  await verify(person, fromPhone(await proofToAdd(person, device)));
  const { user } = await verify(stranger, fromPhone(await proofToSignIn(device)));
  assert.equal(user.id, person.id);
});

test('a damaged proof is refused', async () => {
  const person = await school.signUp('Ada Lovelace');
  for (const attestationObject of [undefined, '', 'AAAA', 'oWNmbXQ']) {
    const proof = await proofToAdd(person, createAuthenticator(publicUrl));
    Object.assign(proof.credential.response, { attestationObject });
    await refusedAsInvalid(verify(person, proof));
  }
});

test('a counter that goes back, as that of a copied key does, is refused', async () => {
  const { device } = await someoneWithPasskey();
  await verify(stranger, await proofToSignIn(device, { counter: 5 }));
  await refusedAsInvalid(verify(stranger, await proofToSignIn(device, { counter: 4 })));
});

test('a guest who signs in by passkey keeps their place in class', async () => {
  const { device } = await someoneWithPasskey();
  const guest = await school.letIn(await school.openClass(), await school.guest('Ada'));
  Object.assign(guest, await verify(guest, await proofToSignIn(device)));
  const { me } = await guest.snapshot();
  assert.deepEqual([me.name, me.status, me.guest], ['Ada Lovelace', 'admitted', undefined]);
});

test('an account holds a limited number of passkeys', async () => {
  const person = await school.signUp('Collector');
  for (let count = 0; count < PASSKEYS.perAccount; count++) await addPasskey(person);
  await assert.rejects(askOptions(person, 'add'), /Remove one first/);
});

test("the school's phone apps are vouched for, and the Android app's signature is taken", async () => {
  const apple = await stranger.get('/.well-known/apple-app-site-association');
  assert.deepEqual(apple.webcredentials.apps, [phoneApps.iosAppId]);
  assert.deepEqual(apple.applinks.details[0].components, [{ '/': '/app/class/*' }]);
  const [{ target }] = await stranger.get('/.well-known/assetlinks.json');
  assert.equal(target.package_name, phoneApps.androidPackage);
  assert.deepEqual(target.sha256_cert_fingerprints, phoneApps.androidFingerprints);

  const { person, device } = await someoneWithPasskey();
  const origin = `android:apk-key-hash:${'_'.repeat(42)}8`;
  assert.equal(
    (await verify(stranger, await proofToSignIn(device, { origin }))).user.id,
    person.id,
  );
});
