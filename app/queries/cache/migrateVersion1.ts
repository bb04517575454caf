import type { ActivityPage } from '@/model/activity/activity';
import { BEFORE_ALL_DATES } from '@/model/dates/calendarDate';
import { parseJson } from '@/model/text/parseJson';
import { getPageKey } from '@/queries/feed/pageStorage';
import type { CacheEntry } from './cacheEntry';

const PROFILE_SCOPES = ['member', 'service', 'roles', 'contact'];

/** Converts an entry that release 1.0.0 saved. An entry that cannot be converted is fetched again. */
export function migrateVersion1Entry(entry: CacheEntry): CacheEntry[] {
  const [scope = '', id = '', type = ''] = entry.key.split('/');
  if (scope === 'activity') {
    const page = parseJson<ActivityPage>(entry.json);
    if (!Array.isArray(page?.items)) return [];
    const range = { startDate: page.startDate ?? BEFORE_ALL_DATES, endDate: page.endDate };
    const json = JSON.stringify({ ...range, items: page.items });
    return [{ ...entry, key: getPageKey(Number(id), type, range), json }];
  }
  if (!PROFILE_SCOPES.includes(scope)) return [entry];
  return entry.json === 'null' ? [] : [{ ...entry, key: `profile/${id}/${scope}` }];
}
