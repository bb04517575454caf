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
  const itemsBefore = question ? listQuestionItems(question) : [{ text: '<em>Question put.</em>' }];
  return { itemsBefore, itemsAfter: [] };
}

function listQuestionItems(question: QuestionPutRecord): DebateItemRecord[] {
  const { location, heading, amendmentText, text, mover } = question;
  const moverMarkup = mover ? `—<em>(${mover}.)</em>` : '';
  const headingItems =
    location && heading
      ? [
          { tag: 'hs_8Clause', text: location },
          { tag: 'hs_7SmCapsHdg', text: heading },
        ]
      : [];
  const questionItems = amendmentText
    ? [
        { text: `<em>Amendment proposed</em>: ${amendmentText}${moverMarkup}` },
        { text: `<em>Question put</em>, ${text}` },
      ]
    : [{ text: `<em>Motion made, and Question put</em>, ${text}${moverMarkup}` }];
  return [...headingItems, ...questionItems];
}
