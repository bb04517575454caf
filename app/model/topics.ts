import { GENERIC_WORDS, STOP_WORDS } from './stopWords';

const MAX_TOPIC_COUNT = 6;
const MIN_SOURCE_COUNT = 2;
/** By word count. A longer term says more, so it wins unless it is much rarer. */
const LENGTH_WEIGHTS = [0.5, 1.5, 2];
const TITLE_WEIGHT = 2;

// A word, or a mark that ends a phrase.
const TOKEN_PATTERN = /[A-Za-zÀ-ž]+(?:['’-][A-Za-zÀ-ž]+)*|\S/g;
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

/** Returns the runs of adjacent words that hold no stop word, possessive or punctuation. */
function findPhrases(text: string): string[][] {
  const phrases: string[][] = [[]];
  for (const token of text.replace(COLLEAGUE_PATTERN, '.').match(TOKEN_PATTERN) ?? []) {
    const phrase = phrases.at(-1) ?? [];
    const isSubjectWord =
      token.length > 1 && !STOP_WORDS.has(token.toLowerCase()) && !/['’]/.test(token);
    if (isSubjectWord) phrase.push(token);
    else if (phrase.length > 0) phrases.push([]);
  }
  return phrases;
}

/** Maps each term of one to three words, in lower case, to its spelling in `text`. */
function collectTerms(text: string): Map<string, string> {
  const terms = new Map<string, string>();
  for (const words of findPhrases(text)) {
    for (let start = 0; start < words.length; start++) {
      let term = '';
      for (const word of words.slice(start, start + LENGTH_WEIGHTS.length)) {
        term = term === '' ? word : `${term} ${word}`;
        terms.set(term.toLowerCase(), term);
      }
    }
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

/** A single word counts as a subject only if a debate or question was named after it. */
function getSubjectWeight(words: string[], isInTitle: boolean): number {
  const isVagueWord = words.length === 1 && (!isInTitle || GENERIC_WORDS.has(words.join()));
  if (isVagueWord) return 0;
  return (LENGTH_WEIGHTS[words.length - 1] ?? 0) * (isInTitle ? TITLE_WEIGHT : 1);
}

/**
 * Returns the subjects that recur in the most sources, preferring "social care" to "care".
 * Members name their own seat whatever the subject, so the words of `seatName` are no topic.
 */
export function findTopics(sources: TopicSource[], seatName: string): Topic[] {
  const titleTerms = collectTerms([...new Set(sources.map(({ title }) => title))].join('.'));
  const seatTerms = collectTerms(seatName);
  const candidates: { topic: Topic; words: string[]; score: number }[] = [];
  countTerms(sources).forEach((topic, key) => {
    if (topic.count < MIN_SOURCE_COUNT || seatTerms.has(key)) return;
    const words = key.split(' ');
    const score = topic.count * getSubjectWeight(words, titleTerms.has(key));
    if (score > 0) candidates.push({ topic, words, score });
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
