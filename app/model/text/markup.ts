import { Parser } from 'htmlparser2';

import { toWebUrl } from '@/model/recordUrls';
import type { TextBlock, TextSpan } from './richText';
import { toScriptText } from './scriptText';
import { type Container, TextBlockBuilder, type TextStyle } from './textBlockBuilder';

type Attributes = Record<string, string | undefined>;

/** The state that an open element passes to its content. */
interface Scope {
  style: TextStyle;
  /** Null outside list items and table cells. */
  container: Container | null;
  /** `nextNumber` is null in an unordered list. */
  list: { depth: number; nextNumber: number | null } | null;
  /** False outside block elements, where Hansard separates paragraphs by line breaks. */
  isInBlock: boolean;
  isInTable: boolean;
  isHidden: boolean;
}

const ROOT_SCOPE: Scope = {
  style: {},
  container: null,
  list: null,
  isInBlock: false,
  isInTable: false,
  isHidden: false,
};

const BLOCK_TAG = /^(p|div|h[1-6]|blockquote|pre|hr|[uod]l|li|d[td]|table|caption|t[rhd])$/;
const HIDDEN_TAG = /^(script|style|del)$/;

/** Parses Hansard text or the HTML of a written answer. */
export function parseMarkup(markup: string): TextBlock[] {
  const builder = new TextBlockBuilder();
  const scopes: Scope[] = [];
  const getScope = (): Scope => scopes.at(-1) ?? ROOT_SCOPE;

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (tag === 'br') builder.breakLine();
        if (BLOCK_TAG.test(tag)) builder.endParagraph();
        scopes.push(openElement(builder, getScope(), tag, attributes));
      },
      onclosetag(tag) {
        if (BLOCK_TAG.test(tag)) builder.endParagraph();
        scopes.pop();
      },
      ontext(text) {
        const { style, container, isInBlock, isHidden } = getScope();
        if (isHidden) return;
        const paragraphs = isInBlock ? [text] : text.split(/[\r\n]+/);
        paragraphs.forEach((paragraph, index) => {
          if (index > 0) builder.endParagraph();
          builder.addText(paragraph, style, container);
        });
      },
    },
    { recognizeSelfClosing: true },
  );
  parser.end(markup);
  return builder.getBlocks();
}

/** Returns the words of `markup`, with `\n` between blocks, list items and table rows. */
export function getPlainText(markup: string): string {
  return parseMarkup(markup).flatMap(getLines).join('\n');
}

export function getBlockText(block: TextBlock): string {
  return getLines(block).join('\n');
}

function openElement(
  builder: TextBlockBuilder,
  parent: Scope,
  tag: string,
  attributes: Attributes,
): Scope {
  const scope: Scope = {
    ...parent,
    style: { ...parent.style, ...getTagStyle(tag, attributes) },
    isInBlock: parent.isInBlock || BLOCK_TAG.test(tag),
    isHidden: parent.isHidden || HIDDEN_TAG.test(tag),
  };
  // A cell holds only spans, so a list or table inside it becomes lines of that cell.
  if (parent.container?.kind === 'cell') return scope;

  const isCell = parent.isInTable && (tag === 'td' || tag === 'th');
  if (tag === 'ul' || tag === 'ol') {
    const depth = parent.list ? parent.list.depth + 1 : 0;
    scope.list = { depth, nextNumber: tag === 'ol' ? parseCount(attributes.start) : null };
  } else if (tag === 'li') {
    const depth = parent.list?.depth ?? 0;
    scope.container = { kind: 'item', marker: takeMarker(parent.list), depth, item: null };
  } else if (tag === 'table') {
    scope.isInTable = true;
    builder.startTable();
  } else if (tag === 'tr' && parent.isInTable) {
    builder.startRow();
  } else if (isCell) {
    scope.container = builder.addCell({
      isHeader: tag === 'th',
      columnSpan: parseCount(attributes.colspan),
      rowSpan: parseCount(attributes.rowspan),
    });
  }
  return scope;
}

function getTagStyle(tag: string, attributes: Attributes): TextStyle {
  if (tag === 'em' || tag === 'i') return { isItalic: true };
  if (/^(strong|b|h[1-6])$/.test(tag)) return { isBold: true };
  if (tag === 'sub') return { script: 'subscript' };
  if (tag === 'sup') return { script: 'superscript' };
  const url = tag === 'a' ? toWebUrl(attributes.href ?? '') : null;
  return url ? { url } : {};
}

/** Returns the marker of the next item of `list` and advances its numbering. */
function takeMarker(list: Scope['list']): string {
  if (!list || list.nextNumber === null) return '•';
  return `${list.nextNumber++}.`;
}

function parseCount(attribute: string | undefined): number {
  const count = Number(attribute);
  return Number.isInteger(count) && count > 0 ? count : 1;
}

function getLines(block: TextBlock): string[] {
  switch (block.kind) {
    case 'paragraph':
      return [joinSpans(block.spans)];
    case 'list':
      return block.items.map((item) => joinSpans(item.spans));
    case 'table':
      return block.rows
        .map((row) => row.map((cell) => joinSpans(cell.spans)))
        .map((texts) => texts.filter(Boolean).join(' '))
        .filter(Boolean);
  }
}

// Superscript digits stay raised, or the footnote in "250<sup>1</sup>" would read as 2501.
function joinSpans(spans: TextSpan[]): string {
  return spans
    .map(({ text, script }) =>
      script === 'superscript' ? (toScriptText(text, script) ?? text) : text,
    )
    .join('');
}
