import { screen } from '@testing-library/react-native';

import { mockAppState } from '../../testing/appState';
import { buildFlight } from '../../testing/builders';
import { createFakeApi } from '../../testing/fakeApi';
import { renderWithProviders } from '../../testing/render';
import { advanceSeconds } from '../../testing/timers';
import { NextArrivalTile } from './NextArrivalTile';

const FLIGHTS = [
  buildFlight({ flightNo: 'XY204', origin: 'Athens', scheduledAt: '2027-06-29T10:00:20Z' }),
  buildFlight({ flightNo: 'SV330', origin: 'Rome', scheduledAt: '2027-06-29T11:00:20Z' }),
];

async function renderTile(flights = FLIGHTS) {
  const api = createFakeApi({ '/flights': flights });
  await renderWithProviders(<NextArrivalTile />, { api });
  await advanceSeconds(0);
  return api;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00Z') });
});

test('the countdown drops each second', async () => {
  await renderTile();

  await advanceSeconds(1);

  expect(screen.getByRole('timer')).toHaveTextContent('00:19');
});

test('the next flight appears at zero', async () => {
  await renderTile();

  await advanceSeconds(20);

  expect(screen.getByText('SV330 from Rome')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:00:00');
});

test('the flights are requested once more at zero', async () => {
  const api = await renderTile();

  await advanceSeconds(20);
  await advanceSeconds(5);
  await advanceSeconds(5);

  expect(api.countRequests('/flights')).toBe(2);
});

test('the countdown is correct as soon as the app returns from the background', async () => {
  const setAppState = mockAppState();
  await renderTile();

  await setAppState('background');
  jest.setSystemTime(new Date('2027-06-29T10:55:00Z'));
  await setAppState('active');

  expect(screen.getByRole('timer')).toHaveTextContent('05:20');
});

test('the countdown follows the server when the phone’s clock is wrong', async () => {
  const api = createFakeApi();
  api.respond('/flights', FLIGHTS, { serverTime: '2027-06-29T09:45:00Z' });

  await renderWithProviders(<NextArrivalTile />, { api });
  await advanceSeconds(0);

  expect(screen.getByRole('timer')).toHaveTextContent('15:20');
});

test('after the last arrival the tile says that there are no more', async () => {
  await renderTile(FLIGHTS.slice(0, 1));

  await advanceSeconds(20);

  expect(screen.getByText('No more arrivals today')).toBeOnTheScreen();
});

test('a list cached yesterday does not claim that today has no more arrivals', async () => {
  const api = await renderTile();
  api.failAll();

  jest.setSystemTime(new Date('2027-06-30T07:00:00Z'));
  await advanceSeconds(60);

  expect(screen.getByText('Today’s arrivals haven’t loaded')).toBeOnTheScreen();
});
