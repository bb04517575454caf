import type { ActivityItem, ActivityPage } from '@/model/activity/activity';
import {
  addCalendarDays,
  type CalendarDate,
  type CalendarMonth,
  getMonth,
} from '@/model/dates/calendarDate';

/** The pages of one source that join, without a gap, from the newest page backwards. */
export interface PageChain {
  pages: ActivityPage[];
  /** The newest date that `pages` do not cover. Null when nothing older exists or `pages` is empty. */
  nextDate: CalendarDate | null;
}

interface ChainInputs {
  /** Returns a loaded page. A null `month` is the newest page. */
  getPage: (month: CalendarMonth | null) => ActivityPage | undefined;
  /** Returns the latest date up to `date` that can hold activity, or null. */
  getLatestActiveDate: (date: CalendarDate) => CalendarDate | null;
  /** The chain needs every date after this. */
  cutoffDate: CalendarDate;
}

/** Follows loaded pages towards `cutoffDate`. `months` ends with the first missing page, if any. */
export function resolvePageChain({ getPage, getLatestActiveDate, cutoffDate }: ChainInputs): {
  chain: PageChain;
  months: (CalendarMonth | null)[];
} {
  const months: (CalendarMonth | null)[] = [null];
  const chain: PageChain = { pages: [], nextDate: null };

  let page = getPage(null);
  while (page) {
    const nextDate = page.startDate && getLatestActiveDate(addCalendarDays(page.startDate, -1));
    chain.pages.push(page);
    chain.nextDate = nextDate;
    if (nextDate === null || nextDate <= cutoffDate) break;

    months.push(getMonth(nextDate));
    const olderPage = getPage(getMonth(nextDate));
    // A page that was saved part-way through its month can end before `nextDate`.
    page = olderPage && olderPage.endDate >= nextDate ? olderPage : undefined;
  }
  return { chain, months };
}

/** Whether `chain` covers every date after `cutoffDate`. */
export function reachesCutoff({ pages, nextDate }: PageChain, cutoffDate: CalendarDate): boolean {
  return pages.length > 0 && (nextDate === null || nextDate <= cutoffDate);
}

/** Concatenates pages. Where two overlap, the newer page alone speaks for the shared dates. */
export function joinPages(pages: ActivityPage[]): ActivityItem[] {
  return pages.flatMap((page, index) => {
    const coveredDate = pages[index - 1]?.startDate;
    return coveredDate ? page.items.filter((item) => item.date < coveredDate) : page.items;
  });
}
