import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { getIslandDate, type Instant, type IslandDate } from '../../domain/islandTime';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { ListGap } from './ListGap';
import { SectionLabel } from './SectionLabel';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

type ListRow<Item> = { type: 'day'; date: IslandDate } | { type: 'item'; item: Item };

interface DayGroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent'
> {
  /** Sorted by time, in either direction. */
  items: Item[];
  getTime: (item: Item) => Instant;
  renderItem: (item: Item) => ReactElement;
  onRefresh: () => Promise<void>;
}

function insertDayRows<Item>(items: Item[], getTime: (item: Item) => Instant): ListRow<Item>[] {
  const rows: ListRow<Item>[] = [];
  let previousDate: IslandDate | undefined;
  for (const item of items) {
    const date = getIslandDate(getTime(item));
    if (date !== previousDate) {
      rows.push({ type: 'day', date });
    }
    rows.push({ type: 'item', item });
    previousDate = date;
  }
  return rows;
}

/** A screen's list, with a heading above the items of each island day. */
export function DayGroupedList<Item extends { id: string }>({
  items,
  getTime,
  renderItem,
  onRefresh,
  ...listProps
}: DayGroupedListProps<Item>): ReactElement {
  const { formatRelativeDay } = useFormatter();
  const today = useIslandDate();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={insertDayRows(items, getTime)}
      keyExtractor={(row) => (row.type === 'day' ? `day-${row.date}` : `item-${row.item.id}`)}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <SectionLabel>{formatRelativeDay(row.date, today, 'full')}</SectionLabel>
        ) : (
          renderItem(row.item)
        )
      }
      // Otherwise a new first item would be inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}
