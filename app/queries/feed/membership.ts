import {
  addCalendarDays,
  BEFORE_ALL_DATES,
  type CalendarDate,
  getEarlierDate,
  getUkDate,
} from '@/model/dates/calendarDate';
import { type DateRange, includesDate } from '@/model/dates/dateRange';
import { isFutureTime } from '@/model/dates/timestamp';
import { getKnownPeriods } from '@/model/member/service';
import { isActivityStale } from '@/queries/lifetimes';
import type { FeedState, MembershipRequest } from './feedState';

/** On which dates the member was an MP, as far as the saved records show. */
export interface Membership {
  /** The dates that can hold activity, newest first. */
  serviceRanges: DateRange[];
  /** The dates that only a further request can place inside or outside the member's service. */
  unknownRanges: (DateRange & MembershipRequest)[];
  /** Whether they were an MP for the whole of `date`, or else the request that would show it. */
  checkWholeDay: (date: CalendarDate) => boolean | MembershipRequest['kind'];
}

export function getMembership({ member, history, now, today }: FeedState): Membership {
  const latestStartDate = member.latestService?.startDate;
  // A history that is older than the latest period lacks the end of the period before it.
  const hasHistory =
    history !== null &&
    getUkDate(history.fetchedAt) >= getEarlierDate(latestStartDate ?? BEFORE_ALL_DATES, today);
  const periods = getKnownPeriods(member, hasHistory ? history.periods : []);
  const checkedDate = isFutureTime(member.lastFetched, now)
    ? (member.latestService?.endDate ?? latestStartDate ?? BEFORE_ALL_DATES)
    : getUkDate(member.lastFetched);

  const unknownRanges: Membership['unknownRanges'] = [];
  // A former MP's record is the only evidence that they have done nothing since, so it expires as activity does.
  if (member.status === 'former' && isActivityStale(member.lastFetched, now)) {
    unknownRanges.push({ kind: 'member', startDate: checkedDate, endDate: today });
  }
  if (!hasHistory) {
    const endDate = latestStartDate ? addCalendarDays(latestStartDate, -1) : today;
    unknownRanges.push({ kind: 'history', startDate: BEFORE_ALL_DATES, endDate });
  }

  return {
    serviceRanges: periods.map(({ startDate, endDate }) => ({
      startDate,
      endDate: endDate ?? today,
    })),
    unknownRanges,
    checkWholeDay(date) {
      const unknownRange = unknownRanges.find((range) => includesDate(range, date));
      if (unknownRange) return unknownRange.kind;
      // Polling day and the day of leaving are not whole days.
      const period = periods.find(
        ({ startDate, endDate }) => date > startDate && (endDate === null || date < endDate),
      );
      if (!period) return false;
      return period.endDate === null && date > checkedDate ? 'member' : true;
    },
  };
}
