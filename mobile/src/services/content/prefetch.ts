import { noop } from '@tanstack/react-query';

import * as endpoints from '../../api/endpoints';
import { MINUTE_MS } from '../../domain/duration';
import { addDays, getIslandDate } from '../../domain/islandTime';
import type { ContentClient } from './ContentClient';
import { buildPagedQuery, buildQuery, readSnapshot } from './queries';
import { getCacheKey } from './snapshots';

const MIN_PREFETCH_AGE_MS = 15 * MINUTE_MS;

function isCachedRecently(
  { cache }: ContentClient,
  endpoint: endpoints.Endpoint<unknown>,
): boolean {
  const entry = cache.get(getCacheKey(endpoint));
  return entry !== undefined && Date.now() - Date.parse(entry.fetchedAt) < MIN_PREFETCH_AGE_MS;
}

async function prefetchInSequence(
  client: ContentClient,
  queue: endpoints.Endpoint<unknown>[],
): Promise<void> {
  for (const endpoint of queue) {
    if (!isCachedRecently(client, endpoint)) {
      await client.queryClient.query(buildQuery(client, endpoint)).catch(noop);
    }
  }
}

async function prefetchFirstPage<Item>(
  client: ContentClient,
  endpoint: endpoints.PagedEndpoint<Item>,
): Promise<void> {
  if (!isCachedRecently(client, endpoint.getPage(1))) {
    await client.queryClient.infiniteQuery(buildPagedQuery(client, endpoint)).catch(noop);
  }
}

/** Sends one request at a time, so that a congested network stays usable for the visible screen. */
export async function prefetchScreens(client: ContentClient): Promise<void> {
  const today = getIslandDate(Date.now());

  await prefetchFirstPage(client, endpoints.buildArticlesEndpoint());
  await prefetchInSequence(client, [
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
  ]);
  await prefetchFirstPage(client, endpoints.dailyArchiveEndpoint);

  const podcasts = readSnapshot(client, endpoints.podcastsEndpoint)?.body ?? [];
  await prefetchInSequence(
    client,
    podcasts.map(({ id }) => endpoints.buildPodcastEpisodesEndpoint(id)),
  );
}
