import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/language';
import { usePreferencesStore } from '../store/preferencesStore';

/** Keeps i18next on the chosen language, or on the device's if none is chosen. */
export function useApplyLanguage(): void {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguage = resolveLanguage(useLocales().map((locale) => locale.languageCode));
  const language = preference === 'system' ? deviceLanguage : preference;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
