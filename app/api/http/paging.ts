import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { createMalformedBodyError } from './fetchJson';
import type { RowList } from './schemas';

/** One response of a list that is paged by `skip`. */
export interface Batch<Row> extends RowList<Row> {
  /** The length of the whole list. Infinity while it is unknown. */
  totalCount: number;
}

export interface PagedList<Row> {
  host: string;
  fetchBatch(skip: number): Promise<Batch<Row>>;
}

export interface DatedRows<Row> {
  rows: Row[];
  /** The earliest date for which `rows` is complete. Null when the list has no further rows. */
  completeFrom: CalendarDate | null;
}

/** Stops the paging of a server that ignores a filter or `skip`. */
const MAX_BATCH_COUNT = 100;

/** Fetches one batch at a time until the list ends or `hasEnoughRows` returns true. */
export async function fetchRowsInSequence<Row>(
  list: PagedList<Row>,
  hasEnoughRows: (rows: Row[]) => boolean = () => false,
): Promise<{ rows: Row[]; isComplete: boolean }> {
  const rows: Row[] = [];
  let skip = 0;
  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount += 1) {
    const batch = await list.fetchBatch(skip);
    rows.push(...batch.rows);
    skip += batch.rowCount;
    const isComplete = batch.rowCount === 0 || skip >= batch.totalCount;
    if (isComplete || hasEnoughRows(rows)) return { rows, isComplete };
  }
  throw createBatchCountError(list.host);
}

/** Returns the rows of `firstBatch` and of all later batches, which it fetches concurrently. */
export async function fetchRowsConcurrently<Row>(
  list: PagedList<Row>,
  firstBatch: Batch<Row>,
): Promise<Row[]> {
  const { rowCount, totalCount } = firstBatch;
  if (rowCount === 0 || rowCount >= totalCount) return firstBatch.rows;
  const batchCount = Math.ceil(totalCount / rowCount);
  if (batchCount > MAX_BATCH_COUNT) throw createBatchCountError(list.host);

  const laterBatches = await Promise.all(
    Array.from({ length: batchCount - 1 }, (_, index) => list.fetchBatch((index + 1) * rowCount)),
  );
  return [firstBatch, ...laterBatches].flatMap((batch) => batch.rows);
}

/** Reads a newest-first list until it holds every row dated `requiredDate` or later. */
export async function fetchRowsBackTo<Row>(
  list: PagedList<Row>,
  requiredDate: CalendarDate,
  getDate: (row: Row) => CalendarDate,
): Promise<DatedRows<Row>> {
  const { rows, isComplete } = await fetchRowsInSequence(list, (fetchedRows) =>
    fetchedRows.some((row) => getDate(row) < requiredDate),
  );
  if (isComplete) return { rows, completeFrom: null };

  // In any other order, the rows so far would not prove that a day is complete.
  const oldestDate = rows.map(getDate).reduce((previousDate, date) => {
    if (date > previousDate) throw createMalformedBodyError(list.host, 'rows are not newest first');
    return date;
  });
  // The next batch can hold more rows of the oldest day.
  return { rows, completeFrom: addCalendarDays(oldestDate, 1) };
}

function createBatchCountError(host: string): Error {
  return createMalformedBodyError(host, `list exceeds ${MAX_BATCH_COUNT} responses`);
}
