import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildNowPlaying, buildRadioShow, buildRadioStation } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';
import { advanceSeconds } from '../testing/timers';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-29T10:14:00+03:00') }));

function createRadioApi() {
  return createFakeApi({
    '/radio/station': buildRadioStation(),
    '/radio/schedule': [
      buildRadioShow({ title: 'First Light', day: 2, start: '07:00', end: '08:00' }),
      buildRadioShow({ title: 'The Papers', day: 2, start: '08:00', end: '09:00' }),
      buildRadioShow({ title: 'Morning on the Quay', day: 2, start: '09:00', end: '10:15' }),
      buildRadioShow({ title: 'Island Voices', day: 2, start: '10:15', end: '13:00' }),
      buildRadioShow({ title: 'Sunday Bells', day: 0 }),
    ],
  });
}

async function renderPath(path: string, api = createRadioApi()) {
  const { services } = await renderApp({ path, api });
  await advanceSeconds(1);
  return services.audioPlayer;
}

async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceSeconds(1);
}

test('without a track title the card shows the scheduled show and its host', async () => {
  await renderPath('/radio');

  expect(screen.getByRole('heading', { name: 'Morning on the Quay' })).toBeOnTheScreen();
  expect(screen.getByText('with Eleni')).toBeOnTheScreen();
});

test('a track from a source that has stopped updating is marked as out of date', async () => {
  const api = createRadioApi();
  api.respond('/radio/now', buildNowPlaying({ artist: 'Trio' }), {
    dataUpdatedAt: '2027-06-29T06:00:00Z',
  });

  await renderPath('/radio', api);

  expect(await screen.findByText('Harbour Lights · Trio')).toBeOnTheScreen();
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('the highlight moves when the next show starts', async () => {
  await renderPath('/radio');

  await advanceSeconds(60);

  expect(within(screen.getByTestId('on-air-show')).getByText('Island Voices')).toBeOnTheScreen();
});

test('shows before the previous one appear only on request', async () => {
  await renderPath('/radio');
  expect(screen.queryByText('First Light')).toBeNull();

  await pressControl('button', 'Earlier today');

  expect(screen.getByText('First Light')).toBeOnTheScreen();
});

test('the station plays although the schedule failed to load', async () => {
  const api = createRadioApi();
  api.fail('/radio/schedule', 500);
  const audioPlayer = await renderPath('/radio', api);

  await pressControl('button', 'Play Fanari Radio');

  expect(audioPlayer.load).toHaveBeenCalledTimes(1);
});

test('offline, the card says "Needs connection" and loads nothing', async () => {
  const audioPlayer = await renderPath('/radio');
  act(() => onlineManager.setOnline(false));

  await pressControl('button', 'Play Fanari Radio');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(audioPlayer.load).not.toHaveBeenCalled();
});

test('the whole week lists the shows of the chosen day', async () => {
  await renderPath('/radio/schedule');

  await pressControl('radio', 'Sunday');

  expect(screen.getByText('Sunday Bells')).toBeOnTheScreen();
});

test('with nothing loaded, the mini-player is on Home only', async () => {
  await renderPath('/');
  expect(screen.getByTestId('mini-player')).toBeOnTheScreen();

  await pressControl('tab', 'Events');

  expect(screen.queryByTestId('mini-player')).toBeNull();
});

test('a paused stream keeps the mini-player on other tabs until it is stopped', async () => {
  await renderPath('/');
  await pressControl('button', 'Play Fanari Radio');
  await pressControl('tab', 'Events');
  await pressControl('button', 'Pause Fanari Radio');

  await pressControl('button', 'Stop listening');

  expect(screen.queryByTestId('mini-player')).toBeNull();
});
