import { useEffect, useMemo } from 'react';

import type { DailyInfo } from '../api/generated/models';
import type { PagedResource } from '../api/resource';
import { parseSearchTerms, searchEntries } from '../domain/search';
import { indexWords } from '../domain/words';
import { useDailyArchive, useDailyInfo } from './useDailyInfo';

/** Today's word and the archive, filtered by `query`. A search loads every remaining page. */
export function useWordSearch(query: string): PagedResource<DailyInfo> {
  const dailyInfo = useDailyInfo().data;
  const archive = useDailyArchive();
  const { data: pastWords, hasLoadMoreFailed, loadMore } = archive;
  const terms = parseSearchTerms(query);
  const isSearching = terms.length > 0;

  useEffect(() => {
    if (isSearching && pastWords && !hasLoadMoreFailed) {
      loadMore();
    }
  }, [isSearching, pastWords, hasLoadMoreFailed, loadMore]);

  const entries = useMemo(
    () => indexWords([...(dailyInfo ? [dailyInfo] : []), ...(pastWords ?? [])]),
    [dailyInfo, pastWords],
  );

  return { ...archive, data: pastWords && searchEntries(entries, terms) };
}
