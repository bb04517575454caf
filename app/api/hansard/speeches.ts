import type { ActivityPageRequest } from '@/api/activityApi';
import { sortDescending } from '@/api/collections';
import type { Client } from '@/api/http/client';
import { fetchRowsBackTo } from '@/api/http/paging';
import { createPage, getPageRange } from '@/api/pageRange';
import type { ActivityPage } from '@/model/activity/activity';
import { getLaterDate } from '@/model/dates/calendarDate';
import { getRequiredWords } from '@/model/text/searchPatterns';
import { createContributionList } from './contributionList';
import { type Contribution, contributionSchema, toSpeechItem } from './speechItem';

export async function getSpeechPage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  const memberId = request.member.id;
  const range = getPageRange(request);
  const searchTerm = request.searchText && getRequiredWords(request.searchText).join(' ');
  const filter = { memberId, endDate: range.endDate, searchTerm };
  const list = createContributionList(client, filter, contributionSchema);
  const { rows, completeFrom } = await fetchRowsBackTo(
    list,
    range.startDate,
    (row) => row.SittingDate,
  );
  const ownRows = rows.filter((row) => row.MemberId === memberId && row.House === 'Commons');
  return createPage(range, sortContributions(ownRows).map(toSpeechItem), completeFrom);
}

/**
 * Half of the rows have no time. The record's order holds within one venue on one day, and the
 * venues of a day are ordered by their latest known time.
 */
function sortContributions(rows: Contribution[]): Contribution[] {
  const getSittingKey = (row: Contribution): string => `${row.SittingDate} ${row.Section}`;
  const latestTimes = new Map<string, string>();
  for (const row of rows) {
    const key = getSittingKey(row);
    latestTimes.set(key, getLaterDate(latestTimes.get(key) ?? '', row.Timecode ?? ''));
  }
  return sortDescending(rows, (row) => [
    row.SittingDate,
    latestTimes.get(getSittingKey(row)) ?? '',
    row.Section ?? '',
    row.DebateSectionOrder ?? 0,
    row.DebateSectionExtId ?? '',
    row.OrderInDebateSection ?? 0,
    row.Timecode ?? '',
    row.ContributionExtId,
  ]);
}
