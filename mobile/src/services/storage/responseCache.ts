import {
  readStoredEntries,
  removeStoredEntries,
  removeTimestamps,
  writeStoredEntry,
  writeTimestamps,
  type StoredEntry,
} from './responseStorage';

export const MAX_CACHE_BYTES = 4_000_000;
export const MAX_CACHE_ENTRY_COUNT = 150;
/** Stays under the 2 MB value that Android can read, after the quotes in `json` are escaped. */
export const MAX_CACHE_ENTRY_BYTES = 1_500_000;

export type CacheEntry = Omit<StoredEntry, 'byteCount'>;

/** The last response of each read call. No method rejects: the app works without a cache. */
export interface ResponseCache {
  /** Loads the stored entries, so that `get` is synchronous. Their bodies stay unparsed. */
  restore(): Promise<void>;
  get(key: string): CacheEntry | undefined;
  listKeys(): string[];
  countBytes(): number;
  /** Resolves with the keys of the entries that were evicted. */
  set(entry: CacheEntry): Promise<string[]>;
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

export function createResponseCache(): ResponseCache {
  let entries: StoredEntry[] = [];

  function getEntry(key: string): StoredEntry | undefined {
    return entries.find((entry) => entry.key === key);
  }

  function listKeys(): string[] {
    return entries.map((entry) => entry.key);
  }

  function replaceEntries(nextEntries: StoredEntry[]): Promise<void> {
    entries = nextEntries;
    return removeStoredEntries((key) => !getEntry(key));
  }

  async function insertEntry(entry: CacheEntry): Promise<void> {
    const newEntry = { ...entry, byteCount: new TextEncoder().encode(entry.json).length };
    if (newEntry.byteCount > MAX_CACHE_ENTRY_BYTES) {
      return;
    }
    const otherEntries = entries.filter(({ key }) => key !== entry.key);
    await replaceEntries(selectRetainedEntries([newEntry, ...otherEntries]));
    if (getEntry(entry.key)?.json === entry.json) {
      await writeStoredEntry(newEntry);
    }
  }

  function revalidateEntry(entry: CacheEntry): Promise<void> {
    entries = entries.map((cached) =>
      cached.key === entry.key ? { ...cached, ...entry } : cached,
    );
    return writeTimestamps(entries);
  }

  return {
    async restore() {
      entries = await readStoredEntries();
    },
    get: getEntry,
    listKeys,
    countBytes: () => entries.reduce((total, entry) => total + entry.byteCount, 0),
    async set(entry) {
      const previousKeys = listKeys();
      const cachedEntry = getEntry(entry.key);
      const isUnchanged = cachedEntry?.etag === entry.etag && cachedEntry.json === entry.json;
      await (isUnchanged ? revalidateEntry(entry) : insertEntry(entry));
      return previousKeys.filter((key) => !getEntry(key));
    },
    remove: (key) => replaceEntries(entries.filter((entry) => entry.key !== key)),
    async clear() {
      await Promise.all([replaceEntries([]), removeTimestamps()]);
    },
  };
}
