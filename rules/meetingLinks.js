import * as yup from 'yup';

import { paragraph } from './fields.js';
import { LIMITS } from './limits.js';

function isHttpsLink(value) {
  if (!/^https:\/\/\S+$/i.test(value)) return false;
  try {
    return Boolean(new URL(value).hostname);
  } catch {
    return false;
  }
}

const httpsLink = (label) =>
  paragraph(label, LIMITS.linkLength).test(
    'https',
    `${label} must be one link that starts with https://`,
    (value) => value == null || isHttpsLink(value),
  );

const optionalLink = (label) =>
  httpsLink(label)
    .transform((value) => (value === '' ? null : value))
    .nullable()
    .default(null);

/** The links of a meeting on the school's own platform. */
export const meetingLinksSchema = yup.object({
  url: httpsLink('Meeting link').required('Paste the meeting link.'),
  backupUrl: optionalLink('Backup link'),
  viewOnlyUrl: optionalLink('View-only link'),
  breakoutUrls: yup
    .array(httpsLink('Each breakout link').required())
    .max(LIMITS.maxRooms, `There can be at most ${LIMITS.maxRooms} breakout links.`)
    .default([]),
});
