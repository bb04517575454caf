import { ResourceCache } from '@/queries/cache/resourceCache';
import { isRecentActivityKey } from '@/queries/feed/activityPage';
import { createFakeStorage } from '../../fakes/createFakeStorage';

const LARGE_TEXT = 'x'.repeat(900_000);

let storage;

async function openCache(isEvictedLast = () => false) {
  const cache = new ResourceCache(storage, isEvictedLast);
  await cache.load();
  return cache;
}

async function writeEntries(cache, keys, data = LARGE_TEXT) {
  for (const key of keys)
    cache.write({ key, json: JSON.stringify(data), fetchedAt: 1, ttlHours: 6 });
  await storage.getAllKeys();
}

const getStoredKeys = () =>
  [...storage.rows.keys()].flatMap((key) => /^cache\/v1\/(.*)/.exec(key)?.[1] ?? []);

beforeEach(() => {
  storage = createFakeStorage();
});

it('reads an entry after a relaunch', async () => {
  await writeEntries(await openCache(), ['a'], { name: 'Siân' });

  expect((await openCache()).read('a')).toEqual({ name: 'Siân' });
});

it('stays under 4 MB', async () => {
  await writeEntries(await openCache(), [...'abcdefghij']);

  expect(Buffer.byteLength([...storage.rows].join(''))).toBeLessThan(4_000_000);
});

it('stores no row over 1 MB, measured in bytes', async () => {
  await writeEntries(await openCache(), ['a'], '’'.repeat(400_000));

  expect(getStoredKeys()).toEqual([]);
});

it('evicts the least recently used entry, across a relaunch', async () => {
  const firstCache = await openCache();
  await writeEntries(firstCache, [...'abcd']);
  firstCache.read('a');
  await storage.getAllKeys();

  await writeEntries(await openCache(), ['e']);

  expect(getStoredKeys()).toEqual([...'acde']);
});

it('evicts protected entries last', async () => {
  await writeEntries(await openCache((key) => key === 'a'), [...'abcdefgh']);

  expect(getStoredKeys()).toEqual([...'afgh']);
});

it('deletes rows of another format version and leaves user data', async () => {
  storage.rows.set(
    'cache/v0/a',
    JSON.stringify({ key: 'a', json: '1', fetchedAt: 1, ttlHours: 6 }),
  );
  storage.rows.set('user/myMp', '{}');

  await openCache();

  expect([...storage.rows.keys()]).toEqual(['user/myMp']);
});

it('treats an entry with corrupt JSON as missing', async () => {
  storage.rows.set(
    'cache/v1/a',
    JSON.stringify({ key: 'a', json: '{"it', fetchedAt: 1, ttlHours: 6 }),
  );

  expect((await openCache()).read('a')).toBeUndefined();
});

it('starts empty when the rows cannot be read', async () => {
  await writeEntries(await openCache(), ['a']);
  storage.multiGet = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));

  expect((await openCache()).getByteCount()).toBe(0);
});

it.each([
  { input: 'activity/7/vote/newest', expected: true },
  { input: 'activity/7/vote/2999-01', expected: true },
  { input: 'activity/7/vote/2020-01', expected: false },
  { input: 'activity/77/vote/newest', expected: false },
  { input: 'roles/7', expected: false },
])('protects $input for member 7: $expected', ({ input, expected }) => {
  expect(isRecentActivityKey(input, 7)).toBe(expected);
});
