import type { DebateItem, TextItem } from '@/model/debate/debate';
import { splitParagraphs } from '@/model/debate/paragraphs';
import { getPlainText } from '@/model/text/markup';
import { collapseWhitespace } from '@/model/text/whitespace';

/** One paragraph of a debate. Only the few that bear on a question are ever parsed. */
export interface Line {
  markup: string;
  /** Hansard starts each procedural line and explanatory statement in italics. */
  isItalic: boolean;
  item: TextItem;
}

const STATEMENT = /^(This|These|See)\b/;
export const PROPOSED_AMENDMENT = /^Amendments?( \(\w+\))? proposed\b/;
const DECISION =
  /Question|Resolved|Ordered|agreed to|negatived|withdrawn|\bmade\b|added to|Second time|stand part/;

export function getText({ markup }: Line): string {
  return collapseWhitespace(getPlainText(markup));
}

/** True for a line that puts or decides a question. Nothing before it belongs to the next one. */
export function isBoundary(line: Line): boolean {
  if (!line.isItalic) return false;
  const text = getText(line);
  return DECISION.test(text) && !STATEMENT.test(text) && !PROPOSED_AMENDMENT.test(text);
}

/** Returns the lines between the item at `index` and the division or section before it. */
export function listLinesBefore(items: DebateItem[], index: number): Line[] {
  const startIndex = items.slice(0, index).findLastIndex(isSeparator) + 1;
  return removeAgreedClosure(items.slice(startIndex, index).flatMap(splitLines));
}

/** Returns the lines of the few items that record the result of the division at `index`. */
export function listResultLines(items: DebateItem[], index: number): Line[] {
  const laterItems = items.slice(index + 1);
  const endIndex = laterItems.findIndex(
    (item) => isSeparator(item) || (item.kind === 'text' && item.attribution !== null),
  );
  return (endIndex === -1 ? laterItems : laterItems.slice(0, endIndex)).flatMap(splitLines);
}

function isSeparator({ kind }: DebateItem): boolean {
  return kind === 'division' || kind === 'section';
}

// Procedure and headings can be the last paragraphs of a speech, so an item is not the unit.
function splitLines(item: DebateItem): Line[] {
  if (item.kind !== 'text') return [];
  return splitParagraphs(item.markup, null).map(({ markup }) => ({
    markup,
    isItalic: markup.startsWith('<em>'),
    item,
  }));
}

/** A closure ends the debate on a motion, and leaves that motion as the question. */
function removeAgreedClosure(lines: Line[]): Line[] {
  const index = lines.findLastIndex(
    (line) => line.isItalic && getText(line).endsWith('That the Question be now put.'),
  );
  const resultLine = index === -1 ? undefined : lines[index + 1];
  if (!resultLine || getText(resultLine) !== 'Question agreed to.') return lines;
  return [...lines.slice(0, index), ...lines.slice(index + 2)];
}
