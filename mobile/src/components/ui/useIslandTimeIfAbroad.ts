import { getIslandTime } from '../../domain/islandTime';
import { useNow } from '../../hooks/useClock';

/** Returns the island's time of day, or `undefined` if the device's clock shows the same time. */
export function useIslandTimeIfAbroad(): string | undefined {
  const now = useNow();
  const islandTime = getIslandTime(now);
  return now.toTimeString().startsWith(islandTime) ? undefined : islandTime;
}
