import { HttpStatusCode, type AxiosResponse } from 'axios';
import * as v from 'valibot';

import type { Endpoint } from '../../api/endpoints';
import { correctClock, getCorrectedTime } from '../clock';
import type { CacheEntry } from '../storage/responseCache';
import type { ContentClient } from './ContentClient';

/** A validated response body, with the cache entry that it was parsed from. */
export interface Snapshot<Body> {
  body: Body;
  entry: CacheEntry;
}

export function getCacheKey({ key }: { key: readonly unknown[] }): string {
  return key.join('/');
}

export function sortNewestFirst<Body>(snapshots: (Snapshot<Body> | undefined)[]): Snapshot<Body>[] {
  return snapshots
    .filter((snapshot) => snapshot !== undefined)
    .sort(
      (first, second) => Date.parse(second.entry.fetchedAt) - Date.parse(first.entry.fetchedAt),
    );
}

/** Returns `undefined` if nothing is cached, or if the cached body is corrupt or outdated. */
export function readCachedSnapshot<Body>(
  { cache }: ContentClient,
  endpoint: Endpoint<Body>,
): Snapshot<Body> | undefined {
  const entry = cache.get(getCacheKey(endpoint));
  if (!entry) {
    return undefined;
  }
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), endpoint.schema), entry.json);
  return result.success ? { body: result.output, entry } : undefined;
}

function readContent({ data, headers }: AxiosResponse): Pick<CacheEntry, 'json' | 'etag'> {
  const etag: unknown = headers.etag;
  return { json: JSON.stringify(data), etag: typeof etag === 'string' ? etag : null };
}

function readTimestamps({
  headers,
}: AxiosResponse): Pick<CacheEntry, 'fetchedAt' | 'dataUpdatedAt'> {
  const dataUpdatedAtMs = Date.parse(String(headers['x-data-updated-at']));
  return {
    fetchedAt: getCorrectedTime().toISOString(),
    dataUpdatedAt: Number.isNaN(dataUpdatedAtMs) ? null : new Date(dataUpdatedAtMs).toISOString(),
  };
}

/**
 * Requests the endpoint, conditionally if there is a `previous` snapshot. Rejects if the body does
 * not match the endpoint's schema, as when a Wi-Fi login page answers with status 200.
 */
export async function fetchSnapshot<Body>(
  { apiClient }: ContentClient,
  endpoint: Endpoint<Body>,
  previous: Snapshot<Body> | undefined,
): Promise<Snapshot<Body>> {
  const sentAt = getCorrectedTime();
  const response = await endpoint.send({
    apiClient,
    headers: { 'If-None-Match': previous?.entry.etag },
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });

  const isUnchanged = previous !== undefined && response.status === HttpStatusCode.NotModified;
  const body = isUnchanged ? previous.body : v.parse(endpoint.schema, response.data);
  correctClock(new Date(String(response.headers.date)), sentAt);

  const content = isUnchanged ? previous.entry : readContent(response);
  return { body, entry: { ...content, ...readTimestamps(response), key: getCacheKey(endpoint) } };
}
