import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/details';
import { useDeviceData } from '../../hooks/useDeviceData';
import { useFormatter } from '../../hooks/useFormatter';
import { triggerHaptic } from '../../services/haptics';
import { showToast } from '../../store/toastStore';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

export function DataSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatter();
  const { cacheSize, clearCache, eraseAll } = useDeviceData();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const cacheSizeText =
    cacheSize < MEGABYTE
      ? t('cache.kilobytes', { size: formatNumber(Math.ceil(cacheSize / KILOBYTE)) })
      : t('cache.megabytes', { size: formatNumber(cacheSize / MEGABYTE, 1) });

  function reportOutcome(deletion: Promise<void>, textKey: 'cache' | 'erase'): void {
    triggerHaptic();
    deletion.then(
      () => showToast({ message: t(`${textKey}.succeeded`) }),
      () => showToast({ message: t(`${textKey}.failed`) }),
    );
  }

  // The two syncs follow the emptied stores: they delete the token and cancel the notifications.
  function confirmErase(): void {
    setIsConfirmingErase(false);
    reportOutcome(eraseAll(), 'erase');
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="layers"
          tone="neutral"
          title={t('cache.title')}
          subtitle={joinDetails(cacheSizeText, t('cache.subtitle'))}
          onPress={() => reportOutcome(clearCache(), 'cache')}
        />
        <Row
          icon="trash"
          tone="danger"
          title={t('erase.title')}
          onPress={() => setIsConfirmingErase(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingErase}
        title={t('erase.confirmTitle')}
        message={t('erase.confirmMessage')}
        confirmLabel={t('erase.confirm')}
        onConfirm={confirmErase}
        onCancel={() => setIsConfirmingErase(false)}
      />
    </>
  );
}
