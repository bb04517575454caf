import { isCalendarDate } from '@/model/dates/calendarDate';
import type { Interest, InterestField } from '@/model/member/interest';

type FieldValues = Record<string, string | boolean>;

function toField([name, value]: [string, string | boolean]): InterestField {
  if (typeof value === 'boolean') return { name, type: 'flag', value };
  return { name, type: isCalendarDate(value) ? 'date' : 'text', value };
}

export function buildInterest(values: FieldValues, overrides: Partial<Interest> = {}): Interest {
  return {
    id: JSON.stringify(values),
    summary: 'Summary',
    registeredDate: '2026-12-14',
    publishedDate: null,
    updatedDates: [],
    rectification: null,
    fields: Object.entries(values).map(toField),
    payments: [],
    ...overrides,
  };
}
