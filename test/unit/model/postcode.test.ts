import * as fc from 'fast-check';

import { parseLookup } from '@/model/member/lookup';
import { parsePostcode } from '@/model/member/postcode';

const SEEDED = { seed: 20270110, numRuns: 500 };

const outwardCode = fc.stringMatching(/^[A-Z]{1,2}[0-9][A-Z0-9]?$/);
const inwardCode = fc.stringMatching(/^[0-9][A-Z]{2}$/);
const padding = fc.constantFrom('', ' ', '  ', '\u00a0', '\n', '\t', '\u200b');

it('gives one canonical form for any case and spacing', () => {
  fc.assert(
    fc.property(
      outwardCode,
      inwardCode,
      padding,
      padding,
      padding,
      (outward, inward, before, between, after) => {
        const input = before + outward.toLowerCase() + between + inward + after;

        expect(parsePostcode(input)).toBe(`${outward} ${inward}`);
      },
    ),
    SEEDED,
  );
});

it('returns null or a canonical postcode for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (input) => {
      expect(String(parsePostcode(input))).toMatch(/^(null|[A-Z]{1,2}\d[A-Z\d]?( \d[A-Z]{2})?)$/);
    }),
    SEEDED,
  );
});

it.each([
  { input: 'ba1', expected: 'BA1' },
  { input: 'SW1A-1AA.', expected: 'SW1A 1AA' },
  { input: 'ＳＷ１Ａ　１ＡＡ', expected: 'SW1A 1AA' },
  { input: '4 Corn Street, Northwold NW9 4ZZ', expected: 'NW9 4ZZ' },
  { input: 'NW9 4ZZ or BA1 1AA', expected: null },
  { input: 'E1 1', expected: null },
  { input: 'SW1A 1A', expected: null },
])('parses "$input" as $expected', ({ input, expected }) => {
  expect(parsePostcode(input)).toBe(expected);
});

it('refuses a mistyped postcode as a name', () => {
  expect(parseLookup('name', 'NW9 4Z')).toMatchObject({ status: 'invalid' });
});
