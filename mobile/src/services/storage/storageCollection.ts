import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  defineStorageItem,
  removeStorageKeys,
  type StorageFormat,
  type StorageItem,
} from './storageItem';

interface StorageCollectionDefinition<Value> extends StorageFormat<Value> {
  keyPrefix: string;
}

export interface StorageCollection<Value> {
  /** Resolves with every valid value, in no particular order. */
  readAll(): Promise<Value[]>;
  /** Includes the ids of values that cannot be read. Rejects if the storage fails. */
  listIds(): Promise<string[]>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
  removeMatching(shouldRemove: (id: string) => boolean): Promise<void>;
}

/**
 * Stores each value under its own key. Android cannot read a value above 2 MB, and a corrupt
 * value or a failed write then affects one record only.
 */
export function defineStorageCollection<Value>({
  keyPrefix,
  ...format
}: StorageCollectionDefinition<Value>): StorageCollection<Value> {
  function getItem(id: string): StorageItem<Value> {
    return defineStorageItem({ key: keyPrefix + id, ...format });
  }

  async function listIds(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  return {
    async readAll() {
      const ids = await listIds().catch(() => []);
      const values = await Promise.all(ids.map((id) => getItem(id).read()));
      return values.filter((value) => value !== undefined);
    },
    listIds,
    write: (id, value) => getItem(id).write(value),
    remove: (id) => getItem(id).remove(),
    removeMatching: (shouldRemove) =>
      removeStorageKeys(
        (key) => key.startsWith(keyPrefix) && shouldRemove(key.slice(keyPrefix.length)),
      ),
  };
}
