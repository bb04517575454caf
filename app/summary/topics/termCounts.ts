import { createPhraseSplitter, isNounPhrase, type Phrase } from './phrases';

const MAX_TERM_WORD_COUNT = 4;

export interface TermCount {
  /** Starts with a capital only if it always does, as a name does. */
  spelling: string;
  /** The texts that use the term, in ascending order. */
  textIndexes: number[];
  /** Whether any text uses the term as a whole noun phrase, and not only as part of one. */
  isNounPhrase: boolean;
}

/** Counts every term within the phrases of `texts`, keyed by its lower-case form. */
export function countTerms(texts: string[]): Map<string, TermCount> {
  const counts = new Map<string, TermCount>();
  const splitPhrases = createPhraseSplitter();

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
        }
        if (word.role !== 'content') continue;
        let count = counts.get(key);
        if (!count)
          counts.set(key, (count = { spelling, textIndexes: [textIndex], isNounPhrase: false }));
        if (count.textIndexes[count.textIndexes.length - 1] !== textIndex)
          count.textIndexes.push(textIndex);
        if (first.isLowerCase) count.spelling = spelling;
        if (start === 0 && end === words.length - 1) count.isNounPhrase ||= isNounPhrase(phrase);
      }
    }
  }

  texts.forEach((text, textIndex) => {
    for (const phrase of splitPhrases(text)) addPhrase(phrase, textIndex);
  });
  return counts;
}
