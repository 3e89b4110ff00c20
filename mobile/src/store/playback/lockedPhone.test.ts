import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { createNativeAudioPlayer } from '../../services/audio/nativeAudioPlayer';
import { buildRadioStation } from '../../testing/builders';
import { createFakeVideoPlayer } from '../../testing/fakeVideoPlayer';
import { playItem } from './playbackActions';
import { usePlaybackStore } from './playbackStore';
import { bindPlayerToStore } from './playerEvents';
import { setSleepTimer } from './sleepTimer';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const STATION = buildRadioStation();

let videoPlayer: ReturnType<typeof createFakeVideoPlayer>;
let unbindPlayer: () => void;

/** Android runs no JavaScript timers while locked; iOS may send no `timeUpdate`. */
async function advanceLockedSeconds(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    await jest.advanceTimersByTimeAsync(0);
    if (Platform.OS === 'ios') {
      await jest.advanceTimersByTimeAsync(1000);
    } else {
      jest.setSystemTime(Date.now() + 1000);
      if (videoPlayer.timeUpdateEventInterval > 0) {
        videoPlayer.emit('timeUpdate', { currentTime: 0 });
      }
    }
  }
  await jest.advanceTimersByTimeAsync(0);
}

function countStreamConnections() {
  return videoPlayer.replaceAsync.mock.calls.filter(([{ uri }]) => uri === STATION.streamUrl)
    .length;
}

async function pauseFromLockScreen() {
  videoPlayer.setNativeState('readyToPlay', false);
  await advanceLockedSeconds(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  videoPlayer = createFakeVideoPlayer();
  jest.mocked(createVideoPlayer).mockReturnValue(videoPlayer);
  const audioPlayer = createNativeAudioPlayer();
  unbindPlayer = bindPlayerToStore(audioPlayer);
  playItem(audioPlayer, { type: 'radio', station: STATION });
  await jest.advanceTimersByTimeAsync(0);
  videoPlayer.setNativeState('readyToPlay', true);
});

afterEach(() => unbindPlayer());

test('Pause on the lock screen pauses the store and closes the stream', async () => {
  await pauseFromLockScreen();

  expect(usePlaybackStore.getState()).toMatchObject({ status: 'paused', isConnected: false });
});

test('Play on the lock screen rejoins the live stream', async () => {
  await pauseFromLockScreen();

  videoPlayer.setNativeState('readyToPlay', true);

  expect(countStreamConnections()).toBe(2);
});

test('a failing stream is retried three times', async () => {
  for (let attempt = 0; attempt < 3; attempt++) {
    videoPlayer.setNativeState('error', false);
    // The silence that plays between attempts must not count as a success.
    await advanceLockedSeconds(1);
    videoPlayer.setNativeState('readyToPlay', true);
    await advanceLockedSeconds(4);
  }
  videoPlayer.setNativeState('error', false);
  await advanceLockedSeconds(30);

  expect([countStreamConnections(), usePlaybackStore.getState().status]).toEqual([4, 'failed']);
});

test('a retry never pauses the native player, which would end background execution', async () => {
  videoPlayer.setNativeState('error', false);

  await advanceLockedSeconds(5);

  expect(countStreamConnections()).toBe(2);
  expect(videoPlayer.pause).not.toHaveBeenCalled();
});

test('Pause on the lock screen cancels a pending retry', async () => {
  videoPlayer.setNativeState('error', false);
  await advanceLockedSeconds(1);

  await pauseFromLockScreen();
  await advanceLockedSeconds(30);

  expect(countStreamConnections()).toBe(1);
});

test('Pause on the lock screen cancels a retry that is about to start', async () => {
  videoPlayer.setNativeState('error', false);
  await advanceLockedSeconds(4);
  jest.setSystemTime(Date.now() + 1000);

  videoPlayer.setNativeState('readyToPlay', false);
  videoPlayer.emit('timeUpdate', { currentTime: 5 });

  expect(countStreamConnections()).toBe(1);
});

test('the sleep timer pauses the native player', async () => {
  setSleepTimer(15);
  jest.setSystemTime(Date.now() + 15 * 60_000);

  await advanceLockedSeconds(1);

  expect(videoPlayer.playing).toBe(false);
});
