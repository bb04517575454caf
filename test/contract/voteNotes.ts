import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { divisionSchema, toVoteItem } from '@/api/votes/voteItem';
import { getCommonsSittingDates, selectBillVotes } from '@/itemDetail/bill/billVotes';
import { getVoteNote } from '@/model/activity/activityLabels';
import { splitDivisionTitle } from '@/model/activity/billTitle';
import { splitAtGlossaryTerms } from '@/model/activity/glossary';
import { getNonVotingNote } from '@/model/activity/nonVoting';
import type { VoteItem } from '@/model/activity/vote';
import { getVoteKind, type VoteKind } from '@/model/activity/voteKind';
import { readRecordings } from './recordings';
import { createReplayApi } from './replay';

const rows = readRecordings(
  /^commons-votes\/(divisions-search-|bulk-older-divisions)/,
  v.array(divisionSchema),
).flat();
const votes = removeDuplicates(rows, (row) => row.DivisionId).map((row) =>
  toVoteItem(0, row, 'notRecorded'),
);

function getVote(divisionId: number): VoteItem {
  const vote = votes.find((item) => item.divisionId === divisionId);
  assert.ok(vote, `Division ${divisionId} is not recorded`);
  return vote;
}

function getKinds(titlePattern: RegExp): (VoteKind | null)[] {
  const titles = votes.map(({ title }) => title).filter((title) => titlePattern.test(title));
  return [...new Set(titles.map(getVoteKind))].sort();
}

test('gives each kind of note to the expected number of divisions', () => {
  const counts: Record<string, number> = {};
  for (const { title } of votes) {
    const kind = getVoteKind(title) ?? 'none';
    counts[kind] = (counts[kind] ?? 0) + 1;
  }

  assert.deepEqual(counts, {
    secondReading: 58,
    thirdReading: 67,
    reasonedAmendment: 49,
    billAmendment: 252,
    newClause: 305,
    clauseStandPart: 25,
    programme: 11,
    closure: 8,
    tenMinuteRule: 13,
    annulment: 5,
    oppositionMotion: 106,
    motionAmendment: 64,
    amendedMotion: 5,
    originalWords: 1,
    lordsDisagree: 285,
    lordsAgree: 4,
    lordsInsist: 3,
    lordsInLieu: 13,
    lordsAmendmentChange: 6,
    governmentLordsAmendmentChange: 4,
    lordsOther: 11,
    none: 269,
  });
});

const KINDS_BY_TITLE_PATTERN: [RegExp, (VoteKind | null)[]][] = [
  [/motion to (annul|revoke)/i, ['annulment']],
  [/reasoned amendment|reading.*(amendment|amdt)/i, ['reasonedAmendment']],
  [/Bill:? Second Reading$/, ['secondReading']],
  [/Bill:? Third Reading$/, ['thirdReading']],
  [/motion to disagree/i, ['lordsDisagree']],
  [/\bNC ?\d/, ['newClause']],
  [/(report|committee).* Amdt\.? \d/i, ['billAmendment']],
  [/^opposition.*amendment$/i, ['motionAmendment']],
  [/motion,? as amended/i, ['amendedMotion']],
  [/^(the )?draft /i, [null]],
];

for (const [pattern, expected] of KINDS_BY_TITLE_PATTERN) {
  test(`gives every title that matches ${pattern} the kind ${expected.map(String).join()}`, () => {
    assert.deepEqual(getKinds(pattern), expected);
  });
}

test('leaves a title that names an amendment without a note only where the kind is uncertain', () => {
  const ids = votes
    .filter(({ title }) => /amendment|amdt|\bLA ?\d|clause/i.test(title.replace(/\(.*?\)/g, '')))
    .filter(({ title }) => getVoteKind(title) === null)
    .map(({ divisionId }) => divisionId);

  // An amendment to an amendment to a motion, and the appointment of a Reasons Committee.
  assert.deepEqual(new Set(ids), new Set([630, 1799]));
});

const EXPLANATIONS_BY_DIVISION_ID = {
  44: /vote to reject one or more Lords amendments/,
  280: /vote to stop the bill/,
  628: /vote for the main motion/,
  1278: /vote for a Government amendment/,
  1840: /vote to cancel the regulations/,
};

for (const [divisionId, expected] of Object.entries(EXPLANATIONS_BY_DIVISION_ID)) {
  test(`explains division ${divisionId} with ${expected}`, () => {
    assert.match(getVoteNote(getVote(Number(divisionId)))?.explanation ?? '', expected);
  });
}

test('says that only MPs for English seats could vote in divisions 763 to 765, and in no other', () => {
  const notes = votes.flatMap((vote) => {
    const note = getNonVotingNote(vote, { party: 'Independent' }, []);
    return note ? [`${vote.divisionId}: ${note}`] : [];
  });

  assert.deepEqual(
    notes.sort(),
    [763, 764, 765].map((id) => `${id}: Only MPs for English seats could vote in this division.`),
  );
});

test('reports that the early election motion of 2017 passed', () => {
  assert.equal(getVote(264).outcome, 'passed');
});

test('finds no glossary term in the title of a select committee motion', () => {
  const { title } = getVote(635);

  assert.deepEqual(splitAtGlossaryTerms(title), [{ text: title, term: null }]);
});

test('decodes the entity in a title', () => {
  assert.match(getVote(1594).title, /31, 35 & 36$/);
});

test('finds the bill in every title that names one, apart from three that are not its stages', () => {
  const titles = votes
    .map(({ title }) => title)
    .filter((title) => /\bbills?\b/i.test(title) && splitDivisionTitle(title) === null);

  assert.deepEqual(titles.sort(), [
    "Business of the House (Private Members' Bills): Amendment (b)",
    'Reasons Committee Rwanda Bill',
    'Schools (Gender and Parental Rights): Ten-Minute Rule Bill',
  ]);
});

const BILLS = [
  { billId: 1912, title: 'Pension Schemes Act 2017', expectedCount: 1 },
  { billId: 2526, title: 'Pension Schemes Act 2021', expectedCount: 2 },
  { billId: 3982, title: 'Pension Schemes Act 2026', expectedCount: 15 },
  { billId: 3774, title: 'Terminally Ill Adults (End of Life) Bill', expectedCount: 11 },
  { billId: 4157, title: 'Terminally Ill Adults (End of Life) Bill', expectedCount: 1 },
  { billId: 3909, title: 'Children’s Wellbeing and Schools Act 2026', expectedCount: 23 },
  { billId: 4124, title: 'Health Bill', expectedCount: 3 },
];

for (const { billId, title, expectedCount } of BILLS) {
  test(`finds ${expectedCount} of the recorded divisions for bill ${billId}`, async () => {
    const [body] = readRecordings(new RegExp(`^bills/bill-${billId}-stages`), v.unknown());
    const stages = await createReplayApi(() => body).getBillStages(billId);

    const billVotes = selectBillVotes(votes, [title], getCommonsSittingDates(stages, '2027-01-01'));

    assert.equal(billVotes.length, expectedCount);
  });
}
