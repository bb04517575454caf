import { removeDuplicates } from '@/api/collections';
import type { SearchResult } from '@/api/members/membersApi';
import { splitName } from '@/model/member/nameMatching';
import { RequestError } from '@/model/requestError';

/** A list of members or seats that Parliament searches by literal substring. */
export interface NameSource<Item> {
  search: (text: string) => Promise<SearchResult<Item>>;
  listAll: () => Promise<Item[]>;
  getName: (item: Item) => string;
  /** Orders the words of a search text from the most distinctive. */
  sortWords: (words: string[]) => string[];
}

export interface Candidate<Item> {
  item: Item;
  nameWords: string[];
  /** True if Parliament returned it for the whole search text. */
  isDirect: boolean;
}

export interface NameSearch<Item> {
  candidates: Candidate<Item>[];
  /** The failure that ended the search early. */
  error: RequestError | null;
}

const MAX_WORD_SEARCH_COUNT = 2;

/** Any one word finds a name whose words are in another order, or hold a typing error. */
async function searchByOneWord<Item>(text: string, source: NameSource<Item>): Promise<Item[]> {
  const words = text.split(/[ ,-]+/).filter((word) => word.length > 1 && word !== text);
  for (const word of source.sortWords(words).slice(0, MAX_WORD_SEARCH_COUNT)) {
    const items = await source.search(word);
    if (items !== 'tooMany' && items.length > 0) return items;
  }
  return [];
}

/**
 * Searches for `text`, then for one of its words, then loads the whole list. It stops as soon as
 * a name holds every word of `text`, as a word or the start of one.
 */
export async function searchByName<Item extends { id: number }>(
  text: string,
  source: NameSource<Item>,
): Promise<NameSearch<Item> | 'tooMany'> {
  const directItems = await source.search(text);
  if (directItems === 'tooMany') return directItems;

  const queryWords = splitName(text);
  const hasEveryWord = ({ nameWords }: Candidate<Item>): boolean =>
    queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)));
  const toCandidates = (items: Item[], isDirect: boolean): Candidate<Item>[] =>
    items.map((item) => ({ item, nameWords: splitName(source.getName(item)), isDirect }));

  let candidates = toCandidates(directItems, true);
  try {
    for (const loadItems of [() => searchByOneWord(text, source), source.listAll]) {
      if (candidates.some(hasEveryWord)) break;
      // The earlier response wins, because the whole list can be a day old.
      const loaded = toCandidates(await loadItems(), false);
      candidates = removeDuplicates([...candidates, ...loaded], ({ item }) => item.id);
    }
  } catch (error) {
    if (error instanceof RequestError) return { candidates, error };
    throw error;
  }
  return { candidates, error: null };
}
