import assert from 'node:assert/strict';

import { type Check, getItems } from './check';

export const DIVISION_CHECKS: Record<string, Check> = {
  "The member's votes agree with the lobby lists": async (api, member) => {
    const votes = await getItems(api, member, 'vote');
    assert.ok(
      votes.some((vote) => vote.memberVote !== 'notRecorded'),
      'No vote is recorded',
    );
    // One division for each kind of vote on the page.
    for (const vote of new Map(votes.map((item) => [item.memberVote, item])).values()) {
      const voter = (await api.getVoters(vote.divisionId)).find(
        ({ memberId }) => memberId === member.id,
      );
      assert.equal(
        vote.memberVote,
        voter?.vote ?? 'notRecorded',
        `Division ${vote.divisionId} differs`,
      );
    }
  },

  "Hansard has a division's result": async (api, member) => {
    for (const vote of await getItems(api, member, 'vote')) {
      if (await api.getDivisionResultText({ ...vote, number: vote.divisionNumber ?? 0 })) return;
    }
    assert.fail('No division matched on date, number and counts');
  },
};
