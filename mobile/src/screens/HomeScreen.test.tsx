import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildArticle,
  buildBeachRank,
  buildCamera,
  buildCruiseCall,
  buildDailyInfo,
  buildFlight,
  buildQuake,
  buildWeather,
} from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

const BLOCKS = [
  { path: '/weather', body: buildWeather({ tempC: 29 }), text: '29°' },
  {
    path: '/daily',
    body: buildDailyInfo({ nameDays: ['Petros', 'Pavlos'] }),
    text: 'Petros, Pavlos',
  },
  { path: '/flights', body: [buildFlight({ flightNo: 'XY204' })], text: 'XY204 from Athens' },
  { path: '/quakes', body: [buildQuake({ magnitude: 3.4 })], text: '3.4' },
  { path: '/articles', body: [buildArticle({ title: 'Lead story' })], text: 'Lead story' },
  { path: '/beaches/top', body: [buildBeachRank({ name: 'Myrtos' })], text: 'Myrtos' },
];

function createHomeApi() {
  return createFakeApi(Object.fromEntries(BLOCKS.map(({ path, body }) => [path, body])));
}

async function expectBlocks(blocks: typeof BLOCKS) {
  for (const { text } of blocks) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
}

function pullToRefresh() {
  return fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T07:14:00Z') });
});

test.each(BLOCKS)('a failure of $path leaves the other blocks intact', async (failedBlock) => {
  const api = createHomeApi();
  api.fail(failedBlock.path, 500);

  await renderApp({ api });

  await expectBlocks(BLOCKS.filter((block) => block !== failedBlock));
});

test.each(BLOCKS)('Retry loads the block of $path', async (block) => {
  const api = createHomeApi();
  api.fail(block.path, 500);
  await renderApp({ api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.respond(block.path, block.body);

  await fireEventAsync.press(retryButton);

  await expectBlocks([block]);
});

test('pull-to-refresh reloads every block', async () => {
  const api = createHomeApi();
  await renderApp({ api });
  await expectBlocks(BLOCKS);

  await pullToRefresh();

  expect(BLOCKS.map(({ path }) => api.countRequests(path))).toEqual(BLOCKS.map(() => 2));
});

test('a failed refresh keeps the blocks under one offline banner', async () => {
  const api = createHomeApi();
  await renderApp({ api });
  await expectBlocks(BLOCKS);
  api.failAll();

  await pullToRefresh();

  expect(await screen.findByText('Offline – updated 10:14')).toBeOnTheScreen();
  await expectBlocks(BLOCKS);
});

test('only the top three stories are shown', async () => {
  const articles = ['A', 'B', 'C', 'D'].map((letter) =>
    buildArticle({ title: `Headline ${letter}` }),
  );

  await renderApp({ api: createFakeApi({ '/articles': articles }) });

  expect(await screen.findAllByText(/^Headline/)).toHaveLength(3);
});

test('the Cameras tile counts online cameras only', async () => {
  const cameras = [buildCamera(), buildCamera(), buildCamera({ online: false })];

  await renderApp({ api: createFakeApi({ '/cameras': cameras }) });

  expect(await screen.findByText('2 live now')).toBeOnTheScreen();
});

test('the Vessels tile opens the cruise calls while a ship is in port', async () => {
  await renderApp({
    api: createFakeApi({ '/cruise': [buildCruiseCall({ ship: 'Ionian Aurora' })] }),
  });

  await fireEventAsync.press(await screen.findByText('1 ship in port'));

  expect(await screen.findByText('Ionian Aurora')).toBeOnTheScreen();
});
