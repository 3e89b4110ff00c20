import type { IslandDate } from '../domain/islandTime';
import { useIslandDate } from './useClock';
import { useFormatter } from './useFormatter';

/** Returns `date` formatted for display, or `undefined` if it is missing or today on the island. */
export function useDateUnlessToday(date: IslandDate | undefined): string | undefined {
  const today = useIslandDate();
  const { formatDate } = useFormatter();

  if (date === undefined || date === today) {
    return undefined;
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'dayMonth' : 'dayMonthYear');
}
