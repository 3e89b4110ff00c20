import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '../../api/generated/models';
import { useHasReminder } from '../../store/remindersStore';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { EventSummary } from './EventSummary';

export const EventCard = memo(function EventCard({ event }: { event: Event }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation('events');
  const hasReminder = useHasReminder(event.id);

  return (
    <PressableCard onPress={() => navigation.navigate('Event', { id: event.id })}>
      <EventSummary
        event={event}
        marker={
          hasReminder && (
            <View role="img" aria-label={t('reminder.isSet')}>
              <Icon name="notifications" size={18} color="primaryText" />
            </View>
          )
        }
      />
    </PressableCard>
  );
});
