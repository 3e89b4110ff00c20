import * as v from 'valibot';

import { defineStorageCollection } from './storageCollection';
import { defineStorageItem } from './storageItem';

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

export type StoredEntry = v.InferOutput<typeof storedEntrySchema>;

const storedEntries = defineStorageCollection({
  keyPrefix: 'cache:',
  version: 1,
  schema: storedEntrySchema,
});

/** Separate from the entries, so that a poll that finds no change does not rewrite a large body. */
const storedTimestamps = defineStorageItem({
  key: 'cache-timestamps',
  version: 1,
  schema: v.array(v.omit(storedEntrySchema, ['json', 'byteCount'])),
});

function ignoreStorageError(): void {}

export async function readStoredEntries(): Promise<StoredEntry[]> {
  const [entries, timestamps = []] = await Promise.all([
    storedEntries.readAll(),
    storedTimestamps.read(),
  ]);
  return entries.map((entry) => ({
    ...entry,
    // After a failed write, the timestamps can belong to a newer body than the stored one.
    ...timestamps.find(
      ({ key, etag, fetchedAt }) =>
        key === entry.key && etag === entry.etag && fetchedAt > entry.fetchedAt,
    ),
  }));
}

export function writeStoredEntry(entry: StoredEntry): Promise<void> {
  return storedEntries.write(entry.key, entry).catch(ignoreStorageError);
}

export function removeStoredEntries(shouldRemove: (key: string) => boolean): Promise<void> {
  return storedEntries.removeMatching(shouldRemove).catch(ignoreStorageError);
}

export function writeTimestamps(entries: StoredEntry[]): Promise<void> {
  const timestamps = entries.map(({ key, etag, fetchedAt, dataUpdatedAt }) => ({
    key,
    etag,
    fetchedAt,
    dataUpdatedAt,
  }));
  return storedTimestamps.write(timestamps).catch(ignoreStorageError);
}

export function removeTimestamps(): Promise<void> {
  return storedTimestamps.remove().catch(ignoreStorageError);
}
