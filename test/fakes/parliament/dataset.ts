import type { House } from '@/model/activity/activity';
import type { CalendarDate } from '@/model/dates/calendarDate';

/** Shared between datasets. To change a party, assign a new record to `MemberRecord.party`. */
export interface PartyRecord {
  readonly id: number;
  readonly name: string;
  readonly abbreviation: string;
  /** Hexadecimal, without `#`. */
  readonly color: string | null;
}

export interface SeatRecord {
  id: number;
  name: string;
}

export interface MembershipRecord {
  /** Null for a membership of the Lords. */
  seat: SeatRecord | null;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

export interface RoleRecord {
  kind: 'committee' | 'government' | 'opposition' | 'other';
  name: string;
  /** "Chair", or a department. */
  detail?: string;
  startDate: CalendarDate;
  endDate?: CalendarDate;
}

export interface InterestRecord {
  /** The register's wording, one element a line. */
  lines: string[];
  payments?: InterestRecord[];
  isDeleted?: boolean;
}

export interface InterestCategoryRecord {
  name: string;
  interests: InterestRecord[];
}

export interface OfficeRecord {
  type: 'Parliamentary office' | 'Constituency office' | 'Departmental office';
  addressLines: string[];
  postcode?: string;
  phone?: string;
  email?: string;
  notes?: string;
}

export interface WebsiteRecord {
  type: string;
  address: string;
}

export interface MemberRecord {
  id: number;
  displayName: string;
  /** Surname first. */
  listName: string;
  party: PartyRecord | null;
  /** Oldest first. */
  memberships: MembershipRecord[];
  hasPhoto: boolean;
  /** False for the Speaker and the Deputy Speakers. */
  isVoting: boolean;
  roles: RoleRecord[];
  interestCategories: InterestCategoryRecord[];
  offices: OfficeRecord[];
  websites: WebsiteRecord[];
}

export type LobbyVote = 'aye' | 'no' | 'both' | 'notRecorded';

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
}

export interface SpeechRecord {
  id: number;
  memberId: number;
  house: House;
  date: CalendarDate;
  title: string;
  venue: string;
  /** Hansard markup, with line breaks between paragraphs. */
  text: string;
}

export interface AttachmentRecord {
  title: string;
  url: string;
  fileType: string;
  fileSizeBytes: number;
}

export interface AnswerRecord {
  ministerId: number;
  date: CalendarDate;
  html: string;
  isHolding?: boolean;
  /** When present, `html` is the corrected text. */
  correction?: { ministerId: number; date: CalendarDate; originalHtml: string };
  attachments?: AttachmentRecord[];
}

export interface QuestionRecord {
  id: number;
  uin: string;
  memberId: number;
  house: House;
  /** The day on which the question was tabled. */
  date: CalendarDate;
  heading: string | null;
  department: string;
  text: string;
  hasDeclaredInterest: boolean;
  isWithdrawn: boolean;
  answer: AnswerRecord | null;
}

export interface BillStageRecord {
  name: string;
  house: House | 'Unassigned';
  sittingDates: CalendarDate[];
}

export interface BillRecord {
  id: number;
  memberId: number;
  /** The day of the last update. */
  date: CalendarDate;
  title: string;
  longTitle: string | null;
  typeId: number;
  isAct: boolean;
  isDefeated: boolean;
  withdrawnDate: CalendarDate | null;
  /** In procedural order. The last is the current stage. */
  stages: BillStageRecord[];
}

/** Handlers read these records on each request, so a mutation shows in the next response. */
export interface Dataset {
  members: MemberRecord[];
  /** In the order of the constituency search. */
  seats: SeatRecord[];
  /** Seat ids by postcode or outward code. An empty array makes the postcode unknown. */
  seatIdsByPostcode: Record<string, number[]>;
  /** Every other well-formed postcode resolves to one of these seats. */
  fallbackSeatIds: number[];
  divisions: DivisionRecord[];
  speeches: SpeechRecord[];
  questions: QuestionRecord[];
  bills: BillRecord[];
  lastSittingDate: CalendarDate;
}
