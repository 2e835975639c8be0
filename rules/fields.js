import { parseISO } from 'date-fns/parseISO';
import * as yup from 'yup';

import { LIMITS } from './limits.js';

// yup's own message echoes the offending value, which may be huge.
yup.setLocale({ mixed: { notType: ({ path }) => `${path} has the wrong type.` } });

// Control characters other than tab and newline, direction overrides and halves of surrogate
// pairs: invisible, and some cannot be stored.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u200B\u202A-\u202E\u2066-\u2069\uFEFF\uD800-\uDFFF]/gu;

// Joiners, direction marks and fillers: some scripts need them, but they draw nothing themselves.
const UNSEEN = /\p{Default_Ignorable_Code_Point}/gu;

/** A yup transform that leaves values of other types for the type check to refuse. */
export const onText = (change) => (value) => (typeof value === 'string' ? change(value) : value);

export const cleanText = (value) => value.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** For codes and addresses, which pick up wide letters and unseen marks when typed or copied. */
const plainText = (value) => cleanText(value.normalize('NFKC').replace(UNSEEN, ''));

/** Text that may span lines. */
export const paragraph = (label, maxLength) =>
  yup
    .string()
    .label(label)
    .transform(onText(cleanText))
    .max(maxLength, `${label} can be at most ${maxLength} characters.`);

/** One line of text, with runs of white space closed up. */
export const line = (label, maxLength) =>
  paragraph(label, maxLength).transform(
    onText((value) => (plainText(value) ? value.replace(/\s+/g, ' ') : '')),
  );

/** A code of the given `shape`, typed in any case and with any separators. */
export const typedCode = (shape, hint) =>
  yup
    .string()
    .transform(
      onText((value) =>
        plainText(value)
          .replace(/[\s._\u2010-\u2015-]/g, '')
          .toUpperCase(),
      ),
    )
    .matches(shape, hint)
    .required(hint);

export const ID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

const UUID = new RegExp(`^${ID_PATTERN}$`);

export const id = () =>
  yup
    .string()
    .transform(onText((value) => value.toLowerCase()))
    .matches(UUID, ({ path }) => `${path} is not a valid id.`)
    .required();

/** A request sent again with the same `clientId`, as after a timeout, creates nothing more. */
export const clientId = id().optional();

export const idList = () => yup.array(id()).max(LIMITS.peoplePerRequest).required();

/** A breakout room's id, or null for the main room. */
export const roomId = () => id().nullable().default(null);

export const CHOOSE_ROOMS = 'Choose at least one room.';

export const roomIdList = () =>
  yup
    .array(id())
    .min(1, CHOOSE_ROOMS)
    .max(LIMITS.maxRooms, `Choose at most ${LIMITS.maxRooms} rooms.`);

export const flag = () => yup.boolean();

export const wholeNumber = (label, min, max) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return yup.number().typeError(message).integer(message).min(min, message).max(max, message);
};

const WITH_ZONE = /^[\d-]{10}[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

// yup would read a time without a zone in the server's own, and 31 February as a day in March.
const readInstant = (text) => (WITH_ZONE.test(text) ? parseISO(text) : new Date(NaN));

export const instant = (label) => {
  const message = `${label} must be a date and time between the years 2000 and 2100.`;
  const asText = `${label} must be a date and time with its zone, like 2027-03-02T09:30Z.`;
  return yup
    .date()
    .transform((value, given) => (typeof given === 'string' ? readInstant(given.trim()) : value))
    .typeError(({ originalValue }) => (typeof originalValue === 'string' ? asText : message))
    .min(new Date('2000-01-01T00:00:00Z'), message)
    .max(new Date('2100-01-01T00:00:00Z'), message);
};

function bareAddress(value) {
  const text = plainText(value).replace(/[,;.]$/, '');
  const address = text.match(/^[^<>]*<([^<>]*)>$/)?.[1] ?? text;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

const wellFormedAddress = yup
  .string()
  .email()
  .matches(/\.[^.@]+$/);

function addressProblem({ value }) {
  if (/@[^@]+@/.test(value)) return 'Enter one e-mail address at a time.';
  if (/[^ -~]/.test(value)) return 'Enter the address in Latin letters, without accents.';
  return 'Enter an e-mail address like name@school.edu.';
}

/** Also takes an address as mail programs copy it: `Ada <ada@school.example>;`. */
export const emailAddress = () =>
  line('E-mail address', 254)
    .transform(onText(bareAddress))
    .test('address', addressProblem, (value) => !value || wellFormedAddress.isValidSync(value))
    .required('Enter an e-mail address.');

export const nothing = yup.object({});

/** The schema of a request about one course, or one session, with any further fields. */
export const aboutCourse = (fields = {}) => yup.object({ courseId: id(), ...fields });
export const aboutSession = (fields = {}) => yup.object({ sessionId: id(), ...fields });
