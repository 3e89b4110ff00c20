import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { useAlertPreferencesStore } from '../store/alertPreferencesStore';
import { buildQuake } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

const QUAKE = buildQuake({
  id: 'q46',
  magnitude: 4.6,
  lat: 38.02,
  lon: 20.18,
  depthKm: 12,
  place: 'South-west of Lixouri',
  occurredAt: '2027-06-29T02:07:00Z',
});

function renderQuake(id: string, quake = QUAKE) {
  jest.useFakeTimers({ now: new Date('2027-06-29T10:00:00Z') });
  const api = createFakeApi({ '/quakes/q46': quake });
  return renderApp({ path: `/quakes/${id}`, api });
}

test('the detail gives the time, epicentre, distance and depth', async () => {
  await renderQuake('q46');

  expect(await screen.findByText('Today, 05:07 · 38.02° N, 20.18° E')).toBeOnTheScreen();
  expect(screen.getByText('32 km')).toBeOnTheScreen();
  expect(screen.getByText('12 km')).toBeOnTheScreen();
});

test('an absent depth is shown as unknown', async () => {
  await renderQuake('q46', { ...QUAKE, depthKm: null });

  expect(await screen.findByText('Unknown')).toBeOnTheScreen();
});

test('sharing sends a summary and a link', async () => {
  const { services } = await renderQuake('q46');

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.shareSheet.share).toHaveBeenCalledWith({
    message:
      'Magnitude 4.6 earthquake: South-west of Lixouri, 32\u00A0km from Argostoli, 12\u00A0km\u00A0deep. 29 Jun 2027 at 05:07 island time.',
    url: 'fanari://quakes/q46',
  });
});

test('"Tell family I’m safe" opens the share sheet with a message', async () => {
  const { services } = await renderQuake('q46');

  fireEvent.press(await screen.findByRole('button', { name: 'Tell family I’m safe' }));

  expect(services.shareSheet.share).toHaveBeenCalledWith({
    message: expect.stringContaining('I’m safe after the earthquake.'),
  });
});

test('a link to a withdrawn earthquake explains its absence', async () => {
  await renderQuake('withdrawn');

  expect(await screen.findByText('This earthquake is no longer listed')).toBeOnTheScreen();
});

test('earthquake alerts can be turned on from the detail', async () => {
  await renderQuake('q46');

  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Alert me next time' }));

  expect(useAlertPreferencesStore.getState().quakes).toBe(true);
});
