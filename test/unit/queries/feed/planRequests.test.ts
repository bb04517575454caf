import { planRequests } from '@/queries/feed/planRequests';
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
const FRESH_PAGE = buildPage('2026-12-01', TODAY);
const STALE_OLDER_PAGE = buildPage('2026-10-01', '2026-11-30', 7);
const OLDER_REQUEST = {
  kind: 'page',
  type: 'vote',
  range: { startDate: '2026-11-01', endDate: '2026-11-30' },
};

function describeRequests(state, fetchPolicy, range = RANGE) {
  return planRequests(state, [{ types: ['vote'], range, fetchPolicy }]).map((request) =>
    request.kind === 'page' ? formatRanges([request.range])[0] : request.kind,
  );
}

it.each([
  { name: 'nothing under "none"', input: [[], 'none'], expected: [] },
  { name: 'the newest page alone at first', input: [[], 'stalePages'], expected: ['newestPage'] },
  {
    name: 'a stale newest page',
    input: [[buildPage('2026-10-01', TODAY, 6)], 'newestPage'],
    expected: ['newestPage'],
  },
  {
    name: 'an invalidated newest page',
    input: [[{ ...FRESH_PAGE, isInvalidated: true }], 'newestPage'],
    expected: ['newestPage'],
  },
  { name: 'no gap under "newestPage"', input: [[FRESH_PAGE], 'newestPage'], expected: [] },
  {
    name: 'a gap under "missingPages"',
    input: [[FRESH_PAGE], 'missingPages'],
    expected: ['2026-11-01..2026-11-30'],
  },
  {
    name: 'no stale page under "missingPages"',
    input: [[FRESH_PAGE, STALE_OLDER_PAGE], 'missingPages'],
    expected: [],
  },
  {
    name: 'the stale dates in view under "stalePages"',
    input: [[FRESH_PAGE, STALE_OLDER_PAGE], 'stalePages'],
    expected: ['2026-11-01..2026-11-30'],
  },
])('requests $name', ({ input: [pages, fetchPolicy], expected }) => {
  expect(describeRequests(buildState(pages), fetchPolicy)).toEqual(expected);
});

it('requests no newest page for a view of the past', () => {
  expect(describeRequests(buildState([]), 'missingPages', OLDER_REQUEST.range)).toEqual([
    '2026-11-01..2026-11-30',
  ]);
});

it.each([
  { name: 'is pending', input: { pendingRequests: [OLDER_REQUEST] } },
  {
    name: 'has failed',
    input: { failures: [{ request: OLDER_REQUEST, error: null, failedAt: NOW }] },
  },
])('does not repeat a request that $name', ({ input }) => {
  expect(describeRequests(buildState([FRESH_PAGE], input), 'missingPages')).toEqual([]);
});

it('requests the member record for a missed vote that is newer than it', () => {
  const member = { ...SITTING_MEMBER, lastFetched: NOW - 20 * HOUR_MS };
  const state = buildState([{ ...FRESH_PAGE, items: [buildVote(TODAY, 'notRecorded')] }], {
    member,
  });

  expect(describeRequests(state, 'newestPage')).toEqual(['member']);
});

it('requests the history before any date that precedes the latest period', () => {
  const range = { startDate: '2020-01-01', endDate: '2020-01-31' };

  expect(
    describeRequests(buildState([FRESH_PAGE], { history: null }), 'missingPages', range),
  ).toEqual(['history']);
});

it('does not request the history again when the device’s clock is before the election', () => {
  const member = { ...SITTING_MEMBER, latestService: { startDate: '2029-05-03', endDate: null } };

  expect(describeRequests(buildState([FRESH_PAGE], { member }), 'missingPages')).toEqual([]);
});

it('does not request the newest page again for a stale page after the member left', () => {
  const member = {
    ...SITTING_MEMBER,
    status: 'former',
    latestService: { startDate: '2024-07-04', endDate: '2026-12-01' },
  };
  const pages = [buildPage('2026-12-02', '2026-12-20', 500), buildPage('2026-10-01', '2026-12-01')];

  expect(describeRequests(buildState(pages, { member }), 'missingPages')).toEqual([]);
});
