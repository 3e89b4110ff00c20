import { MINUTE_MS } from '../../domain/duration';
import type { SleepTimerSetting } from '../../domain/playback';
import { usePlaybackStore } from './playbackStore';

export function setSleepTimer(sleepTimer: SleepTimerSetting): void {
  const sleepAtMs = typeof sleepTimer === 'number' ? Date.now() + sleepTimer * MINUTE_MS : null;
  usePlaybackStore.setState({ sleepTimer, sleepAtMs });
}

export function hasSleepTimerExpired(): boolean {
  const { sleepAtMs } = usePlaybackStore.getState();
  return sleepAtMs !== null && Date.now() >= sleepAtMs;
}
