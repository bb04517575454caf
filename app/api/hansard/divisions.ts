import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { type Client, HOSTS, prefixQuery } from '@/api/http/client';
import { createRowsSchema, optionalRawText, requiredText } from '@/api/http/schemas';
import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { isSameHansardId } from '@/model/debate/debate';
import type { HansardDivision } from '@/model/subject/hansardDivision';
import { getPlainText } from '@/model/text/markup';

/** Hansard answers a larger `take` with status 500. */
const MAX_DIVISION_COUNT = 100;

const divisionSchema = v.object({
  ExternalId: requiredText,
  DebateSectionExtId: requiredText,
  Number: v.union(v.string(), v.number()).nullable().optional(),
  House: v.string(),
  IsCommitteeDivision: v.boolean(),
  AyesCount: v.number(),
  NoesCount: v.number(),
  TextBeforeVote: optionalRawText,
  TextAfterVote: optionalRawText,
});

const divisionSearchSchema = v.object({ Results: createRowsSchema(divisionSchema) });

export async function getHansardDivisions(
  client: Client,
  date: CalendarDate,
): Promise<HansardDivision[]> {
  const { Results: rows } = await client.fetchJson({
    host: HOSTS.hansard,
    path: '/search/divisions.json',
    query: prefixQuery({
      house: 'Commons',
      startDate: date,
      // Hansard files a division under the next day when its lists were published late.
      endDate: addCalendarDays(date, 1),
      take: MAX_DIVISION_COUNT,
    }),
    schema: divisionSearchSchema,
  });
  return removeDuplicates(rows, (row) => row.ExternalId)
    .filter((row) => row.House === 'Commons' && !row.IsCommitteeDivision && Number(row.Number) > 0)
    .map(toHansardDivision);
}

function toHansardDivision(row: v.Infer<typeof divisionSchema>): HansardDivision {
  const isDeferred = isSameHansardId(row.DebateSectionExtId, row.ExternalId);
  return {
    itemId: row.ExternalId,
    debateId: isDeferred ? null : row.DebateSectionExtId,
    number: Number(row.Number),
    ayeCount: row.AyesCount,
    noCount: row.NoesCount,
    motionText: (isDeferred && getPlainText(row.TextBeforeVote ?? '')) || null,
    resultText: getPlainText(row.TextAfterVote ?? '') || null,
  };
}
