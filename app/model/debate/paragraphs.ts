import { getPlainText } from '@/model/text/markup';
import { collapseWhitespace } from '@/model/text/whitespace';
import { findColumns } from './columns';

// A debate reaches 700 KB, so these rules read the markup as a string and leave parsing to the rows on screen.

export interface Paragraph {
  /** Hansard markup. */
  markup: string;
  /** The printed column in which the paragraph starts. */
  column: string | null;
}

export type ParagraphRole =
  | { kind: 'speech' }
  /** Italic text within a speech, such as an explanatory statement. The speech resumes after it. */
  | { kind: 'aside' }
  /** Ends the speech before it. */
  | { kind: 'procedure' }
  /** A witness's answer, which Hansard files inside the question. `markup` omits the name. */
  | { kind: 'answer'; speakerName: string; markup: string };

const TAG = /<[^>]*>/g;
const LEADING_MARKERS = /^(?:<span[^>]*><\/span>\s*)+/;
const ITALIC_LEAD = /^\[?(?:<em>.*?<\/em>|<span[^>]*><\/span>|\s)+/;
const BOLD_LEAD = /^(?:(?:<em>)?<strong>.*?<\/strong>(?:<\/em>)?)+:?/;
const WORD_CHARACTER = /[A-Za-z\d]/;

const CLAUSE_HEADING = /^(?:(?:After|Before|New) )?(?:Clause|Schedule) \d+[A-Z]*$/;
const PROCEDURAL_FORMULA =
  /^\[?(?:Ordered|Resolved|Brought up|Adjourned|On resuming|Division No|Presentation and)\b/;
const PROCEDURAL_SUBJECT =
  /^(?:(?:main|original|government|lords|new) )?(?:question|amendment|motion|clause|schedule|bill|house|committee|sitting|proceedings|debate)s?\b|^the (?:house|committee|chair|(?:deputy )?speaker)\b|^(?:more than )?\w+ \w+ having elapsed/i;
const PROCEDURAL_VERB =
  /\b(?:put|proposed|made|(?:dis)?agreed|negatived|withdrawn|e?lapsed|read|added|ordered|reported|divided|proceeded|rose|suspended|adjourned|interrupted|resumed)\b/;

/** Hansard separates paragraphs by line breaks. A table stays one paragraph. */
export function splitParagraphs(markup: string, firstColumn: string | null): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let column = firstColumn;
  for (const line of splitLines(markup)) {
    // Most lines have no tag, and a search reads every line of every saved speech.
    if (!line.includes('<')) {
      paragraphs.push({ markup: line, column });
      continue;
    }
    const leadingMarkers = LEADING_MARKERS.exec(line)?.[0] ?? '';
    column = findColumns(leadingMarkers).at(-1) ?? column;
    const content = line.slice(leadingMarkers.length);
    if (hasText(content)) paragraphs.push({ markup: content, column });
    column = findColumns(content).at(-1) ?? column;
  }
  return paragraphs;
}

function splitLines(markup: string): string[] {
  const rawLines = markup.replaceAll('\r', '\n').split('\n');
  if (!markup.includes('<table')) return rawLines.map((line) => line.trim()).filter(Boolean);

  const lines: string[] = [];
  let pendingText = '';
  for (const line of rawLines) {
    pendingText += line;
    if (pendingText.lastIndexOf('<table') > pendingText.lastIndexOf('</table>')) {
      pendingText += ' ';
    } else {
      lines.push(pendingText.trim());
      pendingText = '';
    }
  }
  return [...lines, pendingText].filter(Boolean);
}

function hasText(markup: string): boolean {
  return markup.startsWith('<') ? removeTags(markup) !== '' : markup !== '';
}

function removeTags(markup: string): string {
  return collapseWhitespace(markup.replace(TAG, ''));
}

export function getParagraphRole(markup: string): ParagraphRole {
  if (!markup.startsWith('<') && !markup.startsWith('[')) {
    return { kind: CLAUSE_HEADING.test(markup) ? 'procedure' : 'speech' };
  }
  return findAnswer(markup) ?? { kind: getItalicRole(markup) };
}

function findAnswer(markup: string): ParagraphRole | null {
  const label = BOLD_LEAD.exec(markup)?.[0];
  if (!label) return null;
  const labelText = getPlainText(label);
  if (!labelText.endsWith(':')) return null;
  return {
    kind: 'answer',
    speakerName: labelText.slice(0, -1).trim(),
    markup: markup.slice(label.length),
  };
}

/** Hansard sets what nobody spoke in italics, or opens it with an italic formula. */
function getItalicRole(markup: string): 'speech' | 'aside' | 'procedure' {
  const lead = ITALIC_LEAD.exec(markup)?.[0] ?? '';
  const leadText = removeTags(lead);
  if (leadText === '') return 'speech';
  const isFormula =
    PROCEDURAL_FORMULA.test(leadText) ||
    (PROCEDURAL_SUBJECT.test(leadText) && PROCEDURAL_VERB.test(leadText));
  if (isFormula) return 'procedure';
  return WORD_CHARACTER.test(removeTags(markup.slice(lead.length))) ? 'speech' : 'aside';
}
