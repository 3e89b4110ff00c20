import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { defineStorageItem } from './storageItem';

const item = defineStorageItem({
  key: 'counter',
  version: 2,
  schema: v.object({ count: v.number() }),
  migrate: (storedValue) => ({ count: storedValue }),
});

test('read returns the written value', async () => {
  await item.write({ count: 3 });

  expect(await item.read()).toEqual({ count: 3 });
});

test('read migrates a value of an earlier version', async () => {
  await AsyncStorage.setItem('counter', '{"version":1,"value":3}');

  expect(await item.read()).toEqual({ count: 3 });
});

test.each([
  ['truncated JSON', '{"version":2,"val'],
  ['a value without a version', '{"count":3}'],
  ['a value of the wrong shape', '{"version":2,"value":{"count":"3"}}'],
  ['an invalid result of a migration', '{"version":1,"value":"3"}'],
  ['a value of a later version', '{"version":3,"value":{"count":3}}'],
])('read returns undefined for %s', async (_description, storedJson) => {
  await AsyncStorage.setItem('counter', storedJson);

  expect(await item.read()).toBeUndefined();
});

test('read returns undefined when the storage fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_CORRUPT'));

  expect(await item.read()).toBeUndefined();
});
