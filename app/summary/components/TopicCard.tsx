import type { ReactNode } from 'react';

import { ItemCard } from '@/components/feed/ItemCard';
import { AppText } from '@/components/primitives/AppText';
import { HighlightedText } from '@/components/recordText/HighlightedText';
import { findSpeechSnippet } from '@/model/activity/itemSearch';
import type { Member } from '@/model/member/member';
import { createPhrasePatterns } from '@/model/text/searchPatterns';
import type { SpeechOrQuestion } from '@/summary/topics/ownWords';

interface Props {
  item: SpeechOrQuestion;
  member: Member;
  term: string;
}

/** Quotes the passage for which a topic counted the item, which a speech's excerpt seldom reaches. */
export function TopicCard({ item, member, term }: Props): ReactNode {
  const patterns = createPhrasePatterns(term);
  const text = (item.type === 'speech' && findSpeechSnippet(item, patterns)) || item.excerpt;
  return (
    <ItemCard item={item} member={member} searchText={term} sentences={[text]}>
      <AppText variant="quote">
        <HighlightedText text={text} patterns={patterns} />
      </AppText>
    </ItemCard>
  );
}
