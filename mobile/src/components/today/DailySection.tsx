import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyInfo } from '../../api/generated/models';
import type { Resource } from '../../api/resource';
import { joinDetails } from '../../domain/details';
import { useDateUnlessToday } from '../../hooks/useDateUnlessToday';
import { QueryState } from '../query/QueryState';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { NameDayList } from './NameDayList';
import { WordCard } from './WordCard';

export function DailySection({ resource }: { resource: Resource<DailyInfo | null> }): ReactElement {
  const { t } = useTranslation('today');
  const date = useDateUnlessToday(resource.data?.date);

  return (
    <QueryState
      variant="block"
      resource={resource}
      errorTitle={t('daily.loadFailed')}
      empty={{ icon: 'today-outline', title: t('daily.empty') }}
      skeleton={
        <SkeletonGroup className="gap-5 pt-2">
          <Skeleton className="h-10 w-4/5 rounded-full" />
          <Skeleton className="h-32 rounded-3xl" />
        </SkeletonGroup>
      }
    >
      {(dailyInfo) => (
        <>
          <SectionLabel>{joinDetails(t('nameDays'), date)}</SectionLabel>
          <NameDayList names={dailyInfo.nameDays} />
          {dailyInfo.word !== '' && (
            <>
              <SectionLabel>{joinDetails(t('wordOfTheDay'), date)}</SectionLabel>
              <WordCard entry={dailyInfo} />
            </>
          )}
        </>
      )}
    </QueryState>
  );
}
