import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../domain/reminders';
import { PermissionBanner } from '../alerts/PermissionBanner';
import { AppText } from '../ui/AppText';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { ListGap } from '../ui/ListGap';
import { useContentPadding } from '../ui/useContentPadding';
import { ReminderCard } from './ReminderCard';

export function ReminderList({ reminders }: { reminders: Reminder[] }): ReactElement {
  const { t } = useTranslation('events');
  const contentPadding = useContentPadding();

  return (
    <FlashList
      data={reminders}
      keyExtractor={(reminder) => reminder.eventId}
      renderItem={({ item }) => <ReminderCard reminder={item} />}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <>
          <PermissionBanner message={t('reminder.permissionDenied')} className="mb-3" />
          <IslandTimeNote className="mb-3" />
        </>
      }
      ListFooterComponent={
        <AppText variant="caption" color="secondary" className="mt-4 text-center">
          {t('reminders.hint')}
        </AppText>
      }
      contentContainerStyle={contentPadding}
    />
  );
}
