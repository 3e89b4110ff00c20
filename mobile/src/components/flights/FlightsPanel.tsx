import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFlights } from '../../hooks/useFlights';
import { RowsSkeleton } from '../live/RowsSkeleton';
import { BlockState } from '../query/BlockState';
import { QueryState } from '../query/QueryState';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { Skeleton } from '../ui/Skeleton';
import { ArrivalList } from './ArrivalList';
import { NextArrivalCard } from './NextArrivalCard';

export function FlightsPanel(): ReactElement {
  const { t } = useTranslation('live');
  const resource = useFlights();

  return (
    <QueryState
      resource={resource}
      showsOfflineBanner={false}
      errorTitle={t('flights.loadFailed')}
      skeleton={
        <RowsSkeleton>
          <Skeleton className="h-[190px] rounded-3xl" />
        </RowsSkeleton>
      }
    >
      {(flights) => (
        <ScreenScrollView onRefresh={resource.refresh}>
          <NextArrivalCard resource={resource} />
          {flights.length > 0 ? (
            <ArrivalList flights={flights} fetchedAt={resource.fetchedAt} />
          ) : (
            <BlockState icon="airplane-outline" title={t('flights.emptyMessage')} />
          )}
        </ScreenScrollView>
      )}
    </QueryState>
  );
}
