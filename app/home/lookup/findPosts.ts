import { distance } from 'fastest-levenshtein';

import { sortDescending } from '@/api/collections';
import type { Post } from '@/model/member/lookup';
import { splitName } from '@/model/member/nameMatching';

const POST_KEYWORDS = [
  'minister',
  'secretary',
  'chancellor',
  'leader',
  'general',
  'whip',
  'shadow',
];
const OPTIONAL_WORDS = new Set(['of', 'for', 'to', 'and', 'state', 'hm', 'official', 'uk']);

function splitPostName(name: string): string[] {
  return splitName(name.replace(/\bpm\b/gi, 'Prime Minister')).filter(
    (word) => !OPTIONAL_WORDS.has(word),
  );
}

/** Allows one typing error. */
function includesWord(words: string[], typedWord: string): boolean {
  return words.some((word) => distance(typedWord, word) <= 1);
}

export function isPostQuery(query: string): boolean {
  return splitPostName(query).some((word) => includesWord(POST_KEYWORDS, word));
}

/** The posts whose name holds every word of `query`, led by those that start with its words. */
export function findPosts(query: string, posts: Post[]): Post[] {
  const queryWords = splitPostName(query);
  const matches = posts
    .map((post) => ({ post, words: splitPostName(post.name) }))
    .filter(({ words }) => queryWords.every((queryWord) => includesWord(words, queryWord)));
  return sortDescending(matches, ({ words }) => [
    Number(!words.includes('shadow')),
    Number(words.slice(0, queryWords.length).every((word) => includesWord(queryWords, word))),
    -words.length,
  ]).map(({ post }) => post);
}
