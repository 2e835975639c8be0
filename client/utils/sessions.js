import { MINUTE } from '#rules/limits.js';

export const plannedEndOf = ({ startsAt, durationMin }) =>
  Date.parse(startsAt) + durationMin * MINUTE;

/** A session's state, or 'missed' for one whose time went by without anyone starting it. */
const phaseOf = (session, now) =>
  session.state === 'scheduled' && plannedEndOf(session) < now ? 'missed' : session.state;

/** Splits sessions, given oldest first, into what is on or coming and what is over, nearest first. */
export function sortSessions(sessions, now) {
  const phased = sessions.map((session) => ({ ...session, phase: phaseOf(session, now) }));
  const inPhase = (...phases) => phased.filter(({ phase }) => phases.includes(phase));
  return {
    upcoming: [...inPhase('live'), ...inPhase('scheduled')],
    past: inPhase('ended', 'missed').reverse(),
  };
}
