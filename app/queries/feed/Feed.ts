import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  ACTIVITY_TYPES,
  type ActivityItem,
  type ActivityType,
  mapActivityTypes,
} from '@/model/activity/activity';
import { getUkDate } from '@/model/dates/calendarDate';
import { CLOCK_TOLERANCE_MS, isFutureTime } from '@/model/dates/timestamp';
import { isNewerRecord, type Member } from '@/model/member/member';
import { UNUSED_DATA_TIMEOUT_MS } from '@/queries/lifetimes';
import type { QueryRuntime } from '@/queries/queryRuntime';
import { readResource } from '@/queries/resource';
import { defineMember } from '@/queries/useMember';
import { defineServicePeriods } from '@/queries/useServicePeriods';
import type { FeedRequest, FeedState, FeedView } from './feedState';
import { fetchFeedRequest } from './fetchFeedRequest';
import { correctFuturePages, replaceItem } from './pages';
import { PageStorage } from './pageStorage';
import { planRequests } from './planRequests';

/** A screen that opens repeats failed requests, except those that were started for it just before. */
const MIN_RETRY_AGE_MS = 5_000;

/**
 * One member's activity, or their matches for one search. It holds the state and performs the
 * requests that `planRequests` chooses for the views that are registered.
 */
export class Feed {
  readonly store: StoreApi<FeedState>;
  private readonly views = new Set<{ view: FeedView }>();
  /** Null for a search, whose results would reveal what the user typed. */
  private readonly storages: Record<ActivityType, PageStorage> | null;
  private lastUsedAt = Date.now();

  constructor(
    private readonly runtime: QueryRuntime,
    member: Member,
    private readonly searchText: string | undefined,
  ) {
    const { cache } = runtime;
    const now = Date.now();
    const storages =
      searchText === undefined
        ? mapActivityTypes((type) => new PageStorage(cache, member.id, type))
        : null;
    const savedMember = readResource(runtime, defineMember(member.id));
    this.storages = storages;
    this.store = createStore<FeedState>(() => ({
      member: savedMember && isNewerRecord(savedMember, member) ? savedMember : member,
      history: readHistory(runtime, member.id),
      pages: mapActivityTypes((type) =>
        correctFuturePages(storages?.[type].readPages() ?? [], now),
      ),
      pendingRequests: [],
      failures: [],
      now,
      today: getUkDate(now),
    }));
  }

  /** Keeps `view` loaded until the returned function is called. */
  addView(view: FeedView): () => void {
    const registration = { view };
    this.views.add(registration);
    this.update();
    return () => {
      this.views.delete(registration);
      this.lastUsedAt = Date.now();
    };
  }

  /** Takes `member` if it is a newer record. */
  updateMember(member: Member): void {
    if (isNewerRecord(member, this.store.getState().member)) this.update(() => ({ member }));
  }

  /**
   * Starts a visit: as `updateMember`, and repeats the requests that failed earlier. A change of
   * this feed's state must never cause a call, or two slow failures would restart each other.
   */
  open(member: Member): void {
    this.update((state) => {
      const failures = state.failures.filter(
        ({ failedAt }) => Date.now() - failedAt < MIN_RETRY_AGE_MS,
      );
      return {
        member: isNewerRecord(member, state.member) ? member : state.member,
        failures: failures.length < state.failures.length ? failures : state.failures,
      };
    });
  }

  /** Repeats the failed requests, and starts those for anything that has gone stale. */
  readonly retry = (): void => this.update(() => ({ failures: [] }));

  /** Treats every page as stale. Resolves when the requests that the views need have ended. */
  readonly refresh = (): Promise<void> => {
    this.update(({ pages }) => ({
      failures: [],
      pages: mapActivityTypes((type) =>
        pages[type].map((page) => ({ ...page, isInvalidated: true })),
      ),
    }));
    return this.waitUntilIdle();
  };

  /** Takes the value that a detail request fetched at `fetchedAt`. */
  correctItem(item: ActivityItem, fetchedAt: number): void {
    this.update(({ pages }) => ({
      pages: { ...pages, [item.type]: replaceItem(pages[item.type], item, fetchedAt) },
    }));
  }

  /** Forgets every page, and ignores the responses that are still to come. */
  clear(): void {
    this.update(
      () => ({
        pages: mapActivityTypes(() => []),
        history: null,
        pendingRequests: [],
        failures: [],
      }),
      [],
    );
  }

  isUnused(): boolean {
    return this.views.size === 0 && Date.now() - this.lastUsedAt > UNUSED_DATA_TIMEOUT_MS;
  }

  waitUntilIdle(): Promise<void> {
    return new Promise((resolve) => {
      const resolveIfIdle = (): void => {
        if (this.store.getState().pendingRequests.length > 0) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.store.subscribe(resolveIfIdle);
      resolveIfIdle();
    });
  }

  /** Applies a change, saves the pages and starts the requests that the new state needs. */
  private update(
    getChange: (state: FeedState) => Partial<FeedState> = () => ({}),
    views = [...this.views].map(({ view }) => view),
  ): void {
    const previous = this.store.getState();
    let state = advanceClock({ ...previous, ...getChange(previous) }, Date.now());
    const requests = planRequests(state, views);
    if (requests.length > 0)
      state = { ...state, pendingRequests: [...state.pendingRequests, ...requests] };
    if (shallow(state, previous)) return;

    this.store.setState(state);
    for (const type of ACTIVITY_TYPES) this.storages?.[type].savePages(state.pages[type]);
    for (const request of requests) void this.runRequest(request, state.member);
  }

  private async runRequest(request: FeedRequest, member: Member): Promise<void> {
    const getChange = await fetchFeedRequest(this.runtime, request, {
      member,
      searchText: this.searchText,
    }).catch((error: unknown) => (state: FeedState): Partial<FeedState> => ({
      failures: [
        ...state.failures,
        { request, error: error instanceof Error ? error : null, failedAt: Date.now() },
      ],
    }));
    if (!this.store.getState().pendingRequests.includes(request)) return;
    this.update((state) => ({
      ...getChange(state),
      pendingRequests: state.pendingRequests.filter((pending) => pending !== request),
    }));
  }
}

function readHistory(runtime: QueryRuntime, memberId: number): FeedState['history'] {
  const resource = defineServicePeriods(memberId);
  const periods = readResource(runtime, resource);
  const fetchedAt = runtime.cache.getFetchTime(resource.key);
  return periods && fetchedAt && !isFutureTime(fetchedAt, Date.now())
    ? { periods, fetchedAt }
    : null;
}

/** Steps of less than a minute within one day change no decision, and would render every view again. */
function advanceClock(state: FeedState, now: number): FeedState {
  const today = getUkDate(now);
  if (today === state.today && Math.abs(now - state.now) < CLOCK_TOLERANCE_MS) return state;
  return {
    ...state,
    now,
    today,
    pages: mapActivityTypes((type) => correctFuturePages(state.pages[type], now)),
  };
}
