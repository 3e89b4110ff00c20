import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Yacht } from '../../api/generated/models';
import { filterRecentYachts } from '../../domain/yachts';
import { useNow } from '../../hooks/useClock';
import { useYachts } from '../../hooks/useVessels';
import { QueryState } from '../query/QueryState';
import { ListGap } from '../ui/ListGap';
import { useContentPadding } from '../ui/useContentPadding';
import { useRefreshControl } from '../ui/useRefreshControl';
import { VesselsSkeleton } from './VesselsSkeleton';
import { YachtCard } from './YachtCard';

export function YachtsPanel(): ReactElement {
  const { t } = useTranslation('live');
  const resource = useYachts();
  const listRef = useRef<FlashListRef<Yacht>>(null);
  useScrollToTop(listRef);
  const now = useNow();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(resource.refresh);

  return (
    <QueryState
      resource={{ ...resource, data: resource.data && filterRecentYachts(resource.data, now) }}
      showsOfflineBanner={false}
      skeleton={<VesselsSkeleton className="px-5" />}
      errorTitle={t('yachts.loadFailed')}
      empty={{
        icon: 'boat-outline',
        title: t('yachts.emptyTitle'),
        message: t('yachts.emptyMessage'),
      }}
    >
      {(yachts) => (
        <FlashList
          ref={listRef}
          data={yachts}
          keyExtractor={(yacht) => yacht.id}
          renderItem={({ item }) => <YachtCard yacht={item} now={now} />}
          ItemSeparatorComponent={ListGap}
          contentContainerStyle={contentPadding}
          refreshControl={refreshControl}
          // No card is focusable, so a keyboard needs the list itself in order to scroll it.
          tabIndex={0}
        />
      )}
    </QueryState>
  );
}
