import type { Interest, InterestCategory, InterestField } from '@/model/member/interest';
import { isStopWord } from '@/model/text/searchPatterns';
import { cleanText } from '@/model/text/searchText';
import { foldText } from '@/model/text/textSearch';

interface IndexedInterest {
  interest: Interest;
  text: string;
  payments: { payment: Interest; text: string }[];
}

/** A category with the searchable text of each entry. */
export interface IndexedCategory extends Omit<InterestCategory, 'interests'> {
  entries: IndexedInterest[];
}

export interface InterestMatch {
  interest: Interest;
  /** The payments that match where their payer does not. Null when the entry itself matches. */
  matchingPayments: Interest[] | null;
}

export interface FilteredCategory extends Omit<InterestCategory, 'interests'> {
  matches: InterestMatch[];
}

/** Lower-case words with a space before each. "£2,500" gives "2500", and "F.C." gives "fc". */
function normalizeText(text: string): string {
  return ` ${foldText(cleanText(text))}`
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/'|\.(?!\d)/g, '')
    .replaceAll('&', ' and ')
    .replace(/[\s!-/:-@[-`{-~£“”–—]+/g, ' ');
}

function getTexts(fields: InterestField[]): string[] {
  return fields.flatMap(({ type, value }) => {
    if (type === 'groups') return value.flatMap(getTexts);
    return type === 'text' ? [value] : [];
  });
}

function getSearchText({ summary, fields }: Interest): string {
  return normalizeText([summary, ...getTexts(fields)].join(' '));
}

/** Normalises the register once, so that each keystroke only compares strings. */
export function indexInterests(categories: InterestCategory[]): IndexedCategory[] {
  return categories.map(({ number, name, interests }) => ({
    number,
    name,
    entries: interests.map((interest) => ({
      interest,
      text: getSearchText(interest),
      payments: interest.payments.map((payment) => ({ payment, text: getSearchText(payment) })),
    })),
  }));
}

/** Keeps the entries in which each word of `searchText` starts a word. Every category stays. */
export function filterInterests(
  categories: IndexedCategory[],
  searchText: string,
): FilteredCategory[] {
  const words = normalizeText(searchText).split(' ').filter(Boolean);
  // "the Guardian" finds "Guardian News". The last word can be the start of another, such as "theatre".
  const prefixes = words
    .filter((word, index) => index === words.length - 1 || !isStopWord(word))
    .map((word) => ` ${word}`);

  function findMatch({ interest, text, payments }: IndexedInterest): InterestMatch[] {
    const missingPrefixes = prefixes.filter((prefix) => !text.includes(prefix));
    if (missingPrefixes.length === 0) return [{ interest, matchingPayments: null }];
    const matchingPayments = payments
      .filter((entry) => missingPrefixes.every((prefix) => entry.text.includes(prefix)))
      .map(({ payment }) => payment);
    return matchingPayments.length > 0 ? [{ interest, matchingPayments }] : [];
  }

  return categories.map(({ number, name, entries }) => ({
    number,
    name,
    matches: entries.flatMap(findMatch),
  }));
}

export function countMatches(categories: FilteredCategory[]): number {
  return categories.reduce((count, { matches }) => count + matches.length, 0);
}
