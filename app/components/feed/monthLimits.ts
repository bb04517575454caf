import type { ActivityType } from '@/model/activity/activity';
import { getSourceLimitNotes } from '@/model/activity/sourceLimits';
import { type CalendarMonth, getMonthStart } from '@/model/dates/calendarDate';

/** Returns a note for each of `types` whose source starts too late to cover all of `month`. */
export function getMonthLimitNotes(types: readonly ActivityType[], month: CalendarMonth): string[] {
  return getSourceLimitNotes(types, [{ startDate: getMonthStart(month), endDate: null }]);
}
