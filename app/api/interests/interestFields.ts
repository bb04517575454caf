import * as v from '@badrap/valita';

import { addDefault, getDatePart, optionalText } from '@/api/http/schemas';
import { isCalendarDate } from '@/model/dates/calendarDate';
import type { InterestField } from '@/model/member/interest';
import { collapseWhitespace } from '@/model/text/whitespace';

const scalarEntries = {
  name: v.string(),
  type: v.string().nullable().optional(),
  typeInfo: v.object({ currencyCode: optionalText }).nullable().optional(),
  value: addDefault(v.union(v.string(), v.boolean(), v.number()), null),
};

const scalarSchema = v.object(scalarEntries);

const fieldSchema = v.object({
  ...scalarEntries,
  values: addDefault(v.array(v.array(scalarSchema)), []),
});

/** The fields of an entry that have a value. Most are null. */
export const fieldsSchema = addDefault(v.array(fieldSchema), []).map((rows) =>
  rows.flatMap(toField),
);

function toField(row: v.Infer<typeof fieldSchema>): InterestField[] {
  if (row.values.length === 0) return toScalarField(row);
  const groups = row.values.map((group) => group.flatMap(toScalarField));
  return [{ name: row.name, type: 'groups', value: groups }];
}

function toScalarField(row: v.Infer<typeof scalarSchema>): InterestField[] {
  const { name, value } = row;
  if (typeof value === 'boolean') return [{ name, type: 'flag', value }];

  const text = String(value ?? '')
    .split(/[\r\n]+/)
    .map(collapseWhitespace)
    .filter(Boolean)
    .join('\n');
  if (text === '') return [];
  if (row.type === 'DateOnly' && isCalendarDate(getDatePart(text))) {
    return [{ name, type: 'date', value: getDatePart(text) }];
  }
  const currencyCode = row.typeInfo?.currencyCode;
  return [{ name, type: 'text', value: currencyCode ? formatAmount(text, currencyCode) : text }];
}

/** Works on the digits of `decimal`, so that no amount is rounded. */
function formatAmount(decimal: string, currencyCode: string): string {
  const groupedDigits = decimal.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
  return currencyCode === 'GBP' ? `£${groupedDigits}` : `${currencyCode} ${groupedDigits}`;
}
