import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '../domain/duration';
import { getCorrectedTime } from '../services/clock';
import { subscribeToClock } from './useClock';

/**
 * Evaluates `select` every second while the screen is focused, and re-renders the caller only when
 * the result changes. `select` must return a primitive or an existing object.
 */
export function useClockSelector<Value>(select: (now: Date) => Value): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onTick: () => void) => (isFocused ? subscribeToClock(SECOND_MS, onTick) : () => undefined),
    [isFocused],
  );
  return useSyncExternalStore(subscribe, () => select(getCorrectedTime()));
}
