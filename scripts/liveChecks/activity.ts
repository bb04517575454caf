import assert from 'node:assert/strict';

import { getToday } from '@/model/dates/calendarDate';
import { type Check, getItems, UNKNOWN_MEMBER_ID } from './check';

export const ACTIVITY_CHECKS: Record<string, Check> = {
  // A bill's row names no sponsor, so only an id without bills can show that the filter applies.
  'Bills are filtered by member': async (api, member) => {
    await getItems(api, member, 'bill');
    assert.deepEqual(await getItems(api, { ...member, id: UNKNOWN_MEMBER_ID }, 'bill'), []);
  },

  'The last sitting date is not in the future': async (api) => {
    assert.ok((await api.getLastSittingDate()) <= getToday());
  },
};
