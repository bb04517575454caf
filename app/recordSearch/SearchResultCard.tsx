import type { ReactNode } from 'react';

import { ItemCard } from '@/components/feed/ItemCard';
import { AppText } from '@/components/primitives/AppText';
import { HighlightedText } from '@/components/recordText/HighlightedText';
import { getSnippet } from '@/model/activity/itemSearch';
import type { QuestionDetail, QuestionItem } from '@/model/activity/question';
import type { SpeechItem } from '@/model/activity/speech';
import type { Member } from '@/model/member/member';
import { createSearchPatterns } from '@/model/text/textSearch';
import { useQuestionDetail } from '@/queries/useQuestionDetail';

interface Props<Item = SpeechItem | QuestionItem> {
  item: Item;
  member: Member;
  searchText: string;
}

function SnippetCard({
  item,
  member,
  searchText,
  detail,
}: Props & { detail?: QuestionDetail }): ReactNode {
  const snippet = getSnippet(item, searchText, detail);
  const text = snippet?.text ?? item.excerpt;
  const attribution = snippet?.author === 'minister' ? 'From the minister’s answer' : null;
  return (
    <ItemCard item={item} member={member} searchText={searchText} sentences={[attribution, text]}>
      {attribution && (
        <AppText variant="label" color="question">
          {attribution}
        </AppText>
      )}
      <AppText variant="quote">
        <HighlightedText text={text} patterns={createSearchPatterns(searchText, item.type)} />
      </AppText>
    </ItemCard>
  );
}

/** The list cuts long texts, so a mounted row loads the full text when the match lies beyond the cut. */
function QuestionResultCard(props: Props<QuestionItem>): ReactNode {
  const { item, searchText } = props;
  const needsFullText = getSnippet(item, searchText, undefined) === null;
  const detail = useQuestionDetail(item, { isFetchEnabled: needsFullText });
  return <SnippetCard {...props} detail={detail.data} />;
}

export function SearchResultCard({ item, ...props }: Props): ReactNode {
  return item.type === 'question' ? (
    <QuestionResultCard {...props} item={item} />
  ) : (
    <SnippetCard {...props} item={item} />
  );
}
