import { EventEmitter } from 'expo';
import type { VideoPlayer, VideoPlayerEvents, VideoPlayerStatus } from 'expo-video';

/** expo-video's player. A test supplies the native side with `setNativeState` and `emit`. */
export function createFakeVideoPlayer() {
  const members: Partial<VideoPlayer> = {
    status: 'idle',
    playing: false,
    currentTime: 0,
    duration: 0,
    playbackRate: 1,
  };

  const player = Object.assign(new EventEmitter<VideoPlayerEvents>(), members, {
    play: jest.fn(),
    pause: jest.fn(() => setNativeState(player.status, false)),
    release: jest.fn(),
    replaceAsync: jest.fn(async () => setNativeState('loading', false)),
    setNativeState,
  });

  /** Both platforms send `statusChange` before `playingChange`, and each only on a change. */
  function setNativeState(status: VideoPlayerStatus, isPlaying: boolean) {
    if (status !== player.status) {
      Object.assign(player, { status }).emit('statusChange', { status });
    }
    if (isPlaying !== player.playing) {
      Object.assign(player, { playing: isPlaying }).emit('playingChange', { isPlaying });
    }
  }

  return player;
}
