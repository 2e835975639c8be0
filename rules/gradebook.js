import { roundPoints } from './scoring.js';

/** What a cell says when it holds no number. None of these is ever shown as 0. */
const CELL_WORDS = {
  not_assigned: 'Not assigned',
  not_submitted: 'Not submitted',
  not_graded: 'Not yet graded',
  not_released: 'Not yet released',
  answered: 'Answered',
  not_enrolled: 'Not enrolled',
};

/** A cell as the screen and the CSV both show it: its number, or the words for its state. */
export const cellValue = (cell) => CELL_WORDS[cell] ?? cell;

export const pointsText = (points) => `${points || 'no'} ${points === 1 ? 'point' : 'points'}`;

/**
 * One student's cell for an activity. `work` is `{ submitted, points }`, or undefined when it was
 * not assigned to them. With `releasedOnly`, nothing of a grade shows before its release.
 */
export function gradeCell({ type, state }, work, { releasedOnly }) {
  if (!work) return 'not_assigned';
  if (!work.submitted) return 'not_submitted';
  if (type === 'poll') return 'answered';
  if (releasedOnly && state !== 'released') return 'not_released';
  return work.points ?? 'not_graded';
}

/**
 * `{ total, possible }` for one student's `grades`, a cell per activity. Only assigned work is
 * possible. With `releasedOnly`, work that still waits for its release or its grade is left out.
 */
export function totalsOf(activities, grades, { releasedOnly }) {
  let total = 0;
  let possible = 0;
  activities.forEach(({ state, totalPoints }, index) => {
    const cell = grades[index];
    const waiting = state !== 'released' || cell === 'not_graded';
    if (cell === 'not_assigned' || (releasedOnly && waiting)) return;
    possible += totalPoints;
    if (typeof cell === 'number') total += cell;
  });
  return { total: roundPoints(total), possible: roundPoints(possible) };
}
