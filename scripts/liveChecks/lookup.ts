import assert from 'node:assert/strict';

import type { Check } from './check';

export const LOOKUP_CHECKS: Record<string, Check> = {
  'A name search returns sitting and former MPs': async (api) => {
    const matches = await api.searchMembers('Smith');
    assert.ok(matches !== 'tooMany', 'The Name filter was ignored');
    assert.deepEqual([...new Set(matches.map(({ status }) => status))], ['current', 'former']);
  },
};
