export const TOP_PARTICIPATION = 100;

/** `talkSeconds` is null where it is not measured, and then adds nothing. */
export function participationScore({ talkSeconds, chatCount, handRaises, responses }) {
  const points = (talkSeconds ?? 0) / 30 + chatCount * 2 + handRaises * 5 + responses * 10;
  return Math.min(TOP_PARTICIPATION, Math.round(points));
}
