import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCruiseCalls } from '../../hooks/useVessels';
import { QueryState } from '../query/QueryState';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { CruiseSchedule } from './CruiseSchedule';
import { CruiseWeekCard, type CruiseDateProps } from './CruiseWeekCard';
import { VesselsSkeleton } from './VesselsSkeleton';

export function CruisePanel({ selectedDate, onDateChange }: CruiseDateProps): ReactElement {
  const { t } = useTranslation('live');
  const resource = useCruiseCalls(selectedDate);

  return (
    <ScreenScrollView onRefresh={resource.refresh}>
      <CruiseWeekCard
        calls={resource.data}
        selectedDate={selectedDate}
        onDateChange={onDateChange}
      />
      <QueryState
        resource={resource}
        variant="block"
        skeleton={<VesselsSkeleton />}
        errorTitle={t('cruise.loadFailed')}
        empty={{
          icon: 'boat-outline',
          title: t('cruise.emptyTitle'),
          message: t('cruise.emptyMessage'),
        }}
      >
        {(calls) => <CruiseSchedule calls={calls} selectedDate={selectedDate} />}
      </QueryState>
    </ScreenScrollView>
  );
}
