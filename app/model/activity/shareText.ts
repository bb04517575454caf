import { formatLongDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import type { SubjectHeadline } from '@/model/subject/subjectHeadline';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import type { ActivityItem, ActivityType } from './activity';
import { getItemSentences, labelItemDate } from './activityLabels';
import type { QuestionItem } from './question';
import type { SpeechItem } from './speech';

const ITEM_KINDS: Record<ActivityType, string> = {
  vote: 'Commons vote',
  speech: 'Speech',
  question: 'Written question',
  bill: 'Bill',
};

interface ShareAdditions {
  /** What a vote was about, with its direction. */
  headline?: SubjectHeadline | null;
  /** Quoted in place of a speech's or question's excerpt. It must be text that the user may read. */
  passage?: { text: string; author: 'member' | 'minister' } | null;
}

/** Holds an excerpt or `passage` and the official link, never the full text. */
export function createShareText(
  item: ActivityItem,
  member: Member,
  nonVotingNote: string | null,
  { headline, passage }: ShareAdditions = {},
): string {
  const date = labelItemDate(item, formatLongDate(item.date));
  const content =
    item.type === 'speech' || item.type === 'question'
      ? quoteItem(item, passage)
      : [joinSentences([...getItemSentences(item, headline), nonVotingNote])];
  return [
    `${member.displayName} · ${ITEM_KINDS[item.type]} · ${date}`,
    item.title,
    ...content,
    item.sourceUrl,
  ].join('\n\n');
}

function quoteItem(item: SpeechItem | QuestionItem, passage: ShareAdditions['passage']): string[] {
  if (item.type !== 'question' || passage?.author !== 'minister') {
    return [`“${passage?.text ?? item.excerpt}”`];
  }
  // The first line names the member, so a minister's words need an attribution of their own.
  const source = joinDetails([item.department, item.answerDate && formatLongDate(item.answerDate)]);
  return [
    `“${item.excerpt}”`,
    `From the minister’s reply${source && ` (${source})`}: “${passage.text}”`,
  ];
}
