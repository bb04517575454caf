import type { ActivityPage } from '@/model/activity/activity';
import type { QuestionDetail } from '@/model/activity/question';
import { BEFORE_ALL_DATES } from '@/model/dates/calendarDate';
import { getPageKey } from '@/queries/feed/pageStorage';
import type { CacheEntry } from './cacheEntry';
import { migrateQuestionState, migrateVersion1Item } from './migrateVersion1Item';
import { convertInterestsEntry, convertRolesEntry } from './migrateVersion1Profile';

/** Converts an entry that release 1.0.0 saved. An entry that cannot be converted is fetched again. */
export function migrateVersion1Entry(entry: CacheEntry): CacheEntry[] {
  const [scope, id = ''] = entry.key.split('/');
  try {
    if (scope === 'roles') return convertRolesEntry(entry, id);
    if (scope === 'interests') return convertInterestsEntry(entry, id);
    const converted = convertEntry(entry.key, entry.json);
    return converted
      ? [{ ...entry, key: converted.key, json: JSON.stringify(converted.data) }]
      : [];
  } catch {
    return [];
  }
}

function convertEntry(key: string, json: string): { key: string; data: unknown } | null {
  const [scope = '', id = '', type = ''] = key.split('/');
  switch (scope) {
    case 'activity': {
      const { startDate, endDate, items }: ActivityPage = JSON.parse(json);
      const range = { startDate: startDate ?? BEFORE_ALL_DATES, endDate };
      return {
        key: getPageKey(Number(id), type, range),
        data: { ...range, items: items.map(migrateVersion1Item) },
      };
    }
    case 'question': {
      const detail: QuestionDetail = JSON.parse(json);
      const state = migrateQuestionState(detail.state, detail.answer?.fullText ?? null);
      return { key: `question/${id}/${state}`, data: { ...detail, state } };
    }
    case 'member':
    case 'service':
    case 'contact':
      return json === 'null' ? null : { key: `profile/${id}/${scope}`, data: JSON.parse(json) };
    case 'divisionResult':
      return null;
    default:
      return { key, data: JSON.parse(json) };
  }
}
