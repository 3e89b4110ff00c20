import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDashboard } from '../api/generated/client';
import { AttentionCard } from '../components/dashboard/AttentionCard';
import { DashboardHero } from '../components/dashboard/DashboardHero';
import { RecentAlertsCard } from '../components/dashboard/RecentAlertsCard';
import { SubscribersCard } from '../components/dashboard/SubscribersCard';
import { Page } from '../components/layout/Page';
import { SplitLayout } from '../components/layout/SplitLayout';
import { QueryState } from '../components/ui/QueryState';
import { STATUS_REFETCH_INTERVAL_MS } from '../config';

export function DashboardPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['dashboard'],
    queryFn: getDashboard,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
  });
  return (
    <Page title={t('dashboard.title')}>
      <QueryState query={query}>
        {(dashboard) => (
          <>
            <DashboardHero today={dashboard.today} />
            <SplitLayout aside={<SubscribersCard subscribers={dashboard.subscribers} />}>
              <AttentionCard dashboard={dashboard} />
              <RecentAlertsCard alerts={dashboard.recentAlerts} />
            </SplitLayout>
          </>
        )}
      </QueryState>
    </Page>
  );
}
