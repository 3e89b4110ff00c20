import * as endpoints from '../../api/endpoints';
import { isOverloadError } from '../../api/errors';
import { MINUTE_MS } from '../../domain/duration';
import { addDays, getIslandDate } from '../../domain/islandTime';
import { getCorrectedTime } from '../clock';
import type { ContentClient } from './ContentClient';
import { buildQuery, readSnapshot } from './queries';
import { getCacheKey } from './snapshots';

const MIN_PREFETCH_AGE_MS = 15 * MINUTE_MS;

function listFirstPageEndpoints(): endpoints.Endpoint<unknown>[] {
  const today = getIslandDate(getCorrectedTime());
  return [
    endpoints.buildArticlesEndpoint().getPage(1),
    endpoints.articleCategoriesEndpoint,
    endpoints.flightsEndpoint,
    endpoints.latestQuakeEndpoint,
    endpoints.dailyInfoEndpoint,
    endpoints.weatherEndpoint,
    endpoints.topBeachesEndpoint,
    endpoints.eventsEndpoint,
    endpoints.alertsEndpoint,
    endpoints.camerasEndpoint,
    endpoints.yachtsEndpoint,
    endpoints.buildCruiseCallsEndpoint(today),
    // Next week becomes the first page if the phone is still offline on Monday.
    endpoints.buildCruiseCallsEndpoint(addDays(today, 7)),
    endpoints.radioStationEndpoint,
    endpoints.radioScheduleEndpoint,
    endpoints.podcastsEndpoint,
    endpoints.quakesEndpoint,
    endpoints.dailyArchiveEndpoint.getPage(1),
  ];
}

function listEpisodeEndpoints(client: ContentClient): endpoints.Endpoint<unknown>[] {
  const podcasts = readSnapshot(client, endpoints.podcastsEndpoint)?.body ?? [];
  return podcasts.map(({ id }) => endpoints.buildPodcastEpisodesEndpoint(id));
}

function isCachedRecently(
  { cache }: ContentClient,
  endpoint: endpoints.Endpoint<unknown>,
): boolean {
  const entry = cache.get(getCacheKey(endpoint));
  return (
    entry !== undefined &&
    getCorrectedTime().getTime() - Date.parse(entry.fetchedAt) < MIN_PREFETCH_AGE_MS
  );
}

async function prefetchInSequence(
  client: ContentClient,
  queue: endpoints.Endpoint<unknown>[],
  signal?: AbortSignal,
): Promise<'completed' | 'stopped'> {
  for (const endpoint of queue.filter((queued) => !isCachedRecently(client, queued))) {
    if (signal?.aborted) {
      return 'stopped';
    }
    try {
      // `staleTime` covers a response that is in memory only, because it is too large to store.
      const query = { ...buildQuery(client, endpoint), staleTime: MIN_PREFETCH_AGE_MS };
      await client.queryClient.query(query);
    } catch (error) {
      if (isOverloadError(error)) {
        return 'stopped';
      }
    }
  }
  return 'completed';
}

/**
 * Sends one request at a time, so that a congested network stays usable for the visible screen, and
 * stops when `signal` aborts or at the first sign of overload.
 */
export async function prefetchScreens(client: ContentClient, signal?: AbortSignal): Promise<void> {
  const outcome = await prefetchInSequence(client, listFirstPageEndpoints(), signal);
  if (outcome === 'completed') {
    await prefetchInSequence(client, listEpisodeEndpoints(client), signal);
  }
}
