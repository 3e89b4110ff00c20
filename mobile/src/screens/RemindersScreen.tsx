import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderList } from '../components/reminders/ReminderList';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { listUpcomingReminders } from '../domain/reminders';
import { useNow } from '../hooks/useClock';
import { useRemindersStore } from '../store/remindersStore';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('events');
  const linkTo = useLinkTo();
  const storedReminders = useRemindersStore((state) => state.reminders);
  const reminders = listUpcomingReminders(storedReminders, useNow());

  return (
    <Screen>
      <StackHeader title={t('reminders.title')} />
      {reminders.length > 0 ? (
        <ReminderList reminders={reminders} />
      ) : (
        <EmptyState
          icon="notifications-outline"
          title={t('reminders.emptyTitle')}
          message={t('reminders.emptyMessage')}
          action={{ label: t('browse'), onPress: () => linkTo('/events') }}
        />
      )}
    </Screen>
  );
}
