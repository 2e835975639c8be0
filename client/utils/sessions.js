import { MINUTE } from '#rules/limits.js';

// Further ahead than this, a teacher is not yet thinking of that class.
const USUAL_HEAD_START_MS = 30 * MINUTE;

export const plannedEndOf = ({ startsAt, durationMin }) =>
  Date.parse(startsAt) + durationMin * MINUTE;

/** A session's state, or 'missed' for one whose time went by without anyone starting it. */
const phaseOf = (session, now) =>
  session.state === 'scheduled' && plannedEndOf(session) < now ? 'missed' : session.state;

function withPhase(session, now) {
  const phase = phaseOf(session, now);
  const due = phase === 'scheduled' && Date.parse(session.startsAt) - now <= USUAL_HEAD_START_MS;
  return { ...session, phase, due };
}

/** Splits sessions, given oldest first, into what is on or coming and what is over, nearest first. */
export function sortSessions(sessions, now) {
  const phased = sessions.map((session) => withPhase(session, now));
  const inPhase = (...phases) => phased.filter(({ phase }) => phases.includes(phase));
  return {
    upcoming: [...inPhase('live'), ...inPhase('scheduled')],
    past: inPhase('ended', 'missed').reverse(),
  };
}
