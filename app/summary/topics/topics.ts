import type { ActivityItem } from '@/model/activity/activity';
import type { QuestionItem } from '@/model/activity/question';
import type { SpeechItem } from '@/model/activity/speech';
import { findColleagueReferences } from './colleagues';
import { getOwnWords } from './ownWords';
import { countTerms, type TermCount } from './termCounts';
import { BACKGROUND_PHRASES, BROAD_NAMES, GENERIC_WORDS } from './vocabulary';

export const TOPIC_TYPES = ['speech', 'question'] as const;

const MAX_TOPIC_COUNT = 6;
const MIN_ITEM_COUNT = 2;
/** A turn of phrase often occurs twice, so a term that no title holds needs more. */
const MIN_UNTITLED_ITEM_COUNT = 3;
/** By word count. A longer term says more, so it wins unless it is much rarer. */
const LENGTH_WEIGHTS = [0.5, 1.5, 2, 2];
const TITLE_WEIGHT = 2;

export interface Topic {
  term: string;
  /** How many speeches and questions use the term. */
  count: number;
}

function selectTextItems(items: ActivityItem[]): (SpeechItem | QuestionItem)[] {
  return items.filter((item) => item.type === 'speech' || item.type === 'question');
}

function isSubject(
  key: string,
  { isNounPhrase, textIndexes }: TermCount,
  isInTitle: boolean,
): boolean {
  if (GENERIC_WORDS.has(key) || BACKGROUND_PHRASES.some((phrase) => key.includes(phrase)))
    return false;
  if (!key.includes(' ') || BROAD_NAMES.has(key)) return isInTitle && isNounPhrase;
  return isInTitle || (isNounPhrase && textIndexes.length >= MIN_UNTITLED_ITEM_COUNT);
}

export function findTopics(items: ActivityItem[], seatName: string | null): Topic[] {
  const textItems = selectTextItems(items);
  const texts = textItems.map(getOwnWords);
  const titleTerms = countTerms([...new Set(textItems.map(({ title }) => title))]);
  const seatTerms = countTerms([
    seatName ?? '',
    ...new Set(texts.flatMap(findColleagueReferences)),
  ]);

  const candidates: { topic: Topic; words: string[]; score: number }[] = [];
  countTerms(texts).forEach((termCount, key) => {
    const count = termCount.textIndexes.length;
    if (count < MIN_ITEM_COUNT || seatTerms.has(key)) return;
    const isInTitle = titleTerms.has(key);
    if (!isSubject(key, termCount, isInTitle)) return;
    const words = key.split(' ');
    const score = count * (LENGTH_WEIGHTS[words.length - 1] ?? 0) * (isInTitle ? TITLE_WEIGHT : 1);
    candidates.push({ topic: { term: termCount.spelling, count }, words, score });
  });

  const topics: Topic[] = [];
  const usedWords = new Set<string>();
  for (const { topic, words } of candidates.sort((first, second) => second.score - first.score)) {
    if (topics.length === MAX_TOPIC_COUNT) break;
    const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
    const identifyingWords = specificWords.length > 0 ? specificWords : words;
    if (identifyingWords.some((word) => usedWords.has(word))) continue;
    words.forEach((word) => usedWords.add(word));
    topics.push(topic);
  }
  return topics.sort((first, second) => second.count - first.count);
}

/** Returns the items that `findTopics` counts for `term`. */
export function findTopicItems(items: ActivityItem[], term: string): ActivityItem[] {
  const textItems = selectTextItems(items);
  const termCount = countTerms(textItems.map(getOwnWords)).get(term.toLowerCase());
  return termCount?.textIndexes.flatMap((index) => textItems[index] ?? []) ?? [];
}
