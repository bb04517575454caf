import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { RetryCard } from '@/components/states/RetryCard';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { getEarlierDate, getUkDate } from '@/model/dates/calendarDate';
import type { DateRange } from '@/model/dates/dateRange';
import { formatLongDate, formatTimestamp } from '@/model/dates/formatDate';
import { capitalize, joinWords } from '@/model/text/formatText';
import type { FeedGap, FeedResult } from '@/queries/feed/selectFeed';
import type { FeedControls } from '@/queries/feed/useFeed';
import type { ResourceState } from '@/queries/useResource';
import { useToday } from '@/services/useToday';
import { isLeadingGap } from './feedRows';
import { formatTypeNames } from './formatTypeNames';

interface FailureCardProps {
  feed: Pick<FeedResult & FeedControls, 'sources' | 'retry'>;
  /** Other parts of the member's record that the screen shows. `name` follows "This MP’s". */
  memberResources?: { name: string; state: ResourceState<unknown> }[];
}

/** One retry card for all of the sources and resources that failed. */
export function FeedFailureCard({ feed, memberResources = [] }: FailureCardProps): ReactNode {
  const failedResources = memberResources.filter(({ state }) => state.status === 'failed');
  const failures = [
    ...failedResources.map(({ name, state: { error, data } }) => ({
      name,
      error,
      hasSavedData: data !== undefined,
    })),
    ...feed.sources
      .filter(({ status }) => status === 'failed')
      .map(({ type, error, checkedAt }) => ({
        name: TYPE_LABELS[type].plural.toLowerCase(),
        error,
        hasSavedData: checkedAt !== null,
      })),
  ];
  if (!failures[0]) return null;

  const names = joinWords(failures.map(({ name }) => name));
  return (
    <RetryCard
      subject={failedResources.length > 0 ? `This MP’s ${names}` : capitalize(names)}
      error={failures[0].error}
      hasSavedData={failures.every(({ hasSavedData }) => hasSavedData)}
      onRetry={() => {
        feed.retry();
        for (const { state } of failedResources) void state.refetch();
      }}
    />
  );
}

interface Props {
  feed: FeedResult;
  range: DateRange;
  /** When the rows on screen were fetched. */
  fetchedAt: number | null;
}

/** Names what is missing from the top of a list, or else says when its rows were fetched. */
export function FeedStatus({ feed: { gaps, sources }, range, fetchedAt }: Props): ReactNode {
  const today = useToday();
  const leadingGaps = gaps.filter((gap) => isLeadingGap(gap, range));
  const getCheckTime = ({ type }: FeedGap): number | null =>
    range.endDate < today
      ? null
      : (sources.find((source) => source.type === type)?.checkedAt ?? null);

  const loadingGaps = leadingGaps.filter(({ status }) => status === 'loading');
  const unsavedGaps = leadingGaps.filter(
    (gap) => gap.status === 'offline' && getCheckTime(gap) === null,
  );
  // A gap is cut to the list's range, so it can start after the last check.
  const uncheckedSources = leadingGaps
    .flatMap((gap) => {
      const checkedAt = getCheckTime(gap);
      return checkedAt === null
        ? []
        : [{ type: gap.type, date: getEarlierDate(gap.startDate, getUkDate(checkedAt)) }];
    })
    .filter(({ date }) => date < today);
  const [uncheckedDate] = uncheckedSources.map(({ date }) => date).sort();
  const uncheckedNames = formatTypeNames(uncheckedSources);
  const uncheckedSubject = uncheckedNames === formatTypeNames(sources) ? '' : `${uncheckedNames} `;

  const sentences = [
    uncheckedDate &&
      capitalize(`${uncheckedSubject}not checked since ${formatLongDate(uncheckedDate)}.`),
    unsavedGaps.length > 0 &&
      fetchedAt !== null &&
      `Not saved on this device: ${formatTypeNames(unsavedGaps)}.`,
    loadingGaps.length > 0 && `Loading ${formatTypeNames(loadingGaps)}…`,
  ].filter(Boolean);

  if (sentences.length > 0)
    return (
      <Note
        icon={loadingGaps.length > 0 ? 'hourglass-outline' : 'time-outline'}
        text={sentences.join(' ')}
      />
    );
  return (
    fetchedAt !== null && (
      <Note icon="time-outline" text={`Updated ${formatTimestamp(fetchedAt)}`} />
    )
  );
}
