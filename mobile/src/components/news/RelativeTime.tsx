import type { Instant } from '../../domain/islandTime';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';

/** Text such as "12 min ago", which follows the clock without re-rendering its parent. */
export function RelativeTime({ instant }: { instant: Instant }): string {
  return useFormatter().formatRelativeTime(instant, useNow());
}
