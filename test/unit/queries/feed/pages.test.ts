import { correctFuturePages, insertPage, isPageStale, replaceItem } from '@/queries/feed/pages';
import { HOUR_MS } from '@/queries/lifetimes';
import { buildPage, buildVote, formatRanges, NOW, TODAY } from './builders';

const SAVED_PAGE = buildPage('2026-12-01', '2026-12-31', 48, [
  '2026-12-30',
  '2026-12-15',
  '2026-12-02',
]);

it.each([
  {
    name: 'apart',
    input: ['2027-01-05', TODAY],
    expected: ['2027-01-05..2027-01-10', '2026-12-01..2026-12-31'],
  },
  {
    name: 'over its end',
    input: ['2026-12-20', TODAY],
    expected: ['2026-12-20..2027-01-10', '2026-12-01..2026-12-19'],
  },
  { name: 'over all of it', input: ['2026-11-01', TODAY], expected: ['2026-11-01..2027-01-10'] },
  {
    name: 'inside it',
    input: ['2026-12-10', '2026-12-20'],
    expected: ['2026-12-21..2026-12-31', '2026-12-10..2026-12-20', '2026-12-01..2026-12-09'],
  },
])('inserts a page $name', ({ input, expected }) => {
  expect(formatRanges(insertPage([SAVED_PAGE], buildPage(...input)))).toEqual(expected);
});

it('replaces the saved items of the inserted dates and keeps the others', () => {
  const pages = insertPage([SAVED_PAGE], buildPage('2026-12-10', '2026-12-20', 0, ['2026-12-11']));

  expect(pages.flatMap(({ items }) => items.map(({ date }) => date))).toEqual([
    '2026-12-30',
    '2026-12-11',
    '2026-12-02',
  ]);
});

describe('a page saved while the clock was ahead', () => {
  const futurePage = buildPage('2026-12-01', '2027-03-01', -1200, ['2027-01-04']);

  it('ends with its newest item', () => {
    expect(formatRanges(correctFuturePages([futurePage], NOW))).toEqual(['2026-12-01..2027-01-04']);
  });

  it('is stale', () => {
    expect(isPageStale(correctFuturePages([futurePage], NOW)[0], NOW)).toBe(true);
  });

  it('is dropped when it is empty', () => {
    expect(correctFuturePages([{ ...futurePage, items: [] }], NOW)).toEqual([]);
  });
});

it.each([
  { name: 'newer', input: NOW, expected: 'no' },
  { name: 'older', input: NOW - 72 * HOUR_MS, expected: 'aye' },
])('has "$expected" after a correction that is $name than the page', ({ input, expected }) => {
  const [page] = replaceItem([SAVED_PAGE], buildVote('2026-12-30', 'no'), input);

  expect(page.items[0].memberVote).toBe(expected);
});
