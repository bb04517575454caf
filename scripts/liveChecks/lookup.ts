import assert from 'node:assert/strict';

import { findPosts } from '@/home/lookup/findPosts';
import type { Check } from './check';

export const LOOKUP_CHECKS: Record<string, Check> = {
  'A name search returns sitting and former MPs': async (api) => {
    const matches = await api.searchMembers('Smith');
    assert.ok(matches !== 'tooMany', 'The Name filter was ignored');
    assert.deepEqual([...new Set(matches.map(({ status }) => status))], ['current', 'former']);
  },
  'The lists of posts name a Prime Minister and a Leader of the Opposition': async (api) => {
    const posts = await api.getCabinetPosts();
    for (const query of ['Prime Minister', 'Leader of the Opposition']) {
      assert.equal(findPosts(query, posts)[0]?.holder.house, 'commons', `No holder for ${query}`);
    }
  },
};
