import { format } from 'date-fns-tz';

/** "1 room", "2 rooms" */
export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Keeps a short phrase on one line. */
export const unbroken = (phrase) => phrase.replaceAll(' ', '\u00A0');

/** "0:07", "12:30", "1:02:03" */
export function clockText(totalSeconds) {
  const seconds = Math.max(0, Math.round(totalSeconds));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const padded = (part) => String(part).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(seconds % 60)}`;
}

export const localZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * A moment in the user's zone, by default as "Wed 6 Jan, 9:30 AM". Naming that zone would go through
 * Intl, which on phones is slow and refuses some names.
 */
export const whenText = (moment, pattern = 'EEE d MMM, p') => format(moment, pattern);
