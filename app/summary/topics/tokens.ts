import { DETERMINERS, PREPOSITIONS, STOP_WORDS } from './vocabulary';

// A word, or a mark that ends a phrase.
const TOKEN_PATTERN = /[A-Za-zÀ-ž]+(?:['’-][A-Za-zÀ-ž]+)*|\S/g;

export interface Token {
  spelling: string;
  key: string;
  /** `connector` is the "of" in "cost of living". `other` is punctuation, a possessive or a stop word. */
  role: 'content' | 'connector' | 'determiner' | 'preposition' | 'other';
  isLowerCase: boolean;
  /** Capitalised, and not an abbreviation such as "ID". */
  isName: boolean;
}

function getRole(key: string): Token['role'] {
  if (key === 'of') return 'connector';
  if (DETERMINERS.has(key)) return 'determiner';
  if (PREPOSITIONS.has(key)) return 'preposition';
  return key.length < 2 || STOP_WORDS.has(key) || /['’]/.test(key) ? 'other' : 'content';
}

function createToken(spelling: string): Token {
  const key = spelling.toLowerCase();
  return {
    spelling,
    key,
    role: getRole(key),
    isLowerCase: spelling === key,
    isName: /^[A-Z][a-z]/.test(spelling),
  };
}

export function tokenize(text: string): Token[] {
  return (text.match(TOKEN_PATTERN) ?? []).map(createToken);
}
