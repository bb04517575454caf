import { collapseWhitespace } from './whitespace';

/** Includes the ellipsis. */
export const MAX_EXCERPT_LENGTH = 300;

const ELLIPSIS = '…';

/** Returns plain `text` on one line, cut at a word boundary when it exceeds `MAX_EXCERPT_LENGTH`. */
export function createExcerpt(text: string): string {
  const line = collapseWhitespace(text);
  return line.length <= MAX_EXCERPT_LENGTH ? line : createTruncatedExcerpt(line);
}

/** Returns the excerpt of a `text` that is known to be incomplete, possibly in its last word. */
export function createTruncatedExcerpt(text: string): string {
  const prefix = text.replace(/\s+/g, ' ').trimStart().slice(0, MAX_EXCERPT_LENGTH);
  const boundaryIndex = prefix.lastIndexOf(' ');
  if (boundaryIndex !== -1) return prefix.slice(0, boundaryIndex) + ELLIPSIS;

  // A single word has no boundary. Cut it without splitting a surrogate pair.
  const word = prefix.slice(0, MAX_EXCERPT_LENGTH - ELLIPSIS.length);
  return word.replace(/[\uD800-\uDBFF]$/, '') + ELLIPSIS;
}
