import { SECOND_MS } from '../domain/duration';
import type { SleepTimerSetting } from '../domain/playback';
import { usePlaybackStore } from '../store/playback/playbackStore';
import { useNow } from './useClock';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

interface SleepTimer {
  setting: SleepTimerSetting;
  remainingSeconds?: number;
}

export function useSleepTimer(): SleepTimer {
  const setting = usePlaybackStore((state) => state.sleepTimer);
  const sleepAtMs = usePlaybackStore((state) => state.sleepAtMs);
  const now = useNow(REFRESH_INTERVAL_MS);
  if (sleepAtMs === null) {
    return { setting };
  }

  const remainingSeconds = (sleepAtMs - now.getTime()) / SECOND_MS;
  // A paused player sends no ticks, so the store can still hold a timer that has expired.
  return remainingSeconds > 0 ? { setting, remainingSeconds } : { setting: 'off' };
}
