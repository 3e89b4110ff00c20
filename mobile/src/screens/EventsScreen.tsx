import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventListSkeleton } from '../components/events/EventListSkeleton';
import { FilteredEventList } from '../components/events/FilteredEventList';
import { QueryState } from '../components/query/QueryState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { useUpcomingEvents } from '../hooks/useUpcomingEvents';
import type { TabScreenProps } from '../navigation/routes';

export function EventsScreen({ navigation }: TabScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation('events');
  const events = useUpcomingEvents();

  return (
    <Screen>
      <TabHeader title={t('title')}>
        <IconButton
          icon="notifications-outline"
          aria-label={t('reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </TabHeader>
      <QueryState
        resource={events}
        skeleton={<EventListSkeleton />}
        errorTitle={t('loadFailed')}
        empty={{ icon: 'calendar-outline', title: t('empty.title'), message: t('empty.message') }}
      >
        {(data) => <FilteredEventList events={data} onRefresh={events.refresh} />}
      </QueryState>
    </Screen>
  );
}
