import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { type DateRange, hasOverlap } from '@/model/dates/dateRange';
import type { Member, ServicePeriod } from '@/model/member/member';

/** Every item of one source within the range, newest first, as the source had it at `fetchedAt`. */
export interface SavedPage extends DateRange {
  items: ActivityItem[];
  fetchedAt: number;
  /** Set by pull to refresh, and held in memory only. */
  isInvalidated?: boolean;
}

/** A request that shows on which dates the member was an MP. */
export interface MembershipRequest {
  kind: 'member' | 'history';
}

export interface PageRequest {
  kind: 'newestPage' | 'page';
  type: ActivityType;
  /** The dates that are missing or stale. One response can cover less, or more. */
  range: DateRange;
}

export type FeedRequest = MembershipRequest | PageRequest;

export interface FeedFailure {
  request: FeedRequest;
  error: Error | null;
  failedAt: number;
}

/** Everything that the feed's rules read. It is plain data, and is replaced and never mutated. */
export interface FeedState {
  member: Member;
  /** The member's periods in the Commons. Null until they are loaded. */
  history: { periods: ServicePeriod[]; fetchedAt: number } | null;
  /** Each source's pages are newest first, and share no date. */
  pages: Record<ActivityType, SavedPage[]>;
  pendingRequests: FeedRequest[];
  /** A failed request is not repeated until it is removed from here. */
  failures: FeedFailure[];
  now: number;
  today: CalendarDate;
}

/** What may be requested. Each policy includes those before it. */
export type FetchPolicy = 'none' | 'newestPage' | 'missingPages' | 'stalePages';

/** The part of a feed that one screen reads. */
export interface FeedView {
  types: readonly ActivityType[];
  range: DateRange;
  fetchPolicy: FetchPolicy;
}

export function isPageRequest(request: FeedRequest): request is PageRequest {
  return 'range' in request;
}

/** Whether `first` and `second` ask for some of the same data. */
export function isOverlappingRequest(first: FeedRequest, second: FeedRequest): boolean {
  if (!isPageRequest(first) || !isPageRequest(second)) return first.kind === second.kind;
  return first.type === second.type && hasOverlap(first.range, second.range);
}
