import type { CalendarDate } from '@/model/dates/calendarDate';
import type { InterestRecord } from './interest';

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
  /** When the seat, as the member held it, was abolished or redrawn. */
  seatEndDate?: CalendarDate;
}

export interface RoleRecord {
  kind: 'committee' | 'government' | 'opposition' | 'other';
  name: string;
  /** "Chair", or a department. */
  detail?: string;
  startDate: CalendarDate;
  endDate?: CalendarDate;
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
  /** The party that the member left for `party`. */
  earlierParty?: { party: PartyRecord; endDate: CalendarDate };
  /** Oldest first. */
  memberships: MembershipRecord[];
  hasPhoto: boolean;
  /** False for the Speaker and the Deputy Speakers. */
  isVoting: boolean;
  roles: RoleRecord[];
  interests: InterestRecord[];
  offices: OfficeRecord[];
  websites: WebsiteRecord[];
}
