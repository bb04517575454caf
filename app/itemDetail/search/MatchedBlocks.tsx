import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { CurrentMatchContext } from '@/components/recordText/currentMatchContext';
import { RichTextBlock } from '@/components/recordText/RichTextBlock';
import type { Snippet } from '@/model/activity/itemSearch';
import type { TextBlock } from '@/model/text/richText';
import type { SearchPatterns } from '@/model/text/textSearch';
import type { PassageMatch } from './passageMatches';
import type { MatchNavigation } from './useMatchNavigation';

interface Props {
  blocks: TextBlock[];
  author: Snippet['author'];
  patterns: SearchPatterns;
  navigation: MatchNavigation<PassageMatch>;
  /** Receives the view of the block that holds the current match. */
  blockRef: Ref<View>;
}

export function MatchedBlocks({
  blocks,
  author,
  patterns,
  navigation,
  blockRef,
}: Props): ReactNode {
  const { currentMatch, markedMatch } = navigation;
  return blocks.map((block, index) => {
    const isCurrent = currentMatch?.author === author && currentMatch.blockIndex === index;
    return (
      <View key={index} ref={isCurrent ? blockRef : undefined} collapsable={false}>
        <CurrentMatchContext value={isCurrent ? markedMatch : null}>
          <RichTextBlock block={block} patterns={patterns} />
        </CurrentMatchContext>
      </View>
    );
  });
}
