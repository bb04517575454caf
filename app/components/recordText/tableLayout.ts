import type { TableCell } from '@/model/text/richText';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 24;
const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH = 180;

export interface PositionedCell extends TableCell {
  width: number;
  isNumeric: boolean;
}

export function getCellText({ spans }: TableCell): string {
  return spans.map(({ text }) => text).join('');
}

function getColumnIndexes(row: TableCell[], cellIndex: number): number[] {
  const start = row.slice(0, cellIndex).reduce((total, cell) => total + cell.columnSpan, 0);
  return Array.from({ length: row[cellIndex]?.columnSpan ?? 1 }, (_, offset) => start + offset);
}

/** Gives every row the same column widths, estimated from the text, and marks columns of figures. */
export function layOutTable(rows: TableCell[][]): PositionedCell[][] {
  const columns: { width: number; isNumeric: boolean }[] = [];
  rows.forEach((row, rowIndex) =>
    row.forEach((cell, cellIndex) => {
      const text = getCellText(cell);
      const width = (text.length * CHARACTER_WIDTH) / cell.columnSpan + CELL_PADDING;
      const isWords =
        rowIndex > 0 && !cell.isHeader && cell.columnSpan === 1 && /\p{L}{3}/u.test(text);
      for (const index of getColumnIndexes(row, cellIndex)) {
        const column = columns[index] ?? { width: MIN_COLUMN_WIDTH, isNumeric: index > 0 };
        columns[index] = {
          width: Math.min(MAX_COLUMN_WIDTH, Math.max(column.width, width)),
          isNumeric: column.isNumeric && !isWords,
        };
      }
    }),
  );

  return rows.map((row, rowIndex) => {
    // Most answers mark their header row with bold text, not with header cells.
    const isHeaderRow =
      rowIndex === 0 && row.every(({ spans }) => spans.every(({ isBold }) => isBold));
    const columnCount = row.reduce((total, cell) => total + cell.columnSpan, 0);
    const filler = { spans: [], isHeader: false, columnSpan: columns.length - columnCount };
    const fullRow = filler.columnSpan > 0 ? [...row, filler] : row;
    return fullRow.map((cell, cellIndex) => {
      const cellColumns = getColumnIndexes(fullRow, cellIndex).flatMap(
        (index) => columns[index] ?? [],
      );
      return {
        ...cell,
        isHeader: cell.isHeader || isHeaderRow,
        width: cellColumns.reduce((total, { width }) => total + width, 0),
        isNumeric: cell.columnSpan === 1 && cellColumns.every(({ isNumeric }) => isNumeric),
      };
    });
  });
}
