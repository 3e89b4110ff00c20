import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createResponseCache,
  MAX_CACHE_BYTES,
  MAX_CACHE_ENTRY_BYTES,
  MAX_CACHE_ENTRY_COUNT,
  type CacheEntry,
} from './responseCache';

const LATER_TIME = '2027-06-29T08:00:00.000Z';

function buildEntry(index: number, json = '[]'): CacheEntry {
  const fetchedAt = new Date(Date.UTC(2027, 5, 29, 7, 0, index)).toISOString();
  return { key: `entry-${index}`, json, etag: null, fetchedAt, dataUpdatedAt: null };
}

/** Returns the cache that the next launch finds after `entries` were set. */
async function storeAndRestore(entries: CacheEntry[]) {
  const cache = createResponseCache();
  for (const entry of entries) {
    await cache.set(entry);
  }
  const restoredCache = createResponseCache();
  await restoredCache.restore();
  return restoredCache;
}

test('an entry survives a restart', async () => {
  const cache = await storeAndRestore([buildEntry(0)]);

  expect(cache.get('entry-0')).toMatchObject(buildEntry(0));
});

test('an unchanged body is not written again', async () => {
  await storeAndRestore([buildEntry(0)]);
  const expectedJson = await AsyncStorage.getItem('cache:entry-0');

  await storeAndRestore([buildEntry(0), { ...buildEntry(0), fetchedAt: LATER_TIME }]);

  expect(await AsyncStorage.getItem('cache:entry-0')).toBe(expectedJson);
});

test('the time of a revalidation survives a restart', async () => {
  const cache = await storeAndRestore([buildEntry(0), { ...buildEntry(0), fetchedAt: LATER_TIME }]);

  expect(cache.get('entry-0')?.fetchedAt).toBe(LATER_TIME);
});

test('a stored body does not take the time of a newer one that could not be stored', async () => {
  const cache = await storeAndRestore([buildEntry(0)]);
  const newerEntry = { ...buildEntry(0, '[1]'), etag: '"2"', fetchedAt: LATER_TIME };
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await cache.set(newerEntry);
  await cache.set(newerEntry);

  await cache.restore();

  expect(cache.get('entry-0')).toMatchObject(buildEntry(0));
});

test('the oldest entry is evicted past the entry limit', async () => {
  const entries = Array.from({ length: MAX_CACHE_ENTRY_COUNT + 1 }, (_, index) =>
    buildEntry(index),
  );

  const cache = await storeAndRestore(entries);

  expect(cache.listKeys()).toHaveLength(MAX_CACHE_ENTRY_COUNT);
  expect(cache.get('entry-0')).toBeUndefined();
});

test('the oldest entry is evicted past the size limit, counted in UTF-8 bytes', async () => {
  const quarterOfLimit = 'α'.repeat(MAX_CACHE_BYTES / 4 / 2);

  const cache = await storeAndRestore(
    [0, 1, 2, 3, 4].map((index) => buildEntry(index, quarterOfLimit)),
  );

  expect(cache.listKeys().sort()).toEqual(['entry-1', 'entry-2', 'entry-3', 'entry-4']);
});

test('a response past the entry size limit leaves the previous one cached', async () => {
  const oversizedEntry = buildEntry(0, 'a'.repeat(MAX_CACHE_ENTRY_BYTES + 1));

  const cache = await storeAndRestore([buildEntry(0), oversizedEntry]);

  expect(cache.get('entry-0')?.json).toBe('[]');
});

test('a full storage leaves the entry in memory', async () => {
  const cache = createResponseCache();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await cache.set(buildEntry(0));

  expect(cache.get('entry-0')).toMatchObject(buildEntry(0));
});

test('clear removes corrupt entries and no other key', async () => {
  await AsyncStorage.setItem('cache:corrupt', '{');
  await AsyncStorage.setItem('saved-article:a1', '{}');

  await createResponseCache().clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(['saved-article:a1']);
});
