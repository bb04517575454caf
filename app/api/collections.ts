type SortKey = (string | number)[];

/** Keeps the first row of each id. */
export function removeDuplicates<Row>(rows: Row[], getId: (row: Row) => string | number): Row[] {
  const rowsById = new Map<string | number, Row>();
  for (const row of rows) {
    if (!rowsById.has(getId(row))) rowsById.set(getId(row), row);
  }
  return [...rowsById.values()];
}

/** Returns a copy of `rows`, ordered by the first element in which their keys differ. */
export function sortDescending<Row>(rows: Row[], getKey: (row: Row) => SortKey): Row[] {
  return rows
    .map((row) => ({ row, key: getKey(row) }))
    .sort((first, second) => compareKeys(second.key, first.key))
    .map(({ row }) => row);
}

function compareKeys(first: SortKey, second: SortKey): number {
  for (const [index, value] of first.entries()) {
    const otherValue = second[index] ?? value;
    if (value !== otherValue) return value < otherValue ? -1 : 1;
  }
  return 0;
}
