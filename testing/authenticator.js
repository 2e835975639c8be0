import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { present: 0x01, verified: 0x04, holdsKey: 0x40 };

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

/** A P-256 public key in COSE's numbered fields: type, algorithm, curve, x and y. */
function coseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const point = [x, y].map((part) => new Uint8Array(Buffer.from(part, 'base64url')));
  const values = [2, -7, 1, ...point];
  return isoCBOR.encode(new Map([1, 3, -1, -2, -3].map((field, at) => [field, values[at]])));
}

/**
 * One passkey in software. `create` and `get` answer the server's options as a device would, or
 * with the given `{ origin, verified, counter }` instead.
 */
export function createAuthenticator(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const answer = (response) => ({
    id: encoded(id),
    rawId: encoded(id),
    type: 'public-key',
    response,
  });

  const clientData = (type, { challenge }, { origin = usualOrigin }) =>
    JSON.stringify({ type, challenge, origin });

  function header(site, flags, { verified = true, counter = 0 }) {
    const allFlags = FLAGS.present | flags | (verified ? FLAGS.verified : 0);
    return Buffer.concat([sha256(site), Buffer.from([allFlags, 0, 0, 0, counter])]);
  }

  return {
    create(options, changes = {}) {
      const model = Buffer.alloc(16);
      const authData = Buffer.concat([
        header(options.rp.id, FLAGS.holdsKey, changes),
        model,
        Buffer.from([0, id.length]),
        id,
        coseKey(publicKey),
      ]);
      const attestation = {
        fmt: 'none',
        attStmt: new Map(),
        authData: new Uint8Array(authData),
      };
      return answer({
        clientDataJSON: encoded(clientData('webauthn.create', options, changes)),
        attestationObject: encoded(isoCBOR.encode(new Map(Object.entries(attestation)))),
      });
    },

    get(options, changes = {}) {
      const data = clientData('webauthn.get', options, changes);
      const authData = header(options.rpId, 0, changes);
      return answer({
        clientDataJSON: encoded(data),
        authenticatorData: encoded(authData),
        signature: encoded(sign('sha256', Buffer.concat([authData, sha256(data)]), privateKey)),
      });
    },
  };
}
