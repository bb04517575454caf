import {
  getSpokenParagraphs,
  parseLeadingParagraphs,
  readParagraphs,
} from '@/model/debate/passageRows';
import type { Contribution } from '@/model/debate/passages';
import { getBlockText } from '@/model/text/markup';
import type { ReadableText } from '@/model/text/readableText';
import { collapseWhitespace } from '@/model/text/whitespace';

/** Enough for a minister's whole answer to an oral question. */
const FOLLOWING_TEXT_LENGTH = 800;

/**
 * Returns the end of the contribution before a speech, within `maxLength` characters. A free user
 * gets its excerpt instead, because the end is locked.
 */
export function getPrecedingText(
  contribution: Contribution,
  isUnlocked: boolean,
  maxLength: number,
): string {
  const paragraphs = getSpokenParagraphs(contribution);
  if (!isUnlocked) return readParagraphs(paragraphs, false).blocks.map(getBlockText).join(' ');

  const { blocks } = parseLeadingParagraphs(paragraphs.reverse(), maxLength);
  const text = collapseWhitespace(blocks.reverse().map(getBlockText).join(' '));
  if (text.length <= maxLength) return text;
  const tail = text.slice(-maxLength);
  // A cut inside a sentence can change its sense, so a sentence that starts early enough is preferred.
  const sentenceEndIndex = tail.slice(0, maxLength / 2).search(/[.?!] [A-Z]/);
  return `…${tail.slice(tail.indexOf(' ', sentenceEndIndex) + 1)}`;
}

/** Returns the start of the contribution after a speech. */
export function getFollowingText(contribution: Contribution, isUnlocked: boolean): ReadableText {
  const paragraphs = getSpokenParagraphs(contribution);
  return isUnlocked
    ? parseLeadingParagraphs(paragraphs, FOLLOWING_TEXT_LENGTH)
    : readParagraphs(paragraphs, false);
}
