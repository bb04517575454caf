import { getBillKey } from '@/model/activity/billTitle';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { groupBy } from '@/model/groupBy';
import {
  type BillSources,
  findBillOnDate,
  selectCommonsSittings,
} from '@/model/subject/sittingBill';
import type { BillMention } from './billMentions';

export interface BillSuggestion {
  billId: number;
  title: string;
  /** The contributions on the bill's Commons sitting days that hold the phrase. */
  mentionCount: number;
  evidence: BillMention;
}

const MIN_MENTION_COUNT = 3;
const MAX_SUGGESTION_COUNT = 3;
/** Each lookup makes several requests to the Bills API. */
const MAX_LOOKUP_COUNT = 5;

/** Returns the groups of `mentions` that share a key, largest first. */
function groupMentions(
  mentions: BillMention[],
  getKey: (mention: BillMention) => string,
): BillMention[][] {
  return [...groupBy(mentions, getKey).values()].sort(
    (first, second) => second.length - first.length,
  );
}

/** Returns the mentions of each bill name that has enough of them, largest group first. */
export function groupMentionsByBillName(mentions: BillMention[]): BillMention[][] {
  return groupMentions(mentions, ({ billName }) => getBillKey(billName)).filter(
    (group) => group.length >= MIN_MENTION_COUNT,
  );
}

/**
 * Returns the bills with at least three of `mentions`, most mentioned first. Bills of different
 * sessions share a name, so a mention counts for the bill that sat on its date.
 */
export async function findBillSuggestions(
  getSources: (date: CalendarDate) => BillSources,
  mentions: BillMention[],
): Promise<BillSuggestion[]> {
  const suggestions: BillSuggestion[] = [];
  let pendingMentions = mentions;
  for (let lookupCount = 0; lookupCount < MAX_LOOKUP_COUNT; lookupCount += 1) {
    const [namedMentions = []] = groupMentionsByBillName(pendingMentions);
    const mention = groupMentions(namedMentions, ({ date }) => date)[0]?.[0];
    if (!mention) break;

    const sources = getSources(mention.date);
    const bill = await findBillOnDate(sources, mention.billName, mention.date);
    const stages = bill ? await sources.getBillStages(bill.billId) : [];
    const billMentions = namedMentions.filter(
      ({ date }) => date === mention.date || selectCommonsSittings(stages, date).length > 0,
    );
    if (bill && billMentions.length >= MIN_MENTION_COUNT) {
      suggestions.push({
        billId: bill.billId,
        title: bill.title,
        mentionCount: billMentions.length,
        // Every user may read an excerpt.
        evidence: billMentions.find(({ excerptSnippet }) => excerptSnippet !== null) ?? mention,
      });
    }
    pendingMentions = pendingMentions.filter((pending) => !billMentions.includes(pending));
  }
  return suggestions
    .sort((first, second) => second.mentionCount - first.mentionCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
