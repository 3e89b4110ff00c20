import type { AudioEvent } from '../services/audio/AudioPlayer';
import { usePlaybackStore } from '../store/playback/playbackStore';
import { bindPlayerToStore } from '../store/playback/playerEvents';
import { createFakeAudioPlayer } from './fakeAudioPlayer';

/** Binds a fake player to the playback store, under fake timers, for each test of the file. */
export function setUpPlayback() {
  const player = createFakeAudioPlayer();
  let unbindPlayer: () => void;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    unbindPlayer = bindPlayerToStore(player);
  });
  afterEach(() => unbindPlayer());

  return {
    player,
    getStatus: () => usePlaybackStore.getState().status,
    emitEvent: (type: Exclude<AudioEvent['type'], 'progress'>) => player.emitEvent({ type }),
    tickAfter(elapsedMs: number) {
      jest.setSystemTime(Date.now() + elapsedMs);
      player.emitEvent({ type: 'tick' });
    },
  };
}
