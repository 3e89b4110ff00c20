import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quake } from '../../api/generated/models';
import { filterQuakes, WIDEST_QUAKE_FILTER } from '../../domain/quakes';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useStableArray } from '../../hooks/useStableArray';
import { BlockState } from '../query/BlockState';
import { Banner } from '../ui/Banner';
import { SectionHeader } from '../ui/SectionHeader';
import { useContentPadding } from '../ui/useContentPadding';
import { useRefreshControl } from '../ui/useRefreshControl';
import { QuakeFilterBar, type QuakeFilterProps } from './QuakeFilterBar';
import { QuakeMap } from './QuakeMap';
import { QuakeRow } from './QuakeRow';

interface QuakeListProps extends QuakeFilterProps {
  quakes: Quake[];
  /** A stale list may lack the latest earthquakes, so it must not claim that there were none. */
  isStale: boolean;
  onRefresh: () => Promise<void>;
}

export function QuakeList({
  quakes,
  isStale,
  filter,
  onFilterChange,
  onRefresh,
}: QuakeListProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<Quake>>(null);
  useScrollToTop(listRef);
  const [isMapTouched, setIsMapTouched] = useState(false);
  // Android's refresh control takes over a downward drag even while scrolling is disabled.
  const refreshControl = useRefreshControl(onRefresh, { isEnabled: !isMapTouched });

  // A new array each minute would rebuild and serialise every pin of the map.
  const matches = useStableArray(
    useMemo(() => filterQuakes(quakes, filter, now), [quakes, filter, now]),
  );
  const canWidenFilter =
    matches.length === 0 && filterQuakes(quakes, WIDEST_QUAKE_FILTER, now).length > 0;
  const listTitle =
    matches.length > 0
      ? t('quakes.count', { count: matches.length, total: formatNumber(matches.length) })
      : t('segments.earthquakes');
  const widenAction = {
    label: t('quakes.showAll'),
    onPress: () => onFilterChange(WIDEST_QUAKE_FILTER),
  };

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={(quake) => quake.id}
      renderItem={({ item, index }) => (
        <QuakeRow
          quake={item}
          now={now}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        />
      )}
      ListHeaderComponent={
        <View className="pb-2">
          <View className="gap-3 pb-1">
            <QuakeFilterBar filter={filter} onFilterChange={onFilterChange} />
            <QuakeMap quakes={matches} onTouchChange={setIsMapTouched} />
          </View>
          <SectionHeader
            title={listTitle}
            action={{
              label: t('safety.title'),
              onPress: () => navigation.navigate('EarthquakeSafety'),
            }}
          />
        </View>
      }
      ListEmptyComponent={
        <View className="gap-3">
          {isStale && (
            <Banner
              icon="alert-circle"
              title={t('quakes.staleTitle')}
              message={t('quakes.staleMessage')}
            />
          )}
          <BlockState
            icon="pulse-outline"
            title={t('quakes.noMatches')}
            action={canWidenFilter ? widenAction : undefined}
          />
        </View>
      }
      // By default the list scrolls to hold its first row still, which would move the filters away.
      maintainVisibleContentPosition={{ disabled: true }}
      scrollEnabled={!isMapTouched}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}
