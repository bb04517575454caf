import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef, useState } from 'react';

import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import type { SpeechItem } from '@/model/activity/speech';
import { type PassageRow, readParagraphs } from '@/model/debate/passageRows';
import { type ContributionParagraph, isContributionBy } from '@/model/debate/passages';
import { getSearchableText } from '@/model/text/searchableText';
import { findMatchRanges } from '@/model/text/textSearch';
import { findPassageMatches, MATCH_SCREEN_POSITION, type PassageMatch } from './passageMatches';
import { type MatchNavigation, useMatchNavigation } from './useMatchNavigation';

export interface SpeechMatch extends PassageMatch {
  listIndex: number;
}

interface SpeechMatches {
  navigation: MatchNavigation<SpeechMatch>;
  /** Keeps the current match on screen. */
  listProps: Pick<FlashListProps<PassageRow>, 'onLoad'> & { ref: Ref<FlashListRef<PassageRow>> };
}

/** Only the member's own words count, and only those that the user may read. */
function findSpeechMatches(
  rows: PassageRow[],
  {
    member,
    isUnlocked,
    patterns,
  }: Pick<ItemDetailProps<SpeechItem>, 'member' | 'isUnlocked' | 'patterns'>,
): SpeechMatch[] {
  if (patterns.length === 0) return [];
  // A speech can run to 1,000 paragraphs, so only those that hold a match are parsed.
  const hasMatch = ({ isSpoken, markup }: ContributionParagraph): boolean =>
    isSpoken && findMatchRanges(getSearchableText(markup), patterns).length > 0;

  return rows.flatMap((row, listIndex) => {
    if (row.kind !== 'contribution' || !isContributionBy(row.contribution, member.id)) return [];
    if (!row.paragraphs.some(hasMatch)) return [];
    const { blocks } = readParagraphs(row.paragraphs, isUnlocked);
    return findPassageMatches(blocks, patterns, 'member').map((match) => ({ ...match, listIndex }));
  });
}

export function useSpeechMatches(
  rows: PassageRow[],
  { member, isUnlocked, patterns, onPassageChange }: ItemDetailProps<SpeechItem>,
): SpeechMatches {
  const listRef = useRef<FlashListRef<PassageRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const navigation = useMatchNavigation(
    findSpeechMatches(rows, { member, isUnlocked, patterns }),
    onPassageChange,
  );
  const { listIndex, position = 0 } = navigation.currentMatch ?? {};

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || listIndex === undefined) return;
    // viewPosition aligns the same fraction of the row and of the list, whatever the row's height.
    void list.scrollToIndex({
      index: listIndex,
      viewPosition: position,
      viewOffset: (position - MATCH_SCREEN_POSITION) * list.getWindowSize().height,
    });
  }, [isLoaded, listIndex, position]);

  return { navigation, listProps: { ref: listRef, onLoad: () => setIsLoaded(true) } };
}
