import type { ListItem, TableCell, TextBlock, TextSpan } from './richText';
import { collapseWhitespace } from './whitespace';

export type TextStyle = Omit<TextSpan, 'text'>;

/** `item` is null until the list item receives text. */
type ItemContainer = { kind: 'item'; marker: string; depth: number; item: ListItem | null };

export type Container = ItemContainer | { kind: 'cell'; cell: TableCell };

/** Bounds the work and the layout that `colspan` and `rowspan` attributes can cause. */
const MAX_SPANNED_COLUMN_COUNT = 50;

/** Collects a stream of text and structure events into blocks with normalised whitespace. */
export class TextBlockBuilder {
  private readonly blocks: TextBlock[] = [];
  /** The spans that receive text. Null between paragraphs. */
  private spans: TextSpan[] | null = null;
  /** Whitespace that is written only if more text follows it. */
  private separator: TextSpan | null = null;
  private rows: TableCell[][] = [];
  private columnIndex = 0;
  /** By column index, the number of rows from the top that a `rowspan` has covered. */
  private coveredRowCounts: number[] = [];

  addText(text: string, style: TextStyle, container: Container | null): void {
    const words = collapseWhitespace(text);
    if (/^\s/.test(text)) this.separator ??= { text: ' ', ...style };
    if (words === '') return;

    if (!this.spans) {
      this.spans = this.openSpans(container);
      this.breakLine();
    }
    if (this.separator && this.spans.length > 0) appendSpan(this.spans, this.separator);
    appendSpan(this.spans, { text: words, ...style });
    this.separator = /\s/.test(text.slice(-1)) ? { text: ' ', ...style } : null;
  }

  breakLine(): void {
    this.separator = { text: '\n' };
  }

  endParagraph(): void {
    this.spans = null;
  }

  startTable(): void {
    this.rows = [];
    this.coveredRowCounts = [];
  }

  startRow(): TableCell[] {
    // The block starts with its first row, so that a caption precedes it.
    if (this.rows.length === 0) this.blocks.push({ kind: 'table', rows: this.rows });
    const row: TableCell[] = [];
    this.rows.push(row);
    this.columnIndex = 0;
    return row;
  }

  addCell(layout: { isHeader: boolean; columnSpan: number; rowSpan: number }): Container {
    const row = this.rows.at(-1) ?? this.startRow();
    // Empty cells fill the columns that a rowspan covers, so values stay under their headings.
    while ((this.coveredRowCounts[this.columnIndex] ?? 0) >= this.rows.length) {
      row.push({ spans: [], isHeader: false, columnSpan: 1 });
      this.columnIndex += 1;
    }

    const columnSpan = Math.min(layout.columnSpan, MAX_SPANNED_COLUMN_COUNT);
    const endIndex = Math.min(this.columnIndex + columnSpan, MAX_SPANNED_COLUMN_COUNT);
    for (let index = this.columnIndex; index < endIndex; index += 1) {
      this.coveredRowCounts[index] = this.rows.length - 1 + layout.rowSpan;
    }
    this.columnIndex += columnSpan;

    const cell: TableCell = { spans: [], isHeader: layout.isHeader, columnSpan };
    row.push(cell);
    return { kind: 'cell', cell };
  }

  getBlocks(): TextBlock[] {
    return this.blocks.filter(
      (block) => block.kind !== 'table' || block.rows.flat().some((cell) => cell.spans.length > 0),
    );
  }

  private openSpans(container: Container | null): TextSpan[] {
    if (container?.kind === 'cell') return container.cell.spans;
    if (container) return this.openListItem(container).spans;
    const spans: TextSpan[] = [];
    this.blocks.push({ kind: 'paragraph', spans });
    return spans;
  }

  private openListItem(container: ItemContainer): ListItem {
    let list = this.blocks.at(-1);
    if (list?.kind !== 'list') {
      list = { kind: 'list', items: [] };
      this.blocks.push(list);
    }
    if (container.item && container.item === list.items.at(-1)) return container.item;

    // Text after a nested list or table continues its item without a second marker.
    const marker = container.item ? '' : container.marker;
    container.item = { marker, depth: container.depth, spans: [] };
    list.items.push(container.item);
    return container.item;
  }
}

function appendSpan(spans: TextSpan[], span: TextSpan): void {
  const lastSpan = spans.at(-1);
  if (lastSpan && hasSameStyle(lastSpan, span)) lastSpan.text += span.text;
  else spans.push(span);
}

function hasSameStyle(first: TextSpan, second: TextSpan): boolean {
  return (
    first.isItalic === second.isItalic &&
    first.isBold === second.isBold &&
    first.script === second.script &&
    first.url === second.url
  );
}
