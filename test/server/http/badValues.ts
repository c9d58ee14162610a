import fc from 'fast-check';

const LENGTH_LIMITS = [20, 40, 60, 100, 300, 1000];

const awkwardText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00',
    '\u202e\n',
    "'; --",
    '%_\\',
    '(*[',
    '{a,"b"}',
    '__proto__',
    'constructor',
  ),
  fc
    .tuple(
      fc.constantFrom('😷', '𠀋', '醫'),
      fc.constantFrom(...LENGTH_LIMITS),
      fc.integer({min: -1, max: 1}),
    )
    .map(([character, limit, beyond]) => character.repeat(limit + beyond)),
  fc.string({unit: 'binary'}),
);

const awkwardNumber = fc.oneof(
  fc.constantFrom(
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    -1e308,
    5e-324,
    '1e999',
    'NaN',
    '５８',
    '9'.repeat(400),
  ),
  fc.double({min: -200, max: 200, noNaN: true}),
);

const awkwardDate = fc
  .tuple(
    fc.constantFrom(
      '2027-02-29',
      '2027-13-01',
      '0000-01-01',
      '2000-01-01',
      '2199-12-31',
      '9999-12-31',
      '+275760-09-14',
    ),
    fc.constantFrom(
      '',
      'T00:00',
      'T00:00:00Z',
      'T24:00:00Z',
      'T23:59:60Z',
      'T00:00:00+23:59',
      'T23:59:59-23:59',
    ),
  )
  .map(parts => parts.join(''));

const wrongShape = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], ['a', 'b'], {
    toString: 1,
    length: 2,
  }),
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(
    JSON.parse('['.repeat(50) + ']'.repeat(50)),
    'x'.repeat(30_000),
    Array(1001).fill('1'),
  ),
);

function nearMissOf(valid) {
  if (typeof valid === 'number') {
    return awkwardNumber;
  }
  if (/^\d{4}-/.test(valid)) {
    return awkwardDate;
  }
  return /^\w{8}-/.test(valid) ? fc.uuid() : awkwardText;
}

/** What to send in place of a valid value. Half are of its own kind, since those get furthest. */
export const badValueFor = valid =>
  fc.oneof(
    nearMissOf(valid),
    fc.oneof(wrongShape, awkwardText, awkwardNumber, awkwardDate),
  );
