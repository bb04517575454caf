import type { ReactNode } from 'react';

import { ExplainedText } from '@/components/glossary/ExplainedText';
import type { VoteItem } from '@/model/activity/vote';
import { useHansardDivision } from '@/queries/useHansardDivision';

/** Hansard can take 20 seconds, so its wording stands below the subject and never moves it. */
export function HansardResult({ item }: { item: VoteItem }): ReactNode {
  const resultText = useHansardDivision(item)?.resultText;
  if (!resultText) return null;
  return <ExplainedText icon="book-outline" text={`Hansard records: “${resultText}”`} />;
}
