import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '../components/alerts/AlertCard';
import { AlertInvitation } from '../components/alerts/AlertInvitation';
import { AlertListSkeleton } from '../components/alerts/AlertListSkeleton';
import { QueryState } from '../components/query/QueryState';
import { AppText } from '../components/ui/AppText';
import { DayGroupedList } from '../components/ui/DayGroupedList';
import { IconButton } from '../components/ui/IconButton';
import { IslandTimeNote } from '../components/ui/IslandTimeNote';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useAlerts } from '../hooks/useAlerts';
import type { StackScreenProps } from '../navigation/routes';

export function RecentAlertsScreen({ navigation }: StackScreenProps<'RecentAlerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const alerts = useAlerts();

  function openSettings(): void {
    navigation.navigate('Settings');
  }

  return (
    <Screen>
      <StackHeader title={t('title')}>
        <IconButton icon="options-outline" aria-label={t('choose')} onPress={openSettings} />
      </StackHeader>
      <QueryState
        resource={alerts}
        skeleton={<AlertListSkeleton />}
        errorTitle={t('loadFailed')}
        empty={{
          icon: 'notifications-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('choose'), onPress: openSettings },
        }}
      >
        {(data) => (
          <DayGroupedList
            items={data}
            getTime={(alert) => alert.createdAt}
            renderItem={(alert) => <AlertCard alert={alert} />}
            onRefresh={alerts.refresh}
            ListHeaderComponent={
              <>
                <AlertInvitation onChoose={openSettings} />
                <IslandTimeNote className="mb-2" />
              </>
            }
            ListFooterComponent={
              <AppText variant="caption" color="secondary" className="mt-4 px-4 text-center">
                {t('period')}
              </AppText>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
