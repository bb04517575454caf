import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { getCyclicItem } from '../hash';

export const FIRST_DIVISION_DATE = '2016-03-09';

const CHRISTMAS_RECESS_PATTERN = /-(12-(2[2-9]|3\d)|01-0[1-3])$/;

// August, and the dissolutions of 2017, 2019 and 2024.
const HISTORIC_RECESS_PATTERN = /-08-|^2017-0(5|6-[01])|^2019-1(1|2-[01])|^2024-0(6|7-[01])/;

/** Each list holds sitting days, newest first. */
export interface SampleCalendar {
  today: CalendarDate;
  /** 6 to 28 days before `today`. */
  recentDates: CalendarDate[];
  /** 31 to 86 days before `today`. */
  earlierDates: CalendarDate[];
  /** Alternate Wednesdays from `FIRST_DIVISION_DATE` to 95 days before `today`. */
  historyDates: CalendarDate[];
}

/** The sample House sits from Monday to Thursday, except at Christmas. */
function isSittingDate(date: CalendarDate): boolean {
  const weekday = new Date(date).getUTCDay();
  return weekday >= 1 && weekday <= 4 && !CHRISTMAS_RECESS_PATTERN.test(date);
}

/** Returns the first sitting day found by stepping from `date`, inclusive. */
export function findSittingDate(date: CalendarDate, stepDays: 1 | -1 = -1): CalendarDate {
  return isSittingDate(date) ? date : findSittingDate(addCalendarDays(date, stepDays), stepDays);
}

/** Returns a sitting day about `dayCount` days from `today`: in the past when it is negative. */
export function getSittingDate(today: CalendarDate, dayCount: number): CalendarDate {
  return findSittingDate(addCalendarDays(today, dayCount), dayCount < 0 ? -1 : 1);
}

function listSittingDates(
  startDate: CalendarDate,
  endDate: CalendarDate,
  stepDays: number,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = startDate; date <= endDate; date = addCalendarDays(date, stepDays)) {
    if (isSittingDate(date)) dates.push(date);
  }
  return dates.reverse();
}

export function createCalendar(today: CalendarDate): SampleCalendar {
  const getPastDate = (dayCount: number): CalendarDate => addCalendarDays(today, -dayCount);
  return {
    today,
    recentDates: listSittingDates(getPastDate(28), getPastDate(6), 1),
    earlierDates: listSittingDates(getPastDate(86), getPastDate(31), 1),
    historyDates: listSittingDates(FIRST_DIVISION_DATE, getPastDate(95), 14).filter(
      (date) => !HISTORIC_RECESS_PATTERN.test(date),
    ),
  };
}

/** Gives each of `items` a date, at even intervals through `dates`. */
export function distributeOverDates<Item>(
  items: Item[],
  dates: CalendarDate[],
): (Item & { date: CalendarDate })[] {
  return items.map((item, index) => ({
    ...item,
    date: getCyclicItem(dates, Math.floor((index * dates.length) / items.length)),
  }));
}
