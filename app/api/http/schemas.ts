import * as v from 'valibot';

import { type CalendarDate, isCalendarDate } from '@/model/dates/calendarDate';
import { collapseWhitespace } from '@/model/text/whitespace';

// The APIs write a missing value as null, "" or an absent key. These schemas map all three to null.

const nullishString = v.nullish(v.string(), '');

export const optionalNumber = v.nullish(v.number(), null);

export const optionalFlag = v.nullish(v.boolean(), false);

/** One line of text, without stray whitespace. */
export const optionalText = v.pipe(
  nullishString,
  v.transform((text) => collapseWhitespace(text) || null),
);

/** Text exactly as the source has it. */
export const optionalRawText = v.pipe(
  nullishString,
  v.transform((text) => (/\S/.test(text) ? text : null)),
);

/** Text with `\n` between its non-empty lines. */
export const optionalMultilineText = v.pipe(
  nullishString,
  v.transform((text) => text.split(/[\r\n]+/).map(collapseWhitespace)),
  v.transform((lines) => lines.filter(Boolean).join('\n') || null),
);

export const optionalColor = v.pipe(
  nullishString,
  v.transform((text) => /^#?([\da-f]{6})$/i.exec(text.trim())?.[1]),
  v.transform((digits) => (digits ? `#${digits.toLowerCase()}` : null)),
);

export const requiredText = v.pipe(
  v.string(),
  v.transform(collapseWhitespace),
  v.check((text) => text !== ''),
);

/** A timestamp in UK local time. */
export const timestamp = v.pipe(
  v.string(),
  v.check((text) => isCalendarDate(getDatePart(text))),
);

export const requiredDate = v.pipe(timestamp, v.transform(getDatePart));

/** An invalid date is malformed and not null, because a null end date means "current". */
export const optionalDate = v.pipe(
  nullishString,
  v.check((text) => text === '' || isCalendarDate(getDatePart(text))),
  v.transform((text) => getDatePart(text) || null),
);

export function getDatePart(timestampText: string): CalendarDate {
  return timestampText.slice(0, 10);
}

export interface RowList<Row> {
  rows: Row[];
  /** The number of rows in the response, including malformed ones. Paging advances by it. */
  rowCount: number;
}

/** Drops malformed rows. A non-empty array without any valid row is itself malformed. */
export function createRowListSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, RowList<Row>> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((values) => ({
      rows: values.flatMap((value) => {
        const result = v.safeParse(rowSchema, value);
        return result.success ? [result.output] : [];
      }),
      rowCount: values.length,
    })),
    v.check(({ rows, rowCount }) => rows.length > 0 || rowCount === 0),
  );
}

/** The valid rows of an array that is not paged. */
export function createRowsSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, Row[]> {
  return v.pipe(
    createRowListSchema(rowSchema),
    v.transform(({ rows }) => rows),
  );
}

/** As `createRowsSchema`, for a field that can be null or absent. */
export function createOptionalRowsSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.NullishSchema<v.GenericSchema<unknown, Row[]>, () => []> {
  return v.nullish(createRowsSchema(rowSchema), (): [] => []);
}

/** Unwraps the `{ value }` envelope of the Members and Written Questions APIs. */
export function createEnvelopeSchema<Value>(
  valueSchema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value> {
  return v.pipe(
    v.object({ value: valueSchema }),
    v.transform(({ value }) => value),
  );
}

/** The `{ items, totalResults }` response of the Members and Bills APIs. */
export function createItemListSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, RowList<Row> & { totalCount: number }> {
  return v.pipe(
    v.object({ items: createRowListSchema(rowSchema), totalResults: v.number() }),
    v.transform(({ items, totalResults }) => ({ ...items, totalCount: totalResults })),
  );
}
