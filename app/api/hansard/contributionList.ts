import * as v from '@badrap/valita';

import { type Client, HOSTS, prefixQuery } from '@/api/http/client';
import type { Query } from '@/api/http/fetchJson';
import type { PagedList } from '@/api/http/paging';
import { addDefault, createRowListSchema } from '@/api/http/schemas';

export const CONTRIBUTION_BATCH_SIZE = 50;

/** The Commons contributions that `filter` selects, newest first. */
export function createContributionList<Row>(
  client: Client,
  filter: Query,
  rowSchema: v.Type<Row>,
): PagedList<Row> {
  const query = { ...filter, house: 'Commons', orderBy: 'SittingDateDesc' };
  const schema = v.object({
    Results: createRowListSchema(rowSchema),
    TotalResultCount: v.number(),
    SearchTerms: addDefault(v.array(v.unknown()), []),
  });
  return {
    host: HOSTS.hansard,
    async fetchBatch(skip) {
      const body = await client.fetchJson({
        host: HOSTS.hansard,
        path: '/search/contributions/Spoken.json',
        query: prefixQuery({ ...query, take: CONTRIBUTION_BATCH_SIZE, skip }),
        schema,
      });
      // Hansard discards a search of only stop words and returns every contribution.
      const isSearchIgnored = filter.searchTerm !== undefined && body.SearchTerms.length === 0;
      return isSearchIgnored
        ? { rows: [], rowCount: 0, totalCount: 0 }
        : { ...body.Results, totalCount: body.TotalResultCount };
    },
  };
}
