import assert from 'node:assert/strict';

import type { ParliamentApi } from '@/api/parliamentApi';
import type { Member } from '@/model/member/member';
import { findVoteSubject, isBillReading } from '@/model/subject/findVoteSubject';
import { findHansardDivision } from '@/model/subject/hansardDivision';
import type { VoteSubject } from '@/model/subject/voteSubject';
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
      if (findHansardDivision(await api.getHansardDivisions(vote.date), vote)?.resultText) return;
    }
    assert.fail('No division matched on number and counts');
  },

  "A bill's long title is found from a division's title and date": (api, member) =>
    assertSubjectKind(api, member, 'longTitle', isBillReading),

  "The Bills API has an amendment under a division's number": (api, member) =>
    assertSubjectKind(api, member, 'amendment', (title) => /new clause/i.test(title)),

  "Hansard's debate has the question that was put": (api, member) =>
    assertSubjectKind(api, member, 'question', (title) =>
      /lords amendment|opposition day/i.test(title),
    ),
};

/** Passes when any recent vote that `isCandidate` selects has a subject of `expectedKind`. */
async function assertSubjectKind(
  api: ParliamentApi,
  member: Member,
  expectedKind: VoteSubject['kind'],
  isCandidate: (title: string) => boolean,
): Promise<void> {
  const votes = (await getItems(api, member, 'vote')).filter(({ title }) => isCandidate(title));
  for (const vote of votes) {
    if ((await findVoteSubject(api, vote))?.kind === expectedKind) return;
  }
  assert.fail(`None of ${votes.length} candidate divisions has a subject of kind ${expectedKind}`);
}
