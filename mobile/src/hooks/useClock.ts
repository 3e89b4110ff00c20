import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../domain/duration';
import { getIslandDate, type IslandDate } from '../domain/islandTime';
import { clockStore, getCorrectedTime } from '../services/clock';

/** Calls `onTick` at each multiple of `intervalMs`, on foreground and after a clock correction. */
export function subscribeToClock(intervalMs: number, onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timeout = setTimeout(handleTick, intervalMs - (getCorrectedTime().getTime() % intervalMs));
  }

  function handleTick(): void {
    clearTimeout(timeout);
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const unsubscribeFromCorrections = clockStore.subscribe(handleTick);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      handleTick();
    }
  });

  return () => {
    clearTimeout(timeout);
    unsubscribeFromCorrections();
    subscription.remove();
  };
}

/** Returns the current time and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const [now, setNow] = useState(getCorrectedTime);
  useEffect(() => subscribeToClock(intervalMs, () => setNow(getCorrectedTime())), [intervalMs]);
  return now;
}

/** Returns today's date on the island and re-renders the caller only at island midnight. */
export function useIslandDate(): IslandDate {
  const [date, setDate] = useState(() => getIslandDate(getCorrectedTime()));
  useEffect(
    () => subscribeToClock(MINUTE_MS, () => setDate(getIslandDate(getCorrectedTime()))),
    [],
  );
  return date;
}
