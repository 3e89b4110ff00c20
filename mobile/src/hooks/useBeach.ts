import type { BeachRank } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useTopBeaches } from './useBeaches';

/** `data` is `null` if the latest Top 10 does not include the beach. */
export function useBeach(beachId: string): Resource<BeachRank | null> {
  const beaches = useTopBeaches();
  const beach = beaches.data?.find((candidate) => candidate.beachId === beachId);
  return { ...beaches, data: beaches.data && (beach ?? null) };
}
