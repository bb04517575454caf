import type { CalendarDate } from '@/model/dates/calendarDate';
import { getHash, getTextHash } from '../hash';
import { getParameter, isInDateRange } from './route';

export const PAGE_OPTIONS = { prefix: 'queryParameters.', defaultTake: 20 };

export function createGuid(id: number, seed: number): string {
  const digits = [0, 1, 2, 3]
    .map((index) =>
      getHash(id, seed * 4 + index)
        .toString(16)
        .padStart(8, '0'),
    )
    .join('');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-').toUpperCase();
}

export function createDateFilter(
  query: URLSearchParams,
): (record: { date: CalendarDate }) => boolean {
  const exactDate = getParameter(query, 'queryParameters.date');
  const startDate = exactDate ?? getParameter(query, 'queryParameters.startDate');
  const endDate = exactDate ?? getParameter(query, 'queryParameters.endDate');
  return ({ date }) => isInDateRange(date, startDate, endDate);
}

/** The speeches and divisions that share these three values form one debate. */
export interface DebateKey {
  date: CalendarDate;
  venue: string;
  title: string;
}

export function createDebateId({ date, venue, title }: DebateKey): string {
  return createGuid(getTextHash(`${date} ${venue} ${title}`), 1);
}
