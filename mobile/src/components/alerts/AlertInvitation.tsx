import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasEnabledAlert } from '../../domain/topics';
import { useAlertPreferencesStore } from '../../store/alertPreferencesStore';
import { Row } from '../ui/Row';
import { PermissionBanner } from './PermissionBanner';

/** Offers the next step towards receiving alerts, if there is one. */
export function AlertInvitation({ onChoose }: { onChoose: () => void }): ReactElement {
  const { t } = useTranslation('alerts');
  const hasAlert = useAlertPreferencesStore(hasEnabledAlert);

  if (hasAlert) {
    return <PermissionBanner className="mb-3" />;
  }
  return (
    <View className="mb-3 overflow-hidden rounded-3xl bg-primary-tint">
      <Row
        icon="notifications"
        tone="card"
        title={t('invitation.title')}
        subtitle={t('invitation.message')}
        onPress={onChoose}
      />
    </View>
  );
}
