import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Article } from '../api/generated/models';
import { buildArticle } from '../testing/builders';
import { createFakeApi, type FakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';
import { advanceSeconds } from '../testing/timers';

const ARTICLES = Array.from({ length: 70 }, () => buildArticle());
const UPDATED_ARTICLES = [buildArticle(), ...ARTICLES];

function serveArticles(api: FakeApi, articles: Article[], delayMs = 0) {
  api.respond('/articles', ({ page }) => articles.slice((Number(page) - 1) * 20).slice(0, 20), {
    delayMs,
  });
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByProps({ testID: 'story-feed' }), 'endReached');
  await advanceSeconds(1);
}

function listFeedArticles(): Article[] {
  return screen.UNSAFE_getByProps({ testID: 'story-feed' }).props.data;
}

async function openNews({ pageCount }: { pageCount: number }) {
  const api = createFakeApi();
  serveArticles(api, ARTICLES);
  const { contentClient } = await renderApp({ path: '/news', api });
  await screen.findByTestId('story-feed');
  for (let page = 1; page < pageCount; page++) {
    await scrollToEnd();
  }
  const earlierRequestCount = api.requests.length;

  return {
    api,
    async startRefetch() {
      act(() => void contentClient.queryClient.invalidateQueries({ queryKey: ['articles'] }));
      await advanceSeconds(1);
    },
    listRequestedPages: () =>
      api.requests
        .slice(earlierRequestCount)
        .filter(({ path }) => path === '/articles')
        .map(({ params }) => params.page),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:12:00Z') }));
afterEach(() => jest.useRealTimers());

test('a refetch stops at an unchanged first page', async () => {
  const { startRefetch, listRequestedPages } = await openNews({ pageCount: 3 });

  await startRefetch();

  expect(listRequestedPages()).toEqual([1]);
});

test('after a new story, a refetch keeps every loaded page without a gap', async () => {
  const { api, startRefetch } = await openNews({ pageCount: 3 });
  serveArticles(api, UPDATED_ARTICLES);

  await startRefetch();

  expect(listFeedArticles()).toEqual(UPDATED_ARTICLES.slice(0, 60));
});

test('Home requests only the first page after a long scroll in News', async () => {
  const { api, listRequestedPages } = await openNews({ pageCount: 3 });
  serveArticles(api, UPDATED_ARTICLES);
  await advanceSeconds(30);

  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await advanceSeconds(1);

  expect(listRequestedPages()).toEqual([1]);
});

test('reaching the end during a slow refetch does not lose a new story', async () => {
  const { api, startRefetch } = await openNews({ pageCount: 1 });
  serveArticles(api, UPDATED_ARTICLES, 3000);
  await startRefetch();

  await scrollToEnd();
  await advanceSeconds(6);

  expect(listFeedArticles()).toEqual(UPDATED_ARTICLES.slice(0, 40));
});

test('reaching the end after a failed refetch does not lose a new story', async () => {
  const { api, startRefetch } = await openNews({ pageCount: 1 });
  api.fail('/articles');
  await startRefetch();
  serveArticles(api, UPDATED_ARTICLES);

  await scrollToEnd();

  expect(listFeedArticles()).toEqual(UPDATED_ARTICLES.slice(0, 40));
});

test('a covered list that reports its end loads no page', async () => {
  const { listRequestedPages } = await openNews({ pageCount: 1 });
  fireEvent.press(screen.getByRole('button', { name: 'Saved articles' }));

  await scrollToEnd();

  expect(listRequestedPages()).toEqual([]);
});
