import { getPlainText } from '@/model/text/markup';
import { collapseWhitespace } from '@/model/text/whitespace';

const LAPSED_REPLY = /^It has not proved possible to \w+\b.{0,100}?\b(prorogation|dissolution)\b/i;

/** Enough markup for the standard sentence. An answer can hold a table of 650 rows. */
const MARKUP_PREFIX_LENGTH = 500;

/** Recognises the standard reply that replaces an answer at a prorogation or dissolution. */
export function getLapsedState(answerMarkup: string): 'prorogued' | 'dissolved' | null {
  if (!answerMarkup.includes('proved')) return null;
  const text = collapseWhitespace(getPlainText(answerMarkup.slice(0, MARKUP_PREFIX_LENGTH)));
  const cause = LAPSED_REPLY.exec(text)?.[1]?.toLowerCase();
  if (!cause) return null;
  return cause === 'prorogation' ? 'prorogued' : 'dissolved';
}
