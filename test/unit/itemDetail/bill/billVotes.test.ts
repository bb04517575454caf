import { getCommonsSittingDates, selectBillVotes } from '@/itemDetail/bill/billVotes';

const DATE = '2026-04-15';

function countMatches(typedName, billName) {
  const vote = { title: `${typedName}: Third Reading`, date: DATE };
  return selectBillVotes([vote], [billName], [DATE]).length;
}

it.each([
  ['Ferry Schemes Bill [Lords]', 'Ferry Schemes Act 2026'],
  ['Ferries Scheme Bill', 'Ferries Schemes Bill'],
  ["Children's School and Wellbeing Bill", 'Children’s Wellbeing and Schools Bill'],
  ['Personal Independent Payment Bill', 'Personal Independence Payment Bill'],
  ['Safety of Ferries Bill', 'Safety of Ferries (Night Sailings) Bill'],
  ['Ferries Bill', 'Ferries (No. 2) Bill'],
])('takes "%s" for "%s"', (typedName, billName) => {
  expect(countMatches(typedName, billName)).toBe(1);
});

it.each([
  ['Mental Health Bill', 'Health Bill'],
  ['Wealth Bill', 'Health Bill'],
  ['Armed Forces Bill', 'Armed Forces (Flexible Working) Bill'],
  ['Finance (No. 3) Bill', 'Finance (No. 2) Bill'],
])('does not take "%s" for "%s"', (typedName, billName) => {
  expect(countMatches(typedName, billName)).toBe(0);
});

it('lists only the past Commons sittings at which a vote is possible', () => {
  const stages = [
    { name: '1st reading', house: 'Commons', sittingDates: ['2026-01-05'] },
    { name: '2nd reading', house: 'Commons', sittingDates: ['2026-02-02', '2026-05-01'] },
    { name: 'Programme motion', house: 'Commons', sittingDates: ['2026-02-02'] },
    { name: '2nd reading', house: 'Lords', sittingDates: ['2026-03-02'] },
  ];

  expect(getCommonsSittingDates(stages, DATE)).toEqual(['2026-02-02']);
});
