import assert from 'node:assert/strict';

import { type Check, UNKNOWN_MEMBER_ID } from './check';

export const PROFILE_CHECKS: Record<string, Check> = {
  'An unknown member id is not found': async (api) => {
    assert.equal(await api.getMember(UNKNOWN_MEMBER_ID), null);
  },

  'The register has dated interests with fields': async (api, member) => {
    const interests = (await api.getInterests(member.id)).flatMap((category) => category.interests);
    assert.ok(
      interests.some(({ registeredDate, fields }) => registeredDate && fields.length > 0),
      'No interest has a registration date and fields',
    );
  },

  'The biography ends in the member’s seat': async (api, member) => {
    const { career } = await api.getBiography(member.id);
    assert.equal(career?.commonsPeriods[0]?.seats[0]?.name, member.constituencyName);
  },

  'The seat has an election result whose majority matches its votes': async (api, member) => {
    const result = await api.getElectionResult(member.constituencyId ?? 0);
    const [winner, runnerUp] = result?.candidates ?? [];
    assert.ok(winner && runnerUp, 'The result has fewer than two candidates');
    assert.equal(result?.majority, winner.voteCount - runnerUp.voteCount);
  },
};
