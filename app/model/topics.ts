import { GENERIC_WORDS, STOP_WORDS } from './stopWords';

const MAX_TOPIC_COUNT = 6;
const MIN_SOURCE_COUNT = 2;
const TOKEN_PATTERN = /[\p{L}]+(?:['’-]\p{L}+)*|[^\p{L} ]/gu;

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

/** Maps each word and pair of adjacent words that could name a subject to its spelling in `text`. */
function collectTerms(text: string): Map<string, string> {
  const terms = new Map<string, string>();
  let previousWord: string | null = null;
  for (const word of text.match(TOKEN_PATTERN) ?? []) {
    const key = word.toLowerCase();
    if (word.length < 2 || STOP_WORDS.has(key) || /['’]/.test(word)) {
      previousWord = null;
      continue;
    }
    terms.set(key, word);
    if (previousWord) terms.set(`${previousWord.toLowerCase()} ${key}`, `${previousWord} ${word}`);
    previousWord = word;
  }
  return terms;
}

function countTerms(sources: TopicSource[]): Map<string, Topic> {
  const topics = new Map<string, Topic>();
  for (const { text } of sources) {
    for (const [key, spelling] of collectTerms(text)) {
      const topic = topics.get(key);
      if (!topic) {
        topics.set(key, { term: spelling, count: 1 });
        continue;
      }
      topic.count += 1;
      // A term keeps its capitals only if it always has them, as a name does.
      if (spelling === key) topic.term = key;
    }
  }
  return topics;
}

/** Returns the subjects that recur in the most sources, preferring "social care" to "care". */
export function findTopics(sources: TopicSource[]): Topic[] {
  const titleTerms = collectTerms([...new Set(sources.map(({ title }) => title))].join('.'));
  const candidates = [...countTerms(sources)]
    .filter(([, { count }]) => count >= MIN_SOURCE_COUNT)
    .map(([key, topic]) => {
      const words = key.split(' ');
      return { topic, words, score: topic.count * getSubjectWeight(key, words, titleTerms) };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const topics: Topic[] = [];
  const usedWords = new Set<string>();
  for (const { topic, words } of candidates) {
    if (topics.length === MAX_TOPIC_COUNT) break;
    if (words.some((word) => usedWords.has(word))) continue;
    words.filter((word) => !GENERIC_WORDS.has(word)).forEach((word) => usedWords.add(word));
    topics.push(topic);
  }
  return topics.sort((first, second) => second.count - first.count);
}

function getSubjectWeight(key: string, words: string[], titleTerms: Map<string, string>): number {
  const isInTitle = titleTerms.has(key);
  if (words.length === 1) return isInTitle && !GENERIC_WORDS.has(key) ? 1 : 0;
  return isInTitle ? 3 : 1.5;
}
