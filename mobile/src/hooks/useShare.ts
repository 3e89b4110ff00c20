import { useTranslation } from 'react-i18next';

import { useServices } from '../services/Services';
import type { ShareContent } from '../services/sharing/ShareSheet';
import { showToast } from '../store/toastStore';

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShare(): (content: ShareContent) => void {
  const { shareSheet } = useServices();
  const { t } = useTranslation();

  return (content) => {
    shareSheet.share(content).catch(() => showToast({ message: t('shareFailed') }));
  };
}
