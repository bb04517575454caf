import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { createInterestDetails } from '@/member/interests/interestDetails';
import { createEntryHeadline, describeHeadline } from '@/member/interests/interestHeadline';
import type { Interest, InterestCategory } from '@/model/member/interest';
import { readRecordings } from './recordings';
import { createReplayApi, splitWords } from './replay';

const scalarEntries = { name: v.string(), type: v.string(), value: v.unknown() };
const rowSchema = v.object({
  id: v.number(),
  summary: v.string(),
  member: v.object({ id: v.number() }),
  fields: v.array(
    v.object({
      ...scalarEntries,
      values: v
        .array(v.array(v.object(scalarEntries)))
        .nullable()
        .optional(),
    }),
  ),
});
const summarySchema = v.object({
  id: v.number(),
  parentInterestId: v.number().nullable(),
  memberId: v.number(),
  categoryNumber: v.string(),
  categoryName: v.string(),
  summary: v.string(),
});

type RecordedRow = v.Infer<typeof rowSchema>;

const recordedRows = [
  ...readRecordings(/^interests\/v1-(member|all)/, v.object({ items: v.array(rowSchema) })).flatMap(
    ({ items }) => items,
  ),
  ...readRecordings(/^interests\/v1-item/, rowSchema),
];

function replayRegister(memberId: number, rows: unknown[]): Promise<InterestCategory[]> {
  return createReplayApi((url) => {
    const skip = Number(url.searchParams.get('Skip'));
    return { items: rows.slice(skip, skip + 20), totalResults: rows.length };
  }).getInterests(memberId);
}

async function replayRow(row: RecordedRow): Promise<Interest> {
  const [category] = await replayRegister(row.member.id, [row]);
  assert.ok(category?.interests[0]);
  return category.interests[0];
}

test('shows a line for every recorded field that has a value', async () => {
  for (const row of recordedRows) {
    const fields = row.fields
      .flatMap((field) => field.values?.flat() ?? [field])
      .filter(({ value }) => value !== null && value !== '');
    const interest = await replayRow(row);

    const { description, groups } = createInterestDetails(interest);

    const lines = groups
      .flatMap((group) => group.lines)
      .filter(({ label }) => !/^(Registered|Published|Updated)$/.test(label));
    const texts = [interest.summary, description ?? '', ...lines.map(({ value }) => value)].map(
      (text) => splitWords(text).join(' '),
    );
    for (const { name, type, value } of fields.filter((field) => field.type === 'String')) {
      assert.ok(
        texts.includes(splitWords(String(value)).join(' ')),
        `${type} ${name} of ${row.id}`,
      );
    }
    assert.equal(
      lines.filter(({ value }) => /^(Yes|No|£?[\d,]+\.\d\d|\d+ [A-Z][a-z]+ \d{4})$/.test(value))
        .length,
      fields.filter(({ type }) => /^(Boolean|Decimal|DateOnly)$/.test(type)).length,
      `Typed fields of ${row.id}`,
    );
  }
});

test('leads with the donor and the amount that Parliament’s summary gives', async () => {
  const rows = recordedRows.filter(
    ({ summary }) => / - £/.test(summary) && !summary.startsWith('Payment'),
  );
  assert.ok(rows.length > 0);
  for (const row of rows) {
    const { items } = createEntryHeadline(await replayRow(row));

    assert.deepEqual(
      items.map(({ title, amount }) => `${title} - ${amount}`),
      [row.summary],
    );
  }
});

test('folds a recorded payment under its payer', async () => {
  const [body] = readRecordings(
    /^interests\/v1-member-1489/,
    v.object({ items: v.array(rowSchema) }),
  );

  const [employment] = await replayRegister(1489, body?.items ?? []);

  assert.deepEqual(
    employment?.interests.map((payer) => describeHeadline(createEntryHeadline(payer))),
    [
      'Gibson, Dunn & Crutcher LLP. £2,500.00. Donated onward. Speaking engagement · 1 payment. Registered 3 December 2025.',
    ],
  );
});

test('keeps every row of every register, with each payment under its own payer', async () => {
  const summaries = readRecordings(/^interests\/bulk-register/, v.array(summarySchema)).flat();
  for (const memberId of new Set(summaries.map((row) => row.memberId))) {
    const rows = summaries.filter((row) => row.memberId === memberId);

    const categories = await replayRegister(
      memberId,
      rows.map((row) => ({
        ...row,
        category: { number: row.categoryNumber, name: row.categoryName },
        member: { id: memberId },
      })),
    );

    const paths = categories
      .flatMap(({ interests }) => interests)
      .flatMap(({ id, payments }) => [id, ...payments.map((payment) => `${id}/${payment.id}`)]);
    const expected = rows.map(({ id, parentInterestId }) =>
      parentInterestId === null ? `interest-${id}` : `interest-${parentInterestId}/interest-${id}`,
    );
    assert.deepEqual(paths.sort(), expected.sort());
  }
});
