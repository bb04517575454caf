import * as v from 'valibot';

import { type Client, HOSTS } from '@/api/http/client';
import {
  createEnvelopeSchema,
  createOptionalRowsSchema,
  createRowsSchema,
  optionalMultilineText,
  optionalText,
} from '@/api/http/schemas';
import { type CalendarDate, isCalendarDate } from '@/model/dates/calendarDate';
import type { Interest, InterestCategory } from '@/model/member/interest';
import { NOT_RECORDED } from '@/model/text/messages';

const entryFields = { id: v.number(), interest: optionalMultilineText, deletedWhen: optionalText };

const entrySchema = v.object({
  ...entryFields,
  childInterests: createOptionalRowsSchema(v.object(entryFields)),
});

// Categories are validated strictly: a dropped one would read as "nothing declared".
const registerSchema = createEnvelopeSchema(
  v.array(v.object({ name: optionalText, interests: createRowsSchema(entrySchema) })),
);

type Entry = v.InferOutput<typeof entrySchema>;
type ChildEntry = Entry['childInterests'][number];

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export async function getInterests(client: Client, memberId: number): Promise<InterestCategory[]> {
  const categories = await client.fetchJson({
    host: HOSTS.members,
    path: `/api/Members/${memberId}/RegisteredInterests`,
    schema: registerSchema,
  });

  // The source can list one category several times.
  const interestsByName = new Map<string, Interest[]>();
  for (const category of categories) {
    const name = category.name ?? NOT_RECORDED;
    const interests = category.interests
      .filter(isOnRegister)
      .map((entry) => toInterest(entry, entry.childInterests));
    interestsByName.set(name, [...(interestsByName.get(name) ?? []), ...interests]);
  }
  return [...interestsByName]
    .map(([name, interests]) => ({ name, interests }))
    .sort(compareCategories);
}

function isOnRegister(entry: ChildEntry): boolean {
  return entry.deletedWhen === null;
}

function toInterest(entry: ChildEntry, payments: ChildEntry[]): Interest {
  return {
    id: `interest-${entry.id}`,
    description: entry.interest ?? NOT_RECORDED,
    registeredDate: findRegisteredDate(entry.interest ?? ''),
    payments: payments.filter(isOnRegister).map((payment) => toInterest(payment, [])),
  };
}

// The source's createdWhen is the time of data entry. The registration date is only in the text.
function findRegisteredDate(description: string): CalendarDate | null {
  const match = /\(Registered (\d{1,2}) ([A-Za-z]{3})[a-z]* (\d{4})/.exec(description);
  if (!match) return null;
  const [, day = '', monthPrefix = '', year = ''] = match;
  const month = String(MONTH_PREFIXES.indexOf(monthPrefix.toLowerCase()) + 1);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

function compareCategories(first: InterestCategory, second: InterestCategory): number {
  const difference = getCategoryNumber(first.name) - getCategoryNumber(second.name);
  return difference || first.name.localeCompare(second.name);
}

function getCategoryNumber(name: string): number {
  return Number(/\d+/.exec(name)?.[0] ?? Number.MAX_SAFE_INTEGER);
}
