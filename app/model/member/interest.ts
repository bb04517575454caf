import type { CalendarDate } from '@/model/dates/calendarDate';

/** A field that has a value. `name` is the register's own, such as "DonorName". */
export type InterestField = { name: string } & (
  | { type: 'text'; value: string }
  | { type: 'date'; value: CalendarDate }
  | { type: 'flag'; value: boolean }
  /** The donors or the destinations of a visit. */
  | { type: 'groups'; value: InterestField[][] }
);

export interface Interest {
  id: string;
  /** Parliament's own headline. */
  summary: string;
  registeredDate: CalendarDate | null;
  publishedDate: CalendarDate | null;
  updatedDates: CalendarDate[];
  /** Set when the entry was corrected or registered late. */
  rectification: { details: string | null } | null;
  fields: InterestField[];
  /** Payments made by the payer that this entry names, newest first. */
  payments: Interest[];
}

export interface InterestCategory {
  /** The register's number for the category, such as "3". */
  number: string;
  name: string;
  /** Newest first. */
  interests: Interest[];
}

export function findText(fields: InterestField[], name: string): string | null {
  const field = fields.find((candidate) => candidate.name === name);
  return field?.type === 'text' ? field.value : null;
}

export function findDate(fields: InterestField[], name: string): CalendarDate | null {
  const field = fields.find((candidate) => candidate.name === name);
  return field?.type === 'date' ? field.value : null;
}

export function findFlag(fields: InterestField[], name: string): boolean | null {
  const field = fields.find((candidate) => candidate.name === name);
  return field?.type === 'flag' ? field.value : null;
}

export function findGroups(fields: InterestField[], name: string): InterestField[][] {
  const field = fields.find((candidate) => candidate.name === name);
  return field?.type === 'groups' ? field.value : [];
}

/** Returns the latest date on which `interest` or one of its payments was registered. */
export function getLatestRegisteredDate(interest: Interest): CalendarDate | null {
  const dates = [interest, ...interest.payments].flatMap((entry) => entry.registeredDate ?? []);
  return dates.sort().at(-1) ?? null;
}
