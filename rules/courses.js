import * as yup from 'yup';

import {
  clientId,
  emailAddress,
  flag,
  instant,
  line,
  onText,
  typedCode,
  wholeNumber,
} from './fields.js';
import { LIMITS } from './limits.js';
import { meetingLinksSchema } from './meetingLinks.js';
import { ROLES } from './permissions.js';

export const JOIN_CODE_LENGTH = 6;

/** Leaves out what is misread on a board: 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V. */
export const JOIN_CODE_ALPHABET = 'ACEFHJKMNPRTWXY3479';

const JOIN_CODE_HINT = `A join code has ${JOIN_CODE_LENGTH} letters and digits.`;

export const joinCourseSchema = yup.object({
  joinCode: typedCode(new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`), JOIN_CODE_HINT),
});

const TITLE_HINT = 'Enter a title.';
const title = line('Title', LIMITS.courseTitleLength).min(1, TITLE_HINT);
const term = line('Term', LIMITS.termLength);

export const courseSchema = yup.object({
  clientId,
  title: title.required(TITLE_HINT),
  term: term.default(''),
});
const switches = { taGrading: flag(), newJoinCode: flag() };
export const courseSettingsSchema = courseSchema.shape(switches);
export const courseChangeSchema = yup.object({ title, term, archived: flag(), ...switches });

const role = yup.string().oneOf(ROLES, 'Choose a role.').required('Choose a role.');
export const roleSchema = yup.object({ role });
export const invitationSchema = yup.object({ email: emailAddress(), role });

const splitLinks = (text) => text.replace(/[,;](?=\s|https:|$)/gi, ' ').match(/\S+/g) ?? [];

/** Breakout links may also come as one pasted text. */
const meetingLinks = meetingLinksSchema.shape({
  breakoutUrls: meetingLinksSchema.fields.breakoutUrls.transform(onText(splitLinks)),
});

/** Without `startsAt` the class starts now. Without `meetingLinks` its video is managed. */
export const sessionSchema = yup.object({
  clientId,
  startsAt: instant('Start').nullable().default(null),
  durationMin: wholeNumber('Duration', 1, LIMITS.sessionMinutes).required('Enter a duration.'),
  meetingLinks: meetingLinks.nullable().default(null),
});

export const scheduledSessionSchema = sessionSchema.shape({
  startsAt: instant('Start').required('Choose a date and time.'),
});
