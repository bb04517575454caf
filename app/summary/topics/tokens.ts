import { DETERMINERS, PREPOSITIONS, STOP_WORDS } from './vocabulary';

// A word, or a mark that ends a phrase.
const TOKEN_PATTERN = /[A-Za-zÀ-ž]+(?:['’-][A-Za-zÀ-ž]+)*|\S/g;

export interface Token {
  spelling: string;
  key: string;
  /** `connector` is the "of" in "cost of living". `other` is other punctuation, a possessive or a stop word. */
  role: 'content' | 'connector' | 'determiner' | 'preposition' | 'sentenceEnd' | 'other';
  isLowerCase: boolean;
  /** Capitalised, and not an abbreviation such as "ID". */
  isName: boolean;
}

function getRole(key: string): Token['role'] {
  if (key === 'of') return 'connector';
  if ('.?!:“"'.includes(key)) return 'sentenceEnd';
  if (DETERMINERS.has(key)) return 'determiner';
  if (PREPOSITIONS.has(key)) return 'preposition';
  const isPossessive = key.includes('’') || key.includes("'");
  return key.length < 2 || isPossessive || STOP_WORDS.has(key) ? 'other' : 'content';
}

function createToken(spelling: string): Token {
  const key = spelling.toLowerCase();
  const isLowerCase = spelling === key;
  return {
    spelling,
    key,
    role: getRole(key),
    isLowerCase,
    isName: !isLowerCase && /^[A-Z][a-z]/.test(spelling),
  };
}

/** An interpreter runs TOKEN_PATTERN slowly, so the tokenizer applies it once to each distinct chunk. */
export function createTokenizer(): (text: string) => Token[] {
  const tokensByChunk = new Map<string, Token[]>();
  return (text) => {
    const tokens: Token[] = [];
    text
      .replaceAll('\n', ' . ')
      .split(' ')
      .forEach((chunk) => {
        let chunkTokens = tokensByChunk.get(chunk);
        if (!chunkTokens) {
          chunkTokens = (chunk.match(TOKEN_PATTERN) ?? []).map(createToken);
          tokensByChunk.set(chunk, chunkTokens);
        }
        tokens.push(...chunkTokens);
      });
    return tokens;
  };
}
