import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useFlights } from '../../hooks/useFlights';
import { buildFlight } from '../../testing/builders';
import { createFakeApi, type FakeApi } from '../../testing/fakeApi';
import { renderWithProviders } from '../../testing/render';
import { FreshnessMark } from './FreshnessMark';
import { QueryState } from './QueryState';

const FLIGHT = buildFlight({ origin: 'Athens', status: 'landed' });

function Flights() {
  const resource = useFlights();
  return (
    <>
      <FreshnessMark resource={resource} />
      <QueryState
        resource={resource}
        skeleton={<Text>Skeleton</Text>}
        errorTitle="Flights didn’t load"
        empty={{ icon: 'airplane', title: 'No flights' }}
      >
        {([flight]) => <Text>{`${flight?.origin}: ${flight?.status}`}</Text>}
      </QueryState>
    </>
  );
}

function flushRequests() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

async function launchApp(api: FakeApi) {
  await renderWithProviders(<Flights />, { api });
  await flushRequests();
}

/** Returns an API whose flights an earlier launch has cached, at 10:00 island time. */
async function cacheFlights() {
  const api = createFakeApi({ '/flights': [FLIGHT] });
  await launchApp(api);
  await screen.unmountAsync();
  jest.setSystemTime(new Date('2027-06-29T07:05:00Z'));
  return api;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T07:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('with nothing cached', () => {
  test.each<[string, (api: FakeApi) => void, string]>([
    ['a pending request', (api) => api.hang('/flights'), 'Skeleton'],
    ['an empty list', (api) => api.respond('/flights', []), 'No flights'],
    ['a failed request', (api) => api.fail('/flights', 500), 'Flights didn’t load'],
    [
      'live data without a source',
      (api) => api.respond('/flights', [], { dataUpdatedAt: null }),
      'Data not available',
    ],
  ])('%s has its own state', async (_description, configureApi, expectedText) => {
    const api = createFakeApi();
    configureApi(api);

    await launchApp(api);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Retry loads the data after a failure', async () => {
    const api = createFakeApi();
    api.failAll();
    await launchApp(api);
    api.respond('/flights', [FLIGHT]);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Athens: landed')).toBeOnTheScreen();
  });

  test('an enum value from a newer server arrives as unknown', async () => {
    await launchApp(createFakeApi({ '/flights': [{ ...FLIGHT, status: 'holding' }] }));

    expect(screen.getByText('Athens: unknown')).toBeOnTheScreen();
  });

  test('the banner appears as soon as the device goes offline', async () => {
    await launchApp(createFakeApi({ '/flights': [FLIGHT] }));

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Offline – updated 10:00')).toBeOnTheScreen();
  });

  test.each([
    ['2027-06-29T06:45:00Z', 'Updated 09:45'],
    ['2027-06-29T06:44:59Z', 'Out of date'],
  ])('a source last polled at %s is marked "%s"', async (dataUpdatedAt, expectedText) => {
    const api = createFakeApi();
    api.respond('/flights', [FLIGHT], { dataUpdatedAt });

    await launchApp(api);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('current data is not out of date on a phone whose clock is an hour fast', async () => {
  const api = createFakeApi();
  api.respond('/flights', [FLIGHT], { serverTime: '2027-06-29T06:00:00Z' });

  await launchApp(api);

  expect(screen.getByText('Updated 09:00')).toBeOnTheScreen();
});

describe('after a restart', () => {
  test('cached data is shown while the request is pending', async () => {
    const api = await cacheFlights();
    api.hang('/flights');

    await launchApp(api);

    expect(screen.getByText('Athens: landed')).toBeOnTheScreen();
  });

  test.each<[string, (api: FakeApi) => void]>([
    ['a dropped connection', (api) => api.fail('/flights')],
    ['status 500', (api) => api.fail('/flights', 500)],
    ['a Wi-Fi login page', (api) => api.respond('/flights', '<html>Log in</html>')],
    ['truncated JSON', (api) => api.respond('/flights', '[{"id":"f1"')],
    ['an invalid time', (api) => api.respond('/flights', [{ ...FLIGHT, scheduledAt: 'soon' }])],
  ])('%s keeps the cached data under the offline banner', async (_description, configureApi) => {
    const api = await cacheFlights();
    const storedEntry = await AsyncStorage.getItem('cache:flights');
    configureApi(api);

    await launchApp(api);

    expect(screen.getByText('Athens: landed')).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated 10:00')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('cache:flights')).toBe(storedEntry);
  });

  test('repeated taps on Retry share one request', async () => {
    const api = await cacheFlights();
    api.failAll();
    await launchApp(api);
    api.hang('/flights');
    const requestCount = api.requests.length;

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
    await flushRequests();

    expect(api.requests).toHaveLength(requestCount + 1);
  });

  test('the banner adds the date of data from an earlier day', async () => {
    const api = await cacheFlights();
    api.failAll();
    jest.setSystemTime(new Date('2027-06-29T21:00:00Z'));

    await launchApp(api);

    expect(screen.getByText('Offline – updated 10:00, 29 Jun')).toBeOnTheScreen();
  });

  test('unchanged data is revalidated without a body', async () => {
    const api = await cacheFlights();

    await launchApp(api);

    expect(api.requests.map(({ status }) => status)).toEqual([200, 304]);
    expect(screen.getByText('Athens: landed')).toBeOnTheScreen();
  });

  test('a response without a body updates the age of the data', async () => {
    const api = await cacheFlights();

    await launchApp(api);

    expect(screen.getByText('Updated 10:05')).toBeOnTheScreen();
  });

  test('a corrupt cached body is downloaded again in full', async () => {
    const api = await cacheFlights();
    const storedEntry = await AsyncStorage.getItem('cache:flights');
    await AsyncStorage.setItem('cache:flights', storedEntry!.replace('origin', 'corrupt'));

    await launchApp(api);

    expect(api.requests.map(({ status }) => status)).toEqual([200, 200]);
    expect(screen.getByText('Athens: landed')).toBeOnTheScreen();
  });
});
