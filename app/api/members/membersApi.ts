import type * as v from '@badrap/valita';

import { type Client, HOSTS } from '@/api/http/client';
import type { JsonRequest } from '@/api/http/fetchJson';
import { fetchRowsConcurrently, type PagedList } from '@/api/http/paging';
import { createItemListSchema } from '@/api/http/schemas';

export const COMMONS_HOUSE_ID = 1;
export const LORDS_HOUSE_ID = 2;

/** The Members API caps `take` at 20. */
const BATCH_SIZE = 20;

export const MAX_MATCH_COUNT = 200;

/** `tooMany` stands for more than `MAX_MATCH_COUNT` matches, which are not fetched. */
export type SearchResult<Match> = Match[] | 'tooMany';

interface SearchRequest<Row> extends Pick<JsonRequest<Row>, 'path' | 'query' | 'headers'> {
  rowSchema: v.Type<Row>;
}

export function createSearchList<Row>(
  client: Client,
  { path, query, headers, rowSchema }: SearchRequest<Row>,
): PagedList<Row> {
  const host = HOSTS.members;
  const schema = createItemListSchema(rowSchema);
  return {
    host,
    fetchBatch: (skip) =>
      client.fetchJson({
        host,
        path,
        headers,
        schema,
        query: { ...query, skip, take: BATCH_SIZE },
      }),
  };
}

export async function fetchMatches<Row>(list: PagedList<Row>): Promise<SearchResult<Row>> {
  const firstBatch = await list.fetchBatch(0);
  if (firstBatch.totalCount > MAX_MATCH_COUNT) return 'tooMany';
  return fetchRowsConcurrently(list, firstBatch);
}
