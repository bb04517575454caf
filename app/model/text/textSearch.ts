import type { ActivityType } from '@/model/activity/activity';

const WORD_PATTERN = /[\p{L}\p{N}]+(?:'\p{L}+)*/gu;
const NON_WORD_CHARACTER = '[^\\p{L}\\p{N}]';
const SNIPPET_CONTEXT_LENGTH = 110;

/** One pattern for each term that must occur: a phrase in written answers, every word elsewhere. */
export type SearchPatterns = RegExp[];

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Letters, digits and inner apostrophes are all that a search reads. */
function splitWords(searchText: string): string[] {
  return searchText.toLowerCase().replaceAll('’', "'").match(WORD_PATTERN) ?? [];
}

/** Leaves out "and" and "or", which Hansard reads as operators. */
export function getRequiredWords(searchText: string): string[] {
  return splitWords(searchText).filter((word) => word !== 'and' && word !== 'or');
}

export function createSearchPatterns(searchText: string, type: ActivityType): SearchPatterns {
  const terms =
    type === 'question' ? [splitWords(searchText).join(' ')] : getRequiredWords(searchText);
  return terms.filter(Boolean).map((term) => {
    const source = term.replaceAll("'", "['’]").replaceAll(' ', `${NON_WORD_CHARACTER}+`);
    return new RegExp(`(?<![\\p{L}\\p{N}])${source}(?![\\p{L}\\p{N}])`, 'iu');
  });
}

export function matchesAllPatterns(text: string, patterns: SearchPatterns): boolean {
  return patterns.length > 0 && patterns.every((pattern) => pattern.test(text));
}

function combinePatterns(patterns: SearchPatterns): RegExp {
  return new RegExp(`(${patterns.map(({ source }) => source).join('|')})`, 'iu');
}

export function splitAtMatches(text: string, patterns: SearchPatterns): TextSegment[] {
  if (patterns.length === 0) return [{ text, isMatch: false }];
  // Splitting at a capturing group leaves the matches at the odd indexes.
  return text
    .split(combinePatterns(patterns))
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

/** Returns whole words around the first match of the longest term, or null if no term occurs. */
export function createSnippet(text: string, patterns: SearchPatterns): string | null {
  const match = [...patterns]
    .sort((first, second) => second.source.length - first.source.length)
    .map((pattern) => pattern.exec(text))
    .find((result) => result !== null);
  if (!match) return null;

  const matchEnd = match.index + match[0].length;
  const start = Math.max(0, match.index - SNIPPET_CONTEXT_LENGTH);
  const end = matchEnd + SNIPPET_CONTEXT_LENGTH;
  const before = text.slice(start, match.index);
  const after = text.slice(matchEnd, end);
  return [
    start > 0 ? `…${before.replace(/^\S*\s*/, '')}` : before,
    match[0],
    end < text.length ? `${after.replace(/\s*\S*$/, '')}…` : after,
  ]
    .join('')
    .replace(/\s+/g, ' ');
}
