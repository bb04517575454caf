import * as v from 'valibot';

import type { ActivityPageRequest } from '@/api/activityApi';
import { sortDescending } from '@/api/collections';
import { type Client, HOSTS, prefixQuery } from '@/api/http/client';
import type { Query } from '@/api/http/fetchJson';
import { fetchRowsBackTo, type PagedList } from '@/api/http/paging';
import { createRowListSchema } from '@/api/http/schemas';
import { createPage, getPageRange } from '@/api/pageRange';
import type { ActivityPage } from '@/model/activity/activity';
import { getLaterDate } from '@/model/dates/calendarDate';
import { getRequiredWords } from '@/model/text/textSearch';
import { type Contribution, contributionSchema, toSpeechItem } from './speechItem';

const BATCH_SIZE = 50;

const searchSchema = v.object({
  Results: createRowListSchema(contributionSchema),
  TotalResultCount: v.number(),
  SearchTerms: v.nullish(v.array(v.unknown()), []),
});

export async function getSpeechPage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  const memberId = request.member.id;
  const range = getPageRange(request);
  const searchTerm = request.searchText && getRequiredWords(request.searchText).join(' ');
  if (searchTerm === '') return createPage(range, [], null);

  const list = createList(client, { memberId, endDate: range.endDate, searchTerm });
  const { rows, completeFrom } = await fetchRowsBackTo(
    list,
    range.startDate,
    (row) => row.SittingDate,
  );
  const ownRows = rows.filter((row) => row.MemberId === memberId && row.House === 'Commons');
  return createPage(range, sortContributions(ownRows).map(toSpeechItem), completeFrom);
}

function createList(client: Client, filter: Query): PagedList<Contribution> {
  const query = { ...filter, house: 'Commons', orderBy: 'SittingDateDesc', take: BATCH_SIZE };
  return {
    host: HOSTS.hansard,
    async fetchBatch(skip) {
      const body = await client.fetchJson({
        host: HOSTS.hansard,
        path: '/search/contributions/Spoken.json',
        query: prefixQuery({ ...query, skip }),
        schema: searchSchema,
      });
      // Hansard discards a search of only stop words and returns every contribution.
      const isSearchIgnored = filter.searchTerm !== undefined && body.SearchTerms.length === 0;
      return isSearchIgnored
        ? { rows: [], rowCount: 0, totalCount: 0 }
        : { ...body.Results, totalCount: body.TotalResultCount };
    },
  };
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
