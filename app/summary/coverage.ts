import { formatTypeNames } from '@/components/feed/formatTypeNames';
import type { ActivityType } from '@/model/activity/activity';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { type DateRange, hasOverlap, includesDate, subtractRanges } from '@/model/dates/dateRange';
import { formatDayAndMonth } from '@/model/dates/formatDate';
import { groupBy } from '@/model/groupBy';
import type { Member } from '@/model/member/member';
import { capitalize, joinSentences, joinWords } from '@/model/text/formatText';
import type { FeedGap } from '@/queries/feed/selectFeed';

/** The dates for which one source's items are all on the device. */
export interface Coverage {
  type: ActivityType;
  extent: 'complete' | 'partial' | 'none';
  /** Newest first. */
  ranges: DateRange[];
}

export function getCoverage(
  type: ActivityType,
  gaps: FeedGap[],
  range: DateRange,
  { latestService }: Member,
): Coverage {
  const sourceGaps = gaps.filter((gap) => gap.type === type && hasOverlap(gap, range));
  if (sourceGaps.length === 0) return { type, extent: 'complete', ranges: [range] };

  // Dates outside the member's service have no gap even when nothing is loaded.
  const service = {
    startDate: latestService?.startDate ?? range.startDate,
    endDate: latestService?.endDate ?? range.endDate,
  };
  const ranges = subtractRanges(range, sourceGaps);
  const isAnyLoaded = ranges.some(
    (part) => hasOverlap(part, service) || !hasOverlap(range, service),
  );
  return isAnyLoaded ? { type, extent: 'partial', ranges } : { type, extent: 'none', ranges: [] };
}

export function coversDate({ ranges }: Coverage, date: CalendarDate): boolean {
  return ranges.some((range) => includesDate(range, date));
}

/** "12 December to 3 January and 9 January" */
export function formatRanges(ranges: DateRange[]): string {
  const parts = ranges.map(({ startDate, endDate }) =>
    startDate === endDate
      ? formatDayAndMonth(endDate)
      : `${formatDayAndMonth(startDate)} to ${formatDayAndMonth(endDate)}`,
  );
  return joinWords(parts.reverse());
}

/** Says what a figure built from `coverages` leaves out. Null when it is a total. */
export function describeOmissions(coverages: Coverage[]): string | null {
  const incomplete = coverages.filter(({ extent }) => extent !== 'complete');
  const sentences = [...groupBy(incomplete, ({ ranges }) => formatRanges(ranges))].map(
    ([dates, sources]) =>
      `${capitalize(formatTypeNames(sources))} are ${dates ? `counted for ${dates} only` : 'missing'}`,
  );
  return joinSentences(sentences) || null;
}
