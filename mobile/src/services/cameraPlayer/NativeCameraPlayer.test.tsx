import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { NativeCameraPlayer } from './NativeCameraPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderPlayer() {
  const player = Object.assign(new EventEmitter(), { play: jest.fn() });
  const onStatusChange = jest.fn();
  jest.mocked(useVideoPlayer).mockImplementation((_source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  render(
    <NativeCameraPlayer
      streamUrl="https://example.com/live.m3u8"
      isMuted
      accessibilityLabel="Port"
      onStatusChange={onStatusChange}
    />,
  );
  return { player, onStatusChange };
}

test('the player does not take the audio session from the radio', () => {
  expect(renderPlayer().player.audioMixingMode).toBe('mixWithOthers');
});

test.each([
  ['loading', 'loading'],
  ['readyToPlay', 'playing'],
  ['error', 'failed'],
])('the native status %s is reported as %s', (status, expectedStatus) => {
  const { player, onStatusChange } = renderPlayer();

  player.emit('statusChange', { status });

  expect(onStatusChange).toHaveBeenLastCalledWith(expectedStatus);
});

test('a stream that ends is reported as failed', () => {
  const { player, onStatusChange } = renderPlayer();

  player.emit('playToEnd');
  player.emit('statusChange', { status: 'idle' });

  expect(onStatusChange).toHaveBeenLastCalledWith('failed');
});
