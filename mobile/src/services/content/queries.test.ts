import { buildArticleEndpoint } from '../../api/endpoints';
import { buildArticle } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { getCorrectedTime } from '../clock';
import { MAX_CACHE_ENTRY_COUNT } from '../storage/responseCache';
import { createContentClient } from './ContentClient';
import { buildQuery } from './queries';

const NOW = new Date('2027-06-29T07:00:00Z');

function setUpClient() {
  const api = createFakeApi();
  const client = createContentClient(api.apiClient);
  const fetchArticle = (id: string) =>
    client.queryClient.query(buildQuery(client, buildArticleEndpoint(id)));
  return { api, client, fetchArticle };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test('a response that the cache evicts also leaves the memory', async () => {
  const { api, client, fetchArticle } = setUpClient();

  for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index++) {
    api.respond(`/articles/${index}`, buildArticle());
    await fetchArticle(String(index));
  }
  await jest.runAllTimersAsync();

  expect(client.queryClient.getQueryCache().getAll()).toHaveLength(MAX_CACHE_ENTRY_COUNT);
});

test('the time of a Wi-Fi login page does not correct the clock', async () => {
  const { api, fetchArticle } = setUpClient();
  api.respond('/articles/1', '<html>Log in</html>', { serverTime: '1970-01-01T00:10:00Z' });

  await Promise.allSettled([fetchArticle('1')]);

  expect(getCorrectedTime()).toEqual(NOW);
});
