import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Beach, listBeachRecords, type StoredBeach } from '../api/generated/client';

const PAGE_SIZE = 200;

async function fetchVisibleBeaches(): Promise<Beach[]> {
  const beaches: StoredBeach[] = [];
  for (let page = 1; ; page += 1) {
    const { items } = await listBeachRecords({ page, size: PAGE_SIZE });
    beaches.push(...items);
    if (items.length < PAGE_SIZE) {
      return beaches.filter((beach) => !beach.isHidden).map((beach) => beach.record);
    }
  }
}

export function useBeachCatalogue(): UseQueryResult<Beach[]> {
  return useQuery({ queryKey: ['beachCatalogue'], queryFn: fetchVisibleBeaches });
}
