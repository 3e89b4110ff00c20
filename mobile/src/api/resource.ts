/**
 * - `failed`: the request failed and nothing is cached.
 * - `withdrawn`: the server no longer has the record.
 * - `unavailable`: the server has never received live data of this type.
 */
export type ResourceStatus = 'loading' | 'ready' | 'failed' | 'withdrawn' | 'unavailable';

/** What every query hook returns. */
export interface Resource<Data> {
  status: ResourceStatus;
  /** Defined exactly when `status` is `ready`. */
  data: Data | undefined;
  /** `data` comes from the cache, because the device is offline or the last request failed. */
  isOffline: boolean;
  /** When the app last received or revalidated `data`, in epoch milliseconds. */
  fetchedAt: number | undefined;
  /** For live data, when the server last heard from its source. Otherwise `fetchedAt`. */
  updatedAt: number | undefined;
  /** Never rejects: a failure appears in `status` or `isOffline`. */
  refresh: () => Promise<void>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore: () => void;
}
