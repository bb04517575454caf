import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { describeBillStage } from '@/model/activity/billStage';
import { readRecordings } from './recordings';
import { createReplayApi, getAllItems, splitWords } from './replay';

const idListSchema = v.object({ items: v.array(v.object({ id: v.number() })) });

test('keeps every listed bill with its stage and status', async () => {
  const rowSchema = v.object({
    billId: v.number(),
    isAct: v.boolean(),
    currentStage: v.object({ description: v.string() }),
  });
  for (const body of readRecordings(/^bills\/search-/, v.object({ items: v.array(rowSchema) }))) {
    const items = await getAllItems(
      createReplayApi(() => body),
      'bill',
      1,
    );

    const bills = items.filter((item) => item.type === 'bill');
    assert.deepEqual(
      bills.map((bill) => [bill.billId, bill.stageName, bill.status === 'act']).sort(),
      body.items.map((row) => [row.billId, row.currentStage.description, row.isAct]).sort(),
    );
  }
});

test('keeps every long title', async () => {
  for (const body of readRecordings(
    /^bills\/bill-\d+-(?!stages)/,
    v.object({ longTitle: v.string() }),
  )) {
    const { longTitle } = await createReplayApi(() => body).getBillDetail(1);

    assert.deepEqual(splitWords(longTitle ?? ''), splitWords(body.longTitle));
  }
});

test('keeps every stage in the recorded order', async () => {
  for (const body of readRecordings(/^bills\/bill-\d+-stages/, idListSchema)) {
    const stages = await createReplayApi(() => body).getBillStages(1);

    assert.deepEqual(
      stages.map(({ id }) => id),
      body.items.map(({ id }) => id),
    );
    assert.ok(stages[0]?.sittingDates.length);
  }
});

test('keeps every bill type', async () => {
  for (const body of readRecordings(/^bills\/bill-types/, idListSchema)) {
    const types = await createReplayApi(() => body).getBillTypes();

    assert.deepEqual(
      types.map(({ id }) => id),
      body.items.map(({ id }) => id),
    );
  }
});

test('keeps every sponsor', async () => {
  const sponsorSchema = v.object({
    member: v.object({ memberId: v.number(), name: v.string() }),
  });
  for (const body of readRecordings(
    /^bills\/bill-\d+-(?!stages)/,
    v.object({ sponsors: v.array(sponsorSchema) }),
  )) {
    const { sponsors = [] } = await createReplayApi(() => body).getBillDetail(1);

    assert.ok(sponsors.length > 0);
    assert.deepEqual(
      sponsors.map(({ memberId, name }) => [memberId, name]),
      body.sponsors.map(({ member }) => [member.memberId, member.name]),
    );
  }
});

const STAGES_BY_BILL_ID = {
  3774: 'Last recorded stage: Committee stage in the Lords',
  3909: 'Last recorded stage: Royal Assent',
  4144: 'Next stage: 2nd reading in the Lords, no date recorded',
  4171: 'Next stage: 2nd reading in the Commons, scheduled for 4 December 2026',
};

for (const [billId, expected] of Object.entries(STAGES_BY_BILL_ID)) {
  test(`describes bill ${billId}, on the day of its recording, as "${expected}"`, async () => {
    const [body] = readRecordings(new RegExp(`^bills/bill-${billId}-(?!stages)`), v.unknown());

    const { summary } = await createReplayApi(() => body).getBillDetail(1);

    assert.equal(summary && describeBillStage(summary, '2026-09-07'), expected);
  });
}
