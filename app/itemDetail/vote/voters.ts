import type { MemberVote } from '@/model/activity/vote';
import type { Voter } from '@/model/activity/voter';

export type VoterGroup = 'aye' | 'no' | 'tellers' | 'notRecorded';

const GROUP_VOTES: Record<VoterGroup, MemberVote[]> = {
  aye: ['aye', 'both'],
  no: ['no', 'both'],
  tellers: ['ayeTeller', 'noTeller'],
  notRecorded: ['notRecorded'],
};

export interface PartyTally {
  party: string;
  partyColor: string | null;
  ayeCount: number;
  noCount: number;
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

export function countVotes({
  ayeCount,
  noCount,
}: Pick<PartyTally, 'ayeCount' | 'noCount'>): number {
  return ayeCount + noCount;
}
