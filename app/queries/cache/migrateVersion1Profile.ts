import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Interest, InterestCategory } from '@/model/member/interest';
import type { MemberBiography, Role } from '@/model/member/profile';
import { parseJson } from '@/model/text/parseJson';
import type { CacheEntry } from './cacheEntry';

/** An entry of the Members API's register, which has free text and no fields. */
interface InterestV1 {
  id: string;
  description: string;
  registeredDate: CalendarDate | null;
  payments: InterestV1[];
}

interface InterestCategoryV1 {
  /** "3. Gifts, benefits and hospitality from UK sources" */
  name: string;
  interests: InterestV1[];
}

function convertInterest({ id, description, registeredDate, payments }: InterestV1): Interest {
  return {
    id,
    // The wording stays whole: an amount parsed out of it could lose what qualifies it.
    summary: description,
    registeredDate,
    publishedDate: null,
    updatedDates: [],
    rectification: null,
    fields: [],
    payments: payments.map(convertInterest),
  };
}

function convertCategories(categories: InterestCategoryV1[]): InterestCategory[] {
  return categories
    .filter(({ interests }) => interests.length > 0)
    .map(({ name, interests }) => ({
      number: /^\d+/.exec(name)?.[0] ?? '',
      name,
      interests: interests.map(convertInterest),
    }));
}

/** Converts the `roles/{id}` entry of cache format 1. */
export function convertRolesEntry(entry: CacheEntry, memberId: string): CacheEntry[] {
  const roles = parseJson<Role[]>(entry.json);
  if (!Array.isArray(roles)) return [];
  const biography: MemberBiography = { roles, career: null };
  return [{ ...entry, key: `profile/${memberId}/biography`, json: JSON.stringify(biography) }];
}

/** Converts the `interests/{id}` entry of cache format 1. */
export function convertInterestsEntry(entry: CacheEntry, memberId: string): CacheEntry[] {
  const categories = parseJson<InterestCategoryV1[]>(entry.json);
  if (!Array.isArray(categories)) return [];
  const json = JSON.stringify(convertCategories(categories));
  return [{ ...entry, key: `profile/${memberId}/register`, json }];
}
