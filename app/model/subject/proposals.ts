import { parseAttribution } from '@/model/debate/speaker';
import { getText, type Line, PROPOSED_AMENDMENT } from './proceedingLines';
import { getSoleElement } from './soleElement';
import type { SubjectHeading } from './voteSubject';

export type PartHeading = Omit<SubjectHeading, 'ayeAction'>;

/** A motion, amendment or new clause as Hansard prints it. */
export interface Proposal {
  /** Paragraphs are separated by `\n`. */
  text: string;
  moverName: string | null;
  /** The heading that directly precedes it. */
  heading: PartHeading | null;
}

const MOVER = /\s*—\s*\(([A-Z][^()\d]+?)\.?\)\.?$/;
const MOVE = /^I beg to move,?\s*/;
const MOVED_AMENDMENT = /^I beg to move,? (an |manuscript )?amendment\b/;
const PART = /^(After |Before |New )?(Clause|Schedule) (\d+[A-Z]*)$/;
/** A line with more markup than this is prose, and is not parsed in the search for a heading. */
const MAX_HEADING_MARKUP_LENGTH = 300;

/** Returns the heading in the two lines before `index`: "Clause 9", then the clause's title. */
function findHeadingBefore(lines: Line[], index: number): PartHeading | null {
  const [partLine, titleLine] = [lines[index - 2], lines[index - 1]];
  if (!partLine || !titleLine || titleLine.isItalic) return null;
  if (partLine.markup.length + titleLine.markup.length > MAX_HEADING_MARKUP_LENGTH) return null;
  const [, position, partName, number] = PART.exec(getText(partLine)) ?? [];
  if (!number) return null;
  const text = getText(titleLine);
  if (!/^[A-Z\d“‘]/.test(text) || /[.,:;—]$/.test(text) || MOVER.test(text)) return null;
  return {
    text,
    partType: partName === 'Clause' ? 'clause' : 'schedule',
    partNumber: position ? null : number,
  };
}

/**
 * Reads the proposal that starts at `index`, less the opening words that `prefix` matches.
 * Returns null when the record does not show where it ends.
 */
export function readProposal(lines: Line[], index: number, prefix?: RegExp): Proposal | null {
  const block = listBlockTexts(lines, index);
  const moverIndex = block.findIndex((text) => MOVER.test(text));
  const lineCount = (moverIndex === -1 ? findLastSentenceIndex(block) : moverIndex) + 1;
  if (lineCount === 0) return null;
  const text = block.slice(0, lineCount).join('\n');
  return {
    text: text
      .replace(prefix ?? '', '')
      .replace(MOVER, '')
      .trim(),
    moverName: MOVER.exec(text)?.[1] ?? null,
    heading: findHeadingBefore(lines, index),
  };
}

/** Returns the text from `index` to the next procedural line or the next speaker. */
function listBlockTexts(lines: Line[], index: number): string[] {
  const laterLines = lines.slice(index);
  const firstItem = laterLines[0]?.item;
  const endIndex = laterLines.findIndex(
    ({ isItalic, item }, offset) =>
      offset > 0 && (isItalic || (item !== firstItem && item.attribution !== null)),
  );
  return (endIndex === -1 ? laterLines : laterLines.slice(0, endIndex)).map(getText);
}

/** A mover's speech follows the proposal with no marker, so only one form has a certain end. */
function findLastSentenceIndex(block: string[]): number {
  let openQuoteCount = 0;
  for (const [index, text] of block.entries()) {
    openQuoteCount += text.split('“').length - text.split('”').length;
    if (openQuoteCount > 0 || !/[.”]$/.test(text)) continue;
    // A list or a further "That…" can continue a motion after a full stop.
    const isOpenList = index > 0 && text.startsWith('(') && !/”\.?$/.test(text);
    return isOpenList || /^(\(|That\b)/.test(block[index + 1] ?? '') ? -1 : index;
  }
  return -1;
}

function findIndexes(lines: Line[], isMatch: (line: Line, index: number) => boolean): number[] {
  return lines.flatMap((line, index) => (isMatch(line, index) ? [index] : []));
}

function isMove({ markup }: Line): boolean {
  return markup.includes('beg to move');
}

export function isAmendment(line: Line): boolean {
  if (line.isItalic) return PROPOSED_AMENDMENT.test(getText(line));
  return isMove(line) && MOVED_AMENDMENT.test(getText(line));
}

/** Hansard prints no mover after a proposal that a speaker moves aloud. */
function readMove(lines: Line[], index: number, prefix?: RegExp): Proposal | null {
  const proposal = readProposal(lines, index, prefix);
  const attribution = lines[index]?.item.attribution;
  const speakerName = attribution ? parseAttribution(attribution.text).name : null;
  return proposal && { ...proposal, moverName: proposal.moverName ?? speakerName };
}

/** Returns the only motion that a speaker moved in `lines`. */
export function findMovedMotion(lines: Line[]): Proposal | null {
  const index = getSoleElement(findIndexes(lines, (line) => isMove(line) && !isAmendment(line)));
  const motion = index === null ? null : readMove(lines, index, MOVE);
  return motion?.text.startsWith('That') ? motion : null;
}

/** Returns the only amendment that was moved or proposed in `lines`. */
export function findAmendment(lines: Line[]): Proposal | null {
  const index = getSoleElement(findIndexes(lines, isAmendment));
  if (index === null) return null;
  return lines[index]?.isItalic ? readProposal(lines, index) : readMove(lines, index);
}

/** Returns the only new clause or new schedule that was brought up in `lines`. */
export function findNewPart(lines: Line[]): Proposal | null {
  const index = getSoleElement(
    findIndexes(lines, (_, lineIndex) => findHeadingBefore(lines, lineIndex) !== null),
  );
  const proposal = index === null ? null : readProposal(lines, index);
  return proposal?.heading?.partNumber === null ? proposal : null;
}
