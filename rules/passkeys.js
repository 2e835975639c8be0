import * as yup from 'yup';

import { MINUTE } from './limits.js';

export const PASSKEYS = { perAccount: 20, challengeLifetimeMs: 5 * MINUTE };

const encodedBytes = (maxLength) =>
  yup
    .string()
    .max(maxLength)
    .matches(/^[\w-]*$/, ({ path }) => `${path} must be in base64url.`);

export const passkeyOptionsSchema = yup.object({
  purpose: yup.string().oneOf(['signIn', 'add']).default('signIn'),
});

/** `credential` is what the device answered to the options that held `challenge`. */
export const passkeyProofSchema = yup.object({
  challenge: encodedBytes(200).required(),
  credential: yup.object({
    // WebAuthn allows ids of 1023 bytes.
    id: encodedBytes(1364).required(),
    rawId: encodedBytes(1364).required(),
    type: yup.string().oneOf(['public-key']).required(),
    response: yup.object({
      clientDataJSON: encodedBytes(4000).required(),
      // Phones send null for the parts that an answer lacks.
      attestationObject: encodedBytes(20000).nullable(),
      authenticatorData: encodedBytes(4000).nullable(),
      signature: encodedBytes(4000).nullable(),
    }),
  }),
});
