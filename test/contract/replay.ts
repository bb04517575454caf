import assert from 'node:assert/strict';

import type { ParliamentApi } from '@/api/parliamentApi';
import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import { MAX_EXCERPT_LENGTH } from '@/model/text/excerpt';
import { readHistory } from '../unit/api/readHistory';
import { createStubApi, MEMBER } from '../unit/api/stubApi';

/** The requests of every replay, one list for each. */
export const replayedUrls: URL[][] = [];

export function createReplayApi(getBody: (url: URL) => unknown): ParliamentApi {
  const { api, urls } = createStubApi(getBody);
  replayedUrls.push(urls);
  return api;
}

export function getAllItems(
  api: ParliamentApi,
  type: ActivityType,
  memberId: number,
): Promise<ActivityItem[]> {
  return readHistory(api, { member: { ...MEMBER, id: memberId }, type });
}

/** Returns the words of `markup` by a method that shares no code with the parser. */
export function extractWords(markup: string): string[] {
  const text = markup
    .replace(/<\/?(p|br|li|[ou]l|t[dhr]|table|caption)\b[^>]*>/gi, ' ')
    .replace(/<\/?[a-z][^>]*>/gi, '')
    .replaceAll('&quot;', '"')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
  return splitWords(text);
}

/** Normalises superscript digits to plain digits. */
export function splitWords(text: string): string[] {
  return text.normalize('NFKC').split(/\s+/).filter(Boolean);
}

export function assertExcerptOf(excerpt: string, markup: string): void {
  assert.ok(excerpt.length > 0 && excerpt.length <= MAX_EXCERPT_LENGTH, excerpt);
  const fullWords = extractWords(markup);
  if (splitWords(excerpt).join(' ') === fullWords.join(' ')) return;

  assert.ok(excerpt.endsWith('…'), excerpt);
  const words = splitWords(excerpt.slice(0, -1));
  assert.deepEqual(words, fullWords.slice(0, words.length));
}
