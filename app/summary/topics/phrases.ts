import { type Token, tokenize } from './tokens';

/** Adjacent content words. "of" can join them, but is never the first or the last. */
export interface Phrase {
  words: Token[];
  /** The role of the token before the first word. */
  precedingRole: Token['role'];
}

/** Returns a function that splits a text into phrases. It remembers the tokens of earlier texts. */
export function createPhraseSplitter(): (text: string) => Phrase[] {
  // An interpreter runs a regular expression slowly, so each distinct chunk is tokenised once.
  const tokensByChunk = new Map<string, Token[]>();

  return (text) => {
    const phrases: Phrase[] = [];
    let words: Token[] = [];
    let previous: Token | null = null;
    let connector: Token | null = null;

    for (const chunk of text.replaceAll('\n', ' . ').split(' ')) {
      let tokens = tokensByChunk.get(chunk);
      if (!tokens) tokensByChunk.set(chunk, (tokens = tokenize(chunk)));
      for (const token of tokens) {
        if (token.role === 'content') {
          // A verb before a name would read as the member's stance, as in "leave Europe".
          if (connector) words.push(connector, token);
          else if (previous?.role === 'content' && !(token.isName && previous.isLowerCase))
            words.push(token);
          else phrases.push({ words: (words = [token]), precedingRole: previous?.role ?? 'other' });
        }
        connector = token.role === 'connector' && previous?.role === 'content' ? token : null;
        previous = token;
      }
    }
    return phrases;
  };
}

/** "the rented sector" is one. "to ban dogs", "for banning dogs" and "the costs involved" are not. */
export function isNounPhrase({ words, precedingRole }: Phrase): boolean {
  if (precedingRole === 'other' || precedingRole === 'content') return false;
  const [first] = words;
  const last = words.at(-1);
  const startsWithGerund =
    words.length > 1 && precedingRole !== 'determiner' && first?.spelling.endsWith('ing');
  return (
    !startsWithGerund && !(last?.isLowerCase && /(?:[^e]ed|(?:al|ul|s|t|e)ly)$/.test(last.key))
  );
}
