import { FREE_WINDOW_DAYS } from '@/model/access';
import { capitalize, formatCount, joinSentences } from '@/model/text/formatText';
import { isUnmatched, type SearchedType, type SearchSection } from './searchSection';

const NOUNS: Record<SearchedType, [singular: string, plural: string]> = {
  vote: ['vote', 'votes'],
  speech: ['speech', 'speeches'],
  question: ['written question', 'written questions'],
};

const SCOPES: Record<SearchedType, string> = {
  vote: 'Only titles were searched',
  speech: 'Commons speeches were searched for all of your words',
  question: 'Questions and their answers were searched for your exact phrase',
};

const SAVED_SCOPES: Record<SearchedType, string> = {
  vote: 'Only the titles of votes saved on this device were searched',
  speech: 'Only speeches saved on this device were searched',
  question: 'Only questions saved on this device were searched, most of them as excerpts',
};

const NO_TITLE_MATCH = 'No vote in this record has these words in its title';

function describeCount(section: SearchSection, isUnlocked: boolean): string | null {
  const { type, results, hasMore, isSavedSearch } = section;
  const [singular, plural] = NOUNS[type];
  const period = isUnlocked ? '' : ` in the last ${FREE_WINDOW_DAYS} days`;
  if (results.length === 0) {
    if (isSavedSearch) return `No saved ${plural} match${period}`;
    return hasMore ? null : `No ${plural} match${period}`;
  }
  const count = formatCount(results.length, `${singular} matches`, `${plural} match`);
  return `${hasMore && !isSavedSearch ? 'At least ' : ''}${count}${period}`;
}

/** Says how many items match and what was searched. Null while nothing can be said. */
export function describeSection(
  section: SearchSection,
  { isUnlocked, suggestionCount }: { isUnlocked: boolean; suggestionCount: number },
): string | null {
  const { type, status, results, isSavedSearch, hasLockedMatches } = section;
  if (results.length === 0 && status !== 'ready' && !isSavedSearch) {
    const [, plural] = NOUNS[type];
    if (status === 'failed') return `${capitalize(plural)} could not be searched.`;
    return status === 'offline' ? `Connect to the internet to search ${plural}.` : null;
  }
  if (type === 'vote' && isUnmatched(section)) {
    return joinSentences([
      NO_TITLE_MATCH,
      suggestionCount > 0
        ? `MPs used them when they debated ${suggestionCount === 1 ? 'this bill' : 'these bills'}`
        : `${SCOPES.vote}, and much is decided without a vote`,
    ]);
  }
  return joinSentences([
    describeCount(section, isUnlocked),
    hasLockedMatches && `There are matches more than ${FREE_WINDOW_DAYS} days old`,
    (isSavedSearch ? SAVED_SCOPES : SCOPES)[type],
  ]);
}
