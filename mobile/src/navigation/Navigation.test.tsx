import { fireEvent, screen } from '@testing-library/react-native';

import { buildCamera } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

jest.useFakeTimers();

test('the app starts on Home', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Events' }));

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});

test('a screen opened by a link on a cold start leads back to Home', async () => {
  await renderApp({ path: '/beaches' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp({ path: '/ferries/12' });

  expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
});

test('a screen that throws while rendering offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const api = createFakeApi({ '/cameras': [buildCamera({ id: 'port' })] });
  function CameraPlayer(): never {
    throw new Error('decoder unavailable');
  }

  await renderApp({ path: '/cameras/port', api, services: { CameraPlayer } });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the tabs follow the language preference', async () => {
  await renderApp({ language: 'el' });

  expect(screen.getByRole('tab', { name: 'Αρχική' })).toBeOnTheScreen();
});
