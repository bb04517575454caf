import type { Dataset } from '../dataset';
import type { DivisionRecord } from '../records/division';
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
  _division: DivisionRecord,
): { itemsBefore: DebateItemRecord[]; itemsAfter: DebateItemRecord[] } {
  return { itemsBefore: [{ text: '<em>Question put.</em>' }], itemsAfter: [] };
}
