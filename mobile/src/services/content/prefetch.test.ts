import { buildPodcast, buildQuake } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { MAX_CACHE_ENTRY_BYTES } from '../storage/responseCache';
import { createContentClient } from './ContentClient';
import { prefetchScreens } from './prefetch';

test.each([undefined, 429, 503])('a failure with status=%s stops the prefetch', async (status) => {
  const api = createFakeApi({ '/podcasts': [buildPodcast()] });
  api.fail('/article-categories', status);

  await prefetchScreens(createContentClient(api.apiClient));

  expect(api.requests.map(({ path }) => path)).toEqual(['/articles', '/article-categories']);
});

test('no request starts after the signal aborts', async () => {
  const api = createFakeApi();
  const controller = new AbortController();
  const prefetch = prefetchScreens(createContentClient(api.apiClient), controller.signal);

  controller.abort();
  await prefetch;

  expect(api.requests).toHaveLength(1);
});

test('a recent response that is too large to store is not requested again', async () => {
  const api = createFakeApi({
    '/quakes': ({ limit }) =>
      limit ? [] : [buildQuake({ place: 'a'.repeat(MAX_CACHE_ENTRY_BYTES) })],
  });
  const client = createContentClient(api.apiClient);
  await prefetchScreens(client);
  const requestCount = api.requests.length;

  await prefetchScreens(client);

  expect(api.requests).toHaveLength(requestCount);
});
