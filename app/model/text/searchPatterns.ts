import { foldText, type SearchPatterns } from './textSearch';

/** A figure such as "5,000", or letters and digits with any inner apostrophe or ampersand: "A&E". */
const WORD = /\d+(?:[.,]\d+)+|[\p{L}\d]+(?:['&]\p{L}+)*/gu;

/** Hansard reads "and" and "or" as operators, and does not index the others. */
const STOP_WORDS = new Set(
  'a an and are as at be by for in is it of on or that the to was with'.split(' '),
);

export function splitSearchWords(searchText: string): string[] {
  return searchText.toLowerCase().replace(/[‘’]/g, "'").match(WORD) ?? [];
}

export function getRequiredWords(searchText: string): string[] {
  return splitSearchWords(searchText).filter((word) => !STOP_WORDS.has(word));
}

/** Matches the words of `searchText` in their order, whatever punctuation stands between them. */
export function createPhrasePatterns(searchText: string): SearchPatterns {
  const words = splitSearchWords(searchText).map(foldText);
  return words.length > 0 ? [{ spellings: [words], isPrefix: false }] : [];
}

/** Matches each required word as a whole word. */
export function createWordPatterns(searchText: string): SearchPatterns {
  return getRequiredWords(searchText).flatMap(createPhrasePatterns);
}

/** Matches each required word as a word or the start of one, with or without its apostrophe. */
export function createPrefixPatterns(searchText: string): SearchPatterns {
  return getRequiredWords(searchText).map((word) => {
    const foldedWord = foldText(word);
    const bareWord = foldedWord.replaceAll("'", '');
    const spellings = new Set([foldedWord, bareWord, bareWord.replace(/s$/, "'s")]);
    return { spellings: [...spellings].map((spelling) => [spelling]), isPrefix: true };
  });
}
