import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Article } from '../api/generated/models';
import { useSavedArticlesStore } from '../store/savedArticlesStore';
import { buildArticle, buildSavedArticle } from '../testing/builders';
import { createFakeApi, type FakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

const FULL_PAGE = Array.from({ length: 20 }, () => buildArticle());
const FERRY_STORY = buildArticle({ title: 'Ferry strike', category: 'Travel' });

async function openNews(api: FakeApi = createFakeApi({ '/articles': [FERRY_STORY] })) {
  await renderApp({ path: '/news', api });
}

async function scrollToEnd() {
  fireEvent(await screen.findByTestId('story-feed'), 'endReached');
}

function listFeedArticles(): Article[] {
  return screen.UNSAFE_getByProps({ testID: 'story-feed' }).props.data;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:12:00Z') }));
afterEach(() => jest.useRealTimers());

test('a story shows its category and relative time', async () => {
  await openNews();

  expect(await screen.findByText('Travel · 12 min ago')).toBeOnTheScreen();
});

test('a breaking story is marked', async () => {
  await openNews(createFakeApi({ '/articles': [buildArticle({ isBreaking: true })] }));

  expect(await screen.findByText('Breaking')).toBeOnTheScreen();
});

test('a chip filters the feed', async () => {
  await openNews(
    createFakeApi({
      '/article-categories': ['Local', 'Travel'],
      '/articles': ({ category }) => (category === 'Travel' ? [FERRY_STORY] : FULL_PAGE),
    }),
  );

  fireEvent.press(await screen.findByRole('radio', { name: 'Travel' }));

  await waitFor(() => expect(listFeedArticles()).toEqual([FERRY_STORY]));
});

test('the next page does not repeat a story that a new one has shifted', async () => {
  const secondPage = [FULL_PAGE.at(-1), FERRY_STORY];
  await openNews(
    createFakeApi({ '/articles': ({ page }) => (page === 1 ? FULL_PAGE : secondPage) }),
  );

  await scrollToEnd();

  await waitFor(() => expect(listFeedArticles()).toEqual([...FULL_PAGE, FERRY_STORY]));
});

test('pull-to-refresh reloads only the first page', async () => {
  const api = createFakeApi({
    '/articles': ({ page }) => (page === 1 ? FULL_PAGE : [FERRY_STORY]),
  });
  await openNews(api);
  await scrollToEnd();
  await waitFor(() => expect(listFeedArticles()).toHaveLength(21));

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  const pageRequests = api.requests.filter(({ path }) => path === '/articles');
  expect(pageRequests.map(({ params }) => params.page)).toEqual([1, 2, 1]);
});

test('Retry also loads the category chips', async () => {
  const api = createFakeApi();
  api.failAll();
  await openNews(api);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.respond('/article-categories', ['Travel']);

  fireEvent.press(retryButton);

  expect(await screen.findByRole('radio', { name: 'Travel' })).toBeOnTheScreen();
});

test('a failed next page can be retried from the end of the list', async () => {
  const api = createFakeApi({ '/articles': FULL_PAGE });
  await openNews(api);
  await screen.findByTestId('story-feed');
  api.fail('/articles');
  await scrollToEnd();
  await screen.findByText('The rest didn’t load.');
  api.respond('/articles', [FERRY_STORY]);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(listFeedArticles()).toEqual([...FULL_PAGE, FERRY_STORY]));
});

test('a bookmarked story is listed in Saved articles', async () => {
  await openNews();

  fireEvent.press(await screen.findByRole('button', { name: 'Save article: Ferry strike' }));
  fireEvent.press(screen.getByRole('button', { name: 'Saved articles' }));

  expect(await screen.findByText('Saved today')).toBeOnTheScreen();
});

test('at 200 saved articles the user is asked to delete some', async () => {
  useSavedArticlesStore.setState({
    articles: Array.from({ length: 200 }, () => buildSavedArticle()),
  });
  await openNews();

  fireEvent.press(await screen.findByRole('button', { name: 'Save article: Ferry strike' }));

  expect(
    await screen.findByText('You have 200 saved articles. Delete some to save more.'),
  ).toBeOnTheScreen();
});

test('a bookmark that cannot be stored is reported', async () => {
  await openNews();
  const bookmark = await screen.findByRole('button', { name: 'Save article: Ferry strike' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  fireEvent.press(bookmark);

  expect(await screen.findByText(/The article wasn’t saved/)).toBeOnTheScreen();
});
