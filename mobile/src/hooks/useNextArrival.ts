import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Flight } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { countSecondsToArrival, findNextArrival } from '../domain/flights';
import { getCorrectedTime } from '../services/clock';
import { useClockSelector } from './useClockSelector';

/** Returns the next arrival. When its time comes, moves to the following one and refreshes once. */
export function useNextArrival({ data, refresh }: Resource<Flight[]>): Flight | undefined {
  const isFocused = useIsFocused();
  const nextArrival = useClockSelector((now) => findNextArrival(data ?? [], now));
  const previousArrivalRef = useRef<Flight>(undefined);

  useEffect(() => {
    const previousArrival = previousArrivalRef.current;
    previousArrivalRef.current = nextArrival;
    if (
      isFocused &&
      previousArrival &&
      countSecondsToArrival(previousArrival, getCorrectedTime()) === 0
    ) {
      void refresh();
    }
  }, [nextArrival, isFocused, refresh]);

  return nextArrival;
}
