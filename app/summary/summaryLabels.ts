import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { formatLongDate } from '@/model/dates/formatDate';
import { formatCount, joinWords } from '@/model/text/formatText';

export const TILE_LABELS: Record<ActivityType, string> = {
  vote: 'Votes',
  speech: 'Speeches',
  question: 'Questions',
  bill: 'Bills updated',
};

const COUNT_NOUNS: Record<ActivityType, [singular: string, plural: string]> = {
  vote: ['vote', 'votes'],
  speech: ['speech', 'speeches'],
  question: ['written question', 'written questions'],
  bill: ['bill updated', 'bills updated'],
};

/** "3 votes and 1 speech" */
export function formatTypeCounts(counts: Partial<Record<ActivityType, number>>): string {
  return joinWords(
    ACTIVITY_TYPES.flatMap((type) => {
      const count = counts[type];
      return count ? [formatCount(count, ...COUNT_NOUNS[type])] : [];
    }),
  );
}

export function getSelectionTitle(selection: SummarySelection): string {
  switch (selection.kind) {
    case 'type':
      return TILE_LABELS[selection.type];
    case 'day':
      return formatLongDate(selection.date);
    case 'topic':
      return `“${selection.term}”`;
    case 'bill':
    case 'debate':
      return selection.title;
  }
}
