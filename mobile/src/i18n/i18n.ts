import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { el } from './el';
import { en } from './en';
import { DEFAULT_LANGUAGE } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, el },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  // Native text is not markup. Code that builds HTML escapes its own input.
  interpolation: { escapeValue: false },
});
