import { getBlockText } from './markup';
import type { TextBlock, TextSpan } from './richText';
import { findMatchRanges, type SearchPatterns, type TextRange } from './textSearch';

/** A match within one paragraph, list item or table cell. */
export interface TextMatch extends TextRange {
  /** The whole text of that paragraph, item or cell. */
  text: string;
}

export interface BlockMatch extends TextMatch {
  blockIndex: number;
  /** The index of the list item or table row. 0 in a paragraph. */
  rowIndex: number;
}

export function getSpanText(spans: TextSpan[]): string {
  return getBlockText({ kind: 'paragraph', spans });
}

function listRowTexts(block: TextBlock): string[][] {
  switch (block.kind) {
    case 'paragraph':
      return [[getSpanText(block.spans)]];
    case 'list':
      return block.items.map(({ spans }) => [getSpanText(spans)]);
    case 'table':
      return block.rows.map((cells) => cells.map(({ spans }) => getSpanText(spans)));
  }
}

/** Returns the matches in reading order. None crosses from one cell or item to the next. */
export function findBlockMatches(blocks: TextBlock[], patterns: SearchPatterns): BlockMatch[] {
  return blocks.flatMap((block, blockIndex) =>
    listRowTexts(block).flatMap((texts, rowIndex) =>
      texts.flatMap((text) =>
        findMatchRanges(text, patterns).map((range) => ({ ...range, text, blockIndex, rowIndex })),
      ),
    ),
  );
}
