import assert from 'node:assert/strict';

import { splitDivisionTitle } from '@/model/activity/billTitle';
import { findBillOnDate } from '@/model/subject/sittingBill';
import { type Check, getItems } from './check';

export const DETAIL_CHECKS: Record<string, Check> = {
  'An answer names its minister': async (api, member) => {
    const question = (await getItems(api, member, 'question')).find(
      ({ state }) => state === 'answered',
    );
    assert.ok(question, 'The newest page has no answered question');
    const { answer } = await api.getQuestionDetail(question.questionId);
    assert.ok(answer?.ministerName, `Question ${question.questionId} has no minister`);
  },
  'A bill names its sponsors and its current stage': async (api, member) => {
    for (const vote of await getItems(api, member, 'vote')) {
      const billName = splitDivisionTitle(vote.title)?.billName;
      const bill = billName && (await findBillOnDate(api, billName, vote.date));
      if (!bill) continue;
      const { sponsors, summary } = await api.getBillDetail(bill.billId);
      assert.ok(
        sponsors?.some(({ name }) => name),
        `Bill ${bill.billId} has no named sponsor`,
      );
      assert.ok(summary?.stageName, `Bill ${bill.billId} has no current stage`);
      return;
    }
    assert.fail('No vote of the newest page has a bill');
  },
};
