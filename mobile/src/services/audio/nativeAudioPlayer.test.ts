import { EventEmitter } from 'expo';
import { createVideoPlayer } from 'expo-video';

import silenceAssetId from '../../../assets/silence.m4a';
import { createFakeVideoPlayer } from '../../testing/fakeVideoPlayer';
import { createNativeAudioPlayer } from './nativeAudioPlayer';

const mockAudioOutput = new EventEmitter();

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => (name === 'AudioOutput' ? mockAudioOutput : null),
}));

const METADATA = {
  title: 'Fanari Radio',
  artist: 'Live radio',
  artwork: 'https://example.com/a.png',
};
const SOURCE = { url: 'https://example.com/stream', metadata: METADATA, startSeconds: 0, rate: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createPlayers() {
  const videoPlayer = createFakeVideoPlayer();
  jest.mocked(createVideoPlayer).mockReset().mockReturnValue(videoPlayer);
  const audioPlayer = createNativeAudioPlayer();
  const onEvent = jest.fn();
  audioPlayer.subscribe(onEvent);
  return { videoPlayer, audioPlayer, onEvent };
}

async function startPlayback(overrides = {}) {
  const players = createPlayers();
  players.audioPlayer.load({ ...SOURCE, ...overrides });
  await jest.advanceTimersByTimeAsync(0);
  players.videoPlayer.setNativeState('readyToPlay', true);
  players.onEvent.mockClear();
  players.videoPlayer.play.mockClear();
  return players;
}

describe('loading', () => {
  test('no native player exists before the first load', () => {
    createPlayers();

    expect(createVideoPlayer).not.toHaveBeenCalled();
  });

  test('the player stays active in the background, with lock-screen controls', async () => {
    const { videoPlayer } = await startPlayback();

    expect(videoPlayer).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
      audioMixingMode: 'doNotMix',
    });
  });

  test('the source carries the lock-screen metadata', async () => {
    const { videoPlayer } = await startPlayback();

    expect(videoPlayer.replaceAsync).toHaveBeenCalledWith({ uri: SOURCE.url, metadata: METADATA });
  });

  test('the start position and the rate are applied', async () => {
    const { videoPlayer } = await startPlayback({ startSeconds: 90, rate: 1.5 });

    expect(videoPlayer).toMatchObject({ currentTime: 90, playbackRate: 1.5, preservesPitch: true });
  });

  test('a pause while loading prevents playback', async () => {
    const { audioPlayer, videoPlayer } = createPlayers();

    audioPlayer.load(SOURCE);
    audioPlayer.pause();
    await jest.advanceTimersByTimeAsync(0);

    expect(videoPlayer.play).not.toHaveBeenCalled();
  });

  test('a superseded load does not seek the next source', async () => {
    const { audioPlayer, videoPlayer } = createPlayers();

    audioPlayer.load({ ...SOURCE, startSeconds: 90 });
    audioPlayer.load(SOURCE);
    await jest.advanceTimersByTimeAsync(0);

    expect(videoPlayer.currentTime).toBe(0);
  });

  test('a seek while loading replaces the start position', async () => {
    const { audioPlayer, videoPlayer } = createPlayers();

    audioPlayer.load({ ...SOURCE, startSeconds: 90 });
    audioPlayer.seekTo(120);
    await jest.advanceTimersByTimeAsync(0);

    expect(videoPlayer.currentTime).toBe(120);
  });

  test('the playToEnd that Android sends for a new, empty player is ignored', () => {
    const { audioPlayer, videoPlayer, onEvent } = createPlayers();

    audioPlayer.load(SOURCE);
    videoPlayer.emit('playToEnd');

    expect(onEvent).not.toHaveBeenCalled();
  });

  test('a rejected load is a failure', async () => {
    const { audioPlayer, videoPlayer, onEvent } = createPlayers();
    videoPlayer.replaceAsync.mockRejectedValue(new Error('invalid uri'));

    audioPlayer.load(SOURCE);
    await jest.advanceTimersByTimeAsync(0);

    expect(onEvent).toHaveBeenCalledWith({ type: 'failed' });
  });
});

describe('events', () => {
  test.each([
    ['loading', 'buffering'],
    ['error', 'failed'],
  ])('status %s is reported as %s', async (status, expectedType) => {
    const { videoPlayer, onEvent } = await startPlayback();

    videoPlayer.setNativeState(status, false);

    expect(onEvent.mock.calls).toEqual([[{ type: expectedType }]]);
  });

  test('playToEnd is reported as ended', async () => {
    const { videoPlayer, onEvent } = await startPlayback();

    videoPlayer.emit('playToEnd');

    expect(onEvent).toHaveBeenCalledWith({ type: 'ended' });
  });

  test.each([
    [240, 240],
    [0, null],
    [NaN, null],
    [-9.2e15, null],
  ])('native duration %d is reported as %p', async (duration, durationSeconds) => {
    const { videoPlayer, onEvent } = await startPlayback();
    videoPlayer.duration = duration;

    videoPlayer.emit('timeUpdate', { currentTime: 12 });

    expect(onEvent).toHaveBeenCalledWith({
      type: 'progress',
      positionSeconds: 12,
      durationSeconds,
    });
  });

  test('a native pause that lasts one second is a pause request', async () => {
    const { videoPlayer, onEvent } = await startPlayback();

    videoPlayer.setNativeState('readyToPlay', false);
    jest.advanceTimersByTime(1000);

    expect(onEvent).toHaveBeenCalledWith({ type: 'pauseRequested' });
  });

  test('a shorter interruption, as in a seek, is not a pause request', async () => {
    const { videoPlayer, onEvent } = await startPlayback();

    videoPlayer.setNativeState('readyToPlay', false);
    jest.advanceTimersByTime(999);
    videoPlayer.setNativeState('readyToPlay', true);
    jest.advanceTimersByTime(5000);

    expect(onEvent).not.toHaveBeenCalledWith({ type: 'pauseRequested' });
  });

  test('disconnected headphones are a pause request', async () => {
    const { onEvent } = await startPlayback();

    mockAudioOutput.emit('becomingNoisy');

    expect(onEvent.mock.calls).toEqual([[{ type: 'pauseRequested' }]]);
  });

  test('a paused player sends no ticks', async () => {
    const { audioPlayer, videoPlayer } = await startPlayback();

    audioPlayer.pause();

    expect([jest.getTimerCount(), videoPlayer.timeUpdateEventInterval]).toEqual([0, 0]);
  });
});

describe('commands', () => {
  test('a rate set while paused is applied only at the next play', async () => {
    const { audioPlayer, videoPlayer } = await startPlayback();
    audioPlayer.pause();

    audioPlayer.setRate(2);
    expect(videoPlayer.playbackRate).toBe(1);

    audioPlayer.play();
    expect(videoPlayer.playbackRate).toBe(2);
  });

  test('disconnect loads silence under the same metadata', async () => {
    const { audioPlayer, videoPlayer } = await startPlayback();

    audioPlayer.disconnect();

    expect(videoPlayer.replaceAsync).toHaveBeenLastCalledWith({
      assetId: silenceAssetId,
      metadata: METADATA,
    });
  });

  test('the silence is reported neither as playing nor as progress', async () => {
    const { audioPlayer, videoPlayer, onEvent } = await startPlayback();

    audioPlayer.disconnect();
    await jest.advanceTimersByTimeAsync(0);
    videoPlayer.setNativeState('readyToPlay', true);
    videoPlayer.emit('timeUpdate', { currentTime: 1 });

    expect(onEvent.mock.calls).toEqual([[{ type: 'tick' }]]);
  });

  test('stop releases the native player', async () => {
    const { audioPlayer, videoPlayer } = await startPlayback();

    audioPlayer.stop();

    expect(videoPlayer.release).toHaveBeenCalledTimes(1);
  });
});
