import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { formatCount } from '@/model/text/formatText';
import { useAnnouncement } from '@/services/useAnnouncement';

export function SavedSearchNote({ matchCount }: { matchCount: number }): ReactNode {
  const matches = formatCount(matchCount, 'match', 'matches');
  const text = `You are offline, so only saved items were searched: ${matches}.`;
  useAnnouncement(text);
  return <Note icon="cloud-offline-outline" text={text} />;
}
