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

const MAX_SCROLL_COUNT = 4;
/** A jump over more unmeasured rows than this may not converge, so the list mounts again at the match. */
const MAX_JUMP_ROW_COUNT = 12;

interface SpeechMatch extends PassageMatch {
  listIndex: number;
}

interface SpeechMatches {
  navigation: MatchNavigation<SpeechMatch>;
  listKey: number;
  /** Keeps the current match on screen. */
  listProps: Pick<
    FlashListProps<PassageRow>,
    'onLoad' | 'initialScrollIndex' | 'maintainVisibleContentPosition'
  > & {
    ref: Ref<FlashListRef<PassageRow>>;
  };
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

/** The list estimates the rows that it has not shown, so a long jump is repeated until it arrives. */
async function scrollToMatch(
  list: FlashListRef<PassageRow>,
  { listIndex, position }: Pick<SpeechMatch, 'listIndex' | 'position'>,
  signal: AbortSignal,
): Promise<void> {
  for (let count = 0; count < MAX_SCROLL_COUNT && !signal.aborted; count += 1) {
    const previousTop = list.getLayout(listIndex)?.y;
    // viewPosition aligns the same fraction of the row and of the list, whatever the row's height.
    await list.scrollToIndex({
      index: listIndex,
      viewPosition: position,
      viewOffset: (position - MATCH_SCREEN_POSITION) * list.getWindowSize().height,
    });
    if (count > 0 && list.getLayout(listIndex)?.y === previousTop) return;
  }
}

export function useSpeechMatches(
  rows: PassageRow[],
  { member, isUnlocked, patterns, onPassageChange }: ItemDetailProps<SpeechItem>,
): SpeechMatches {
  const listRef = useRef<FlashListRef<PassageRow>>(null);
  const [loadedKey, setLoadedKey] = useState<number | null>(null);
  const navigation = useMatchNavigation(
    findSpeechMatches(rows, { member, isUnlocked, patterns }),
    onPassageChange,
  );
  const { listIndex, position = 0 } = navigation.currentMatch ?? {};
  const listKey = Math.floor((listIndex ?? 0) / MAX_JUMP_ROW_COUNT);
  const isLoaded = loadedKey === listKey;

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || listIndex === undefined) return;
    const controller = new AbortController();
    void scrollToMatch(list, { listIndex, position }, controller.signal);
    return () => controller.abort();
  }, [isLoaded, listIndex, position]);

  return {
    navigation,
    listKey,
    listProps: {
      ref: listRef,
      onLoad: () => setLoadedKey(listKey),
      initialScrollIndex: listKey > 0 ? listIndex : undefined,
      // Rows above the match are measured after the jump, which would move it.
      maintainVisibleContentPosition: { disabled: listIndex === undefined },
    },
  };
}
