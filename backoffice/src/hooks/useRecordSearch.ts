import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';

import type { RecordType } from '../api/generated/client';
import { PAGE_SIZE } from '../config';
import { RECORD_DEFINITIONS } from '../records/definitions';
import type { StoredRecordPage } from '../records/recordDefinition';

export interface RecordSearch {
  query: UseQueryResult<StoredRecordPage>;
  search: string;
  page: number;
  setSearch: (search: string) => void;
  setPage: (page: number) => void;
}

/** The search text and the page are in the URL, so that Back returns to them. */
export function useRecordSearch(type: RecordType): RecordSearch {
  const [parameters, setParameters] = useSearchParams();
  const search = parameters.get('search') ?? '';
  const page = Math.max(1, parseInt(parameters.get('page') ?? '') || 1);
  const query = useQuery({
    queryKey: ['records', type, search, page],
    queryFn: () => RECORD_DEFINITIONS[type].listRecords({ search, page, size: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
  return {
    query,
    search,
    page,
    setSearch: (newSearch) => setParameters({ search: newSearch }, { replace: true }),
    setPage: (newPage) => setParameters({ search, page: String(newPage) }, { replace: true }),
  };
}
