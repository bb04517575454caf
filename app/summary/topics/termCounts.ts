import { isNounPhrase, isWholeName, type Phrase, splitPhrases } from './phrases';
import { createTokenizer } from './tokens';

const MAX_TERM_WORD_COUNT = 4;

export interface TermCount {
  /** Starts with a capital only if it always does, as a name does. */
  spelling: string;
  /** The texts that use the term, in ascending order. */
  textIndexes: number[];
  /** Whether any text uses the term as a whole noun phrase, and not only as part of one. */
  isNounPhrase: boolean;
  /** Whether any text uses the term as a whole run of capitalised words. */
  isName: boolean;
}

/**
 * Counts every term within the phrases of `texts`, keyed by its lower-case form. Most terms are
 * single words, so `singleWords` can limit those to the keys that the caller needs.
 */
export function countTerms(
  texts: string[],
  singleWords?: { has: (key: string) => boolean },
): Map<string, TermCount> {
  const counts = new Map<string, TermCount>();
  const tokenize = createTokenizer();

  function addTerm(key: string, spelling: string, textIndex: number): TermCount {
    let count = counts.get(key);
    if (!count) {
      count = { spelling, textIndexes: [textIndex], isNounPhrase: false, isName: false };
      counts.set(key, count);
    } else if (count.textIndexes.at(-1) !== textIndex) {
      count.textIndexes.push(textIndex);
    }
    return count;
  }

  function addPhrase(phrase: Phrase, textIndex: number): void {
    const { words } = phrase;
    for (let start = 0; start < words.length; start++) {
      const first = words[start];
      if (first?.role !== 'content') continue;
      let { key, spelling } = first;
      for (let end = start; end < words.length && end < start + MAX_TERM_WORD_COUNT; end++) {
        const word = words[end] ?? first;
        if (end > start) {
          key = `${key} ${word.key}`;
          spelling = `${spelling} ${word.spelling}`;
        } else if (singleWords?.has(key) === false) continue;
        if (word.role !== 'content') continue;
        const count = addTerm(key, spelling, textIndex);
        if (first.isLowerCase) count.spelling = spelling;
        if (start === 0 && end === words.length - 1) count.isNounPhrase ||= isNounPhrase(phrase);
        if (first.isName && word.isName) count.isName ||= isWholeName(phrase, start, end);
      }
    }
  }

  texts.forEach((text, textIndex) => {
    splitPhrases(tokenize(text)).forEach((phrase) => addPhrase(phrase, textIndex));
  });
  return counts;
}
