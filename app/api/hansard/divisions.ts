import * as v from 'valibot';

import type { DivisionApi } from '@/api/divisionApi';
import { type Client, HOSTS, prefixQuery } from '@/api/http/client';
import { createRowsSchema, optionalRawText, requiredDate } from '@/api/http/schemas';
import { getPlainText } from '@/model/text/markup';

/** Hansard answers a larger `take` with status 500. */
const MAX_DIVISION_COUNT = 100;

const divisionSearchSchema = v.object({
  Results: createRowsSchema(
    v.object({
      Date: requiredDate,
      Number: v.nullish(v.union([v.string(), v.number()])),
      House: v.string(),
      IsCommitteeDivision: v.boolean(),
      AyesCount: v.number(),
      NoesCount: v.number(),
      TextAfterVote: optionalRawText,
    }),
  ),
});

/** Hansard and Commons Votes share no id, so every common field must match. */
export async function getDivisionResultText(
  client: Client,
  division: Parameters<DivisionApi['getDivisionResultText']>[0],
): Promise<string | null> {
  const { date, number, ayeCount, noCount } = division;
  const { Results: rows } = await client.fetchJson({
    host: HOSTS.hansard,
    path: '/search/divisions.json',
    query: prefixQuery({
      house: 'Commons',
      startDate: date,
      endDate: date,
      take: MAX_DIVISION_COUNT,
    }),
    schema: divisionSearchSchema,
  });
  const match = rows.find(
    (row) =>
      row.House === 'Commons' &&
      !row.IsCommitteeDivision &&
      row.Date === date &&
      Number(row.Number ?? NaN) === number &&
      row.AyesCount === ayeCount &&
      row.NoesCount === noCount,
  );
  return getPlainText(match?.TextAfterVote ?? '') || null;
}
