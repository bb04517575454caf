import type { ReactNode } from 'react';

import { ActivityCard } from '@/components/feed/ActivityCard';
import { ItemCard } from '@/components/feed/ItemCard';
import { AppText } from '@/components/primitives/AppText';
import { HighlightedText } from '@/components/recordText/HighlightedText';
import {
  createSearchPatterns,
  findQuestionSnippet,
  findSpeechSnippet,
  getHighlightPatterns,
  type Snippet,
} from '@/model/activity/itemSearch';
import type { QuestionDetail, QuestionItem } from '@/model/activity/question';
import type { SpeechItem } from '@/model/activity/speech';
import type { Member } from '@/model/member/member';
import type { SearchPatterns } from '@/model/text/textSearch';
import type { SearchResult } from '@/recordSearch/searchSection';

interface Props {
  result: SearchResult;
  member: Member;
  searchText: string;
  nonVotingNote: string | null;
  isOnScreen: boolean;
}

/** A question that matches only in its heading shows its excerpt. */
function getSnippet(
  item: SpeechItem | QuestionItem,
  patterns: SearchPatterns,
  detail: QuestionDetail | undefined,
): Snippet {
  if (item.type === 'speech') {
    return { text: findSpeechSnippet(item, patterns) ?? item.excerpt, author: 'member' };
  }
  return findQuestionSnippet(item, patterns, detail) ?? { text: item.excerpt, author: 'member' };
}

export function SearchResultCard(props: Props): ReactNode {
  const { result, member, searchText, nonVotingNote, isOnScreen } = props;
  const { item, detail } = result;
  const title = (
    <HighlightedText text={item.title} patterns={createSearchPatterns(searchText, item.type)} />
  );
  const cardProps = { item, member, searchText, title };
  if (item.type !== 'speech' && item.type !== 'question') {
    return <ActivityCard {...cardProps} nonVotingNote={nonVotingNote} isOnScreen={isOnScreen} />;
  }

  const patterns = getHighlightPatterns(item, searchText);
  const { text, author } = getSnippet(item, patterns, detail);
  const attribution = author === 'minister' ? 'From the minister’s reply' : null;
  return (
    <ItemCard {...cardProps} sentences={[attribution, text]}>
      {attribution && (
        <AppText variant="label" color="question">
          {attribution}
        </AppText>
      )}
      <AppText variant="quote">
        <HighlightedText text={text} patterns={patterns} />
      </AppText>
    </ItemCard>
  );
}
