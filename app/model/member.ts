import type { CalendarDate } from './calendarDate';

export interface ServicePeriod {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

/** A current or former member of the Commons. For a peer, the fields describe their Commons service. */
export interface Member {
  id: number;
  displayName: string;
  party: string | null;
  /** `#rrggbb`. */
  partyColor: string | null;
  constituencyId: number | null;
  constituencyName: string | null;
  thumbnailUrl: string | null;
  status: 'current' | 'former';
  /** The latest unbroken period in the Commons. */
  latestService: ServicePeriod | null;
  /** The date on which a former MP joined the Lords. */
  peerSince: CalendarDate | null;
}

export interface Seat {
  id: number;
  name: string;
  /** Null when the seat is vacant. */
  member: Member | null;
}
