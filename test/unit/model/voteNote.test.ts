import { getVoteKind, VOTE_NOTES } from '@/model/activity/voteNote';

it.each([
  ['Ferries Bill: Reasoned Amendment to Second Reading', 'reasonedAmendment'],
  ['Ferries Bill [Lords] Report Stage: Amendment 12', 'billAmendment'],
  ['Ferries Bill: Amendment (a) to New Clause 3', 'billAmendment'],
  ['House of Lords (Retirement) Bill Committee: Amendment 2', 'billAmendment'],
  ['Ferries (Amendment) Bill Committee: New Clause 4', 'newClause'],
  ['Ferries Bill Report Stage: New Schedule 1', 'newClause'],
  ['Ferries Bill Committee: Clause 2, as amended, stand part', 'clauseStandPart'],
  ["King's Speech (Motion for an Address): Amendment (b)", 'motionAmendment'],
  ['Opposition Day: Ferries: Government amendment', 'motionAmendment'],
  ['Opposition Day: Ferries: original words stand part', 'originalWords'],
  ['Ferries Bill: motion to disagree with  Lords Amendment 5', 'lordsDisagree'],
  ['Ferries Bill: Motion to insist on disagreement to LA5 and make (a) in lieu', 'lordsDisagree'],
  ['Ferries Bill: motion to agree to Lords Amendment 5', 'lordsAgree'],
  ['Ferries Bill: motion to insist Commons Amendment 5', 'lordsInsist'],
  ['Ferries Bill: Amendments (a) to (c) in lieu of Lords Amendment 5', 'lordsInLieu'],
  ['Ferries Bill: motion not to insist on disagreement to Lords Amendment 5', 'lordsOther'],
  ['Ferries Bill: Amendment (a) to motion to disagree with Lords Amendment 5', 'lordsOther'],
  ['Ferries Bill: Lords Amendment 5', 'lordsOther'],
])('classifies "%s" as %s', (input, expected) => {
  expect(getVoteKind(input)).toBe(expected);
});

it.each([
  'Ferries (Amendment) Bill [Lords]: Third Reading',
  'Draft Ferries (Fees Amendment) (No. 2) Regulations 2026',
  'Draft Ferries Amendment Regulations 2026',
  'Ferries Act 2002 (Amendment of Schedule 4) Order 2026',
  'Ferries Act Amendment Bill: Second Reading',
  'Amendment of the Law',
  'Opposition Day: Ferries',
  'Ferries Bill: Second Reading: Amendment (a)',
  'Ferries Bill: Programme motion: Amendment (a)',
  'Motion to appoint a Reasons Committee in respect of Lords Amendment 5',
])('gives no note to "%s"', (input) => {
  expect(getVoteKind(input)).toBeNull();
});

it.each(Object.entries(VOTE_NOTES))('explains an Aye for %s', (_kind, note) => {
  expect(note.explanation).toContain('An Aye is a vote');
});
