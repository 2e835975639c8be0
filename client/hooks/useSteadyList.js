import { useState } from 'react';

/**
 * `[shown, tidy]` for a live list of ids that must not move under a finger. New ids join the end,
 * and those that have gone stay in place until `tidy()`.
 */
export function useSteadyList(ids) {
  const [kept, setKept] = useState(ids);
  const shown = ids.every((id) => kept.includes(id)) ? kept : [...new Set([...kept, ...ids])];
  if (shown !== kept) setKept(shown);
  return [shown, () => setKept(ids)];
}
