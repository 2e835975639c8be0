import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { COSEALG, decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';

import { PASSKEYS } from '#rules/passkeys.js';

import { invalid } from '../core/errors.js';
import { androidOrigins } from './phoneApps.js';

const supportedAlgorithmIDs = [COSEALG.ES256, COSEALG.RS256];

const siteOf = ({ publicUrl }) => new URL(publicUrl).hostname;

// School devices are shared, so holding one is not enough: it must also check who is using it.
export const signInOptions = (settings) =>
  generateAuthenticationOptions({
    rpID: siteOf(settings),
    timeout: PASSKEYS.challengeLifetimeMs,
    userVerification: 'required',
  });

export async function addingOptions(settings, user, passkeys) {
  // No extension is needed, and react-native-passkeys raises an alert for one a browser lacks.
  const { extensions, ...options } = await generateRegistrationOptions({
    rpName: 'Virtual Classroom',
    rpID: siteOf(settings),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: PASSKEYS.challengeLifetimeMs,
    excludeCredentials: passkeys.map((passkey) => ({ id: passkey.credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs,
  });
  return options;
}

async function check(verify, settings, { challenge, credential }) {
  const outcome = await verify({
    response: credential,
    expectedChallenge: challenge,
    expectedOrigin: [settings.publicUrl, ...androidOrigins(settings.phoneApps)],
    expectedRPID: siteOf(settings),
  }).catch(() => null);
  if (!outcome?.verified) throw invalid('That passkey could not be checked. Try again.');
  return outcome;
}

async function verifyUnattested(expected) {
  // No certificates were asked for, and checking some would fetch addresses that they name.
  const attestation = isoBase64URL.toBuffer(expected.response.response.attestationObject);
  const statement = decodeAttestationObject(attestation).get('attStmt');
  if (statement.get('x5c') || statement.get('response')) return null;
  const outcome = await verifyRegistrationResponse({ ...expected, supportedAlgorithmIDs });
  return outcome.registrationInfo?.credential.id === expected.response.id ? outcome : null;
}

/** The new passkey's `{ id, publicKey, counter }`, or a refusal. */
export const checkNewPasskey = async (settings, proof) =>
  (await check(verifyUnattested, settings, proof)).registrationInfo.credential;

/** The stored passkey's new counter, or a refusal. */
export async function checkSignature(settings, proof, { credentialId, publicKey, counter }) {
  const credential = { id: credentialId, publicKey, counter };
  const verify = (expected) => verifyAuthenticationResponse({ ...expected, credential });
  return (await check(verify, settings, proof)).authenticationInfo.newCounter;
}
