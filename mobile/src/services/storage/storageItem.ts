import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export interface StorageFormat<Value> {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  /** Converts a value stored at an earlier version. Its result is validated against `schema`. */
  migrate?: (storedValue: unknown, storedVersion: number) => unknown;
}

export interface StorageItemDefinition<Value> extends StorageFormat<Value> {
  key: string;
}

export interface StorageItem<Value> {
  /** Resolves with `undefined` if the value is missing, unreadable or invalid. */
  read(): Promise<Value | undefined>;
  /** Rejects if the device refuses the write, in which case the previous value stays. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

const envelopeSchema = v.object({ version: v.number(), value: v.unknown() });

function decodeValue<Value>(json: string, format: StorageFormat<Value>): Value | undefined {
  const { version, value } = v.parse(envelopeSchema, JSON.parse(json));
  if (version === format.version) {
    return v.parse(format.schema, value);
  }
  if (version < format.version && format.migrate) {
    return v.parse(format.schema, format.migrate(value, version));
  }
  return undefined;
}

export function defineStorageItem<Value>({
  key,
  ...format
}: StorageItemDefinition<Value>): StorageItem<Value> {
  return {
    async read() {
      try {
        const json = await AsyncStorage.getItem(key);
        return json === null ? undefined : decodeValue(json, format);
      } catch {
        return undefined;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version: format.version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}

/** Removes the matching keys without reading them, so corrupt values are included. */
export async function removeStorageKeys(shouldRemove: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(shouldRemove);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
