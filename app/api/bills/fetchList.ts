import type * as v from '@badrap/valita';

import { type Client, HOSTS } from '@/api/http/client';
import type { Query } from '@/api/http/fetchJson';
import { fetchRowsConcurrently, type PagedList } from '@/api/http/paging';
import { createItemListSchema } from '@/api/http/schemas';

const BATCH_SIZE = 100;

/** Returns every row of a Bills API list. */
export async function fetchList<Row>(
  client: Client,
  path: string,
  rowSchema: v.Type<Row>,
  query: Query = {},
): Promise<Row[]> {
  const host = HOSTS.bills;
  const schema = createItemListSchema(rowSchema);
  const list: PagedList<Row> = {
    host,
    fetchBatch: (skip) =>
      client.fetchJson({ host, path, schema, query: { ...query, Skip: skip, Take: BATCH_SIZE } }),
  };
  return fetchRowsConcurrently(list, await list.fetchBatch(0));
}
