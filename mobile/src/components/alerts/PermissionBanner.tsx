import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../services/Services';
import { showToast } from '../../store/toastStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface PermissionBannerProps {
  /** Replaces the explanation about alerts. */
  message?: string;
  className?: string;
}

/** Appears only while the notification permission is denied. */
export function PermissionBanner({
  message,
  className,
}: PermissionBannerProps): ReactElement | null {
  const { t } = useTranslation(['alerts', 'common']);
  const { linkOpener } = useServices();
  const permission = useNotificationPermission();

  if (permission !== 'denied') {
    return null;
  }

  function openSystemSettings(): void {
    linkOpener.openSystemSettings().catch(() => showToast({ message: t('common:linkFailed') }));
  }

  return (
    <Banner
      icon="notifications-off"
      title={t('permission.title')}
      message={message ?? t('permission.message')}
      className={className}
    >
      <Button label={t('permission.action')} onPress={openSystemSettings} />
    </Banner>
  );
}
