import assert from 'node:assert/strict';

import { type Check, UNKNOWN_MEMBER_ID } from './check';

export const PROFILE_CHECKS: Record<string, Check> = {
  'An unknown member id is not found': async (api) => {
    assert.equal(await api.getMember(UNKNOWN_MEMBER_ID), null);
  },

  'The register has dated interests': async (api, member) => {
    const interests = (await api.getInterests(member.id)).flatMap((category) => category.interests);
    const entries = interests.flatMap((interest) => [interest, ...interest.payments]);
    assert.ok(
      entries.some((entry) => entry.registeredDate),
      'No interest has a registration date',
    );
  },
};
