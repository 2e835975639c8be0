import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

/** The hash of the token in a request's headers, if it has one. */
export function bearerHash({ authorization }) {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  return token && hashSecret(token);
}
