import type { ActivityItem } from '@/model/activity/activity';
import { getSpokenText } from '@/model/activity/itemSearch';
import type { QuestionItem } from '@/model/activity/question';
import type { SpeechItem } from '@/model/activity/speech';

/** "To ask the Secretary of State for Transport, " names a department, and not a subject. */
const QUESTION_OPENING =
  /^To ask .*?(?=\b(?:what|whether|how|if|when|which|why|who|for what|pursuant|with reference)\b)/;

export type SpeechOrQuestion = SpeechItem | QuestionItem;

export function isSpeechOrQuestion(item: ActivityItem): item is SpeechOrQuestion {
  return item.type === 'speech' || item.type === 'question';
}

/** The member's own words as plain text, without a witness's or a minister's. */
export function getOwnWords(item: SpeechOrQuestion): string {
  return item.type === 'question'
    ? item.excerpt.replace(QUESTION_OPENING, '')
    : getSpokenText(item);
}
