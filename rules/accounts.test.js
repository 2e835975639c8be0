import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { codeCheckSchema, codeRequestSchema, profileSchema } from './accounts.js';
import { LIMITS } from './limits.js';

fc.configureGlobal({ seed: 2, numRuns: 300 });

const email = 'ada@school.example';

test('an address is the same in any case, with spaces, or as a mail program copies it', () => {
  const wrappers = fc.constantFrom(
    ['', ''],
    [' ', '\n'],
    ['Ada <', '>'],
    ['"Zoë, A" <', '>;'],
    ['mailto:', ','],
    ['\u200B\u200E', '\u00A0'],
  );
  fc.assert(
    fc.property(fc.mixedCase(fc.emailAddress()), wrappers, (address, [before, after]) => {
      fc.pre(address.length < 240);
      const read = codeRequestSchema.validateSync({ email: before + address + after });
      assert.equal(read.email, address.toLowerCase());
    }),
  );
});

test('an address that cannot be used is told why', () => {
  for (const [typed, reason] of [
    ['josé@school.example', /without accents/],
    ['Ada <ada@school.example>, Bo <bo@school.example>', /one e-mail address at a time/],
    ['ada@gmail', /like name@school.edu/],
    ['ada lovelace@school.example', /like name@school.edu/],
    [' ', /Enter an e-mail address\./],
  ]) {
    assert.throws(() => codeRequestSchema.validateSync({ email: typed }), reason);
  }
});

test('a code keeps its leading zeros through spaces, dashes and wide digits', () => {
  const key = fc.tuple(
    fc.nat(9),
    fc.constantFrom('0', '０'),
    fc.constantFrom('', ' ', '-', '\u00A0'),
  );
  const typed = ([digit, zero, gap]) => String.fromCharCode(zero.charCodeAt(0) + digit) + gap;
  fc.assert(
    fc.property(fc.array(key, { minLength: 4, maxLength: 8 }), (keys) => {
      const read = () => codeCheckSchema.validateSync({ email, code: keys.map(typed).join('') });
      if (keys.length === 6) assert.equal(read().code, keys.map(([digit]) => digit).join(''));
      else assert.throws(read, /Enter the 6-digit code/);
    }),
  );
});

test('a name that is accepted is one storable line, which cleaning again leaves alone', () => {
  const awkward = fc.constantFrom(' ', '\n', '\t', '\0', '\u202E', '\uD83D', 'e\u0301', '李');
  const letters = fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit: letters, maxLength: 80, size: 'max' }), (typed) => {
      fc.pre(profileSchema.isValidSync({ displayName: typed }));
      const { displayName } = profileSchema.validateSync({ displayName: typed });
      assert.match(displayName, /^\S+( \S+)*$/);
      assert.doesNotMatch(displayName, /[\0\u202E\p{Surrogate}]/u);
      assert.ok(displayName.length <= LIMITS.displayNameLength);
      assert.deepEqual(profileSchema.validateSync({ displayName }), { displayName });
    }),
  );
});

test('a name of nothing but invisible characters is asked for again', () => {
  for (const displayName of [' \u200B\n', '\u3164', '\u200E \u2060']) {
    assert.throws(() => profileSchema.validateSync({ displayName }), /Enter your name/);
  }
});
