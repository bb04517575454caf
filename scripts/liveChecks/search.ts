import assert from 'node:assert/strict';

import type { ActivityPageRequest } from '@/api/activityApi';
import type { ParliamentApi } from '@/api/parliamentApi';
import type { ActivityItem } from '@/model/activity/activity';
import { getToday } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { findBillSuggestions } from '@/model/search/billSuggestions';
import { type Check, getItems } from './check';

export const SEARCH_CHECKS: Record<string, Check> = {
  "A title search keeps the member's vote": async (api, member) => {
    const vote = (await getItems(api, member, 'vote')).find(
      (item) => item.memberVote !== 'notRecorded',
    );
    assert.ok(vote, 'No vote is recorded');
    await assertSearchFinds(api, member, vote, getLongestWord(vote.title));
  },

  'A title search matches words in any order': async (api, member) => {
    const [vote] = await getItems(api, member, 'vote');
    assert.ok(vote, 'The newest page has no vote');
    await assertSearchFinds(api, member, vote, vote.title.split(' ').reverse().join(' '));
  },

  "A search of everyone's speeches leads to a bill": async (api) => {
    const range = { startDate: '2016-03-01', endDate: getToday() };
    const { mentions } = await api.findBillMentions('clause 3', range);
    const suggestions = await findBillSuggestions(() => api, mentions);
    assert.ok(suggestions.length > 0, `No bill was suggested from ${mentions.length} mentions`);
  },

  "A speech search combines with the member's id": async (api, member) => {
    const [speech] = await getItems(api, member, 'speech');
    assert.ok(speech, 'The newest page has no speech');
    await assertSearchFinds(api, member, speech, getLongestWord(speech.excerpt));
  },

  'A question search matches a phrase': async (api, member) => {
    const [question] = await getItems(api, member, 'question');
    assert.ok(question, 'The newest page has no question');
    await assertSearchFinds(
      api,
      member,
      question,
      question.excerpt.split(' ').slice(1, 5).join(' '),
    );
  },
};

async function assertSearchFinds(
  api: ParliamentApi,
  member: Member,
  expected: ActivityItem,
  searchText: string,
): Promise<void> {
  const request: ActivityPageRequest = { member, type: expected.type };
  const matches = await api.getActivityPage({ ...request, searchText });
  assert.deepEqual(
    matches.items.find(({ id }) => id === expected.id),
    expected,
  );

  const nonMatches = await api.getActivityPage({ ...request, searchText: `${searchText} zzqxzz` });
  assert.equal(nonMatches.items.length, 0, 'A search with an unknown word returned items');
}

function getLongestWord(text: string): string {
  const words = text.split(/[^\p{L}'’]+/u);
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest));
}
