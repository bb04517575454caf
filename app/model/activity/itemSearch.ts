import { getPlainText } from '@/model/text/markup';
import { createSearchPatterns, createSnippet, matchesAllPatterns } from '@/model/text/textSearch';
import type { ActivityItem } from './activity';
import type { QuestionDetail, QuestionItem } from './question';

export interface Snippet {
  text: string;
  /** A minister's words must never read as the member's. */
  author: 'member' | 'minister';
}

function getQuestionTexts(item: QuestionItem, detail: QuestionDetail | undefined): Snippet[] {
  const question = detail?.questionText ? getPlainText(detail.questionText) : item.excerpt;
  const answer = detail?.answer ? getPlainText(detail.answer.fullText) : item.answerExcerpt;
  return [
    { text: question, author: 'member' },
    { text: answer ?? '', author: 'minister' },
  ];
}

function getSearchableTexts(item: ActivityItem, detail: QuestionDetail | undefined): Snippet[] {
  if (item.type === 'question') return getQuestionTexts(item, detail);
  const text = item.type === 'speech' ? getPlainText(item.fullText ?? '') : item.title;
  return [{ text, author: 'member' }];
}

/** Applies a search on the device. `detail` is the question's full text, where it is loaded. */
export function matchesSearch(
  item: ActivityItem,
  searchText: string,
  detail: QuestionDetail | undefined,
): boolean {
  const patterns = createSearchPatterns(searchText, item.type);
  return getSearchableTexts(item, detail).some(({ text }) => matchesAllPatterns(text, patterns));
}

export function getSnippet(
  item: ActivityItem,
  searchText: string,
  detail: QuestionDetail | undefined,
): Snippet | null {
  const patterns = createSearchPatterns(searchText, item.type);
  for (const { text, author } of getSearchableTexts(item, detail)) {
    const snippet = createSnippet(text, patterns);
    if (snippet) return { text: snippet, author };
  }
  return null;
}
