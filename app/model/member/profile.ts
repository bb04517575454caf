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
