import { distance } from 'fastest-levenshtein';

/** From 1 for the same word to 0 for an unrelated one. */
const SIMILARITY = {
  equal: 1,
  prefix: 0.8,
  oneEdit: 0.75,
  twoEdits: 0.6,
  substring: 0.6,
  sameStem: 0.3,
};

const STEM_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** So many seats hold these that they say little about which seat is meant. */
const COMMON_WORDS = new Set(['and', 'north', 'south', 'east', 'west', 'central', 'mid', 'upon']);

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns the similarity of two words that differ by a typing error, or 0. */
function getSpellingSimilarity(first: string, second: string): number {
  const length = Math.max(first.length, second.length);
  if (length < MIN_LENGTH_FOR_ONE_EDIT || Math.abs(first.length - second.length) > 2) return 0;
  const editCount = distance(first, second);
  if (editCount > 2) return 0;
  // Levenshtein distance counts two transposed letters as two edits.
  if (editCount < 2 || sortLetters(first) === sortLetters(second)) return SIMILARITY.oneEdit;
  return length >= MIN_LENGTH_FOR_TWO_EDITS ? SIMILARITY.twoEdits : 0;
}

function getWordSimilarity(queryWord: string, nameWord: string): number {
  if (queryWord === nameWord) return SIMILARITY.equal;
  if (nameWord.startsWith(queryWord)) return SIMILARITY.prefix;
  const spellingSimilarity = getSpellingSimilarity(queryWord, nameWord);
  if (spellingSimilarity > 0) return spellingSimilarity;
  // The record can hold a short form, as "Ed" is of "Edward".
  const isShortForm = nameWord.length > 1 && queryWord.startsWith(nameWord);
  if (isShortForm || nameWord.includes(queryWord)) return SIMILARITY.substring;
  return nameWord.startsWith(queryWord.slice(0, STEM_LENGTH)) ? SIMILARITY.sameStem : 0;
}

/** The last word is usually a surname, which varies less between the forms of a name. */
function getWordWeight(word: string, isLast: boolean): number {
  if (COMMON_WORDS.has(word)) return 0.2;
  return isLast ? 1.5 : 1;
}

/** The weighted mean of each query word's best similarity. It lies between 0 and 1. */
export function getNameSimilarity(queryWords: string[], nameWords: string[]): number {
  if (queryWords.join('') === nameWords.join('')) return SIMILARITY.equal;
  let weightedSum = 0;
  let totalWeight = 0;
  for (const [index, queryWord] of queryWords.entries()) {
    const weight = getWordWeight(queryWord, index === queryWords.length - 1);
    weightedSum +=
      weight * Math.max(...nameWords.map((word) => getWordSimilarity(queryWord, word)));
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}
