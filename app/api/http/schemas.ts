import * as v from '@badrap/valita';

import { type CalendarDate, isCalendarDate } from '@/model/dates/calendarDate';
import { collapseWhitespace } from '@/model/text/whitespace';

// The APIs write a missing value as null, "" or an absent key. These schemas map all three to null.

const nullishString = addDefault(v.string(), '');

export const optionalNumber = addDefault(v.number(), null);

export const optionalFlag = addDefault(v.boolean(), false);

/** One line of text, without stray whitespace. */
export const optionalText = nullishString.map((text) => collapseWhitespace(text) || null);

/** Text exactly as the source has it. */
export const optionalRawText = nullishString.map((text) => (/\S/.test(text) ? text : null));

/** Text with `\n` between its non-empty lines. */
export const optionalMultilineText = nullishString
  .map((text) => text.split(/[\r\n]+/).map(collapseWhitespace))
  .map((lines) => lines.filter(Boolean).join('\n') || null);

export const optionalColor = nullishString
  .map((text) => /^#?([\da-f]{6})$/i.exec(text.trim())?.[1])
  .map((digits) => (digits ? `#${digits.toLowerCase()}` : null));

export const requiredText = v
  .string()
  .map(collapseWhitespace)
  .assert((text) => text !== '');

/** A timestamp in UK local time. */
export const timestamp = v.string().assert((text) => isCalendarDate(getDatePart(text)));

export const requiredDate = timestamp.map(getDatePart);

/** An invalid date is malformed and not null, because a null end date means "current". */
export const optionalDate = nullishString
  .assert((text) => text === '' || isCalendarDate(getDatePart(text)))
  .map((text) => getDatePart(text) || null);

export function getDatePart(timestampText: string): CalendarDate {
  return timestampText.slice(0, 10);
}

export interface RowList<Row> {
  rows: Row[];
  /** The number of rows in the response, including malformed ones. Paging advances by it. */
  rowCount: number;
}

/** Drops malformed rows. A non-empty array without any valid row is itself malformed. */
export function createRowListSchema<Row>(rowSchema: v.Type<Row>): v.Type<RowList<Row>> {
  return v
    .array(v.unknown())
    .map((values) => ({
      rows: values.flatMap((value) => {
        const result = rowSchema.try(value, { mode: 'strip' });
        return result.ok ? [result.value] : [];
      }),
      rowCount: values.length,
    }))
    .assert(({ rows, rowCount }) => rows.length > 0 || rowCount === 0);
}

/** The valid rows of an array that is not paged. */
export function createRowsSchema<Row>(rowSchema: v.Type<Row>): v.Type<Row[]> {
  return createRowListSchema(rowSchema).map(({ rows }) => rows);
}

/** As `createRowsSchema`, for a field that can be null or absent. */
export function createOptionalRowsSchema<Row>(rowSchema: v.Type<Row>): v.Type<Row[]> {
  return addDefault(createRowsSchema(rowSchema), []);
}

/** Unwraps the `{ value }` envelope of the Members and Written Questions APIs. */
export function createEnvelopeSchema<Value>(valueSchema: v.Type<Value>): v.Type<Value> {
  return v.object({ value: valueSchema }).map(({ value }) => value);
}

/** The `{ items, totalResults }` response of the Members and Bills APIs. */
export function createItemListSchema<Row>(
  rowSchema: v.Type<Row>,
): v.Type<RowList<Row> & { totalCount: number }> {
  return v
    .object({ items: createRowListSchema(rowSchema), totalResults: v.number() })
    .map(({ items, totalResults }) => ({ ...items, totalCount: totalResults }));
}

/** Reads null and an absent key as `defaultValue`. */
export function addDefault<Value, Default = Value>(
  schema: v.Type<Value>,
  defaultValue: Default,
): v.Type<Value | Default> {
  return schema.nullable(() => defaultValue).optional(() => defaultValue);
}
