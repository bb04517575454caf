import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { canHaveHeading, findVoteSubject } from '@/model/subject/findVoteSubject';
import { findHansardDivision } from '@/model/subject/hansardDivision';
import { findQuestionSubject } from '@/model/subject/hansardQuestion';
import { findBillOnDate } from '@/model/subject/sittingBill';
import { getSubjectHeadline } from '@/model/subject/subjectHeadline';
import { getParameter, sliceRows } from '../unit/api/stubApi';
import { DIVISIONS_WITHOUT_SUBJECT, EXPECTED_SUBJECTS } from './expectedSubjects';
import { readRecordings } from './recordings';
import { createReplayApi } from './replay';

const divisionSchema = v.object({
  DivisionId: v.number(),
  Date: v.string(),
  Number: v.number(),
  Title: v.string(),
  AyeCount: v.number(),
  NoCount: v.number(),
});
const divisions = [
  ...readRecordings(/^commons-votes\/divisions-search-/, v.array(divisionSchema)).flat(),
  ...readRecordings(
    /^commons-votes\/member-voting-/,
    v.array(v.object({ PublishedDivision: divisionSchema })),
  ).flatMap((rows) => rows.map((row) => row.PublishedDivision)),
];
const hansardRows = readRecordings(
  /^hansard\/divisions-/,
  v.object({ Results: v.array(v.object({ Date: v.string() })) }),
).flatMap(({ Results }) => Results);
const debateBodies = readRecordings(
  /^hansard\/debate-/,
  v.object({ Overview: v.object({ ExtId: v.string() }) }),
);

function readBillsRecording(name: string): unknown {
  return readRecordings(new RegExp(`^bills/${name}(-empty)?\\.json`), v.unknown())[0];
}

/** Serves each recording whole, whatever the filter, as a source that ignores it would. */
function getRecordedBody(url: URL): unknown {
  if (url.pathname === '/search/divisions.json') {
    const [startDate, endDate] = ['startDate', 'endDate'].map((name) => getParameter(url, name));
    const rows = hansardRows.filter((row) => [startDate, endDate].includes(row.Date.slice(0, 10)));
    return { Results: sliceRows(rows, url) };
  }
  if (url.pathname.startsWith('/debates/')) {
    return debateBodies.find(({ Overview }) => url.pathname.includes(Overview.ExtId));
  }
  const [billId, stageId, amendmentId] = url.pathname.match(/(?<=\/)\d+/g) ?? [];
  if (amendmentId) return readBillsRecording(`amendment-${amendmentId}`);
  if (stageId) return readBillsRecording(`amendments-${billId}-${stageId}`);
  if (billId) return readBillsRecording(`bill-${billId}-stages`);
  const searchTerm = getParameter(url, 'SearchTerm') ?? '';
  return readBillsRecording(`search-term-${searchTerm.toLowerCase().replaceAll(' ', '-')}`);
}

const api = createReplayApi(getRecordedBody);

function getVote(divisionId: number): Parameters<typeof findVoteSubject>[1] {
  const row = divisions.find(({ DivisionId }) => DivisionId === divisionId);
  assert.ok(row, `Division ${divisionId} has no recording`);
  return {
    title: row.Title.trim(),
    date: row.Date.slice(0, 10),
    divisionNumber: row.Number,
    ayeCount: row.AyeCount,
    noCount: row.NoCount,
  };
}

test("finds a new clause's heading and its sponsor's statement", async () => {
  const subject = await findVoteSubject(api, getVote(2421));

  assert.ok(subject?.kind === 'amendment');
  assert.equal(subject.heading?.text, 'Puberty blockers');
  assert.equal(subject.statement?.sponsorName, 'Dr Caroline Johnson');
  assert.match(
    subject.statement.text,
    /^This new clause would create a requirement.*Parliament\.$/,
  );
});

for (const { input, expected } of [
  { input: 2422, expected: 'An Aye is a vote to add the new clause “Single sex facilities”.' },
  {
    input: 2301,
    expected:
      'An Aye is a vote to reject a Lords change to Clause 9, “Guidance on fly-tipping enforcement in England”.',
  },
  {
    input: 2317,
    expected:
      'An Aye is a vote to reject the new clause “Innovation and competition” from the Lords.',
  },
  // Its title misspells the bill.
  {
    input: 2313,
    expected: 'An Aye is a vote to reject a Lords change to Clause 137, “Commencement”.',
  },
  { input: 2314, expected: undefined },
]) {
  test(`gives division ${input} the headline: ${expected ?? 'none'}`, async () => {
    const subject = await findVoteSubject(api, getVote(input));

    assert.ok(subject);
    assert.equal(getSubjectHeadline(subject)?.sentence, expected);
  });
}

test('expects a heading from the title of every recorded vote that has one', () => {
  const titles = divisions
    .filter(
      ({ Date: date, Number: number }) =>
        date.startsWith('2026-04') && EXPECTED_SUBJECTS[number]?.[2],
    )
    .map(({ Title }) => Title);

  assert.equal(titles.length, 14);
  assert.deepEqual(
    titles.filter((title) => !canHaveHeading(title)),
    [],
  );
});

test('does not take new clauses 142, 143 or 145 for amendment 1', async () => {
  const locators = await api.findAmendments(4124, 21130, '1');

  assert.deepEqual(locators, [{ billId: 4124, stageId: 21130, amendmentId: 10037242 }]);
});

test('has no subject for a new clause that neither source lists', async () => {
  assert.equal(await findVoteSubject(api, getVote(2420)), null);
});

for (const { input, expected } of [
  { input: '2025-12-03', expected: 3982 },
  // A Lords stage of bill 3982 sat on this date.
  { input: '2026-03-16', expected: undefined },
]) {
  test(`finds bill ${expected ?? 'none'} among five Pension Schemes Bills on ${input}`, async () => {
    assert.equal((await findBillOnDate(api, 'Pension Schemes Bill', input))?.billId, expected);
  });
}

test("joins each division in Hansard's recorded lists to one vote", async () => {
  const aprilVotes = divisions
    .filter((row) => /^2026-04-(14|15|22|27|28)/.test(row.Date))
    .map((row) => getVote(row.DivisionId));

  const matches = await Promise.all(
    aprilVotes.map(async (vote) =>
      findHansardDivision(await api.getHansardDivisions(vote.date), vote),
    ),
  );

  const itemIds = matches.flatMap((match) => match?.itemId ?? []);
  assert.deepEqual(
    [itemIds.length, new Set(itemIds).size],
    [hansardRows.length, hansardRows.length],
  );
});

test('gives every division in the recorded debates the right subject or none', async (context) => {
  const rightNumbers: number[] = [];
  const absentNumbers: number[] = [];
  for (const { Overview } of debateBodies) {
    const debate = await api.getDebate(Overview.ExtId);
    for (const item of debate.items) {
      if (item.kind !== 'division') continue;
      const { number, ayeCount, noCount } = item;
      assert.ok(number !== null && ayeCount !== null && noCount !== null);

      const subject = findQuestionSubject(debate, { divisionNumber: number, ayeCount, noCount });

      (subject ? rightNumbers : absentNumbers).push(number);
      if (!subject) continue;
      const [words = '', moverName, expectedHeading] = EXPECTED_SUBJECTS[number] ?? [];
      assert.ok(words, `Division ${number} has no expected subject`);
      const text = subject.proposalText ?? subject.questionText;
      assert.ok(text.includes(words), `Division ${number} lacks "${words}": ${text}`);
      assert.equal(subject.moverName, moverName);
      const { heading } = subject;
      assert.deepEqual(
        heading && [heading.ayeAction, heading.partNumber, heading.text],
        expectedHeading ?? null,
      );
    }
  }
  context.diagnostic(
    `Subjects: ${rightNumbers.length} right, ${absentNumbers.length} absent, 0 wrong`,
  );
  assert.equal(rightNumbers.length, Object.keys(EXPECTED_SUBJECTS).length);
  assert.deepEqual(absentNumbers, DIVISIONS_WITHOUT_SUBJECT);
});
