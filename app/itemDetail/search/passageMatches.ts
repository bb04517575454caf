import { PAGE_ROW_COUNT } from '@/components/recordText/useTablePage';
import type { Snippet } from '@/model/activity/itemSearch';
import { type BlockMatch, findBlockMatches } from '@/model/text/blockMatches';
import type { TextBlock } from '@/model/text/richText';
import type { SearchPatterns } from '@/model/text/textSearch';

/** Where a screen places the current match, as a fraction of its height from the top. */
export const MATCH_SCREEN_POSITION = 0.3;

/** A match that the reader can move to. */
export interface PassageMatch extends BlockMatch {
  author: Snippet['author'];
  /** How far down its block the match lies, from 0 to 1. It is an estimate: inline text cannot be measured. */
  position: number;
}

export function findPassageMatches(
  blocks: TextBlock[],
  patterns: SearchPatterns,
  author: Snippet['author'],
): PassageMatch[] {
  return blocks.flatMap((block, blockIndex) => {
    const matches = findBlockMatches([block], patterns);
    const [firstMatch] = matches;
    if (!firstMatch) return [];
    const { firstRowIndex, rowCount } = getShownRows(block, firstMatch.rowIndex);
    return matches
      .map((match) => ({
        ...match,
        blockIndex,
        author,
        position:
          (match.rowIndex - firstRowIndex + match.startIndex / match.text.length) / rowCount,
      }))
      .filter(({ position }) => position < 1);
  });
}

/** A long table shows the page of its first match, below a header row. */
function getShownRows(
  block: TextBlock,
  matchRowIndex: number,
): { firstRowIndex: number; rowCount: number } {
  if (block.kind === 'paragraph') return { firstRowIndex: 0, rowCount: 1 };
  if (block.kind === 'list') return { firstRowIndex: 0, rowCount: block.items.length };
  const pageIndex = Math.floor(Math.max(0, matchRowIndex - 1) / PAGE_ROW_COUNT);
  const firstRowIndex = pageIndex * PAGE_ROW_COUNT;
  return {
    firstRowIndex,
    rowCount: Math.min(PAGE_ROW_COUNT + 1, block.rows.length - firstRowIndex),
  };
}
