import { createExcerpt } from './excerpt';
import { getBlockText, parseMarkup } from './markup';
import { NOT_RECORDED } from './messages';
import { createParagraph, type TextBlock } from './richText';
import { collapseWhitespace } from './whitespace';

export interface ReadableText {
  blocks: TextBlock[];
  /** Whether words of the record are left out. */
  isExcerpt: boolean;
}

/** Blocks that lie wholly inside the excerpt keep their form, so that a small table stays a table. */
export function cutToExcerpt(blocks: TextBlock[]): ReadableText {
  let remainingText = createExcerpt(blocks.map(getBlockText).join(' '));
  for (const [index, block] of blocks.entries()) {
    const text = collapseWhitespace(getBlockText(block));
    if (!`${remainingText} `.startsWith(`${text} `)) {
      return {
        blocks: [...blocks.slice(0, index), ...cutBlock(block, remainingText)],
        isExcerpt: true,
      };
    }
    remainingText = remainingText.slice(text.length + 1);
  }
  return { blocks, isExcerpt: false };
}

/** A table keeps whole rows only, because figures mislead without their columns. */
function cutBlock(block: TextBlock, excerpt: string): TextBlock[] {
  if (block.kind !== 'table') return [createParagraph(excerpt)];
  const overflowIndex = block.rows.findIndex(
    (_row, index) =>
      getBlockText({ ...block, rows: block.rows.slice(0, index + 1) }).length >= excerpt.length,
  );
  const rows = block.rows.slice(0, Math.max(overflowIndex, 0));
  return rows.length > 0 ? [{ ...block, rows }, createParagraph('…')] : [createParagraph('…')];
}

/** Returns what the user may read of `markup`. `listExcerpt` stands in until the markup is loaded. */
export function getReadableText(
  markup: string | null | undefined,
  listExcerpt: string | null,
  isUnlocked: boolean,
): ReadableText {
  const blocks = parseMarkup(markup ?? '');
  if (blocks.length > 0) return isUnlocked ? { blocks, isExcerpt: false } : cutToExcerpt(blocks);

  const text = listExcerpt ?? NOT_RECORDED;
  return { blocks: [createParagraph(text)], isExcerpt: text.endsWith('…') };
}
