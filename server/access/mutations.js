import fc from 'fast-check';

const SEED = 6;
const DRAWS_PER_FIELD = 3;

// Above every limit on a field, yet inside the limit on a whole message.
const LONG_TEXT = 'x'.repeat(300_000);
const LONG_LIST = 2001;

const AWKWARD = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\u0000', 'a\u0000b', '\uD800', '😀', '%', "'", '\\', '{}', 'NaN', '1e999'],
  ...['constructor', '0000-00-00', '+275760-09-13', '00000000-0000-0000-0000-000000000000'],
  ...[[], [null], [[]], ['a', 'a'], {}, { length: 1e9 }, { toString: 1 }, { '\u0000': 1 }],
  JSON.parse('{ "__proto__": { "role": "instructor" } }'),
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];

const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

const isNested = (value) => value !== null && typeof value === 'object';

/** Every `{ path, value }` in the input. One item stands for its list. */
const fieldsIn = (input) =>
  Object.entries(Array.isArray(input) ? input.slice(0, 1) : input).flatMap(([key, value]) => [
    { path: [key], value },
    ...(isNested(value) ? fieldsIn(value) : []).map((field) => ({
      ...field,
      path: [key, ...field.path],
    })),
  ]);

export function withValueAt(input, [key, ...deeper], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = deeper.length > 0 ? withValueAt(input[key], deeper, value) : value;
  return copy;
}

/** Values that no field holding `value` may accept: too large, or of the wrong kind. */
function wrongFor(value) {
  if (Array.isArray(value)) return [Array(LONG_LIST).fill(value[0]), 'text'];
  return isNested(value) ? ['text'] : [LONG_TEXT, { nested: {} }];
}

/**
 * The changes to try on an input, the same on every run, as `{ path, value, mustFail }`. Those that
 * need not fail are drawn at random, and some happen to be valid.
 */
export function mutationsOf(name, input) {
  const fields = fieldsIn(input);
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), SEED);
  const draws = fc.sample(anyValue, {
    seed,
    unbiased: true,
    numRuns: fields.length * DRAWS_PER_FIELD,
  });
  return fields.flatMap((field) => [
    ...wrongFor(field.value).map((value) => ({ path: field.path, value, mustFail: true })),
    ...draws.splice(0, DRAWS_PER_FIELD).map((value) => ({ path: field.path, value })),
  ]);
}
