/** As `Map.groupBy`, which Node 20 lacks. Groups are in the order of their first rows. */
export function groupBy<Row, Key>(
  rows: Row[],
  getKey: (row: Row) => Key,
): Map<Key, [Row, ...Row[]]> {
  const groups = new Map<Key, [Row, ...Row[]]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
