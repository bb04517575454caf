import { BEFORE_ALL_DATES } from '@/model/dates/calendarDate';
import { selectFeed } from '@/queries/feed/selectFeed';
import { HOUR_MS } from '@/queries/lifetimes';
import {
  buildPage,
  buildState,
  buildVote,
  formatRanges,
  NOW,
  SITTING_MEMBER,
  TODAY,
} from './builders';

const RANGE = { startDate: '2026-11-01', endDate: TODAY };
const FORMER_MEMBER = {
  ...SITTING_MEMBER,
  status: 'former',
  latestService: { startDate: '2024-07-04', endDate: '2026-12-01' },
};

const selectVotes = (state, range = RANGE, isOnline = true) =>
  selectFeed(state, { types: ['vote'], range }, isOnline);

it.each([
  { name: 'no page', input: [], expected: ['2026-11-01..2027-01-10'] },
  { name: 'a fresh page', input: [buildPage('2026-10-01', TODAY)], expected: [] },
  {
    name: 'a short page',
    input: [buildPage('2026-12-01', TODAY)],
    expected: ['2026-11-01..2026-11-30'],
  },
  {
    name: 'a stale page of today',
    input: [buildPage('2026-10-01', TODAY, 7)],
    expected: ['2027-01-10..2027-01-10'],
  },
  {
    name: 'a page of last week',
    input: [buildPage('2026-10-01', '2027-01-03', 168)],
    expected: ['2027-01-03..2027-01-10'],
  },
  {
    name: 'a page that a newer one does not reach',
    input: [buildPage('2027-01-08', TODAY), buildPage('2026-10-01', '2027-01-03', 168)],
    expected: ['2027-01-03..2027-01-07'],
  },
])('finds the gaps with $name', ({ input, expected }) => {
  expect(formatRanges(selectVotes(buildState(input)).gaps)).toEqual(expected);
});

it('has no gap just after midnight with a page from just before it', () => {
  const state = buildState([buildPage('2026-10-01', TODAY, -11)], {
    now: NOW + 13 * HOUR_MS,
    today: '2027-01-11',
  });

  expect(selectVotes(state, { ...RANGE, endDate: '2027-01-11' }).gaps).toEqual([]);
});

it.each([
  { name: 'fresh', input: 1, expected: [] },
  { name: 'stale', input: 48, expected: ['2027-01-08..2027-01-10'] },
])('finds the gaps after a former MP left, when their record is $name', ({ input, expected }) => {
  const member = { ...FORMER_MEMBER, lastFetched: NOW - input * HOUR_MS };

  expect(
    formatRanges(selectVotes(buildState([buildPage('2026-10-01', '2026-12-01')], { member })).gaps),
  ).toEqual(expected);
});

describe('"No vote recorded"', () => {
  const history = { periods: [{ startDate: '2010-05-06', endDate: '2019-11-06' }], fetchedAt: NOW };

  function selectVote(date, fields, memberVote = 'notRecorded') {
    const page = { ...buildPage(BEFORE_ALL_DATES, TODAY), items: [buildVote(date, memberVote)] };
    const member = { ...SITTING_MEMBER, lastFetched: NOW - 24 * HOUR_MS };
    const { items, gaps } = selectVotes(buildState([page], { member, history, ...fields }), page);
    return items.length > 0 ? 'shown' : gaps.length > 0 ? 'a gap' : 'dropped';
  }

  it.each([
    { name: 'during service', input: ['2025-01-01'], expected: 'shown' },
    { name: 'during earlier service', input: ['2018-01-01'], expected: 'shown' },
    { name: 'on polling day', input: ['2024-07-04'], expected: 'dropped' },
    { name: 'in a break', input: ['2021-01-01'], expected: 'dropped' },
    { name: 'on the day of leaving', input: ['2019-11-06'], expected: 'dropped' },
    { name: 'after the member record was fetched', input: [TODAY], expected: 'a gap' },
    { name: 'without the history', input: ['2018-01-01', { history: null }], expected: 'a gap' },
    {
      name: 'with a history from before the last election',
      input: ['2018-01-01', { history: { ...history, fetchedAt: Date.parse('2019-01-01') } }],
      expected: 'a gap',
    },
    {
      name: 'with a record from the future',
      input: ['2025-01-01', { member: { ...SITTING_MEMBER, lastFetched: NOW + 48 * HOUR_MS } }],
      expected: 'a gap',
    },
  ])('$name is $expected', ({ input, expected }) => {
    expect(selectVote(...input)).toBe(expected);
  });

  it('does not withhold a recorded vote', () => {
    expect(selectVote('2019-11-06', {}, 'aye')).toBe('shown');
  });
});

it.each([
  { input: true, expected: 'failed' },
  { input: false, expected: 'offline' },
])('gives a failed request the status $expected', ({ input, expected }) => {
  const failures = [
    { request: { kind: 'page', type: 'vote', range: RANGE }, error: null, failedAt: NOW },
  ];

  const { gaps, sources } = selectVotes(buildState([], { failures }), RANGE, input);

  expect([gaps[0].status, sources[0].status]).toEqual([expected, expected]);
});

it('gives the fetch time of the oldest page in the range', () => {
  const pages = [
    buildPage('2026-12-01', TODAY),
    buildPage('2026-11-01', '2026-11-30', 9),
    buildPage('2026-10-01', '2026-10-31', 99),
  ];

  expect(selectVotes(buildState(pages)).fetchedAt).toBe(NOW - 9 * HOUR_MS);
});

it('finds the nearest older item and gap', () => {
  const state = buildState([
    buildPage('2026-10-01', TODAY, 0, ['2026-11-01', '2026-10-20', '2026-10-05']),
  ]);

  expect(selectVotes(state).older).toEqual({ itemDate: '2026-10-20', gapDate: '2026-09-30' });
});
