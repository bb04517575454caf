import { getBillKey, splitDivisionTitle } from '@/model/activity/billTitle';

it.each([
  ['Ferries Bill Report Stage: New Clause 4', 'Ferries Bill', 'Report Stage: New Clause 4'],
  ['Ferries (No. 2) Bill [Lords]: Third Reading', 'Ferries (No. 2) Bill [Lords]', 'Third Reading'],
  ['Ferries Bill (Lords) Report Stage: NC3', 'Ferries Bill (Lords)', 'Report Stage: NC3'],
  ['Ferries Bill (Committee): Amendment 83', 'Ferries Bill', 'Committee: Amendment 83'],
  ['Ferries Bill:- New Clause 1', 'Ferries Bill', 'New Clause 1'],
  ['Bill of Rights Bill: Second Reading', 'Bill of Rights Bill', 'Second Reading'],
  ['Ferries Remaining Stages: Amendment 9', 'Ferries', 'Remaining Stages: Amendment 9'],
  ['Closure Motion: Ferries Bill second reading', 'Ferries Bill', 'Closure Motion: second reading'],
  ['New Clause 5 to the Ferries Bill', 'Ferries Bill', 'New Clause 5'],
  ['Second Reading: Use of the Sea Bill', 'Use of the Sea Bill', 'Second Reading'],
  ['Motion to agree with LA4 (Ferries Bill)', 'Ferries Bill', 'Motion to agree with LA4'],
  ['Ferries Bill: motion to agree with LA4', 'Ferries Bill', 'Motion to agree with LA4'],
  ['Ferries Bill', 'Ferries Bill', ''],
])('splits "%s"', (input, billName, remainder) => {
  expect(splitDivisionTitle(input)).toMatchObject({ billName, remainder });
});

it.each([
  'Energy Bill Relief Scheme Regulations 2022',
  'Opposition Day: Ferries Bill',
  "Business of the House (Private Members' Bills): Amendment (b)",
  'Foreign Affairs Committee: membership change',
  'Motion to disagree with Lords Amendment 42B',
])('finds no bill in "%s"', (input) => {
  expect(splitDivisionTitle(input)).toBeNull();
});

it.each([
  ['Bus Services (No. 2) Bill [Lords]', 'Bus Services (No.2) Bill [HL]'],
  ['Children’s Schools Bill', "Children's Schools Act 2026"],
  ['Police & Courts Bill', 'POLICE AND COURTS BILL'],
  ['EU (Withdrawal) Bill', 'European Union (Withdrawal) Act 2018'],
])('gives "%s" the key of "%s"', (first, second) => {
  expect(getBillKey(first)).toBe(getBillKey(second));
});

it.each([
  ['Health Bill', 'Mental Health Bill'],
  ['Ferries Bill', 'Ferries Act 2002 (Amendment) Bill'],
])('gives "%s" and "%s" different keys', (first, second) => {
  expect(getBillKey(first)).not.toBe(getBillKey(second));
});
