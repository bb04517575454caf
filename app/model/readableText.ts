import { createExcerpt } from './excerpt';
import { getPlainText, parseMarkup } from './markup';
import { NOT_RECORDED } from './messages';
import { createParagraph, type TextBlock } from './richText';

export interface ReadableText {
  blocks: TextBlock[];
  /** Whether words of the record are left out. */
  isExcerpt: boolean;
}

/** Returns what the user may read of `markup`. `listExcerpt` stands in until the markup is loaded. */
export function getReadableText(
  markup: string | null | undefined,
  listExcerpt: string | null,
  isUnlocked: boolean,
): ReadableText {
  const fullBlocks = markup && isUnlocked ? parseMarkup(markup) : [];
  if (fullBlocks.length > 0) return { blocks: fullBlocks, isExcerpt: false };

  const text = (markup ? createExcerpt(getPlainText(markup)) : listExcerpt) || NOT_RECORDED;
  return { blocks: [createParagraph(text)], isExcerpt: text.endsWith('…') };
}
