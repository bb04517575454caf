import type { QuestionItem } from '@/model/activity/question';
import type { SpeechItem } from '@/model/activity/speech';
import { getSpokenMarkup } from '@/model/debate/passages';
import { decodeEntities } from '@/model/text/entities';

const TABLE_CELL_END = /<\/t[dh]>/g;
const TAG = /<[^>]*>/g;

/** "To ask the Secretary of State for Transport, " names a department, and not a subject. */
const QUESTION_OPENING =
  /^To ask .*?(?=\b(?:what|whether|how|if|when|which|why|who|for what|pursuant|with reference)\b)/;

/** The member's own words as plain text, without a witness's or a minister's. */
export function getOwnWords(item: SpeechItem | QuestionItem): string {
  if (item.type === 'question') return item.excerpt.replace(QUESTION_OPENING, '');
  if (item.fullText === null) return item.excerpt;
  // The markup parser is too slow for a month of speeches, and only the words are needed.
  return decodeEntities(
    getSpokenMarkup(item.fullText).replace(TABLE_CELL_END, '\n').replace(TAG, ''),
  );
}
