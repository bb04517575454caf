import type { ReactNode } from 'react';

import { Note } from '../../components/Note';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../model/formatText';

export function SavedSearchNote({ matchCount }: { matchCount: number }): ReactNode {
  const matches = formatCount(matchCount, 'match', 'matches');
  const text = `You are offline, so only saved items were searched: ${matches}.`;
  useAnnouncement(text);
  return <Note icon="cloud-offline-outline" text={text} />;
}
