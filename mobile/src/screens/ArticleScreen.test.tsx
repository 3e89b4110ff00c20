import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { extractText } from '../domain/html';
import { createSavedArticle } from '../domain/savedArticle';
import type { Services } from '../services/Services';
import { setAppearance } from '../store/preferencesStore';
import { saveArticle } from '../store/savedArticlesStore';
import { buildArticle } from '../testing/builders';
import { createFakeApi, type FakeApi } from '../testing/fakeApi';
import { createFakeImageStore } from '../testing/fakeImageStore';
import { renderApp } from '../testing/render';
import { PALETTES } from '../theme/colors';

const ARTICLE = buildArticle({
  id: 'ferry',
  title: 'Ferry strike',
  bodyHtml: '<p>No sailings.</p>',
});

function openArticle(
  api: FakeApi = createFakeApi({ '/articles/ferry': ARTICLE }),
  services: Partial<Services> = {},
) {
  return renderApp({
    path: '/articles/ferry',
    api,
    services,
  });
}

async function loadPage() {
  const webView = await screen.findByTestId('web-view');
  fireEvent(webView, 'load');
  return webView;
}

function getPageState() {
  return JSON.parse(screen.getByTestId('web-view').props.postMessage.mock.lastCall[0]);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:12:00Z') }));
afterEach(() => jest.useRealTimers());

test('a link opens the article with its byline and body', async () => {
  await openArticle();
  await loadPage();

  const { hero, heading, story } = getPageState().sections;
  expect(hero).toContain(ARTICLE.imageUrl);
  expect(extractText(heading)).toBe('Local Ferry strike News desk · Today, 10:00 · 1 min read');
  expect(story).toBe('<p>No sailings.</p>');
});

test('markup in any field other than the body stays text', async () => {
  const markup = '"><script>';
  const url = `https://example.com/${markup}`;
  const article = buildArticle({
    id: 'ferry',
    title: markup,
    author: markup,
    category: markup,
    url,
    imageUrl: url,
  });
  await openArticle(
    createFakeApi({ '/articles/ferry': article, '/articles/ferry/related': [article] }),
  );
  await loadPage();
  await waitFor(() => expect(getPageState().sections.related).not.toBe(''));

  expect(Object.values(getPageState().sections).join('')).not.toMatch(/<script>/i);
});

test('the page takes the colours of the dark theme', async () => {
  setAppearance('dark');
  await openArticle();
  await loadPage();

  expect(getPageState().styleProperties.background).toBe(PALETTES.dark.background);
});

test('the text size control enlarges the page', async () => {
  await openArticle();
  await loadPage();

  fireEvent.press(screen.getByRole('button', { name: 'Text size' }));
  fireEvent.press(screen.getByRole('button', { name: 'Larger text' }));

  const [initialMessage] = screen.getByTestId('web-view').props.postMessage.mock.calls[0];
  const initialScale = JSON.parse(initialMessage).styleProperties.textScale;
  expect(getPageState().styleProperties.textScale).toBe(initialScale * 1.15);
});

test('Share offers the title and the link', async () => {
  const { services } = await openArticle();

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.shareSheet.share).toHaveBeenCalledWith({
    message: 'Ferry strike',
    url: ARTICLE.url,
  });
});

test.each([
  ['https://example.com/timetable', 1],
  ['tel:112', 1],
  ['intent://scan', 0],
])('the link %s opens outside the article %d times', async (url, expectedCount) => {
  const { services } = await openArticle();

  fireEvent(await loadPage(), 'linkPress', url);

  expect(services.linkOpener.openUrl).toHaveBeenCalledTimes(expectedCount);
});

test('a related story opens without waiting for its own request', async () => {
  const relatedArticle = buildArticle({ id: 'fares', title: 'Fares rise' });
  const api = createFakeApi({
    '/articles/ferry': ARTICLE,
    '/articles/ferry/related': [relatedArticle],
  });
  api.hang('/articles/fares');
  await openArticle(api);
  const webView = await loadPage();
  await waitFor(() => expect(getPageState().sections.related).toContain('Fares rise'));

  fireEvent(webView, 'message', 'fares');

  expect(await screen.findByRole('button', { name: 'Save article: Fares rise' })).toBeOnTheScreen();
});

test('a cached article that the server has withdrawn is no longer shown', async () => {
  await openArticle();
  await loadPage();
  await screen.unmountAsync();

  await openArticle(createFakeApi());

  expect(await screen.findByText('This story has been removed')).toBeOnTheScreen();
});

describe('a saved article', () => {
  beforeEach(() => saveArticle(createSavedArticle(ARTICLE, new Date())));

  test('opens offline with its stored image', async () => {
    const imageStore = createFakeImageStore();
    await imageStore.save('ferry', ARTICLE.imageUrl!);
    const api = createFakeApi();
    api.failAll();

    await openArticle(api, { imageStore });
    await loadPage();

    await waitFor(() => expect(getPageState().sections.hero).toContain('data:image/jpeg'));
    expect(getPageState().sections.story).toBe('<p>No sailings.</p>');
  });

  test('stays open after it is withdrawn and its bookmark is removed', async () => {
    await openArticle(createFakeApi());
    await loadPage();

    fireEvent.press(screen.getByRole('button', { name: 'Remove from saved: Ferry strike' }));
    await screen.findByText('Article removed');

    expect(getPageState().sections.story).toBe('<p>No sailings.</p>');
  });
});
