import { createAmendmentSubject, parseAmendmentReference } from '@/model/subject/amendment';

it.each([
  { input: 'Report Stage: New Clause 142', expected: 'NC142' },
  { input: 'Report: NC4', expected: 'NC4' },
  { input: 'Report Stage: New Schedule 3', expected: 'NS3' },
  { input: 'Committee of the Whole House Amdt 12 (Grieve)', expected: '12' },
  { input: 'Legislative Grand Committee (England) Amendment No. 2', expected: '2' },
  { input: 'Report Stage: Amendment (a) to New Clause 10', expected: undefined },
  { input: 'Amendment 3 to Amendment 12', expected: undefined },
  { input: 'Report Govt Amdts 26 to 55', expected: undefined },
  { input: 'New Clause 2, as amended', expected: undefined },
  { input: 'motion to disagree with Lords Amendment 6', expected: undefined },
  { input: 'Amendment 2B', expected: undefined },
  { input: 'Committee: Clause 9 stand part', expected: undefined },
])('reads "$input" as $expected', ({ input, expected }) => {
  expect(parseAmendmentReference(input)?.marshalledNumber).toBe(expected);
});

describe('the subject', () => {
  const AMENDMENT = {
    lines: [
      { text: 'To move the following Clause—', isHeading: false },
      { text: '“Ferry fares', isHeading: true },
      { text: 'Fares must be reviewed.”', isHeading: false },
    ],
    explanatoryText: 'This new clause would require a review.',
    leadSponsorName: 'Ada Example',
  };
  const createSubject = (procedure, fields = {}) =>
    createAmendmentSubject(parseAmendmentReference(procedure), {}, { ...AMENDMENT, ...fields });

  it('of a new clause has its heading, without the opening quotation mark', () => {
    expect(createSubject('New Clause 4').heading.text).toBe('Ferry fares');
  });

  it('of an amendment takes no heading from the text that it inserts', () => {
    expect(createSubject('Amendment 4').heading).toBeNull();
  });

  it('quotes the text in place of a statement whose sponsor is unknown', () => {
    expect(createSubject('New Clause 4', { leadSponsorName: null })).toMatchObject({
      statement: null,
      excerpt: 'Fares must be reviewed.”',
    });
  });
});
