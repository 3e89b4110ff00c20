import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '../../api/generated/models';
import { hasEventStarted } from '../../domain/events';
import { canScheduleReminder, createReminder } from '../../domain/reminders';
import { useNow } from '../../hooks/useClock';
import { addReminder, removeReminder, useHasReminder } from '../../store/remindersStore';
import { PermissionBanner } from '../alerts/PermissionBanner';
import { SwitchRow } from '../ui/SwitchRow';
import { useReminderStatus } from './useReminderStatus';

export function ReminderToggle({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation('events');
  const now = useNow();
  const hasReminder = useHasReminder(event.id);
  const status = useReminderStatus(event);
  // An existing reminder can be switched off at any time.
  const isDisabled = !hasReminder && !canScheduleReminder(event, now);

  function getSubtitle(): string {
    if (isDisabled) {
      return t(hasEventStarted(event, now) ? 'reminder.started' : 'reminder.tooLate');
    }
    return hasReminder ? status : t('reminder.dayBefore');
  }

  return (
    <>
      <View className={`rounded-3xl py-1 ${isDisabled ? 'bg-muted' : 'bg-primary-tint'}`}>
        <SwitchRow
          icon={hasReminder ? 'notifications' : 'notifications-outline'}
          tone="card"
          title={t('reminder.toggle')}
          subtitle={getSubtitle()}
          value={hasReminder}
          disabled={isDisabled}
          onValueChange={(isOn) =>
            isOn ? addReminder(createReminder(event)) : removeReminder(event.id)
          }
        />
      </View>
      {hasReminder && <PermissionBanner message={t('reminder.permissionDenied')} />}
    </>
  );
}
