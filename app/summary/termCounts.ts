import { STOP_WORDS } from './stopWords';

const MAX_TERM_WORD_COUNT = 3;

// A word, or a mark that ends a phrase.
const TOKEN_PATTERN = /[A-Za-zÀ-ž]+(?:['’-][A-Za-zÀ-ž]+)*|\S/g;

export interface TermCount {
  /** Keeps its capitals only if it always has them, as a name does. */
  spelling: string;
  /** How many texts use the term. */
  textCount: number;
  lastTextIndex: number;
}

interface Word {
  spelling: string;
  key: string;
  isLowerCase: boolean;
  /** Capitalised, and not an abbreviation such as "ID". */
  isName: boolean;
}

/** Returns null for punctuation, possessives and stop words, which no term holds. */
function parseWord(token: string): Word | null {
  const key = token.toLowerCase();
  if (token.length < 2 || STOP_WORDS.has(key) || /['’]/.test(token)) return null;
  return { spelling: token, key, isLowerCase: token === key, isName: /^[A-Z][a-z]/.test(token) };
}

/** Counts each run of one to three adjacent words, keyed by its lower-case form. */
export function countTerms(texts: string[]): Map<string, TermCount> {
  const counts = new Map<string, TermCount>();
  const wordsByToken = new Map<string, Word | null>();

  function addTerm(key: string, spelling: string, textIndex: number): void {
    const count = counts.get(key);
    if (!count) {
      counts.set(key, { spelling, textCount: 1, lastTextIndex: textIndex });
      return;
    }
    if (count.lastTextIndex !== textIndex) count.textCount += 1;
    count.lastTextIndex = textIndex;
    if (spelling === key) count.spelling = key;
  }

  texts.forEach((text, textIndex) => {
    // The words just before this one, nearest first.
    let previousWords: Word[] = [];
    for (const token of text.match(TOKEN_PATTERN) ?? []) {
      let word = wordsByToken.get(token);
      if (word === undefined) wordsByToken.set(token, (word = parseWord(token)));
      // A verb before a name would read as the member's stance, as in "leave Europe".
      if (!word || (word.isName && previousWords[0]?.isLowerCase)) previousWords = [];
      if (!word) continue;

      let { key, spelling } = word;
      addTerm(key, spelling, textIndex);
      for (const previous of previousWords) {
        const isLowerCase = previous.isLowerCase && key === spelling;
        key = `${previous.key} ${key}`;
        spelling = isLowerCase ? key : `${previous.spelling} ${spelling}`;
        addTerm(key, spelling, textIndex);
      }
      previousWords = [word, ...previousWords].slice(0, MAX_TERM_WORD_COUNT - 1);
    }
  });
  return counts;
}
