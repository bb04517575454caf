import { waitFor } from '@testing-library/react-native';

import { getEvictionRank } from '@/queries/cache/evictionRank';
import { ResourceCache } from '@/queries/cache/resourceCache';
import { createFakeStorage } from '../../../fakes/createFakeStorage';

const LARGE_TEXT = 'x'.repeat(1_900_000);

let storage;

async function openCache(getRank = () => 0) {
  const cache = new ResourceCache(storage, () => getRank);
  await cache.load();
  return cache;
}

function writeEntries(cache, keys, data = LARGE_TEXT) {
  for (const key of keys)
    cache.write({ key, json: JSON.stringify(data), fetchedAt: 1, ttlHours: 6 });
}

const getStoredKeys = async () => (await openCache()).getKeys('').sort();

beforeEach(() => {
  storage = createFakeStorage();
});

it('reads an entry after a relaunch', async () => {
  writeEntries(await openCache(), ['a'], { name: 'Siân' });

  expect((await openCache()).read('a')).toEqual({ name: 'Siân' });
});

it('stays under 8 MB', async () => {
  writeEntries(await openCache(), [...'abcdefghij']);

  expect(Buffer.byteLength([...storage.rows].join(''))).toBeLessThan(8_000_000);
});

describe('an entry that exceeds a row', () => {
  const text = `${'’'.repeat(499_998)}😀${'’'.repeat(600_000)}`;

  beforeEach(async () => writeEntries(await openCache(), ['a'], text));

  it('is stored in rows of under 2 MB', () => {
    const byteCounts = [...storage.rows.values()].map((row) => Buffer.byteLength(row));

    expect(byteCounts).toHaveLength(3);
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });

  it('is read whole, with a character that its rows split', async () => {
    expect((await openCache()).read('a') === text).toBe(true);
  });

  it('is missing when one of its rows is', async () => {
    storage.rows.delete('cache/v2/a#1');

    expect(await getStoredKeys()).toEqual([]);
  });

  it('leaves no row behind when a smaller entry replaces it', async () => {
    writeEntries(await openCache(), ['a'], 'small');

    expect([...storage.rows.keys()]).toEqual(['cache/v2/a#0']);
  });
});

it('evicts the least recently used entry, across a relaunch', async () => {
  const firstCache = await openCache();
  writeEntries(firstCache, [...'abcd']);
  firstCache.read('a');
  firstCache.saveUsageOrder();

  writeEntries(await openCache(), ['e']);

  expect(await getStoredKeys()).toEqual([...'acde']);
});

it('evicts a new entry before any of a higher rank', async () => {
  writeEntries(await openCache((key) => (key === 'e' ? 0 : 1)), [...'abcde']);

  expect(await getStoredKeys()).toEqual([...'abcd']);
});

it('deletes rows of an unknown format and leaves user data', async () => {
  storage.rows.set(
    'cache/v0/a',
    JSON.stringify({ key: 'a', json: '1', fetchedAt: 1, ttlHours: 6 }),
  );
  storage.rows.set('user/myMp', '{}');

  await openCache();

  await waitFor(() => expect([...storage.rows.keys()]).toEqual(['user/myMp']));
});

it('treats an entry with corrupt JSON as missing', async () => {
  storage.rows.set(
    'cache/v2/a#0',
    JSON.stringify({ key: 'a', json: '{"it', fetchedAt: 1, ttlHours: 6 }),
  );

  expect((await openCache()).read('a')).toBeUndefined();
});

it('reads the other rows when one cannot be read', async () => {
  writeEntries(await openCache(), [...'ab'], 1);
  storage.failReads('cache/v2/a', Infinity);

  expect(await getStoredKeys()).toEqual(['b']);
});

it('deletes no row that it could not read', async () => {
  writeEntries(await openCache(), ['a'], 1);
  storage.failReads('cache/', 2);
  await openCache();

  expect(await getStoredKeys()).toEqual(['a']);
});

it.each([
  { input: 'profile/7/contact', expected: 3 },
  { input: 'activity/7/vote/2026-09-01/2026-10-13', expected: 3 },
  { input: 'profile/8/member', expected: 2 },
  { input: 'profile/77/member', expected: 1 },
  { input: 'activity/7/vote/2026-09-01/2026-10-12', expected: 0 },
  { input: 'voters/7', expected: 0 },
])('ranks $input at $expected when 7 is My MP and 8 is bookmarked', ({ input, expected }) => {
  expect(getEvictionRank(input, 7, [8], '2026-10-13')).toBe(expected);
});
