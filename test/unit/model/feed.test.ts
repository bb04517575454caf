import * as fc from 'fast-check';

import { getGapFreeCutoff, insertMonthHeadings, mergeSources } from '@/model/activity/feed';
import { addCalendarDays, getMonthEnd, getMonthStart } from '@/model/dates/calendarDate';
import { joinPages, resolvePageChain } from '@/queries/feed/pageChain';

const TODAY = '2027-01-10';
const SEEDED = { seed: 20270110, numRuns: 300 };

const sourcePlan = fc.record({
  itemAges: fc.array(fc.nat(200), { maxLength: 40 }),
  newestPageDayCount: fc.nat(60),
  loadedMonthCount: fc.nat(8),
});
const sourcePlans = fc.array(sourcePlan, { minLength: 1, maxLength: 4 });

/** Loads a source as the app does: the newest page, then overlapping month pages. */
function loadSource({ itemAges, newestPageDayCount, loadedMonthCount }, sourceIndex) {
  const record = [...itemAges]
    .sort((first, second) => first - second)
    .map((age, index) => ({ id: `${sourceIndex}-${index}`, date: addCalendarDays(TODAY, -age) }));
  const createPage = (startDate, endDate) => ({
    items: record.filter(({ date }) => date >= startDate && date <= endDate),
    startDate: record.some(({ date }) => date < startDate) ? startDate : null,
    endDate,
  });

  let remainingMonthCount = loadedMonthCount;
  const { chain } = resolvePageChain({
    getPage: (month) => {
      if (month === null) return createPage(addCalendarDays(TODAY, -newestPageDayCount), TODAY);
      return remainingMonthCount-- > 0
        ? createPage(getMonthStart(month), getMonthEnd(month))
        : undefined;
    },
    getLatestActiveDate: (date) => date,
    cutoffDate: '2000-01-01',
  });
  return { record, items: joinPages(chain.pages), coverage: chain };
}

function checkMergedFeed(check) {
  fc.assert(
    fc.property(sourcePlans, (plans) => {
      const sources = plans.map(loadSource);
      check(mergeSources(sources, getGapFreeCutoff(sources)), sources);
    }),
    SEEDED,
  );
}

it('merges newest first', () => {
  checkMergedFeed((items) => {
    const dates = items.map(({ date }) => date);

    expect(dates).toEqual([...dates].sort().reverse());
  });
});

it('merges without a duplicate', () => {
  checkMergedFeed((items) => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });
});

it('leaves no gap above its oldest item', () => {
  checkMergedFeed((items, sources) => {
    const oldestDate = items.at(-1)?.date ?? '9999';
    const expected = sources
      .flatMap(({ record }) => record)
      .filter(({ date }) => date >= oldestDate);

    expect(items).toHaveLength(expected.length);
  });
});

it('does not join a saved month page that ends before the gap that it must fill', () => {
  const pages = {
    newest: { items: [], startDate: '2027-01-09', endDate: TODAY },
    '2027-01': { items: [], startDate: '2027-01-01', endDate: '2027-01-05' },
  };

  const { chain } = resolvePageChain({
    getPage: (month) => pages[month ?? 'newest'],
    getLatestActiveDate: (date) => date,
    cutoffDate: '2026-01-01',
  });

  expect(chain.nextDate).toBe('2027-01-08');
});

it('heads the same month of different years separately', () => {
  const rows = insertMonthHeadings([
    { id: 'a', date: '2027-01-05' },
    { id: 'b', date: '2026-01-05' },
  ]);

  expect(rows.map(({ id }) => id)).toEqual(['2027-01', 'a', '2026-01', 'b']);
});
