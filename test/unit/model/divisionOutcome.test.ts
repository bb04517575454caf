import { getDivisionOutcome } from '@/model/activity/divisionOutcome';

const BILL = 'Footpaths Bill: Third Reading';

it.each([
  { title: BILL, ayeCount: 300, noCount: 200, expected: 'passed' },
  { title: BILL, ayeCount: 200, noCount: 300, expected: 'failed' },
  { title: BILL, ayeCount: 100, noCount: 100, expected: 'none' },
  { title: BILL, ayeCount: 1, noCount: 33, expected: 'none' },
  { title: BILL, ayeCount: 35, noCount: 0, expected: 'passed' },
  { title: 'Closure motion', ayeCount: 99, noCount: 15, expected: 'none' },
  { title: 'Closure motion', ayeCount: 100, noCount: 15, expected: 'passed' },
  { title: 'Closure motion', ayeCount: 40, noCount: 60, expected: 'failed' },
  { title: 'Disclosure Bill: Second Reading', ayeCount: 60, noCount: 15, expected: 'passed' },
  { title: 'Early Parliamentary General Election', ayeCount: 290, noCount: 50, expected: 'none' },
  { title: 'Early Parliamentary General Election', ayeCount: 433, noCount: 13, expected: 'none' },
  { title: 'Early Parliamentary General Election', ayeCount: 434, noCount: 13, expected: 'passed' },
  { title: 'Early Parliamentary General Election', ayeCount: 50, noCount: 290, expected: 'failed' },
  {
    title: 'Early Parliamentary General Election Bill',
    ayeCount: 400,
    noCount: 20,
    expected: 'passed',
  },
])('is $expected for $title at $ayeCount to $noCount', ({ expected, ...division }) => {
  expect(getDivisionOutcome(division)).toBe(expected);
});

it.each([
  { doubleMajorityAyeCount: 250, doubleMajorityNoCount: 150, expected: 'passed' },
  { doubleMajorityAyeCount: 150, doubleMajorityNoCount: 250, expected: 'none' },
  { doubleMajorityAyeCount: 200, doubleMajorityNoCount: 200, expected: 'none' },
  { doubleMajorityAyeCount: 0, doubleMajorityNoCount: 0, expected: 'passed' },
])(
  'is $expected for an Aye majority with a second count of $doubleMajorityAyeCount to $doubleMajorityNoCount',
  ({ expected, ...secondCount }) => {
    const division = { title: BILL, ayeCount: 300, noCount: 200, ...secondCount };

    expect(getDivisionOutcome(division)).toBe(expected);
  },
);
