import { stringify } from 'csv-stringify/sync';

import { aboutCourse, line } from '#rules/fields.js';
import { cellValue, pointsText } from '#rules/gradebook.js';

import { invalid } from '../core/errors.js';
import { route } from '../core/operations.js';
import { readGradebook } from './gradebook.js';

/** Writes moments as "2027-03-01 09:30", which is the Swedish style. */
function momentsIn(timeZone) {
  try {
    return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  } catch {
    throw invalid('Name a time zone such as Europe/Madrid.', 'timeZone');
  }
}

function gradebookCsv({ activities, sessions, students }, moments) {
  const headings = [
    'Student',
    'E-mail',
    ...activities.map(({ title, totalPoints }) => `${title} (${pointsText(totalPoints)})`),
    'Total',
    'Possible',
    ...sessions.map(({ heldAt }) => `Participation ${moments.format(heldAt)}`),
  ];
  const rows = students.map(({ name, email, grades, total, possible, participation }) => [
    name,
    email,
    ...grades.map(cellValue),
    total,
    possible,
    ...participation.map(cellValue),
  ]);
  return stringify([headings, ...rows], {
    // Without the mark, Excel reads accents in the system's old code page.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets also split at semicolons, and could start a formula there.
    quoted_match: ';',
  });
}

export const exportRoute = route('GET /courses/:courseId/gradebook.csv', {
  capability: 'readAllRecords',
  schema: aboutCourse({ timeZone: line('timeZone', 64).default('UTC') }),
  async handler({ input, actor, res }, { db }) {
    const moments = momentsIn(input.timeZone);
    const csv = gradebookCsv(await readGradebook(db, actor), moments);
    res.attachment('gradebook.csv').send(csv);
  },
});
