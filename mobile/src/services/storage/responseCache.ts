import * as v from 'valibot';

import { defineStorageCollection } from './storageCollection';

export const MAX_CACHE_BYTES = 4_000_000;
export const MAX_CACHE_ENTRY_COUNT = 150;
/** Stays under the 2 MB value that Android can read, after the quotes in `json` are escaped. */
export const MAX_CACHE_ENTRY_BYTES = 1_500_000;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const storedEntrySchema = v.object({
  key: v.string(),
  /** The body as the server sent it, including fields that only a later release understands. */
  json: v.string(),
  etag: v.nullable(v.string()),
  fetchedAt: timestampSchema,
  dataUpdatedAt: v.nullable(timestampSchema),
  byteCount: v.number(),
});

type StoredEntry = v.InferOutput<typeof storedEntrySchema>;
export type CacheEntry = Omit<StoredEntry, 'byteCount'>;

const storedEntries = defineStorageCollection({
  keyPrefix: 'cache:',
  version: 1,
  schema: storedEntrySchema,
});

/** The last response of each read call. No method rejects: the app works without a cache. */
export interface ResponseCache {
  /** Loads the stored entries, so that `get` is synchronous. Their bodies stay unparsed. */
  restore(): Promise<void>;
  get(key: string): CacheEntry | undefined;
  listKeys(): string[];
  countBytes(): number;
  set(entry: CacheEntry): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Returns the most recently fetched entries that fit within the limits. */
function selectRetainedEntries(entries: StoredEntry[]): StoredEntry[] {
  let totalBytes = 0;
  return entries
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))
    .slice(0, MAX_CACHE_ENTRY_COUNT)
    .filter((entry) => {
      totalBytes += entry.byteCount;
      return totalBytes <= MAX_CACHE_BYTES;
    });
}

function ignoreStorageError(): void {}

export function createResponseCache(): ResponseCache {
  let entries: StoredEntry[] = [];

  function get(key: string): CacheEntry | undefined {
    return entries.find((entry) => entry.key === key);
  }

  function replaceEntries(nextEntries: StoredEntry[]): Promise<void> {
    entries = nextEntries;
    return storedEntries.removeMatching((key) => !get(key)).catch(ignoreStorageError);
  }

  return {
    async restore() {
      entries = await storedEntries.readAll();
    },
    get,
    listKeys: () => entries.map((entry) => entry.key),
    countBytes: () => entries.reduce((total, entry) => total + entry.byteCount, 0),
    async set(entry) {
      const newEntry = { ...entry, byteCount: new TextEncoder().encode(entry.json).length };
      if (newEntry.byteCount > MAX_CACHE_ENTRY_BYTES) {
        return;
      }
      const otherEntries = entries.filter(({ key }) => key !== entry.key);
      await replaceEntries(selectRetainedEntries([newEntry, ...otherEntries]));
      if (entries.includes(newEntry)) {
        await storedEntries.write(entry.key, newEntry).catch(ignoreStorageError);
      }
    },
    remove: (key) => replaceEntries(entries.filter((entry) => entry.key !== key)),
    clear: () => replaceEntries([]),
  };
}
