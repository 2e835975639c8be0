import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');
