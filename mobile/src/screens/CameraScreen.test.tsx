import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { CameraPlayerStatus } from '../services/cameraPlayer/CameraPlayer';
import { mockAppState } from '../testing/appState';
import { buildCamera } from '../testing/builders';
import { createFakeApi } from '../testing/fakeApi';
import { renderApp } from '../testing/render';

jest.useFakeTimers();

async function openCamera({ online = true } = {}) {
  const camera = buildCamera({ name: 'Skala', online });
  const api = createFakeApi({ '/cameras': [camera] });
  await renderApp({ path: `/cameras/${camera.id}`, api });
  await screen.findByRole('heading', { name: 'Skala' });
  return { api, camera };
}

function queryPlayer() {
  return screen.queryByTestId('camera-player', { includeHiddenElements: true });
}

function reportStatus(status: CameraPlayerStatus) {
  return fireEventAsync(screen.getByTestId('camera-player'), 'statusChange', status);
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('the stream starts muted', async () => {
  await openCamera();

  expect(queryPlayer()).toHaveProp('isMuted', true);
});

test('the sound button unmutes the stream', async () => {
  await openCamera();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Turn sound on' }));

  expect(queryPlayer()).toHaveProp('isMuted', false);
});

test('a camera flagged offline shows "Camera offline" instead of a player', async () => {
  await openCamera({ online: false });

  expect(screen.getByText('Camera offline')).toBeOnTheScreen();
  expect(queryPlayer()).toBeNull();
});

test('Retry plays a flagged camera that has recovered', async () => {
  const { api, camera } = await openCamera({ online: false });
  api.respond('/cameras', [{ ...camera, online: true }]);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('camera-player')).toBeOnTheScreen();
});

test('a player error shows "Camera offline"', async () => {
  await openCamera();

  await reportStatus('failed');

  expect(screen.getByText('Camera offline')).toBeOnTheScreen();
});

test('Retry restarts a failed player', async () => {
  await openCamera();
  await reportStatus('failed');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(queryPlayer()).toBeOnTheScreen();
});

test('a stream that has not started after 15 s shows "Camera offline"', async () => {
  await openCamera();

  await advanceTime(15_000);

  expect(screen.getByText('Camera offline')).toBeOnTheScreen();
});

test('a stall gets 15 s of its own to recover', async () => {
  await openCamera();
  await reportStatus('playing');
  await advanceTime(60_000);
  await reportStatus('loading');

  await advanceTime(14_999);
  expect(queryPlayer()).toBeOnTheScreen();

  await advanceTime(1);
  expect(queryPlayer()).toBeNull();
});

test('losing the connection shows "Needs connection"', async () => {
  await openCamera();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the stream restarts when the connection returns', async () => {
  await openCamera();
  await reportStatus('failed');
  await act(async () => onlineManager.setOnline(false));

  await act(async () => onlineManager.setOnline(true));

  expect(queryPlayer()).toBeOnTheScreen();
});

test('the stream stops in the background', async () => {
  const setAppState = mockAppState();
  await openCamera();

  await setAppState('background');

  expect(queryPlayer()).toBeNull();
});

test('closing the screen stops the stream', async () => {
  await openCamera();
  await reportStatus('playing');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));

  expect(queryPlayer()).toBeNull();
});
