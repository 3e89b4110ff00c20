import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../domain/duration';
import { getIslandDate, type IslandDate } from '../domain/islandTime';

/** Calls `onTick` at each multiple of `intervalMs`, and when the app returns to the foreground. */
export function subscribeToClock(intervalMs: number, onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timeout = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
  }

  function handleTick(): void {
    clearTimeout(timeout);
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      handleTick();
    }
  });

  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns the current time and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(intervalMs, () => setNow(new Date())), [intervalMs]);
  return now;
}

/** Returns today's date on the island and re-renders the caller only at island midnight. */
export function useIslandDate(): IslandDate {
  const [date, setDate] = useState(() => getIslandDate(Date.now()));
  useEffect(() => subscribeToClock(MINUTE_MS, () => setDate(getIslandDate(Date.now()))), []);
  return date;
}
