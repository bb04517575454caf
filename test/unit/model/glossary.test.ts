import { findGlossaryTerms } from '@/model/activity/glossary';

it.each([
  {
    input: 'Flood Bill: Reasoned Amendment to Second Reading',
    expected: ['Reasoned amendment', 'Second reading'],
  },
  {
    input: 'Draft Medical Devices (Fees Amendment) Regulations 2026',
    expected: ['Statutory instrument'],
  },
  { input: "Private Members' Bill (Ballot Bill)", expected: ['Ballot bill'] },
  { input: "Private Members' Bill (under the Ten Minute Rule)", expected: ['Ten-minute rule'] },
  { input: 'Closure motion', expected: ['Closure'] },
  { input: 'Opposition Day: Steelworks Closure', expected: ['Opposition day'] },
])('finds $expected in "$input"', ({ input, expected }) => {
  expect(findGlossaryTerms([input]).map(({ name }) => name)).toEqual(expected);
});
