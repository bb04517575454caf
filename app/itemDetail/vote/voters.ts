import type { MemberVote, VoteItem } from '@/model/activity/vote';
import type { Voter } from '@/model/activity/voter';

export type VoterGroup = 'aye' | 'no' | 'tellers' | 'notRecorded';

const GROUP_VOTES: Record<VoterGroup, MemberVote[]> = {
  aye: ['aye', 'both'],
  no: ['no', 'both'],
  tellers: ['ayeTeller', 'noTeller'],
  notRecorded: ['notRecorded'],
};

export type VoteCounts = Pick<VoteItem, 'ayeCount' | 'noCount'>;

interface PartyTally extends VoteCounts {
  party: string;
  partyColor: string | null;
}

export function selectVoters(voters: Voter[], group: VoterGroup): Voter[] {
  return voters.filter(({ vote }) => GROUP_VOTES[group].includes(vote));
}

/** Parties that cast a vote, largest first. As in the official count, tellers are left out. */
export function tallyByParty(voters: Voter[]): PartyTally[] {
  const tallies = new Map<string, PartyTally>();
  for (const voter of voters) {
    const party = voter.party ?? 'Party not recorded';
    const tally = tallies.get(party) ?? {
      party,
      partyColor: voter.partyColor,
      ayeCount: 0,
      noCount: 0,
    };
    if (GROUP_VOTES.aye.includes(voter.vote)) tally.ayeCount += 1;
    if (GROUP_VOTES.no.includes(voter.vote)) tally.noCount += 1;
    tallies.set(party, tally);
  }
  return [...tallies.values()]
    .filter((tally) => countVotes(tally) > 0)
    .sort((first, second) => countVotes(second) - countVotes(first));
}

export function countVotes({ ayeCount, noCount }: VoteCounts): number {
  return ayeCount + noCount;
}

/** Returns null when the party rows add up to the official counts. */
export function describeTallyMismatch(tallies: PartyTally[], official: VoteCounts): string | null {
  const ayeCount = tallies.reduce((total, tally) => total + tally.ayeCount, 0);
  const noCount = tallies.reduce((total, tally) => total + tally.noCount, 0);
  if (ayeCount === official.ayeCount && noCount === official.noCount) return null;
  return `These rows count the names that Parliament lists: ${ayeCount} Aye and ${noCount} No. The official count is ${official.ayeCount} to ${official.noCount}.`;
}

export interface PinnedVoter {
  voter: Voter;
  label: 'My MP' | 'Bookmarked';
}

/** Returns My MP, then the bookmarks, each once. Anyone who was not then an MP is left out. */
export function selectPinnedVoters(
  voters: Voter[],
  myMpId: number | undefined,
  bookmarkIds: number[],
): PinnedVoter[] {
  return [...new Set([myMpId, ...bookmarkIds])].flatMap((pinnedId) => {
    const voter = voters.find(({ memberId }) => memberId === pinnedId);
    return voter ? [{ voter, label: pinnedId === myMpId ? 'My MP' : 'Bookmarked' }] : [];
  });
}
