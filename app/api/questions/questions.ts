import * as v from '@badrap/valita';

import type { ActivityPageRequest } from '@/api/activityApi';
import { sortDescending } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import { type DatedRows, fetchRowsConcurrently, type PagedList } from '@/api/http/paging';
import { createRowListSchema } from '@/api/http/schemas';
import { createPage, getPageRange } from '@/api/pageRange';
import type { ActivityPage } from '@/model/activity/activity';
import {
  addCalendarDays,
  type CalendarDate,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthStart,
} from '@/model/dates/calendarDate';
import type { DateRange } from '@/model/dates/dateRange';
import { collapseWhitespace } from '@/model/text/whitespace';
import { type Question, questionSchema, toQuestionItem } from './questionItem';

const BATCH_SIZE = 100;
const COVERAGE_START_DATE = '2014-01-01';
const NEWEST_WINDOW_DAY_COUNT = 90;
const FIRST_WINDOW_MONTH_COUNT = 3;
/** Every row of a window is fetched, so this bounds the size of a page. */
const MAX_WINDOW_MONTH_COUNT = 24;

const listSchema = v.object({
  results: createRowListSchema(questionSchema),
  totalResults: v.number(),
});

/** Returns the member's questions that were tabled from `startDate` to `endDate`. */
type GetWindow = (startDate: CalendarDate, endDate: CalendarDate) => PagedList<Question>;

/** The source orders by answer date, so a page is every row of a window of tabled dates. */
export async function getQuestionPage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  const range = getPageRange(request);
  if (range.endDate < COVERAGE_START_DATE) return createPage(range, [], null);

  const getWindow: GetWindow = (startDate, endDate) =>
    createList(client, request, startDate, endDate);
  const { rows, completeFrom } = await fetchQuestions(getWindow, request, range.endDate);

  const ownRows = rows.filter(
    (row) => row.askingMemberId === request.member.id && row.house === 'Commons',
  );
  const items = sortDescending(ownRows, (row) => [row.dateTabled, row.id]).map(toQuestionItem);
  return createPage(range, items, completeFrom);
}

async function fetchQuestions(
  getWindow: GetWindow,
  { range, searchText }: ActivityPageRequest,
  endDate: CalendarDate,
): Promise<DatedRows<Question>> {
  if (range) return fetchOlderQuestions(getWindow, range);
  // The source is slow, and a search usually matches few questions in all years together.
  const history = searchText === undefined ? null : await fetchShortHistory(getWindow, endDate);
  return history ?? fetchNewestQuestions(getWindow, endDate);
}

/** Returns every question up to `endDate` if one response holds them all, and otherwise null. */
async function fetchShortHistory(
  getWindow: GetWindow,
  endDate: CalendarDate,
): Promise<DatedRows<Question> | null> {
  const { rows, rowCount, totalCount } = await getWindow(COVERAGE_START_DATE, endDate).fetchBatch(
    0,
  );
  return rowCount >= totalCount ? { rows, completeFrom: null } : null;
}

function fetchNewestQuestions(
  getWindow: GetWindow,
  endDate: CalendarDate,
): Promise<DatedRows<Question>> {
  const startMonth = getMonth(addCalendarDays(endDate, 1 - NEWEST_WINDOW_DAY_COUNT));
  return fetchWindow(getWindow, getMonthStart(startMonth), endDate);
}

async function fetchOlderQuestions(
  getWindow: GetWindow,
  { startDate, endDate }: DateRange,
): Promise<DatedRows<Question>> {
  let monthCount = FIRST_WINDOW_MONTH_COUNT;
  const firstStartDate = getEarlierDate(startDate, getWindowStart(endDate, monthCount));
  let window = await fetchWindow(getWindow, firstStartDate, endDate);
  if (window.rows.length > 0 || window.completeFrom === null) return window;

  const history = await fetchShortHistory(getWindow, endDate);
  if (history) return history;

  while (window.rows.length === 0 && window.completeFrom !== null) {
    monthCount = Math.min(2 * monthCount, MAX_WINDOW_MONTH_COUNT);
    const windowEnd = addCalendarDays(window.completeFrom, -1);
    window = await fetchWindow(getWindow, getWindowStart(windowEnd, monthCount), windowEnd);
  }
  return window;
}

/** Returns the first day of the `monthCount` months that end with the month of `endDate`. */
function getWindowStart(endDate: CalendarDate, monthCount: number): CalendarDate {
  const monthStart = getMonthStart(getMonth(endDate));
  return monthCount === 1
    ? monthStart
    : getWindowStart(addCalendarDays(monthStart, -1), monthCount - 1);
}

async function fetchWindow(
  getWindow: GetWindow,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<DatedRows<Question>> {
  const list = getWindow(getLaterDate(startDate, COVERAGE_START_DATE), endDate);
  return {
    rows: await fetchRowsConcurrently(list, await list.fetchBatch(0)),
    completeFrom: startDate > COVERAGE_START_DATE ? startDate : null,
  };
}

function createList(
  client: Client,
  { member, searchText }: ActivityPageRequest,
  startDate: CalendarDate,
  endDate: CalendarDate,
): PagedList<Question> {
  const query = {
    askingMemberId: member.id,
    house: 'Commons',
    sessionStatus: 'Any',
    includeWithdrawn: true,
    tabledWhenFrom: startDate,
    tabledWhenTo: endDate,
    searchTerm: searchText && toQuotedPhrase(searchText),
  };
  return {
    host: HOSTS.questions,
    async fetchBatch(skip) {
      const { results, totalResults } = await client.fetchJson({
        host: HOSTS.questions,
        path: '/api/writtenquestions/questions',
        query: { ...query, skip, take: BATCH_SIZE },
        schema: listSchema,
      });
      return { ...results, totalCount: totalResults };
    },
  };
}

// Without the quotes, the source matches any one of the words.
function toQuotedPhrase(searchText: string): string {
  return `"${collapseWhitespace(searchText.replace(/["“”\\]/g, ' '))}"`;
}
