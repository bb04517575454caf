import { collapseWhitespace } from './whitespace';

const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

export type ParsedSearchText =
  { status: 'valid'; text: string } | { status: 'invalid'; message: string };

/** Removes what a keyboard or a paste adds: curled apostrophes, ligatures and invisible characters. */
export function cleanText(input: string): string {
  return collapseWhitespace(
    input
      .replace(/[‘’ʼ`´]/g, "'")
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, ''),
  );
}

/** Cleans typed or pasted text into the form that Parliament's searches match. */
export function parseSearchText(input: string): ParsedSearchText {
  const text = cleanText(input);
  if (text.length > MAX_SEARCH_LENGTH) {
    return { status: 'invalid', message: `Use ${MAX_SEARCH_LENGTH} characters or fewer.` };
  }
  if (text.replace(/[^\p{L}\p{N}]/gu, '').length < MIN_SEARCH_LENGTH) {
    return { status: 'invalid', message: 'Enter at least two letters.' };
  }
  return { status: 'valid', text };
}
