import type { CalendarDate } from '@/model/dates/calendarDate';
import type { BillRecord } from './records/bill';
import type { DivisionRecord } from './records/division';
import type { MemberRecord, SeatRecord } from './records/member';
import type { QuestionRecord } from './records/question';
import type { SpeechRecord } from './records/speech';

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
