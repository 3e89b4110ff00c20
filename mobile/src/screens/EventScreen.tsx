import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../api/generated/models';
import { EventDetail } from '../components/events/EventDetail';
import { EventDetailSkeleton } from '../components/events/EventDetailSkeleton';
import { QueryState } from '../components/query/QueryState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useEvent } from '../hooks/useEvents';
import { useShare } from '../hooks/useShare';
import { formatEventStart } from '../i18n/formatEventStart';
import { useLanguage } from '../i18n/useLanguage';
import type { StackScreenProps } from '../navigation/routes';

export function EventScreen({ route }: StackScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const language = useLanguage();
  const linkTo = useLinkTo();
  const share = useShare();
  const resource = useEvent(route.params.id);
  const loadedEvent = resource.data;

  // An event has no web page, so the message is complete for a recipient without the app.
  function shareEvent(event: Event): void {
    const lines = [event.title, formatEventStart(event, language), event.venue, event.priceText];
    share({ message: lines.filter(Boolean).join('\n') });
  }

  return (
    <Screen>
      <StackHeader>
        {loadedEvent && (
          <IconButton
            icon="share-outline"
            aria-label={t('common:share')}
            onPress={() => shareEvent(loadedEvent)}
          />
        )}
      </StackHeader>
      <QueryState
        resource={resource}
        skeleton={<EventDetailSkeleton />}
        errorTitle={t('detail.loadFailed')}
        withdrawn={{
          icon: 'calendar-clear-outline',
          title: t('detail.withdrawnTitle'),
          message: t('detail.withdrawnMessage'),
          action: { label: t('browse'), onPress: () => linkTo('/events') },
        }}
      >
        {(event) => <EventDetail key={event.id} event={event} onRefresh={resource.refresh} />}
      </QueryState>
    </Screen>
  );
}
