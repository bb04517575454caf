import { useState } from 'react';

import { createNameMatcher } from '@/model/member/nameMatching';
import { findMatchRanges, type SearchPatterns } from '@/model/text/textSearch';
import { getCellText, type PositionedCell } from './tableLayout';

export const PAGE_ROW_COUNT = 25;

type Row = PositionedCell[];

export interface TablePage {
  /** The header rows, then the rows of this page. */
  rows: Row[];
  isPaged: boolean;
  /** "Rows 26 to 50 of 650" */
  caption: string;
  filterText: string;
  setFilterText: (text: string) => void;
  hasPrevious: boolean;
  hasNext: boolean;
  movePage: (step: 1 | -1) => void;
}

function getRowText(row: Row): string {
  return row.map(getCellText).join(' ');
}

/** Pages a long table, which can have a row for every seat. It opens at the first search match. */
export function useTablePage(tableRows: Row[], patterns: SearchPatterns): TablePage {
  const bodyIndex = tableRows.findIndex(
    (row, index) => index > 0 && !row.every(({ isHeader }) => isHeader),
  );
  const headerRows = tableRows.slice(0, Math.max(1, bodyIndex));
  const bodyRows = tableRows.slice(headerRows.length);

  const [filterText, setFilterText] = useState('');
  const [pageIndex, setPageIndex] = useState(() => {
    const matchIndex = bodyRows.findIndex(
      (row) => findMatchRanges(getRowText(row), patterns).length > 0,
    );
    return Math.floor(Math.max(0, matchIndex) / PAGE_ROW_COUNT);
  });

  // A list can recycle this state for another table, which can be shorter.
  const isPaged = bodyRows.length > PAGE_ROW_COUNT;
  const matchesFilter = createNameMatcher(filterText);
  const matchingRows =
    isPaged && filterText ? bodyRows.filter((row) => matchesFilter(getRowText(row))) : bodyRows;
  const startIndex =
    pageIndex * PAGE_ROW_COUNT < matchingRows.length ? pageIndex * PAGE_ROW_COUNT : 0;
  const endIndex = Math.min(startIndex + PAGE_ROW_COUNT, matchingRows.length);

  return {
    rows: [...headerRows, ...matchingRows.slice(startIndex, endIndex)],
    isPaged,
    caption:
      matchingRows.length === 0
        ? 'No row has those words.'
        : `Rows ${startIndex + 1} to ${endIndex} of ${matchingRows.length}`,
    filterText,
    setFilterText(text) {
      setFilterText(text);
      setPageIndex(0);
    },
    hasPrevious: startIndex > 0,
    hasNext: endIndex < matchingRows.length,
    movePage: (step) => setPageIndex(startIndex / PAGE_ROW_COUNT + step),
  };
}
