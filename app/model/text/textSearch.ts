// Hermes runs lookbehind and \p{…} very slowly over long text, so these scan a folded copy with indexOf.

export interface SearchPattern {
  /** Any one of them matches. Each is a sequence of words, folded by `foldText`. */
  spellings: string[][];
  /** Whether the last word also matches the start of a longer word. */
  isPrefix: boolean;
}

/** One pattern for each term that must occur. */
export type SearchPatterns = SearchPattern[];

export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const ACCENTED_LETTER = /[\u00c0-\u024f]/g;
const LETTER = /\p{L}/u;

/** Removes case and accents. Every character keeps its index. */
export function foldText(text: string): string {
  // Most texts have no accent, which `normalize` shows several times sooner than a regular expression.
  const hasAccent = text.normalize('NFD').length !== text.length;
  const baseText = hasAccent ? text.replace(ACCENTED_LETTER, removeAccent) : text;
  return baseText.toLowerCase();
}

function removeAccent(letter: string): string {
  return letter.normalize('NFD').charAt(0);
}

function isWordCharacter(character: string): boolean {
  if (character > '\u007f') return LETTER.test(character);
  return (character >= 'a' && character <= 'z') || (character >= '0' && character <= '9');
}

/** Returns the index of the next word on the same line, or else that of the line's end. */
function skipSeparators(text: string, startIndex: number): number {
  let index = startIndex;
  while (index < text.length && text[index] !== '\n' && !isWordCharacter(text.charAt(index))) {
    index += 1;
  }
  return index;
}

/** Returns the index after `words` if they follow each other from `startIndex`, or else null. */
function matchWordsAt(text: string, startIndex: number, words: string[]): number | null {
  let index = startIndex;
  for (const word of words) {
    index = skipSeparators(text, index);
    if (isWordCharacter(text.charAt(index - 1)) || !text.startsWith(word, index)) return null;
    index += word.length;
  }
  return index;
}

function findNextRange(
  foldedText: string,
  words: string[],
  isPrefix: boolean,
  fromIndex: number,
): TextRange | null {
  const [firstWord] = words;
  if (!firstWord) return null;
  let startIndex = foldedText.indexOf(firstWord, fromIndex);
  while (startIndex !== -1) {
    const endIndex = matchWordsAt(foldedText, startIndex, words);
    if (endIndex !== null && (isPrefix || !isWordCharacter(foldedText.charAt(endIndex)))) {
      return { startIndex, endIndex };
    }
    startIndex = foldedText.indexOf(firstWord, startIndex + 1);
  }
  return null;
}

export function matchesAllPatterns(text: string, patterns: SearchPatterns): boolean {
  if (patterns.length === 0) return false;
  const foldedText = foldText(text);
  return patterns.every(({ spellings, isPrefix }) =>
    spellings.some((words) => findNextRange(foldedText, words, isPrefix, 0) !== null),
  );
}

/** Returns every match of any pattern, in order. Matches that only a space separates become one. */
export function findMatchRanges(text: string, patterns: SearchPatterns): TextRange[] {
  if (patterns.length === 0) return [];
  const foldedText = foldText(text);
  const ranges: TextRange[] = [];
  for (const { spellings, isPrefix } of patterns) {
    for (const words of spellings) {
      let range = findNextRange(foldedText, words, isPrefix, 0);
      while (range) {
        ranges.push(range);
        range = findNextRange(foldedText, words, isPrefix, range.endIndex);
      }
    }
  }
  return mergeRanges(text, ranges);
}

function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startIndex - second.startIndex)) {
    const previous = mergedRanges.at(-1);
    if (previous && ['', ' '].includes(text.slice(previous.endIndex, range.startIndex))) {
      previous.endIndex = Math.max(previous.endIndex, range.endIndex);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
