import type { ActivityType } from '@/model/activity/activity';
import type { DateRange } from '@/model/dates/dateRange';
import type { ResourceCache } from '@/queries/cache/resourceCache';
import { ACTIVITY_TTL_HOURS } from '@/queries/lifetimes';
import type { SavedPage } from './feedState';
import { insertPage } from './pages';

type StoredPage = Pick<SavedPage, 'startDate' | 'endDate' | 'items'>;

export function getPageKey(
  memberId: number,
  type: string,
  { startDate, endDate }: DateRange,
): string {
  return `activity/${memberId}/${type}/${startDate}/${endDate}`;
}

/** Keeps one source's pages in the cache, one entry a page. */
export class PageStorage {
  /** The pages that the cache is known to have been given, by key. */
  private storedPages = new Map<string, SavedPage>();

  constructor(
    private readonly cache: ResourceCache,
    private readonly memberId: number,
    private readonly type: ActivityType,
  ) {}

  /** An interrupted save can leave entries that overlap, in which case the later fetch wins. */
  readPages(): SavedPage[] {
    for (const key of this.cache.getKeys(`activity/${this.memberId}/${this.type}/`)) {
      const page = this.cache.read<StoredPage>(key);
      const fetchedAt = this.cache.getFetchTime(key);
      if (page && fetchedAt !== undefined) this.storedPages.set(key, { ...page, fetchedAt });
    }
    return [...this.storedPages.values()]
      .sort((first, second) => first.fetchedAt - second.fetchedAt)
      .reduce(insertPage, []);
  }

  /** Writes the pages that changed before it removes those that they replace. */
  savePages(pages: SavedPage[]): void {
    const pagesByKey = new Map(
      pages.map((page) => [getPageKey(this.memberId, this.type, page), page]),
    );
    for (const [key, { startDate, endDate, items, fetchedAt }] of pagesByKey) {
      const stored = this.storedPages.get(key);
      if (stored?.items === items && stored.fetchedAt === fetchedAt) continue;
      const json = JSON.stringify({ startDate, endDate, items } satisfies StoredPage);
      this.cache.write({ key, json, fetchedAt, ttlHours: ACTIVITY_TTL_HOURS });
    }
    this.cache.remove([...this.storedPages.keys()].filter((key) => !pagesByKey.has(key)));
    this.storedPages = pagesByKey;
  }
}
