import { sortDescending } from '@/api/collections';
import { isSameName } from '@/model/member/nameMatching';
import { getNameSimilarity } from './nameSimilarity';
import type { Candidate } from './searchByName';

/** Admits a surname with one typing error, and not a first name alone. */
const MIN_SIMILARITY = 0.44;
const MAX_SIMILAR_COUNT = 10;

/**
 * Splits `candidates` into exact and similar matches, each best first. Candidates of equal rank
 * keep their order.
 */
export function rankCandidates<Item>(
  queryWords: string[],
  candidates: Candidate<Item>[],
  isExactMatch: (queryWords: string[], nameWords: string[]) => boolean,
): { exact: Item[]; similar: Item[] } {
  const exact = candidates.filter(({ nameWords }) => isExactMatch(queryWords, nameWords));
  const similar = candidates
    .filter((candidate) => !exact.includes(candidate))
    .map((candidate) => ({
      ...candidate,
      similarity: getNameSimilarity(queryWords, candidate.nameWords),
    }))
    .filter(
      ({ isDirect, similarity }) =>
        isDirect || (exact.length === 0 && similarity >= MIN_SIMILARITY),
    );
  const getWholeNameKey = ({ nameWords }: Candidate<Item>): number[] => [
    Number(isSameName(queryWords, nameWords)),
  ];

  return {
    exact: sortDescending(exact, getWholeNameKey).map(({ item }) => item),
    similar: sortDescending(similar, ({ similarity }) => [similarity])
      .filter(({ isDirect }, index) => isDirect || index < MAX_SIMILAR_COUNT)
      .map(({ item }) => item),
  };
}
