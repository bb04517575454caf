import type { Dataset } from './dataset';
import { getCyclicItem, getHash } from './hash';
import { getSeatOnDate } from './membership';
import type { DivisionRecord, LobbyVote } from './records/division';
import type { MemberRecord } from './records/member';

type Lobby = 'aye' | 'no';

const DISSENT_PERCENTAGE = 2;

// A prime above any member count, so that stepping by it visits each member once.
const SHUFFLE_STRIDE = 7919;

export function getTellerIds(division: DivisionRecord): number[] {
  return division.isDeferred ? [] : [...division.ayeTellerIds, ...division.noTellerIds];
}

export function canVote(member: MemberRecord, division: DivisionRecord): boolean {
  return member.isVoting && getSeatOnDate(member, division.date) !== null;
}

function getPreferredLobby(member: MemberRecord, division: DivisionRecord): Lobby {
  const isAyeParty = member.party !== null && division.ayePartyIds.includes(member.party.id);
  const isDissenting = getHash(member.id, division.id) % 100 < DISSENT_PERCENTAGE;
  return isAyeParty === isDissenting ? 'no' : 'aye';
}

/**
 * Returns the lobby votes of `division` by member id. The lobbies hold `ayeCount` members, less
 * `unlistedAyeCount`, and `noCount` members. Tellers have no entry.
 */
export function getLobbyVotes(dataset: Dataset, division: DivisionRecord): Map<number, LobbyVote> {
  const tellerIds = getTellerIds(division);
  const voters = dataset.members.filter(
    (member) => canVote(member, division) && !tellerIds.includes(member.id),
  );
  const votes = new Map<number, LobbyVote>();
  const remaining = {
    aye: division.ayeCount - (division.unlistedAyeCount ?? 0),
    no: division.noCount,
  };

  function recordVote(memberId: number, vote: LobbyVote): void {
    votes.set(memberId, vote);
    if (vote === 'aye' || vote === 'both') remaining.aye -= 1;
    if (vote === 'no' || vote === 'both') remaining.no -= 1;
  }

  for (const { id } of voters) {
    const fixedVote = division.memberVotes[id];
    if (fixedVote) recordVote(id, fixedVote);
  }

  const offset = getHash(division.id, 0);
  const shuffledVoters = voters.map((_, index) =>
    getCyclicItem(voters, offset + index * SHUFFLE_STRIDE),
  );
  for (const member of shuffledVoters) {
    const lobby = getPreferredLobby(member, division);
    if (!votes.has(member.id) && remaining[lobby] > 0) recordVote(member.id, lobby);
  }

  // A count that the party lines cannot reach is made up from the members who are left.
  for (const { id } of shuffledVoters) {
    const lobby = remaining.aye > 0 ? 'aye' : 'no';
    if (remaining[lobby] <= 0) break;
    if (!votes.has(id)) recordVote(id, lobby);
  }
  return votes;
}
