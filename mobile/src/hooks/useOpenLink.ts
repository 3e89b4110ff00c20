import { useTranslation } from 'react-i18next';

import { useServices } from '../services/Services';
import { showToast } from '../store/toastStore';

/** Returns a function that opens an external URL and reports a failure in a toast. */
export function useOpenLink(): (url: string) => void {
  const { linkOpener } = useServices();
  const { t } = useTranslation();

  return (url) => {
    linkOpener.openUrl(url).catch(() => showToast({ message: t('linkFailed') }));
  };
}
