import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reminder } from '../../domain/reminders';
import { addReminder, removeReminder } from '../../store/remindersStore';
import { showToast } from '../../store/toastStore';
import { EventSummary } from '../events/EventSummary';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { useReminderStatus } from './useReminderStatus';

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation(['events', 'common']);
  const status = useReminderStatus(reminder);

  function deleteReminder(): void {
    removeReminder(reminder.eventId);
    showToast({
      message: t('reminders.deleted'),
      action: { label: t('common:undo'), onPress: () => addReminder(reminder) },
    });
  }

  return (
    <SwipeToDelete onDelete={deleteReminder}>
      {(accessibilityProps) => (
        <PressableCard
          {...accessibilityProps}
          onPress={() => navigation.navigate('Event', { id: reminder.eventId })}
        >
          <EventSummary event={{ ...reminder, title: reminder.eventTitle }} />
          <View className="flex-row items-center gap-2 bg-primary-tint px-4 py-2.5">
            <Icon name="notifications" size={16} color="primaryText" />
            <AppText variant="caption" weight="medium" color="primaryText" className="flex-1">
              {status}
            </AppText>
          </View>
        </PressableCard>
      )}
    </SwipeToDelete>
  );
}
