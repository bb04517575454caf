import type { CalendarDate } from '@/model/dates/calendarDate';
import { isFutureTime } from '@/model/dates/timestamp';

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
  /** When the record was fetched, in milliseconds since the epoch. */
  lastFetched: number;
}

export interface Seat {
  id: number;
  name: string;
  /** Null when the seat is vacant. */
  member: Member | null;
}

/** Returns null unless `text` is a plain positive integer that Parliament could have issued. */
export function parseMemberId(text: string): number | null {
  return /^[1-9]\d{0,8}$/.test(text) ? Number(text) : null;
}

/** "Civic Party · Northwold and Eastmere" */
export function describePartyAndSeat(member: Pick<Member, 'party' | 'constituencyName'>): string {
  const party = member.party ?? 'Party not recorded';
  return `${party} · ${member.constituencyName ?? 'Constituency not recorded'}`;
}

export function isNewerRecord(candidate: Member, saved: Member): boolean {
  if (candidate.id !== saved.id) return false;
  const getTime = ({ lastFetched }: Member): number =>
    isFutureTime(lastFetched, Date.now()) ? 0 : lastFetched;
  return getTime(candidate) > getTime(saved);
}
