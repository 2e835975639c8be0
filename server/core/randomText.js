import { randomInt } from 'node:crypto';

/** For codes that people type. */
export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
