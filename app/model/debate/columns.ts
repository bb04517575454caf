// A cross-reference to another debate has `data-column-number` too, so the class must match.
const COLUMN_MARKER = /class="column-number[^"]*" data-column-number="([^"]+)"/g;

/** Returns the printed columns that begin within Hansard `markup`, in order. */
export function findColumns(markup: string): string[] {
  if (!markup.includes('column-number')) return [];
  return Array.from(markup.matchAll(COLUMN_MARKER), ([, column = '']) => column);
}
