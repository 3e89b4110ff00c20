import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as v from 'valibot';

import {
  createPersistedStore,
  eraseStorage,
  hydrateStores,
  subscribeToWriteFailures,
} from './persistedStore';

const FORMAT = { version: 1, schema: v.object({ count: v.number() }), initialState: { count: 0 } };
const useCounterStore = createPersistedStore({ ...FORMAT, key: 'counter' });
const useKeptStore = createPersistedStore({ ...FORMAT, key: 'kept', isKeptOnErase: true });
const usePositionStore = createPersistedStore({
  ...FORMAT,
  key: 'position',
  isWrittenContinuously: true,
});

test('a change is written with its version', async () => {
  useCounterStore.setState({ count: 3 });

  expect(await AsyncStorage.getItem('counter')).toBe('{"version":1,"value":{"count":3}}');
});

test('a corrupt value resets only its own store', async () => {
  await AsyncStorage.setItem('counter', '{"version":1,"val');
  await AsyncStorage.setItem('kept', '{"version":1,"value":{"count":3}}');

  await hydrateStores();

  expect(useCounterStore.getState()).toEqual({ count: 0 });
  expect(useKeptStore.getState()).toEqual({ count: 3 });
});

test('a failed read does not overwrite the stored value', async () => {
  useCounterStore.setState({ count: 3 });
  useKeptStore.setState({ count: 3 });
  jest.mocked(AsyncStorage.setItem).mockClear();

  await jest
    .mocked(AsyncStorage.getItem)
    .withImplementation(() => Promise.reject(new Error('SQLITE_BUSY')), hydrateStores);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('setting an unchanged state leaves the value of a later release in place', async () => {
  const storedJson = '{"version":2,"value":{"total":3}}';
  await AsyncStorage.setItem('counter', storedJson);
  await hydrateStores();

  useCounterStore.setState({ count: 0 });

  expect(await AsyncStorage.getItem('counter')).toBe(storedJson);
});

test('a failed write is reported', async () => {
  const onFailure = jest.fn();
  const unsubscribe = subscribeToWriteFailures(onFailure);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  useCounterStore.setState({ count: 3 });

  await waitFor(() => expect(onFailure).toHaveBeenCalledTimes(1));
  unsubscribe();
});

test.each([
  ['an ordinary store', 2, useCounterStore],
  ['a continuously written store', 1, usePositionStore],
])('of two failed writes in a row, %s reports %d', async (_description, expectedCount, store) => {
  const onFailure = jest.fn();
  const unsubscribe = subscribeToWriteFailures(onFailure);

  for (const count of [1, 2]) {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    store.setState({ count });
    await new Promise((resolve) => setTimeout(resolve));
  }

  expect(onFailure).toHaveBeenCalledTimes(expectedCount);
  unsubscribe();
});

test('eraseStorage removes everything except a store that is kept on erase', async () => {
  useCounterStore.setState({ count: 3 });
  useKeptStore.setState({ count: 3 });

  await eraseStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual(['kept']);
  expect([useCounterStore.getState(), useKeptStore.getState()]).toEqual([
    { count: 0 },
    { count: 3 },
  ]);
});
