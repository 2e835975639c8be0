import * as yup from 'yup';

import { onText, paragraph } from './fields.js';
import { LIMITS } from './limits.js';

const ROOM = '{room}';

/** The origin of an address, or null if it has none. */
export function originOf(address) {
  try {
    const { origin } = new URL(address);
    return origin === 'null' ? null : origin;
  } catch {
    return null;
  }
}

const isHttpsLink = (value) => /^https:\/\/[^\s/]\S*$/i.test(value) && originOf(value) !== null;
const isTemplate = (link) => link.includes(ROOM);

const httpsLink = (label) =>
  paragraph(label, LIMITS.linkLength)
    // An address bar escapes the braces.
    .transform(onText((value) => value.replace(/(\{|%7B)+ *room *(\}|%7D)+/gi, ROOM)))
    .test(
      'https',
      `${label} must be one link that starts with https://`,
      (value) => value == null || isHttpsLink(value),
    );

const optionalLink = (label) =>
  httpsLink(label)
    .transform((value) => (value === '' ? null : value))
    .nullable()
    .default(null);

// What follows a # never reaches the platform's server, so a guest could just take it off.
const meetingAt = (link) =>
  String(link)
    .replace(/\/*(#.*)?$/, '')
    .toLowerCase();

function leadsNowhereElse(viewOnlyUrl, { parent: { url, backupUrl, breakoutUrls } }) {
  if (!viewOnlyUrl) return true;
  const others = [url, backupUrl].concat(breakoutUrls).map(meetingAt);
  return !isTemplate(viewOnlyUrl) && !others.includes(meetingAt(viewOnlyUrl));
}

/** The links of a meeting on the school's own platform. */
export const meetingLinksSchema = yup.object({
  url: httpsLink('Meeting link').required('Paste the meeting link.'),
  backupUrl: optionalLink('Backup link'),
  viewOnlyUrl: optionalLink('View-only link').test(
    'view-only',
    `Guests get this link, so it must differ from the others and cannot hold ${ROOM}.`,
    leadsNowhereElse,
  ),
  breakoutUrls: yup
    .array(httpsLink('Each breakout link').required())
    .max(LIMITS.maxRooms, `There can be at most ${LIMITS.maxRooms} breakout links.`)
    .default([]),
});

/**
 * The one link that a person may have. `room` is their breakout room's `{ id, position }`, if any,
 * and `nameOf(roomId)` replaces {room}. A room with no link of its own stays in the class's meeting.
 */
export function linkFor(links, { verified, onBackup, room, nameOf }) {
  const classLink = (onBackup && links.backupUrl) || links.url;
  const breakoutUrls = classLink === links.url ? links.breakoutUrls : [];
  const roomLink =
    room && (breakoutUrls[room.position] ?? [...breakoutUrls, classLink].find(isTemplate));
  const sharedWithClass = Boolean(room) && !roomLink;
  if (!verified) return { meetingRef: roomLink ? null : links.viewOnlyUrl, sharedWithClass };
  const name = nameOf(roomLink ? room.id : null);
  return { meetingRef: (roomLink ?? classLink).replaceAll(ROOM, name), sharedWithClass };
}
