import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function CameraOfflineState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['cameras', 'common']);

  return (
    <EmptyState
      icon="videocam-off-outline"
      title={t('offline.title')}
      message={t('offline.message')}
      action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
