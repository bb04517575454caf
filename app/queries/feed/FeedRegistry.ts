import { sortDescending } from '@/api/collections';
import { FREE_WINDOW_DAYS } from '@/model/access';
import { ACTIVITY_TYPES, type ActivityItem } from '@/model/activity/activity';
import { getToday } from '@/model/dates/calendarDate';
import { getLastDays, includesDate } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { QueryRuntime } from '@/queries/queryRuntime';
import { Feed } from './Feed';
import type { SavedPage } from './feedState';

/** Holds one feed for each member and search, so that every screen reads the same pages. */
export class FeedRegistry {
  private readonly feeds = new Map<string, Feed>();

  constructor(private readonly getRuntime: () => QueryRuntime) {}

  getFeed(member: Member, searchText?: string): Feed {
    const key = `${member.id}/${searchText ?? ''}`;
    const feed = this.feeds.get(key) ?? new Feed(this.getRuntime(), member, searchText);
    this.feeds.set(key, feed);
    return feed;
  }

  /** Starts the requests for the newest pages while the profile mounts. */
  prefetchNewestPages(member: Member): void {
    const feed = this.getFeed(member);
    feed.open(member);
    const range = getLastDays(FREE_WINDOW_DAYS, getToday());
    feed.addView({ types: ACTIVITY_TYPES, range, fetchPolicy: 'newestPage' })();
  }

  /** Returns the most recently fetched page that holds `item`, among all of its member's feeds. */
  findLatestPage({ id, memberId, type, date }: ActivityItem): SavedPage | undefined {
    const pages = this.getMemberFeeds(memberId)
      .flatMap((feed) => feed.store.getState().pages[type])
      .filter((page) => includesDate(page, date) && page.items.some((item) => item.id === id));
    return sortDescending(pages, ({ fetchedAt }) => [fetchedAt])[0];
  }

  correctItem(item: ActivityItem, fetchedAt: number): void {
    for (const feed of this.getMemberFeeds(item.memberId)) feed.correctItem(item, fetchedAt);
  }

  /** Called on reconnecting and on returning to the foreground. Also frees the unused feeds. */
  resume(): void {
    for (const [key, feed] of this.feeds) {
      if (feed.isUnused()) this.feeds.delete(key);
      else feed.retry();
    }
  }

  clear(): void {
    for (const feed of this.feeds.values()) feed.clear();
    this.feeds.clear();
  }

  private getMemberFeeds(memberId: number): Feed[] {
    return [...this.feeds.values()].filter((feed) => feed.store.getState().member.id === memberId);
  }
}
