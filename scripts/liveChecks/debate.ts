import assert from 'node:assert/strict';

import { isSameHansardId } from '@/model/debate/debate';
import { type Check, getItems } from './check';

export const DEBATE_CHECKS: Record<string, Check> = {
  "A speech is in its debate, under the member's name": async (api, member) => {
    // The oldest of the page, because the ids of the current day are provisional.
    const speech = (await getItems(api, member, 'speech')).at(-1);
    assert.ok(speech?.debateId, 'No speech has a debate id');
    const debate = await api.getDebate(speech.debateId);
    const item = debate.items.find(({ id }) => isSameHansardId(id, speech.contributionId));
    assert.ok(item?.kind === 'text', `Debate ${debate.id} lacks ${speech.contributionId}`);
    assert.equal(item.attribution?.memberId, member.id);
    assert.equal(debate.date, speech.date);
    assert.ok(debate.volume !== null, `Debate ${debate.id} has no volume`);
    assert.ok(item.column !== null, `Item ${speech.contributionId} has no column`);
  },
};
