import type { TextRange } from './textSearch';
import { collapseWhitespace } from './whitespace';

const CONTEXT_LENGTH = 90;

/** Returns the whole words around `range` on one line, with an ellipsis where `text` goes on. */
export function createSnippet(text: string, { startIndex, endIndex }: TextRange): string {
  const before = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const after = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
  return collapseWhitespace(
    [
      startIndex > CONTEXT_LENGTH ? `…${before.replace(/^\S*\s*/, '')}` : before,
      text.slice(startIndex, endIndex),
      endIndex + CONTEXT_LENGTH < text.length ? `${after.replace(/\s*\S*$/, '')}…` : after,
    ].join(''),
  );
}
