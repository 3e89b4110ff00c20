import { topBeachesEndpoint } from '../api/endpoints';
import type { BeachRank } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

export function useTopBeaches(): Resource<BeachRank[]> {
  return useResource(topBeachesEndpoint);
}
