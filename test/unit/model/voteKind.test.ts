import { getVoteKind } from '@/model/activity/voteKind';
import { VOTE_NOTES } from '@/model/activity/voteNote';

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
  ['Ferries Bill Lords Amendment 85: motion to agree with amendments', 'lordsOther'],
  ['Ferries Bill Lords Amdt 87: Motion to disagree', 'lordsDisagree'],
  ['Ferries Bill: motion to disagree with LA 62B and agree amendments in lieu', 'lordsDisagree'],
  ['Ferries Bill: Motion to agree Govt (a) to LA 94', 'governmentLordsAmendmentChange'],
  ['Ferries Bill: Amendment (b) to Lords Amendment 5', 'lordsAmendmentChange'],
  ['Ferries Bill Report Stage: Amdt. 320', 'billAmendment'],
  ['Ferries Bill: Report NC4', 'newClause'],
  ['Ferry Resolution (Recapitalisation) Bill [Lords]: Amendment 2', 'billAmendment'],
  ["Ferries Bill Second Reading: Mr Hale's amendment", 'reasonedAmendment'],
  ['Ferries Bill: Second Reading Tom Hale’s Amdt', 'reasonedAmendment'],
  ['Ferries Bill: Second Reading: Amendment (a)', 'reasonedAmendment'],
  ['Ferries Act Amendment Bill: Second Reading', 'secondReading'],
  ['Ferries Bill 2R', 'secondReading'],
  ['Ferries (Amendment) Bill [Lords]: Third Reading', 'thirdReading'],
  ['Closure Motion: Ferries Bill second reading', 'closure'],
  ['Ferries Bill: Programme (No. 2) Motion', 'programme'],
  ['Ferries (night sailings): Ten Minute Rule Motion', 'tenMinuteRule'],
  ['Opposition Day: Ferries', 'oppositionMotion'],
  ['Opposition Motion: Steelworks closure', 'oppositionMotion'],
  ['Opposition Day: Ferries: motion as amended', 'amendedMotion'],
  ['Main motion, as amended by amendment (a), on ferries', 'amendedMotion'],
  ['Ferries Bill: Programme motion: Amendment (a)', 'motionAmendment'],
  ['Ferries Bill: Instruction (Amendment a)', 'motionAmendment'],
  ['Ferries Regulations 2024 (SI, 2024, No. 869): motion to annul', 'annulment'],
  ['Ferries (Amendment) Order 2020 (S.I., 2020, No. 756) (Motion to revoke)', 'annulment'],
])('classifies "%s" as %s', (input, expected) => {
  expect(getVoteKind(input)).toBe(expected);
});

it.each([
  'Draft Ferries (Fees Amendment) (No. 2) Regulations 2026',
  'Draft Ferries Amendment Regulations 2026',
  'Ferries Act 2002 (Amendment of Schedule 4) Order 2026',
  'Amendment of the Law',
  'Ferries Bill: Opposition amendment',
  'Motion to revoke Article 50',
  "Ferries: Ann Lee's amendment to Tom Hale's amendment (i)",
  'Motion to appoint a Reasons Committee in respect of Lords Amendment 5',
])('gives no note to "%s"', (input) => {
  expect(getVoteKind(input)).toBeNull();
});

it.each(Object.entries(VOTE_NOTES))('explains an Aye for %s', (_kind, note) => {
  expect(note.explanation).toContain('An Aye is a vote');
});
