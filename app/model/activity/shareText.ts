import { formatLongDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import type { ActivityItem, ActivityType } from './activity';
import { getItemSentences, labelItemDate } from './activityLabels';

const ITEM_KINDS: Record<ActivityType, string> = {
  vote: 'Commons vote',
  speech: 'Speech',
  question: 'Written question',
  bill: 'Bill',
};

/** The same for every entitlement: the excerpt and the official link, never the full text. */
export function createShareText(item: ActivityItem, member: Member, note: string | null): string {
  const date = labelItemDate(item, formatLongDate(item.date));
  const isQuotation = item.type === 'speech' || item.type === 'question';
  return [
    `${member.displayName} · ${ITEM_KINDS[item.type]} · ${date}`,
    item.title,
    isQuotation ? `“${item.excerpt}”` : joinSentences([...getItemSentences(item), note]),
    item.sourceUrl,
  ].join('\n\n');
}
