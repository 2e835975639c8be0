import { MINUTE } from './limits.js';
import { timeOf } from './moments.js';

export const QUIET_AFTER_MS = MINUTE;
export const DOMINANCE = { share: 0.8, afterTalkMs: MINUTE };

/** What a room can need attention for, most pressing first. */
export const CONCERNS = ['help', 'behind', 'quiet', 'dominated'];

/** Those who could be talking. Guests cannot, and staff are not part of the group. */
const discussants = (members) =>
  members.filter(({ staff, guest, offline }) => !staff && !guest && !offline);

// In all of these, `talk` is one room's `{ talkMs, lastSpokeAt, speaking }` by user id.

export const talkMsOf = (talk, member) => talk[member.userId]?.talkMs ?? 0;

/** How long it is since anyone spoke, or since the room opened. */
export function quietForMs(talk, openedAt, now) {
  const voices = Object.values(talk);
  if (voices.some((voice) => voice.speaking)) return 0;
  const moments = [openedAt, ...voices.map((voice) => voice.lastSpokeAt ?? openedAt)];
  return Math.max(0, now - Math.max(...moments.map(timeOf)));
}

/** The student who has done nearly all of the group's talking, if there is one. */
export function dominantVoice(members, talk) {
  const group = discussants(members);
  const totalMs = group.reduce((sum, member) => sum + talkMsOf(talk, member), 0);
  if (group.length < 2 || totalMs < DOMINANCE.afterTalkMs) return undefined;
  return group.find((member) => talkMsOf(talk, member) >= DOMINANCE.share * totalMs);
}

/**
 * A room's CONCERNS. `talk` is null where talk is not measured. Silence is no concern in a room that
 * is `answering` an activity.
 */
export function concernsOf({ room, talk, behind, answering, openedAt }, now) {
  const shouldTalk = talk && !answering && discussants(room.members).length >= 2;
  const applies = {
    help: room.help,
    quiet: shouldTalk && quietForMs(talk, openedAt, now) >= QUIET_AFTER_MS,
    dominated: talk && dominantVoice(room.members, talk),
    behind,
  };
  return CONCERNS.filter((concern) => applies[concern]);
}

/** The rooms that have asked for help, oldest request first. */
export const helpQueue = (rooms) =>
  rooms
    .filter((room) => room.help)
    .sort((a, b) => timeOf(a.help.askedAt) - timeOf(b.help.askedAt) || a.position - b.position);
