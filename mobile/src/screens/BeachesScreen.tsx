import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BeachesSkeleton } from '../components/beaches/BeachesSkeleton';
import { BeachListDate } from '../components/beaches/BeachListDate';
import { LeadBeachCard } from '../components/beaches/LeadBeachCard';
import { RankedBeachCard } from '../components/beaches/RankedBeachCard';
import { QueryState } from '../components/query/QueryState';
import { Screen } from '../components/ui/Screen';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { StackHeader } from '../components/ui/StackHeader';
import { useTopBeaches } from '../hooks/useBeaches';

export function BeachesScreen(): ReactElement {
  const { t } = useTranslation('beaches');
  const resource = useTopBeaches();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryState
        resource={resource}
        skeleton={<BeachesSkeleton />}
        errorTitle={t('loadFailed')}
        empty={{ icon: 'umbrella-outline', title: t('empty.title'), message: t('empty.message') }}
      >
        {(beaches) => (
          <ScreenScrollView onRefresh={resource.refresh}>
            <BeachListDate beaches={beaches} />
            {beaches.map((beach, index) =>
              index === 0 ? (
                <LeadBeachCard key={beach.rank} beach={beach} minHeight={250} />
              ) : (
                <RankedBeachCard key={beach.rank} beach={beach} />
              ),
            )}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
