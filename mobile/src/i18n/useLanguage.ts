import { useTranslation } from 'react-i18next';

import { resolveLanguage, type Language } from './language';

/** The language that the interface is displayed in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}
