import { isSameHansardId } from '@/model/debate/debate';
import type { PassageRow } from '@/model/debate/passageRows';
import { countContributions, isContributionBy, type Passage } from '@/model/debate/passages';
import type { Member } from '@/model/member/member';
import { getPlainText } from '@/model/text/markup';

export type DebateFilter = 'everyone' | 'member' | 'votes';

const QUESTION_PUT = /\bQuestion put\b/;

/** A filter that would match nothing is left out. */
export function listFilterOptions(
  passages: Passage[],
  member: Member,
): { value: DebateFilter; label: string }[] {
  const countedOptions = [
    { value: 'member', label: member.displayName, count: countContributions(passages, member.id) },
    {
      value: 'votes',
      label: 'Votes',
      count: passages.filter(({ kind }) => kind === 'division').length,
    },
  ] as const;
  return [
    { value: 'everyone', label: 'Everyone' },
    ...countedOptions.flatMap(({ value, label, count }) =>
      count > 0 ? { value, label: `${label} ${count}` } : [],
    ),
  ];
}

export function filterPassages(
  passages: Passage[],
  filter: DebateFilter,
  memberId: number,
): Passage[] {
  switch (filter) {
    case 'everyone':
      return passages;
    case 'member':
      return passages.filter((passage) => isContributionBy(passage, memberId));
    case 'votes':
      return passages.filter(
        (passage, index) =>
          passage.kind === 'division' ||
          (passages[index + 1]?.kind === 'division' && isQuestionPut(passage)),
      );
  }
}

function isQuestionPut(passage: Passage): boolean {
  return passage.kind === 'procedure' && QUESTION_PUT.test(getPlainText(passage.paragraph.markup));
}

/** Returns the first row of the item with `itemId`, or -1. A division starts at its question. */
export function findOpeningIndex(rows: PassageRow[], itemId: string): number {
  const index = rows.findIndex((row) =>
    isSameHansardId(row.kind === 'contribution' ? row.contribution.itemId : row.itemId, itemId),
  );
  const previousRow = rows[index - 1];
  const hasQuestion =
    rows[index]?.kind === 'division' &&
    previousRow?.kind === 'procedure' &&
    isQuestionPut(previousRow);
  return hasQuestion ? index - 1 : index;
}
