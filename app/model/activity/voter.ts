import type { MemberVote } from './vote';

export interface Voter {
  memberId: number;
  displayName: string;
  /** Party and seat on the day of the division. */
  party: string | null;
  partyColor: string | null;
  constituencyName: string | null;
  thumbnailUrl: string | null;
  vote: MemberVote;
}
