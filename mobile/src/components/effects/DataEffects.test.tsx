import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import { PREFETCH_DELAY_MS } from '../../hooks/usePrefetch';
import { setTextScale } from '../../store/readerStore';
import { mockAppState } from '../../testing/appState';
import { buildArticle, buildPodcast } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakeChangeFeed } from '../../testing/fakeChangeFeed';
import { renderApp } from '../../testing/render';
import { DataEffects } from './DataEffects';

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openNews() {
  const setAppState = mockAppState();
  const api = createFakeApi({ '/podcasts': [buildPodcast({ id: 'voices' })] });
  const changeFeed = createFakeChangeFeed();
  await renderApp({ path: '/news', api, services: { changeFeed }, effects: <DataEffects /> });
  await screen.findByText('No stories yet');
  api.respond('/articles', [buildArticle({ title: 'Ferry strike' })]);
  return { api, changeFeed, setAppState };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T20:50:00Z') }));
afterEach(() => jest.useRealTimers());

describe('the visible screen is refetched', () => {
  test('within 4 s of a change message', async () => {
    const { changeFeed } = await openNews();

    changeFeed.listener?.onChange('articles');
    await advanceTime(4001);

    expect(screen.getByText('Ferry strike')).toBeOnTheScreen();
  });

  test('after the change feed connects', async () => {
    const { changeFeed } = await openNews();

    changeFeed.listener?.onConnect();
    await advanceTime(4001);

    expect(screen.getByText('Ferry strike')).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    const { setAppState } = await openNews();

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('Ferry strike')).toBeOnTheScreen();
  });

  test('when the device is online again', async () => {
    await openNews();
    const [reportNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

    act(() => reportNetworkState({ isConnected: false }));
    act(() => reportNetworkState({ isConnected: true }));

    expect(await screen.findByText('Ferry strike')).toBeOnTheScreen();
  });

  test('after island midnight, once the server has also changed its day', async () => {
    const { api } = await openNews();
    api.respond('/articles', []);
    await advanceTime(Date.parse('2027-06-30T00:00:00+03:00') - Date.now());
    await advanceTime(9999);
    api.respond('/articles', [buildArticle({ title: 'Ferry strike' })]);

    await advanceTime(1);

    expect(await screen.findByText('Ferry strike')).toBeOnTheScreen();
  });
});

test('a launch does not count as a return to the foreground', async () => {
  focusManager.setFocused(undefined);
  const onFocusChange = jest.fn();
  const unsubscribe = focusManager.subscribe(onFocusChange);

  await openNews();

  expect(onFocusChange).not.toHaveBeenCalled();
  unsubscribe();
});

test('a change of another type sends no request', async () => {
  const { api, changeFeed } = await openNews();

  changeFeed.listener?.onChange('quakes');
  await advanceTime(4001);

  expect(api.countRequests('/articles')).toBe(1);
});

test('a covered screen is refetched only when it is visible again', async () => {
  const { api, changeFeed } = await openNews();
  fireEvent.press(screen.getByRole('button', { name: 'Saved articles' }));

  changeFeed.listener?.onChange('articles');
  await advanceTime(4001);
  expect(api.countRequests('/articles')).toBe(1);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Ferry strike')).toBeOnTheScreen();
});

test('the change feed is disconnected in the background', async () => {
  const { changeFeed, setAppState } = await openNews();

  await setAppState('background');

  expect(changeFeed.listener).toBeUndefined();
});

test('the change feed is disconnected while the device is offline', async () => {
  const { changeFeed } = await openNews();

  act(() => onlineManager.setOnline(false));

  expect(changeFeed.listener).toBeUndefined();
});

test('a change during a slow first request is fetched after it', async () => {
  const api = createFakeApi();
  api.respond('/articles', [], { delayMs: 8000 });
  const changeFeed = createFakeChangeFeed();
  await renderApp({ path: '/news', api, services: { changeFeed }, effects: <DataEffects /> });
  await advanceTime(1);
  api.respond('/articles', [buildArticle({ title: 'Ferry strike' })]);

  changeFeed.listener?.onChange('articles');
  await advanceTime(8000);

  expect(await screen.findByText('Ferry strike')).toBeOnTheScreen();
});

test('the first page of every other screen is prefetched, even if one request fails', async () => {
  const { api } = await openNews();
  api.fail('/flights', 500);

  await advanceTime(PREFETCH_DELAY_MS);

  const cachedKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
  expect(cachedKeys.sort()).toEqual([
    'cache:alerts',
    'cache:articles/categories',
    'cache:articles/page/1/',
    'cache:beach-ranks',
    'cache:cameras',
    'cache:cruise-calls/2027-06-28',
    'cache:cruise-calls/2027-07-05',
    'cache:daily-info/page/1',
    'cache:daily-info/today',
    'cache:events/list',
    'cache:podcast-episodes/list/voices',
    'cache:podcast-episodes/podcasts',
    'cache:quakes/latest',
    'cache:quakes/list',
    'cache:radio-shows',
    'cache:radio-station',
    'cache:weather',
    'cache:yachts',
  ]);
});

test('recently cached screens are not prefetched again', async () => {
  const { api, setAppState } = await openNews();
  await advanceTime(60_000);

  await setAppState('background');
  await setAppState('active');
  await advanceTime(PREFETCH_DELAY_MS);

  expect(api.countRequests('/events')).toBe(1);
});

test('a preference that cannot be stored is reported', async () => {
  await openNews();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  setTextScale(1.3);

  expect(await screen.findByText(/Your change couldn’t be saved/)).toBeOnTheScreen();
});
