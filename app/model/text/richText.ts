export interface TextSpan {
  text: string;
  isItalic?: boolean;
  isBold?: boolean;
  script?: 'subscript' | 'superscript';
  /** An http(s) URL. */
  url?: string;
}

export interface TableCell {
  spans: TextSpan[];
  isHeader: boolean;
  columnSpan: number;
}

export interface ListItem {
  /** "•", or the item's number followed by a full stop. */
  marker: string;
  /** 0 for a top-level item. */
  depth: number;
  spans: TextSpan[];
}

export type TextBlock =
  | { kind: 'paragraph'; spans: TextSpan[] }
  | { kind: 'list'; items: ListItem[] }
  | { kind: 'table'; rows: TableCell[][] };

export function createParagraph(text: string): TextBlock {
  return { kind: 'paragraph', spans: [{ text }] };
}
