import type { ActivityFields } from './activityFields';

export type DivisionOutcome = 'passed' | 'failed' | 'none';

export type MemberVote = 'aye' | 'no' | 'ayeTeller' | 'noTeller' | 'both' | 'notRecorded';

export interface VoteItem extends ActivityFields {
  type: 'vote';
  divisionId: number;
  divisionNumber: number | null;
  ayeCount: number;
  noCount: number;
  outcome: DivisionOutcome;
  memberVote: MemberVote;
  /** The source's `FriendlyDescription`. */
  description: string | null;
  /** The nations whose MPs alone could vote (2015–2021): "England", "England and Wales". */
  restrictedTo: string | null;
}
