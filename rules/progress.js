/** How far a room trails the typical other room, as a share of the work, before it is behind. */
const BEHIND_BY = 0.4;

/** From 0 to 1. `answered` counts the questions answered by those who have not submitted yet. */
export const shareDone = ({ assigned, submitted, answered }, questionCount) =>
  (submitted + answered / questionCount) / assigned;

function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The ids of the rooms that trail the others in an open activity. */
export function roomsBehind({ state, rooms, questionCount }) {
  if (state !== 'launched' || rooms.length < 2) return [];
  const shares = rooms.map((room) => shareDone(room, questionCount));
  const gapOf = (index) => median(shares.filter((_, other) => other !== index)) - shares[index];
  return rooms.filter((_, index) => gapOf(index) > BEHIND_BY - 1e-9).map((room) => room.roomId);
}
