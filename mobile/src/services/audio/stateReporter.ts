import type { VideoPlayer } from 'expo-video';

import type { AudioEvent } from './AudioPlayer';

/**
 * expo-video has no pause event: a paused player is ready but not playing. iOS also passes through
 * that state on a seek and before `playToEnd`, so it counts as a pause only once it has lasted.
 */
const MIN_PAUSE_DURATION_MS = 1000;

export type PlayerState = 'buffering' | 'playing' | 'paused' | 'failed';

interface StateReporter {
  /** Emits an event if the state has changed, and returns the state. */
  reportState(): PlayerState;
  reset(): void;
}

/** Derives audio events from a player that is expected to be playing. */
export function createStateReporter(
  player: VideoPlayer,
  emitEvent: (event: AudioEvent) => void,
): StateReporter {
  let lastState: PlayerState | undefined;
  let changedAtMs = 0;

  function readState(): PlayerState {
    if (player.status === 'error') {
      return 'failed';
    }
    if (player.status === 'readyToPlay') {
      return player.playing ? 'playing' : 'paused';
    }
    // On iOS `playing` can be true while loading: at first that is the previous source, and later
    // a buffer that is low but still audible.
    return player.playing && lastState === 'playing' ? 'playing' : 'buffering';
  }

  return {
    reportState() {
      const state = readState();
      if (state !== lastState) {
        lastState = state;
        changedAtMs = Date.now();
        if (state !== 'paused') {
          emitEvent({ type: state });
        }
      } else if (state === 'paused' && Date.now() - changedAtMs >= MIN_PAUSE_DURATION_MS) {
        emitEvent({ type: 'pauseRequested' });
      }
      return state;
    },
    reset() {
      lastState = undefined;
    },
  };
}
