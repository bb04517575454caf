import * as v from '@badrap/valita';

import { createPersistedStore } from '@/store/createPersistedStore';
import { loadStores } from '@/store/stores';
import { UserStorage } from '@/store/userStorage';
import { createFakeStorage } from '../../fakes/createFakeStorage';

const MEMBER = {
  id: 900001,
  displayName: 'Priya Ashworth',
  party: 'Civic Party',
  partyColor: '#0f9488',
  constituencyId: 910001,
  constituencyName: 'Northwold and Eastmere',
  thumbnailUrl: null,
  status: 'current',
  latestService: { startDate: '2019-12-12', endDate: null },
  peerSince: null,
  lastFetched: 1_799_582_400_000,
};

// What release 1.0.0 stores. Every later release must open it, so add to these and never edit them.
const VERSION_1_ROWS = [
  {
    store: 'myMp',
    key: 'user/myMp',
    state: { myMp: { member: MEMBER, postcode: 'NW9 4ZZ', setAt: 1 } },
  },
  {
    store: 'recentLookups',
    key: 'user/lookups',
    state: {
      lookups: [
        {
          id: 'name:smith',
          kind: 'name',
          query: 'Smith',
          memberId: null,
          memberName: null,
          createdAt: 1,
        },
      ],
    },
  },
  { store: 'bookmarks', key: 'user/bookmarks', state: { members: [MEMBER] } },
  {
    store: 'visits',
    key: 'user/visits',
    state: {
      visits: [
        {
          memberId: 900001,
          visit: { vote: { cutoffDate: '2026-12-27', keys: ['2027-01-07 vote-1'] } },
        },
      ],
    },
  },
  { store: 'preferences', key: 'user/preferences', state: { appearance: 'dark' } },
  {
    store: 'entitlement',
    key: 'user/entitlement',
    state: { entitlement: { level: 'oneOff', expiresAt: null, source: 'store' } },
  },
];

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

it.each(VERSION_1_ROWS)('opens version 1 of $key whole', async ({ store, key, state }) => {
  storage.rows.set(key, JSON.stringify({ state, version: 1 }));

  const stores = await loadStores(new UserStorage(storage, jest.fn()));

  expect(stores[store].getState()).toMatchObject(state);
});

it('runs the migrations after the stored version, in order', async () => {
  storage.rows.set('user/example', JSON.stringify({ state: { steps: '' }, version: 2 }));
  const migrations = ['A', 'B', 'C'].map((step) => ({ steps }) => ({ steps: steps + step }));
  const store = createPersistedStore(
    {
      name: 'example',
      schema: v.unknown(),
      storage: new UserStorage(storage, jest.fn()),
      migrations,
    },
    () => ({}),
  );

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ steps: 'BC' });
});

it('opens the other stores when one row is corrupt', async () => {
  storage.rows.set('user/myMp', '{"sta');
  storage.rows.set(
    'user/preferences',
    JSON.stringify({ state: { appearance: 'dark' }, version: 1 }),
  );

  const stores = await loadStores(new UserStorage(storage, jest.fn()));

  expect(stores.preferences.getState().appearance).toBe('dark');
});

it('keeps the last 10 lookups', async () => {
  const { recentLookups } = await loadStores(new UserStorage(storage, jest.fn()));

  for (const query of 'abcdefghijkl')
    recentLookups.getState().addLookup({ kind: 'name', query }, null);

  expect(recentLookups.getState().lookups.map(({ query }) => query)).toEqual([...'lkjihgfedc']);
});

it('counts the speeches and answers up to a version 1 visit as seen', async () => {
  const visit = {
    speech: {
      cutoffDate: '2026-12-27',
      keys: ['2027-01-07 Rural Bus Services', '2027-01-05 Dentistry'],
    },
    question: { cutoffDate: '2026-12-27', keys: ['2027-01-04 question-1'] },
  };
  storage.rows.set(
    'user/visits',
    JSON.stringify({ state: { visits: [{ memberId: 1, visit }] }, version: 1 }),
  );

  const { visits } = await loadStores(new UserStorage(storage, jest.fn()));

  expect(visits.getState().getVisit(1)).toEqual({
    speech: { cutoffDate: '2027-01-07', keys: [] },
    question: { cutoffDate: '2027-01-10', keys: [] },
  });
});
