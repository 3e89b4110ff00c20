import { create } from 'zustand';

import type { PlaybackItem, PlaybackStatus, SleepTimerSetting } from '../../domain/playback';
import { registerStore } from '../../services/storage/persistedStore';

interface PlaybackState {
  status: PlaybackStatus;
  /** Null exactly when `status` is `idle`. */
  item: PlaybackItem | null;
  /** Whether the player has `item` open. Otherwise resuming must load it again. */
  isConnected: boolean;
  positionSeconds: number;
  durationSeconds: number | null;
  /** Retries started since audio last played. */
  retryCount: number;
  /** When a connected player counts as stalled, or a disconnected one is retried. */
  deadlineMs: number | null;
  sleepTimer: SleepTimerSetting;
  /** Set while `sleepTimer` is a number of minutes. */
  sleepAtMs: number | null;
}

export const usePlaybackStore = create<PlaybackState>(() => ({
  status: 'idle',
  item: null,
  isConnected: false,
  positionSeconds: 0,
  durationSeconds: null,
  retryCount: 0,
  deadlineMs: null,
  sleepTimer: 'off',
  sleepAtMs: null,
}));

export function resetPlayback(): void {
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
}

// Nothing here is stored, but an episode that outlived an erasure would store its position again.
registerStore({ hydrate: () => undefined, reset: resetPlayback });
