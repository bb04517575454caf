import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';

import { readRecordings } from './recordings';
import { createReplayApi, getAllItems, splitWords } from './replay';

const idListSchema = v.looseObject({ items: v.array(v.looseObject({ id: v.number() })) });

test('keeps every listed bill with its stage and status', async () => {
  const rowSchema = v.looseObject({
    billId: v.number(),
    isAct: v.boolean(),
    currentStage: v.looseObject({ description: v.string() }),
  });
  for (const body of readRecordings(
    /^bills\/search-/,
    v.looseObject({ items: v.array(rowSchema) }),
  )) {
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
    v.looseObject({ longTitle: v.string() }),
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
