import { addCalendarDays, BEFORE_ALL_DATES, type CalendarDate } from './dates/calendarDate';
import type { Entitlement } from './entitlement';

export const FREE_WINDOW_DAYS = 90;

export interface Access {
  /** Grants full text, history, contribution search and the Summary. */
  isUnlocked: boolean;
  /** Only activity dated after this is visible. */
  cutoffDate: CalendarDate;
}

/** The one rule for what an entitlement may see. */
export function getAccess({ level }: Entitlement, today: CalendarDate): Access {
  return level === 'free'
    ? { isUnlocked: false, cutoffDate: addCalendarDays(today, -FREE_WINDOW_DAYS) }
    : { isUnlocked: true, cutoffDate: BEFORE_ALL_DATES };
}
