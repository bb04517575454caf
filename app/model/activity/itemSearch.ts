import { getSpokenMarkup } from '@/model/debate/passages';
import { findBlockMatches } from '@/model/text/blockMatches';
import { getReadableText } from '@/model/text/readableText';
import type { TextBlock } from '@/model/text/richText';
import { getSearchableText } from '@/model/text/searchableText';
import {
  createPhrasePatterns,
  createPrefixPatterns,
  createWordPatterns,
  getOrdinalSpellings,
  getRequiredWords,
} from '@/model/text/searchPatterns';
import { createSnippet } from '@/model/text/snippet';
import { findMatchRanges, matchesAllPatterns, type SearchPatterns } from '@/model/text/textSearch';
import type { ActivityItem, ActivityType } from './activity';
import type { QuestionDetail, QuestionItem } from './question';
import type { SpeechItem } from './speech';

export interface Snippet {
  text: string;
  /** A minister's words must never read as the member's. */
  author: 'member' | 'minister';
}

/** Nearly every title has some of these, so they would make the source return most divisions. */
const PROCEDURAL_WORD =
  /^(act|amendment|bill|clause|committee|day|draft|lord|motion|new|opposition|order|reading|reasoned|regulation|report|stage|vote)?$/;

export function createSearchPatterns(searchText: string, type: ActivityType): SearchPatterns {
  if (type === 'question') return createPhrasePatterns(searchText);
  return type === 'speech' ? createWordPatterns(searchText) : createPrefixPatterns(searchText);
}

/**
 * The Commons Votes API matches one literal substring. Returns the most selective that every title
 * matching `searchText` holds: the stem of "childrens" is also in "Children’s".
 */
export function getVoteSearchTerm(searchText: string): string {
  const words = getRequiredWords(searchText);
  const stems = words
    .filter((word) => getOrdinalSpellings(word).length === 0)
    .map((word) => word.replace(/'.*|s$/, ''));
  const topicStems = stems.filter((stem) => !PROCEDURAL_WORD.test(stem));
  // An ordinal has two spellings, so it is sent only when there is no other word.
  const candidates = [topicStems, stems, words.flatMap(getOrdinalSpellings)];
  return (candidates.find((terms) => terms.length > 0) ?? []).reduce(
    (longest, term) => (term.length > longest.length ? term : longest),
    '',
  );
}

/** The member's own words, without the witnesses' answers that Hansard files with them. */
export function getSpokenText({ fullText, excerpt }: SpeechItem): string {
  return fullText === null ? excerpt : getSearchableText(getSpokenMarkup(fullText));
}

function getQuestionTexts(
  item: QuestionItem,
  detail: QuestionDetail | undefined,
): Record<Snippet['author'], TextBlock[]> {
  return {
    member: getReadableText(detail?.questionText, item.excerpt, true).blocks,
    minister: getReadableText(detail?.answer?.fullText, item.answerExcerpt ?? '', true).blocks,
  };
}

/**
 * The one matching rule, for the source's rows and for saved items. Without its `detail`, a question
 * is matched on its heading and excerpts only.
 */
export function matchesSearch(
  item: ActivityItem,
  patterns: SearchPatterns,
  detail?: QuestionDetail,
): boolean {
  if (item.type === 'speech') return matchesAllPatterns(getSpokenText(item), patterns);
  if (item.type !== 'question') return matchesAllPatterns(item.title, patterns);
  const { member, minister } = getQuestionTexts(item, detail);
  return (
    matchesAllPatterns(item.title, patterns) ||
    findBlockMatches([...member, ...minister], patterns).length > 0
  );
}

/** Where a speech holds the words as a phrase, their other occurrences would bury it. */
export function getHighlightPatterns(item: ActivityItem, searchText: string): SearchPatterns {
  const patterns = createSearchPatterns(searchText, item.type);
  if (item.type !== 'speech' || patterns.length < 2) return patterns;
  const phrasePatterns = createPhrasePatterns(searchText);
  return matchesAllPatterns(getSpokenText(item), phrasePatterns) ? phrasePatterns : patterns;
}

/** Returns the words around the first match in the member's own words, or null without one. */
export function findSpeechSnippet(item: SpeechItem, patterns: SearchPatterns): string | null {
  const paragraphs = getSpokenText(item).split('\n');
  for (const paragraph of paragraphs) {
    const [range] = findMatchRanges(paragraph, patterns);
    if (range) return createSnippet(paragraph, range);
  }
  return null;
}

/** Returns the words around the first match in the question, or else in its answer. */
export function findQuestionSnippet(
  item: QuestionItem,
  patterns: SearchPatterns,
  detail: QuestionDetail | undefined,
): Snippet | null {
  const texts = getQuestionTexts(item, detail);
  for (const author of ['member', 'minister'] as const) {
    const [match] = findBlockMatches(texts[author], patterns);
    if (match) return { text: createSnippet(match.text, match), author };
  }
  return null;
}
