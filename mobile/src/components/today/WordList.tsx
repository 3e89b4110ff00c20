import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { DailyInfo } from '../../api/generated/models';
import type { PagedResource } from '../../api/resource';
import { useNow } from '../../hooks/useClock';
import { PagingFooter } from '../query/PagingFooter';
import { ListGap } from '../ui/ListGap';
import { useContentPadding } from '../ui/useContentPadding';
import { useRefreshControl } from '../ui/useRefreshControl';
import { ArchivedWordCard } from './ArchivedWordCard';

export function WordList({ resource }: { resource: PagedResource<DailyInfo> }): ReactElement {
  const now = useNow();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(resource.refresh);

  return (
    <FlashList
      data={resource.data}
      renderItem={({ item }) => <ArchivedWordCard entry={item} now={now} />}
      keyExtractor={(entry) => entry.date}
      ItemSeparatorComponent={ListGap}
      ListFooterComponent={<PagingFooter resource={resource} />}
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      // No row is focusable, so a keyboard needs the list itself in order to scroll it.
      tabIndex={0}
      refreshControl={refreshControl}
      onEndReached={resource.loadMore}
    />
  );
}
