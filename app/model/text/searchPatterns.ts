import { toScriptText } from './scriptText';
import { foldText, type SearchPatterns } from './textSearch';

/** A figure such as "5,000" or "PM2.5", or letters and digits with any inner apostrophe or ampersand: "A&E". */
const WORD = /\p{L}*\d+(?:[.,]\d+)+|[\p{L}\d]+(?:['&]\p{L}+)*/gu;

/** Hansard reads "and" and "or" as operators, and does not index the others. */
const STOP_WORDS = new Set(
  'a an and are as at be by for in is it of on or that the to was with'.split(' '),
);

/** The stages of a bill are written in both ways. */
const ORDINAL_SPELLINGS = [
  ['first', '1st'],
  ['second', '2nd'],
  ['third', '3rd'],
];

export function splitSearchWords(searchText: string): string[] {
  return searchText.toLowerCase().replace(/[‘’]/g, "'").match(WORD) ?? [];
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function getRequiredWords(searchText: string): string[] {
  return splitSearchWords(searchText).filter((word) => !isStopWord(word));
}

/** Returns both spellings of an ordinal, and none for any other word. */
export function getOrdinalSpellings(word: string): string[] {
  return ORDINAL_SPELLINGS.find((spellings) => spellings.includes(word)) ?? [];
}

/** Returns `words` as they are typed and as the record prints them: "children’s", "CO₂". */
function listPrintedForms(words: string[]): string[][] {
  const typedText = words.join(' ');
  const subscriptText = typedText.replace(
    /\b[a-z]+[\d.]+/g,
    (formula) => toScriptText(formula, 'subscript') ?? formula,
  );
  const texts = [typedText, subscriptText].flatMap((text) => [text, text.replaceAll("'", '’')]);
  return [...new Set(texts)].map((text) => text.split(' '));
}

/** Matches the words of `searchText` in their order, whatever punctuation stands between them. */
export function createPhrasePatterns(searchText: string): SearchPatterns {
  const words = splitSearchWords(searchText).map(foldText);
  return words.length > 0 ? [{ spellings: listPrintedForms(words), isPrefix: false }] : [];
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
    const spellings = new Set([
      foldedWord,
      bareWord,
      bareWord.replace(/s$/, "'s"),
      ...getOrdinalSpellings(word),
    ]);
    return {
      spellings: [...spellings].flatMap((spelling) => listPrintedForms([spelling])),
      isPrefix: true,
    };
  });
}
