import type { ActivityItem } from '@/model/activity/activity';
import { type CalendarDate, getEarlierDate, getUkDate } from '@/model/dates/calendarDate';
import type { Member, ServicePeriod } from './member';

/** Combines the member record with their history, which is fetched later and can be older. */
export function getKnownPeriods(member: Member, history: ServicePeriod[] = []): ServicePeriod[] {
  const { latestService } = member;
  if (!latestService) return history;
  const earlierPeriods = history.filter(
    ({ endDate }) => endDate !== null && endDate <= latestService.startDate,
  );
  return [latestService, ...earlierPeriods];
}

/** Returns the latest date up to `date` within `periods` (newest first), or null. */
export function getLatestServiceDate(
  periods: ServicePeriod[],
  date: CalendarDate,
): CalendarDate | null {
  const period = periods.find(({ startDate }) => startDate <= date);
  return period ? getEarlierDate(period.endDate ?? date, date) : null;
}

/**
 * Drops "No vote recorded" unless the member is known to have been an MP for that whole day. That
 * excludes polling day, the day of leaving, and days after the member record was fetched.
 */
export function removeDivisionsOutsideService(
  items: ActivityItem[],
  member: Member,
  periods: ServicePeriod[],
): ActivityItem[] {
  const lastKnownDate = getUkDate(member.lastFetched);
  const wasMemberOn = (date: CalendarDate): boolean =>
    periods.some(
      ({ startDate, endDate }) =>
        date > startDate && (endDate === null ? date <= lastKnownDate : date < endDate),
    );
  return items.filter((item) => !isUnrecordedVote(item) || wasMemberOn(item.date));
}

export function isUnrecordedVote(item: ActivityItem): boolean {
  return item.type === 'vote' && item.memberVote === 'notRecorded';
}
