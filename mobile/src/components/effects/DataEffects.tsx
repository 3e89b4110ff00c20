import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { usePrefetch } from '../../hooks/usePrefetch';
import { useRefetchTriggers } from '../../hooks/useRefetchTriggers';
import { useSavedImageSync } from '../../hooks/useSavedImageSync';
import { subscribeToWriteFailures } from '../../services/storage/persistedStore';
import { showToast } from '../../store/toastStore';

export function DataEffects(): null {
  const { t } = useTranslation('network');

  useRefetchTriggers();
  useLiveUpdates();
  usePrefetch();
  useSavedImageSync();
  useEffect(
    () => subscribeToWriteFailures(() => showToast({ message: t('storageWriteFailed') })),
    [t],
  );

  return null;
}
