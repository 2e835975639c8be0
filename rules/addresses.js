import * as yup from 'yup';

import { cleanText, ID_PATTERN } from './fields.js';

const CLASS_PATH = new RegExp(`/app/class/(${ID_PATTERN})`, 'i');

/** The id of the session that a class link leads to, or null. Words around it do no harm. */
export const sessionIdIn = (text) => text.match(CLASS_PATH)?.[1].toLowerCase() ?? null;

/** The origin of a server given as a bare host name or as any link to it, or null. */
export function originIn(text) {
  const address = text.match(/https?:\/\/\S+/i)?.[0] ?? `https://${cleanText(text)}`;
  if (/\s|:\/\/.*:\/\//.test(address)) return null;
  try {
    const { origin, username, password } = new URL(address);
    return username || password ? null : origin;
  } catch {
    return null;
  }
}

const readableBy = (read, message) =>
  yup.string().test('readable', message, (text = '') => read(text) !== null);

export const serverAddressSchema = yup.object({
  address: readableBy(originIn, 'Enter an address like class.school.edu, or paste a class link.'),
});

export const classLinkSchema = yup.object({
  link: readableBy(sessionIdIn, 'Paste the whole class link that your teacher shared.'),
});
