import { fireEvent, screen } from '@testing-library/react-native';

import { createContentClient } from '../services/content/ContentClient';
import { prefetchScreens } from '../services/content/prefetch';
import { saveArticle } from '../store/savedArticlesStore';
import { buildArticle, buildDailyInfo, buildEvent, buildSavedArticle } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

const SERVER_CONTENT = {
  '/articles': [
    buildArticle({ id: 'harvest', title: 'Πρώιμος τρύγος', bodyHtml: '<p>Robola</p>' }),
  ],
  '/events': [
    buildEvent({ title: 'Regatta', startsAt: '2027-06-28T09:00:00Z' }),
    buildEvent({ title: 'Jazz night', seriesId: 'jazz' }),
    buildEvent({ title: 'Jazz night', seriesId: 'jazz' }),
  ],
  '/daily': buildDailyInfo({ word: '' }),
  '/daily/archive': [buildDailyInfo({ date: '2027-06-28', word: 'αμόντε', meaning: 'in vain' })],
};

/** Opens Search offline, on a phone that an earlier launch has filled. */
async function openSearch() {
  await prefetchScreens(createContentClient(createFakeApi(SERVER_CONTENT).apiClient));
  await saveArticle(buildSavedArticle({ title: 'Turtle nests' }));
  await saveArticle(buildSavedArticle({ articleId: 'harvest' }));
  const api = createFakeApi();
  api.failAll();
  await renderApp({ path: '/search', api });
  return api;
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:12:00Z') }));
afterEach(() => jest.useRealTimers());

test('Search says what it covers, counting each record once', async () => {
  await openSearch();

  expect(screen.getByText(/2 stories, 1 event and 1 dialect word/)).toBeOnTheScreen();
});

test.each([
  ['a cached story by its title', 'ΤΡΥΓΟΣ', 'Πρώιμος τρύγος'],
  ['a cached story by its body', 'robola', 'Πρώιμος τρύγος'],
  ['a saved story', 'turtle', 'Turtle nests'],
  ['an event', 'jazz', 'Jazz night'],
  ['a word by its meaning', 'vain', 'αμόντε'],
])('Search finds %s', async (_description, query, expectedTitle) => {
  await openSearch();

  typeQuery(query);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('Search leaves out a cached event that has ended', async () => {
  await openSearch();

  typeQuery('regatta');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('Search does not match markup', async () => {
  await openSearch();

  typeQuery('<p>');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('Search sends no request', async () => {
  const api = await openSearch();

  typeQuery('jazz');
  await screen.findByText('Jazz night');

  expect(api.requests).toEqual([]);
});
