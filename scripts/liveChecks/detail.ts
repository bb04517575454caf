import assert from 'node:assert/strict';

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
};
