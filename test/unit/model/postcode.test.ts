import * as fc from 'fast-check';

import { parseLookup } from '@/model/member/lookup';
import { containsPostcode, parsePostcode, suggestPostcode } from '@/model/member/postcode';

const SEEDED = { seed: 20270110, numRuns: 500 };

const outwardCode = fc.stringMatching(/^[A-Z]{1,2}[1-9][A-HJ-NP-Z0-9]?$/);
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
  { input: 'Flat B2 1st Floor, 4 Corn Street, NW9 4TH', expected: 'NW9 4TH' },
  { input: 'Flat B2, 1st floor', expected: null },
  { input: 'NW9 4ZZ\nnw94zz', expected: 'NW9 4ZZ' },
  { input: 'CR0 1AA', expected: 'CR0 1AA' },
  { input: 'N1O 3AA', expected: null },
  { input: 'C01 1AA', expected: null },
  { input: 'E1 1', expected: null },
  { input: 'SW1A 1A', expected: null },
])('parses "$input" as $expected', ({ input, expected }) => {
  expect(parsePostcode(input)).toBe(expected);
});

it.each([
  { input: 'N1O 3AA', expected: 'N10 3AA' },
  { input: 'nw10 obr', expected: 'NW10 0BR' },
  { input: 'NW1O OBR', expected: 'NW10 0BR' },
  { input: 'S016 7AA', expected: 'SO16 7AA' },
  { input: '0X1 1AA', expected: 'OX1 1AA' },
  { input: 'SWIA 1AA', expected: 'SW1A 1AA' },
  { input: '12345', expected: null },
  { input: 'ZZ', expected: null },
])('suggests $expected for "$input"', ({ input, expected }) => {
  expect(suggestPostcode(input)).toBe(expected);
});

it.each([
  { input: 'buses in nw9 4zz', expected: true },
  { input: 'NW9 4ZZ or BA1 1AA', expected: true },
  { input: 'N1O 3AA', expected: true },
  { input: 'HS2', expected: false },
  { input: 'M25 widening', expected: false },
])('finds a postcode in "$input": $expected', ({ input, expected }) => {
  expect(containsPostcode(input)).toBe(expected);
});

it('refuses a mistyped postcode as a name', () => {
  expect(parseLookup('name', 'NW9 4Z')).toMatchObject({ status: 'invalid' });
});

it.each(['prisons', 'riots', 'floods'])('suggests no postcode for the word "%s"', (input) => {
  expect(suggestPostcode(input)).toBeNull();
});
