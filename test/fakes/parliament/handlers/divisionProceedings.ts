import type { Dataset } from '../dataset';
import type { DivisionRecord, QuestionPutRecord } from '../records/division';
import type { DebateItemRecord } from '../records/speech';
import type { DebateKey } from './hansardRoute';

/** Returns the debate that holds `division`, or null when Hansard files it in none. */
export function getDivisionDebate(division: DivisionRecord): DebateKey | null {
  if (division.isDeferred) return null;
  const title = /^.*? Bill\b/.exec(division.title)?.[0] ?? division.title;
  return { date: division.date, venue: 'Commons Chamber', title };
}

/** Returns the items that stand just before and just after `division` in its debate. */
export function listDivisionProceedings(
  _dataset: Dataset,
  { question }: DivisionRecord,
): { itemsBefore: DebateItemRecord[]; itemsAfter: DebateItemRecord[] } {
  const itemsBefore = question
    ? [...listHeadingItems(question), ...listQuestionItems(question)]
    : [{ text: '<em>Question put.</em>' }];
  return { itemsBefore, itemsAfter: [] };
}

function listHeadingItems({ location, heading }: QuestionPutRecord): DebateItemRecord[] {
  if (!location || !heading) return [];
  return [
    { tag: 'hs_8Clause', text: location },
    { tag: 'hs_7SmCapsHdg', text: heading },
  ];
}

function listQuestionItems(question: QuestionPutRecord): DebateItemRecord[] {
  const { amendmentText, clauseLines, text, mover } = question;
  const moverMarkup = mover ? `—<em>(${mover}.)</em>` : '';
  const questionItem = { text: `<em>Question put</em>, ${text}` };
  if (amendmentText) {
    return [{ text: `<em>Amendment proposed</em>: ${amendmentText}${moverMarkup}` }, questionItem];
  }
  if (clauseLines) {
    return [
      { tag: 'hs_AmendmentLevel1', text: `“${clauseLines.join('\r\n')}${moverMarkup}` },
      { text: '<em>Brought up, and read the First time.</em>' },
      questionItem,
    ];
  }
  return [{ text: `<em>Motion made, and Question put</em>, ${text}${moverMarkup}` }];
}
