import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsStale } from '../../hooks/useIsStale';
import { useQuakes } from '../../hooks/useQuakes';
import { RowsSkeleton } from '../live/RowsSkeleton';
import { QueryState } from '../query/QueryState';
import { Skeleton } from '../ui/Skeleton';
import type { QuakeFilterProps } from './QuakeFilterBar';
import { QuakeList } from './QuakeList';
import { SafetyLink } from './SafetyLink';

export function QuakesPanel(filterProps: QuakeFilterProps): ReactElement {
  const { t } = useTranslation('live');
  const resource = useQuakes();
  const isStale = useIsStale(resource);
  const hasNoList = resource.status === 'failed' || resource.status === 'unavailable';

  return (
    <>
      <QueryState
        resource={resource}
        showsOfflineBanner={false}
        errorTitle={t('quakes.loadFailed')}
        skeleton={
          <RowsSkeleton>
            <Skeleton className="h-11 rounded-2xl" />
            <Skeleton className="h-60 rounded-3xl" />
          </RowsSkeleton>
        }
      >
        {(quakes) => (
          <QuakeList
            quakes={quakes}
            isStale={isStale}
            onRefresh={resource.refresh}
            {...filterProps}
          />
        )}
      </QueryState>
      {hasNoList && <SafetyLink className="mx-5 mb-3" />}
    </>
  );
}
