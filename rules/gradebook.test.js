import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { cellValue, gradeCell, totalsOf } from './gradebook.js';

const STAFF = { releasedOnly: false };
const STUDENT = { releasedOnly: true };

function rowOf(columns, sight) {
  const grades = columns.map((column) => gradeCell(column, column.work, sight));
  return { cells: grades.map(cellValue), ...totalsOf(columns, grades, sight) };
}

const quiz = (state, work) => ({ type: 'quiz', state, totalPoints: 10, work });
const scored = (points) => ({ submitted: true, points });

const COLUMNS = [
  quiz('released', undefined),
  quiz('released', { submitted: false, points: null }),
  quiz('released', scored(null)),
  quiz('released', scored(0)),
  quiz('released', scored(0.1)),
  quiz('closed', scored(0.2)),
  { type: 'poll', state: 'closed', totalPoints: 0, work: scored(null) },
];

test('only a real score of 0 shows as 0, and only assigned work is possible', () => {
  assert.deepEqual(rowOf(COLUMNS, STAFF), {
    cells: ['Not assigned', 'Not submitted', 'Not yet graded', 0, 0.1, 0.2, 'Answered'],
    total: 0.3,
    possible: 50,
  });
});

test("a student's own totals count only released work, and never ungraded work as 0", () => {
  const { cells, total, possible } = rowOf(COLUMNS, STUDENT);
  assert.deepEqual([cells[5], total, possible], ['Not yet released', 0.1, 30]);
});

test("a student's row is the same whatever their unreleased grades are", () => {
  const points = fc.option(fc.nat(1000).map((hundredths) => hundredths / 100));
  const state = fc.constantFrom('launched', 'closed', 'released');
  fc.assert(
    fc.property(fc.array(fc.record({ state, real: points, other: points })), (cases) => {
      const real = cases.map((each) => quiz(each.state, scored(each.real)));
      const regraded = cases.map((each) =>
        quiz(each.state, scored(each.state === 'released' ? each.real : each.other)),
      );
      assert.deepEqual(rowOf(regraded, STUDENT), rowOf(real, STUDENT));
    }),
    { seed: 11, numRuns: 300 },
  );
});
