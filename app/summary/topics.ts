import { GENERIC_WORDS } from './stopWords';
import { countTerms } from './termCounts';

const MAX_TOPIC_COUNT = 6;
const MIN_SOURCE_COUNT = 2;
/** By word count. A longer term says more, so it wins unless it is much rarer. */
const LENGTH_WEIGHTS = [0.5, 1.5, 2];
const TITLE_WEIGHT = 2;

// Members address each other as "the hon. Member for Bath (Jane Smith)".
const COLLEAGUE_PATTERN = /Members? for [^().]{1,80}\([^()]*\)/g;

export interface TopicSource {
  /** The debate's or question's heading. It is never counted: it marks which words are subjects. */
  title: string;
  text: string;
}

export interface Topic {
  term: string;
  /** How many speeches and questions use the term. */
  count: number;
}

/** A single word counts as a subject only if a debate or question was named after it. */
function getSubjectWeight(words: string[], isInTitle: boolean): number {
  const isGenericWord = words.length === 1 && (!isInTitle || GENERIC_WORDS.has(words.join()));
  if (isGenericWord) return 0;
  return (LENGTH_WEIGHTS[words.length - 1] ?? 0) * (isInTitle ? TITLE_WEIGHT : 1);
}

/**
 * Returns the subjects that recur in the most sources, preferring "social care" to "care".
 * Members name their own seat whatever the subject, so the words of `seatName` are no topic.
 */
export function findTopics(sources: TopicSource[], seatName: string): Topic[] {
  const titleTerms = countTerms(sources.map(({ title }) => title));
  const seatTerms = countTerms([seatName]);
  const texts = sources.map(({ text }) => text.replace(COLLEAGUE_PATTERN, '.'));
  const candidates: { topic: Topic; words: string[]; score: number }[] = [];
  countTerms(texts).forEach(({ spelling, textCount }, key) => {
    if (textCount < MIN_SOURCE_COUNT || seatTerms.has(key)) return;
    const words = key.split(' ');
    const score = textCount * getSubjectWeight(words, titleTerms.has(key));
    if (score > 0) candidates.push({ topic: { term: spelling, count: textCount }, words, score });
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
