import { useMemo } from 'react';

import { findCurrentBroadcast, type Broadcast } from '../domain/radioSchedule';
import { useNow } from './useClock';
import { useRadioSchedule } from './useRadio';

export function useCurrentBroadcast(): Broadcast | undefined {
  const { data: shows } = useRadioSchedule();
  const now = useNow();
  return useMemo(() => shows && findCurrentBroadcast(shows, now), [shows, now]);
}
