import { parseRecordQuery } from '@/recordSearch/parseRecordQuery';

it.each(['NW9 4ZZ', 'nw94zz', 'N1O 3AA', '12 High Street, NW9 4ZZ', 'NW9 4ZZ or TA4 2ZZ'])(
  'refuses the postcode in "%s"',
  (input) => {
    expect(parseRecordQuery(input)).toMatchObject({ message: expect.stringContaining('postcode') });
  },
);

it.each(['HS2', 'M25', 'A1 dualling', 'covid 19', 'in 21st century', 'clause 4'])(
  'accepts "%s"',
  (input) => {
    expect(parseRecordQuery(input)).toEqual({ status: 'valid', text: input });
  },
);

it.each(['prisons', 'riots', 'unions', 'floods'])(
  'accepts "%s", which has the form of a postcode with I for 1 and O for 0',
  (input) => {
    expect(parseRecordQuery(input)).toEqual({ status: 'valid', text: input });
  },
);

it.each([
  { input: 'ﬁnance', expected: 'finance' },
  { input: 'ｂｕｓ', expected: 'bus' },
  { input: 'children´s', expected: "children's" },
  { input: ' fer\u00adry\u00a0fares\n', expected: 'ferry fares' },
])('cleans the pasted text $input to "$expected"', ({ input, expected }) => {
  expect(parseRecordQuery(input)).toEqual({ status: 'valid', text: expected });
});

it('refuses words that Hansard does not index', () => {
  expect(parseRecordQuery('of the')).toMatchObject({
    message: expect.stringContaining('too common'),
  });
});
