import type { ActivityItem } from '@/model/activity/activity';
import { findColleagueReferences } from './colleagues';
import { getOwnWords, isSpeechOrQuestion } from './ownWords';
import { countTerms, type TermCount } from './termCounts';
import { BACKGROUND_PHRASES, BROAD_NAMES, GENERIC_WORDS } from './vocabulary';

export const TOPIC_TYPES = ['speech', 'question'] as const;

const MAX_TOPIC_COUNT = 6;
const MIN_ITEM_COUNT = 2;
/** An idiom such as "perfect storm" often occurs twice, so two words that no title holds need more. */
const MIN_WORD_PAIR_ITEM_COUNT = 3;
/** By word count. A longer term says more, so it wins unless it is much rarer. */
const LENGTH_WEIGHTS = [0.5, 1.5, 2, 2.25];
const TITLE_WEIGHT = 2;
/** Words that share this many first letters are one subject: "Israel" and "Israeli". */
const STEM_LENGTH = 6;

export interface Topic {
  term: string;
  /** How many speeches and questions use the term. */
  count: number;
}

interface Candidate {
  topic: Topic;
  words: string[];
  score: number;
  isClear: boolean;
}

function isBackground(key: string): boolean {
  return GENERIC_WORDS.has(key) || BACKGROUND_PHRASES.some((phrase) => key.includes(phrase));
}

/** A title is never counted: it marks which words are subjects. */
function isClearSubject(
  key: string,
  { isNounPhrase, textIndexes }: TermCount,
  isInTitle: boolean,
): boolean {
  if (!key.includes(' ') || BROAD_NAMES.has(key)) return isInTitle && isNounPhrase;
  if (isInTitle) return true;
  const isWordPair = key.split(' ').filter((word) => word !== 'of').length === 2;
  return isNounPhrase && (!isWordPair || textIndexes.length >= MIN_WORD_PAIR_ITEM_COUNT);
}

/**
 * A name, or a noun phrase that shares a word with a title. These can be fragments, such as the
 * "Innovation" of "UK Research and Innovation", so they are topics only where no subject is clear.
 */
function isLikelySubject(
  key: string,
  { isNounPhrase, isName }: TermCount,
  titleTerms: Map<string, TermCount>,
): boolean {
  if (!key.includes(' ') || BROAD_NAMES.has(key)) return isName && titleTerms.has(key);
  const isTitleWord = (word: string): boolean => titleTerms.has(word) && !GENERIC_WORDS.has(word);
  return isName || (isNounPhrase && key.split(' ').some(isTitleWord));
}

/**
 * Returns the subjects that recur in the most items, preferring "social care" to "care". Members
 * name their own seat and their colleagues' whatever the subject, so neither is a topic.
 */
export function findTopics(items: ActivityItem[], seatName: string | null): Topic[] {
  const textItems = items.filter(isSpeechOrQuestion);
  const texts = textItems.map(getOwnWords);
  const titleTerms = countTerms([...new Set(textItems.map(({ title }) => title))]);
  const seatTerms = countTerms([
    seatName ?? '',
    ...new Set(texts.flatMap(findColleagueReferences)),
  ]);

  const candidates: Candidate[] = [];
  countTerms(texts, titleTerms).forEach((termCount, key) => {
    const count = termCount.textIndexes.length;
    if (count < MIN_ITEM_COUNT || seatTerms.has(key) || isBackground(key)) return;
    const isInTitle = titleTerms.has(key);
    const isClear = isClearSubject(key, termCount, isInTitle);
    if (!isClear && !isLikelySubject(key, termCount, titleTerms)) return;
    const words = key.split(' ');
    const score = count * (LENGTH_WEIGHTS[words.length - 1] ?? 0) * (isInTitle ? TITLE_WEIGHT : 1);
    candidates.push({ topic: { term: termCount.spelling, count }, words, score, isClear });
  });

  const clearCandidates = candidates.filter(({ isClear }) => isClear);
  return selectDistinctTopics(clearCandidates.length > 0 ? clearCandidates : candidates);
}

/** Takes the best candidates that share no specific word, and orders them by count. */
function selectDistinctTopics(candidates: Candidate[]): Topic[] {
  const topics: Topic[] = [];
  const usedStems = new Set<string>();
  for (const { topic, words } of candidates.sort((first, second) => second.score - first.score)) {
    if (topics.length === MAX_TOPIC_COUNT) break;
    const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
    const identifyingWords = specificWords.length > 0 ? specificWords : words;
    if (identifyingWords.some((word) => usedStems.has(word.slice(0, STEM_LENGTH)))) continue;
    words.forEach((word) => usedStems.add(word.slice(0, STEM_LENGTH)));
    topics.push(topic);
  }
  return topics.sort((first, second) => second.count - first.count);
}

/** Returns the items that `findTopics` counts for `term`. */
export function findTopicItems(items: ActivityItem[], term: string): ActivityItem[] {
  const textItems = items.filter(isSpeechOrQuestion);
  const termCount = countTerms(textItems.map(getOwnWords)).get(term.toLowerCase());
  return termCount?.textIndexes.flatMap((index) => textItems[index] ?? []) ?? [];
}
