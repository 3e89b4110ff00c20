import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildCamera } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

jest.useFakeTimers();

test.each([
  [true, 'Skala, Live'],
  [false, 'Skala, Offline'],
])('a camera with online=%s is labelled "%s"', async (online, expectedName) => {
  const api = createFakeApi({ '/cameras': [buildCamera({ name: 'Skala', online })] });

  await renderApp({ path: '/cameras', api });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('without a connection or a cached list the grid shows "Needs connection"', async () => {
  const api = createFakeApi();
  api.failAll();
  onlineManager.setOnline(false);

  await renderApp({ path: '/cameras', api });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
