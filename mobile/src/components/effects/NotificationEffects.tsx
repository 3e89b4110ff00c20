import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationHandlers } from '../../hooks/useNotificationHandlers';
import { usePermissionPrompt } from '../../hooks/useNotificationPermission';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useTopicSync } from '../../hooks/useTopicSync';
import { useServices } from '../../services/Services';

export function NotificationEffects(): null {
  const { pushGateway } = useServices();
  const { t } = useTranslation('alerts');

  useEffect(() => {
    void pushGateway.configureChannels((channelId) => t(`channels.${channelId}`));
  }, [pushGateway, t]);
  usePermissionPrompt();
  useTopicSync();
  useReminderSync();
  useNotificationHandlers();

  return null;
}
