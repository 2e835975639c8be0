import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  courseChangeSchema,
  courseSchema,
  JOIN_CODE_ALPHABET,
  joinCourseSchema,
  sessionSchema,
} from './courses.js';

fc.configureGlobal({ seed: 3, numRuns: 300 });

/** Parts as a person might paste them: `[parts, text]`, with any of `gaps` after each part. */
const typedWith = (part, gaps, lengths) =>
  fc
    .array(fc.tuple(part, fc.constantFrom(...gaps)), lengths)
    .map((pairs) => [pairs.map(([each]) => each), pairs.flat().join('')]);

test('a join code is read in any case and with any separators, if it has six characters', () => {
  const letter = fc.mixedCase(fc.constantFrom(...JOIN_CODE_ALPHABET));
  const gaps = ['', ' ', '-', '–', '.', '\u200B', '\n'];
  fc.assert(
    fc.property(typedWith(letter, gaps, { minLength: 4, maxLength: 8 }), ([letters, joinCode]) => {
      const read = () => joinCourseSchema.validateSync({ joinCode }).joinCode;
      if (letters.length === 6) assert.equal(read(), letters.join('').toUpperCase());
      else assert.throws(read, /A join code has 6 letters and digits/);
    }),
  );
});

test('a title keeps its words and accents, with one space between them', () => {
  const word = fc.constantFrom('Biology', '101', 'E\u0301tudes', '生物', '<b>', "d'été");
  fc.assert(
    fc.property(typedWith(word, [' ', '  ', '\t', '\r\n'], { minLength: 1 }), ([words, title]) => {
      const expected = { title: words.join(' ').normalize('NFC'), term: '' };
      assert.deepEqual(courseSchema.validateSync({ title }), expected);
    }),
  );
});

test('a change names only what changes, and cannot blank the title', () => {
  assert.deepEqual(courseChangeSchema.validateSync({ archived: true }), { archived: true });
  assert.throws(() => courseChangeSchema.validateSync({ title: '  ' }), /Enter a title/);
});

test('breakout links pasted as one text are read in order, whatever separates them', () => {
  const url = 'https://meet.school.example/';
  const link = fc.constantFrom('a', 'b?x=1,2;3', '{room}').map((ending) => url + ending);
  fc.assert(
    fc.property(
      typedWith(link, ['\n', '\r\n\r\n', ' ', ', ', ',', ';']),
      ([links, breakoutUrls]) => {
        const typed = { durationMin: ' 45 ', meetingLinks: { url, backupUrl: '', breakoutUrls } };
        assert.deepEqual(sessionSchema.validateSync(typed), {
          startsAt: null,
          durationMin: 45,
          meetingLinks: { url, backupUrl: null, viewOnlyUrl: null, breakoutUrls: links },
        });
      },
    ),
  );
});

test('a duration that is not a whole number of minutes says so', () => {
  for (const durationMin of ['1,5', '1.5', '1h', 0, 721]) {
    assert.throws(() => sessionSchema.validateSync({ durationMin }), /whole number from 1 to 720/);
  }
});

test('a start keeps its zone across a change of clocks, and is refused without one', () => {
  const read = (startsAt) => sessionSchema.validateSync({ startsAt, durationMin: 60 }).startsAt;
  assert.deepEqual(read('2027-10-31T02:30+02:00'), new Date(Date.UTC(2027, 9, 31, 0, 30)));
  assert.deepEqual(read('2027-10-31T02:30:00.000+01:00'), new Date(Date.UTC(2027, 9, 31, 1, 30)));
  for (const unclear of ['2027-10-31T02:30', '2027-10-31', '03/04/2027', '2027-02-31T09:00Z']) {
    assert.throws(() => read(unclear), /with its zone/);
  }
});
