import { removeTitles } from '@/model/member/nameMatching';

// Parliament matches a literal substring, so typed text is rewritten in the form of its records.

function splitWords(text: string): string[] {
  return text.match(/\p{L}[\p{L}'-]*/gu) ?? [];
}

/** "Carmody, Rt. Hon. Judith, MP" gives "Judith Carmody". */
export function toMemberSearchText(query: string): string {
  const surnameLast = query.split(',').reverse().join(' ');
  // "M.P." is one word.
  const text = surnameLast.replace(/\b([a-z])\.([a-z])\b/gi, '$1$2');
  return removeTitles(splitWords(text)).join(' ');
}

/** "St. Austell & Newquay." gives "St Austell and Newquay". */
export function toSeatSearchText(query: string): string {
  return query
    .replaceAll('&', ' and ')
    .replace(/\bsaint\b/gi, 'St')
    .split(',')
    .map((part) => splitWords(part).join(' '))
    .filter(Boolean)
    .join(', ');
}
