import { useEffect } from 'react';

import type { VoteItem } from '@/model/activity/vote';
import { BEFORE_ALL_DATES, type CalendarDate } from '@/model/dates/calendarDate';
import { includesDate } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';
import type { LoadStatus } from '@/queries/useResource';
import { useFeed } from './useFeed';

const TYPES = ['vote'] as const;

export interface VotesOnDates {
  /** Newest first. */
  votes: VoteItem[];
  /** `ready` means that every date is loaded. Saved votes stay in `votes` in any status. */
  status: LoadStatus;
  error: Error | null;
  fetchedAt: number | null;
  retry: () => void;
}

/** Loads a member's votes on `dates`, oldest date first, without the months between them. */
export function useVotesOnDates(member: Member, dates: CalendarDate[]): VotesOnDates {
  const range = {
    startDate: dates[0] ?? BEFORE_ALL_DATES,
    endDate: dates.at(-1) ?? BEFORE_ALL_DATES,
  };
  const { items, gaps, sources, fetchedAt, retry } = useFeed(member, {
    types: TYPES,
    range,
    fetchPolicy: 'none',
  });
  const feed = useQueryRuntime().feeds.getFeed(member);

  // The effect depends on the dates and not on the identity of their array.
  const dateList = dates.join();
  useEffect(() => {
    if (dateList === '') return;
    feed.open(member);
    // A page reaches back from the date requested, so the newest date can cover the others.
    const removeViews = dateList
      .split(',')
      .reverse()
      .map((date) =>
        feed.addView({
          types: TYPES,
          range: { startDate: date, endDate: date },
          fetchPolicy: 'stalePages',
        }),
      );
    return () => removeViews.forEach((removeView) => removeView());
  }, [dateList, feed, member]);

  const gapStatuses = gaps
    .filter((gap) => dates.some((date) => includesDate(gap, date)))
    .map(({ status }) => status);
  const [source] = sources;
  const gapStatus = gapStatuses.find((status) => status !== 'loading') ?? gapStatuses[0];
  return {
    votes: items.filter((item) => item.type === 'vote').filter(({ date }) => dates.includes(date)),
    status: gapStatus ?? (source?.status === 'failed' ? 'failed' : 'ready'),
    error: source?.error ?? null,
    fetchedAt,
    retry,
  };
}
