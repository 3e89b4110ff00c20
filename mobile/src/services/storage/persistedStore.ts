import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import { defineStorageItem, removeStorageKeys, type StorageItemDefinition } from './storageItem';

interface StoreLifecycle {
  hydrate(): Promise<void> | void;
  reset(): void;
  /** The storage key of a store that `eraseStorage` leaves alone. */
  keptKey?: string;
}

interface PersistedStoreDefinition<State> extends StorageItemDefinition<State> {
  initialState: NoInfer<State>;
  /** For state that is needed to finish the erasure, such as a token that the server still has. */
  isKeptOnErase?: boolean;
  /** For state such as a playback position: only the first of consecutive failures is reported. */
  isWrittenContinuously?: boolean;
}

const storeLifecycles: StoreLifecycle[] = [];
const writeFailureListeners = new Set<() => void>();

/** Includes a store with its own storage layout in `hydrateStores` and `resetStores`. */
export function registerStore(lifecycle: StoreLifecycle): void {
  storeLifecycles.push(lifecycle);
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(storeLifecycles.map(async (lifecycle) => lifecycle.hydrate()));
}

export function resetStores(): void {
  storeLifecycles.forEach((lifecycle) => lifecycle.reset());
}

/** Resets every store and removes every storage key, except those marked `isKeptOnErase`. */
export function eraseStorage(): Promise<void> {
  storeLifecycles.filter(({ keptKey }) => !keptKey).forEach((lifecycle) => lifecycle.reset());
  return removeStorageKeys((key) => !storeLifecycles.some(({ keptKey }) => keptKey === key));
}

export function subscribeToWriteFailures(listener: () => void): () => void {
  writeFailureListeners.add(listener);
  return () => writeFailureListeners.delete(listener);
}

function createPersistStorage<State>(
  definition: PersistedStoreDefinition<State>,
): PersistStorage<State> {
  const item = defineStorageItem(definition);
  let previousState = definition.initialState;
  let hasLastWriteFailed = false;

  async function writeState(state: State): Promise<void> {
    try {
      await item.write(state);
      hasLastWriteFailed = false;
    } catch {
      if (!hasLastWriteFailed || !definition.isWrittenContinuously) {
        writeFailureListeners.forEach((listener) => listener());
      }
      hasLastWriteFailed = true;
    }
  }

  return {
    async getItem() {
      const state = await item.read();
      previousState = state ?? previousState;
      return state === undefined ? null : { state };
    },
    async setItem(_key, { state }) {
      // Writing an unchanged state would replace a stored value that this launch could not read.
      if (!shallow(state, previousState)) {
        previousState = state;
        await writeState(state);
      }
    },
    removeItem: () => item.remove(),
  };
}

/** Creates a zustand store of plain data that writes every change to its storage key. */
export function createPersistedStore<State extends object>(
  definition: PersistedStoreDefinition<State>,
): UseBoundStore<StoreApi<State>> {
  const { key, initialState, isKeptOnErase } = definition;
  const useStore = create<State>()(
    persist(() => initialState, {
      name: key,
      storage: createPersistStorage(definition),
    }),
  );
  registerStore({
    hydrate: () => useStore.persist.rehydrate(),
    reset: () => useStore.setState(initialState, true),
    keptKey: isKeptOnErase ? key : undefined,
  });
  return useStore;
}
