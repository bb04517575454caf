import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import type { Client } from '@/api/http/client';
import { optionalText } from '@/api/http/schemas';
import type { DateRange } from '@/model/dates/dateRange';
import { type BillMentions, createBillMention } from '@/model/search/billMentions';
import { createPhrasePatterns, getRequiredWords } from '@/model/text/searchPatterns';
import { CONTRIBUTION_BATCH_SIZE, createContributionList } from './contributionList';
import { contributionSchema, toSpeechItem } from './speechItem';

/** A response can exceed 500 KB. */
const MAX_BATCH_COUNT = 4;

const rowSchema = v.object({ ...contributionSchema.shape, MemberName: optionalText });

/** Searches everyone's Commons contributions within `range` for `phrase`, in debates on bills. */
export async function findBillMentions(
  client: Client,
  phrase: string,
  range: DateRange,
): Promise<BillMentions> {
  const searchTerm = getRequiredWords(phrase).join(' ');
  if (searchTerm === '') return { mentions: [], isSample: false };

  const list = createContributionList(client, { ...range, searchTerm }, rowSchema);
  const firstBatch = await list.fetchBatch(0);
  const laterBatches = await Promise.all(
    listLaterSkips(firstBatch.totalCount).map((skip) => list.fetchBatch(skip)),
  );
  const rows = [firstBatch, ...laterBatches]
    .flatMap((batch) => batch.rows)
    .filter((row) => row.House === 'Commons');

  const patterns = createPhrasePatterns(phrase);
  return {
    mentions: removeDuplicates(rows, (row) => row.ContributionExtId).flatMap(
      (row) => createBillMention(toSpeechItem(row), row.MemberName, patterns) ?? [],
    ),
    isSample: firstBatch.totalCount > MAX_BATCH_COUNT * CONTRIBUTION_BATCH_SIZE,
  };
}

/** A bill's debates can lie anywhere in a long list, so the batches are spread evenly through it. */
function listLaterSkips(totalCount: number): number[] {
  const interval = Math.max(CONTRIBUTION_BATCH_SIZE, Math.floor(totalCount / MAX_BATCH_COUNT));
  return Array.from({ length: MAX_BATCH_COUNT - 1 }, (_, index) => (index + 1) * interval).filter(
    (skip) => skip < totalCount,
  );
}
