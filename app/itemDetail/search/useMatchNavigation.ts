import { useEffect, useState } from 'react';

import type { Snippet } from '@/model/activity/itemSearch';
import { createSnippet } from '@/model/text/snippet';
import type { PassageMatch } from './passageMatches';

export interface MatchNavigation<Match> {
  /** Undefined without a match. */
  currentMatch: Match | undefined;
  /** The current match, when there are others to set it apart from. */
  markedMatch: Match | null;
  index: number;
  count: number;
  /** Wraps around at either end. */
  move: (step: 1 | -1) => void;
}

/** Starts at the first of `matches`, and reports the words around the current one for sharing. */
export function useMatchNavigation<Match extends PassageMatch>(
  matches: Match[],
  onPassageChange: (passage: Snippet | null) => void,
): MatchNavigation<Match> {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const count = matches.length;
  const index = selectedIndex < count ? selectedIndex : 0;
  const currentMatch = matches[index];

  const text = currentMatch && createSnippet(currentMatch.text, currentMatch);
  const author = currentMatch?.author;
  useEffect(() => {
    onPassageChange(text && author ? { text, author } : null);
  }, [author, onPassageChange, text]);

  return {
    currentMatch,
    markedMatch: currentMatch && count > 1 ? currentMatch : null,
    index,
    count,
    move: (step) => setSelectedIndex((index + step + count) % count),
  };
}
