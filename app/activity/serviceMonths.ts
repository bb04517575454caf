import {
  addCalendarDays,
  type CalendarDate,
  type CalendarMonth,
  getMonth,
  getMonthStart,
} from '@/model/dates/calendarDate';
import type { ServicePeriod } from '@/model/member/member';

/** Returns every month that one of `periods` touches, newest first. */
export function listServiceMonths(periods: ServicePeriod[], today: CalendarDate): CalendarMonth[] {
  const months = new Set<CalendarMonth>();
  for (const { startDate, endDate } of periods) {
    for (
      let date = endDate ?? today;
      date >= startDate;
      date = addCalendarDays(getMonthStart(getMonth(date)), -1)
    ) {
      months.add(getMonth(date));
    }
  }
  return [...months];
}
