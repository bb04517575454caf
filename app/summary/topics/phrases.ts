import type { Token } from './tokens';

/** Adjacent content words. "of" can join them, but is never the first or the last. */
export interface Phrase {
  words: Token[];
  /** The role of the token before the first word. */
  precedingRole: Token['role'];
}

/** "involved" and "illegally", but not "need" or "supply". */
const NON_NOUN_ENDING = /(?:[^e]ed|(?:al|ul|s|t|e)ly)$/;

const NOUN_PRECEDING_ROLES: Token['role'][] = ['connector', 'determiner', 'preposition'];

export function splitPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let words: Token[] = [];
  tokens.forEach((token, index) => {
    if (token.role !== 'content') return;
    const previous = tokens[index - 1];
    // A verb before a name would read as the member's stance, as in "leave Europe".
    if (previous?.role === 'content' && !(token.isName && previous.isLowerCase)) {
      words.push(token);
    } else if (previous?.role === 'connector' && tokens[index - 2]?.role === 'content') {
      words.push(previous, token);
    } else {
      words = [token];
      phrases.push({ words, precedingRole: previous?.role ?? 'sentenceEnd' });
    }
  });
  return phrases;
}

/** "the rented sector" is one. "to ban dogs", "for banning dogs" and "the costs involved" are not. */
export function isNounPhrase({ words, precedingRole }: Phrase): boolean {
  if (!NOUN_PRECEDING_ROLES.includes(precedingRole)) return false;
  const startsWithGerund =
    words.length > 1 && precedingRole !== 'determiner' && words[0]?.spelling.endsWith('ing');
  const last = words.at(-1);
  return !startsWithGerund && !(last?.isLowerCase && NON_NOUN_ENDING.test(last.key));
}

/** Whether the words from `start` to `end` are a whole run of capitalised words, such as "Diego Garcia". */
export function isWholeName({ words, precedingRole }: Phrase, start: number, end: number): boolean {
  if (start === 0 && precedingRole === 'sentenceEnd') return false;
  const isCapitalized = (word: Token | undefined): boolean => word?.isLowerCase === false;
  const isInName = (index: number, step: number): boolean =>
    isCapitalized(words[words[index]?.role === 'connector' ? index + step : index]);
  return (
    !isInName(start - 1, -1) &&
    !isInName(end + 1, 1) &&
    words.slice(start, end + 1).every((word) => word.isName || word.role === 'connector')
  );
}
