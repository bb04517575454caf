import type { CalendarDate } from '@/model/dates/calendarDate';

export type LobbyVote = 'aye' | 'no' | 'both' | 'notRecorded';

/** What Hansard prints before a division. */
export interface QuestionPutRecord {
  /** "Clause 9" or "After Clause 9". Printed with `heading`. */
  location?: string;
  heading?: string;
  /** The words after "Amendment proposed:". */
  amendmentText?: string;
  /** The text of a new clause, which is then brought up. */
  clauseLines?: string[];
  /** Starts with "That". */
  text: string;
  mover?: string;
}

export interface DivisionRecord {
  id: number;
  number: number;
  date: CalendarDate;
  title: string;
  ayeCount: number;
  noCount: number;
  /** Parties whose line is Aye. The line of every other party is No. */
  ayePartyIds: number[];
  /** Fixed votes by member id. Every other vote is derived from the party lines and the counts. */
  memberVotes: Record<number, LobbyVote>;
  ayeTellerIds: number[];
  noTellerIds: number[];
  /** A deferred division has no tellers, whatever the teller ids hold. */
  isDeferred: boolean;
  /** Served as `FriendlyDescription`. */
  description: string | null;
  /** Served as Hansard's `TextAfterVote`. With null, Hansard does not list the division. */
  resultText: string | null;
  /** Without it, Hansard has a bare "Question put." */
  question?: QuestionPutRecord;
  /** The part of `ayeCount` that has no name in the lobby list. */
  unlistedAyeCount?: number;
  /** Served as `EVELCountry`, with the `EVELType` "Country". */
  restrictedTo?: string;
}
