import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTopBeaches } from '../../hooks/useBeaches';
import { useIslandDate } from '../../hooks/useClock';
import { LeadBeachCard } from '../beaches/LeadBeachCard';
import { QueryState } from '../query/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function TopBeach(): ReactElement {
  const { t } = useTranslation(['home', 'beaches']);
  const navigation = useNavigation();
  const today = useIslandDate();
  const resource = useTopBeaches();
  const topBeach = resource.data?.[0];

  return (
    <>
      <SectionHeader
        title={topBeach && topBeach.date < today ? t('beach.earlierTitle') : t('beach.title')}
        action={{ label: t('beach.action'), onPress: () => navigation.navigate('Beaches') }}
      />
      <QueryState
        variant="block"
        resource={resource}
        errorTitle={t('beaches:loadFailed')}
        empty={{ icon: 'umbrella-outline', title: t('beaches:empty.title') }}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-[216px] rounded-3xl" />
          </SkeletonGroup>
        }
      >
        {() => topBeach && <LeadBeachCard beach={topBeach} />}
      </QueryState>
    </>
  );
}
