import { dailyArchiveEndpoint, dailyInfoEndpoint } from '../api/endpoints';
import type { DailyInfo } from '../api/generated/models';
import type { PagedResource, Resource } from '../api/resource';
import { usePagedResource } from './usePagedResource';
import { useResource } from './useResource';

export function useDailyInfo(): Resource<DailyInfo | null> {
  return useResource(dailyInfoEndpoint);
}

export function useDailyArchive(): PagedResource<DailyInfo> {
  return usePagedResource(dailyArchiveEndpoint);
}
