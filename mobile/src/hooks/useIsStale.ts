import type { Resource } from '../api/resource';
import { isLiveDataStale } from '../domain/staleness';
import { useNow } from './useClock';

export function useIsStale({ updatedAt }: Pick<Resource<unknown>, 'updatedAt'>): boolean {
  const now = useNow();
  return updatedAt !== undefined && isLiveDataStale(updatedAt, now);
}
