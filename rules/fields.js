import * as yup from 'yup';

import { LIMITS } from './limits.js';

// yup's own message echoes the offending value, which may be huge.
yup.setLocale({ mixed: { notType: ({ path }) => `${path} has the wrong type.` } });

// Control characters other than tab and newline, direction overrides and halves of surrogate
// pairs: invisible, and some cannot be stored.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000B-\u001F\u007F\u200B\u202A-\u202E\uFEFF\uD800-\uDFFF]/gu;

/** A yup transform that leaves values of other types for the type check to refuse. */
export const onText = (change) => (value) => (typeof value === 'string' ? change(value) : value);

export const cleanText = (value) => value.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Text that may span lines. */
export const paragraph = (label, maxLength) =>
  yup
    .string()
    .label(label)
    .transform(onText(cleanText))
    .max(maxLength, `${label} can be at most ${maxLength} characters.`);

/** One line of text, with runs of white space closed up. */
export const line = (label, maxLength) =>
  paragraph(label, maxLength).transform(onText((value) => value.replace(/\s+/g, ' ')));

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const id = () =>
  yup
    .string()
    .transform(onText((value) => value.toLowerCase()))
    .matches(UUID, ({ path }) => `${path} is not a valid id.`)
    .required();

export const idList = () => yup.array(id()).max(LIMITS.peoplePerRequest).required();

/** A breakout room's id, or null for the main room. */
export const roomId = () => id().nullable().default(null);

export const flag = () => yup.boolean();

export const wholeNumber = (label, min, max) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return yup.number().typeError(message).integer(message).min(min, message).max(max, message);
};

export const instant = (label) => {
  const message = `${label} must be a date and time between the years 2000 and 2100.`;
  return yup
    .date()
    .typeError(message)
    .min(new Date('2000-01-01T00:00:00Z'), message)
    .max(new Date('2100-01-01T00:00:00Z'), message);
};

/** Also takes an address as mail programs copy it: `Ada <ada@school.example>`. */
export const emailAddress = () =>
  line('E-mail address', 254)
    .transform(onText((value) => (value.match(/<([^<>]*)>$/)?.[1] ?? value).trim().toLowerCase()))
    .email('Enter an e-mail address like name@school.edu.')
    .required('Enter an e-mail address.');

export const nothing = yup.object({});

/** The schema of a request about one course, or one session, with any further fields. */
export const aboutCourse = (fields = {}) => yup.object({ courseId: id(), ...fields });
export const aboutSession = (fields = {}) => yup.object({ sessionId: id(), ...fields });
