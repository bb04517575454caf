import type { CalendarDate } from '@/model/dates/calendarDate';

export interface Role {
  id: string;
  kind: 'committee' | 'billCommittee' | 'government' | 'opposition' | 'other';
  name: string;
  /** The record's additional information: "Chair", or a department. */
  detail: string | null;
  start: CalendarDate | null;
  end: CalendarDate | null;
  sourceUrl: string;
}

export interface Period {
  start: CalendarDate | null;
  end: CalendarDate | null;
}

/** A time in one seat or one party. */
export interface NamedPeriod extends Period {
  name: string;
}

/** An unbroken period in the Commons. */
export interface CommonsPeriod extends Period {
  /** Newest first. */
  seats: NamedPeriod[];
}

/** Each list is newest first. */
export interface Career {
  commonsPeriods: CommonsPeriod[];
  parties: NamedPeriod[];
  /** When the member's latest seat was abolished or redrawn. Null while it exists. */
  seatEndDate: CalendarDate | null;
}

export interface MemberBiography {
  /** By start date, newest first. */
  roles: Role[];
  /** Null in a copy that was saved in cache format 1, which holds only the roles. */
  career: Career | null;
}

export interface Candidate {
  name: string;
  party: string | null;
  partyColor: string | null;
  voteCount: number;
  /** From 0 to 1. */
  voteShare: number | null;
}

export interface ElectionResult {
  /** "2024 General Election" */
  title: string | null;
  date: CalendarDate;
  seatName: string | null;
  majority: number | null;
  /** The number of votes cast. */
  turnout: number | null;
  electorate: number | null;
  /** Most votes first. */
  candidates: Candidate[];
}

export interface PhoneNumber {
  /** The number as the record prints it. */
  number: string;
  /** Words that the record puts beside the number, such as "casework". */
  label: string | null;
  /** Digits for a `tel:` URL. Null when the field holds no number that can be dialled. */
  dialString: string | null;
}

export interface ContactPoint {
  kind: 'parliamentary' | 'constituency' | 'other';
  /** The record's name for the office. */
  name: string;
  emails: string[];
  phones: PhoneNumber[];
  address: string | null;
  notes: string | null;
}

export interface Website {
  name: string;
  /** An http(s) URL. */
  url: string;
}

export interface ContactDetails {
  offices: ContactPoint[];
  websites: Website[];
}
