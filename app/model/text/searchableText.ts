import { getPlainText } from './markup';

const INLINE_TAG = /<\/?(?:span|em|strong)\b[^>]*>/g;

/**
 * Returns the words of Hansard `markup`, one paragraph a line. Parsing is too slow for a search of
 * many speeches, so only a paragraph with more than inline tags is parsed.
 */
export function getSearchableText(markup: string): string {
  const text = markup.replace(INLINE_TAG, '');
  return hasMarkup(text)
    ? text
        .split('\n')
        .map((line) => (hasMarkup(line) ? getPlainText(line) : line))
        .join('\n')
    : text;
}

function hasMarkup(text: string): boolean {
  return text.includes('<') || text.includes('&');
}
