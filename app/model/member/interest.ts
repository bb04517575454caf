import type { CalendarDate } from '@/model/dates/calendarDate';

export interface Interest {
  id: string;
  /** The register's wording, with `\n` between lines. */
  description: string;
  registeredDate: CalendarDate | null;
  /** Payments made by the payer that this entry names. */
  payments: Interest[];
}

export interface InterestCategory {
  name: string;
  interests: Interest[];
}
