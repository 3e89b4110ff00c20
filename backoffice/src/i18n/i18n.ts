import i18next from 'i18next';
import LanguageDetector from 'i18next-browser-languagedetector';
import { initReactI18next } from 'react-i18next';

import { el } from './el';
import { en } from './en';
import { getLanguage } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = 'fanari.language';
export const DEVICE_LANGUAGE = 'device';

export function getLanguageChoice(): string {
  return localStorage.getItem(STORAGE_KEY) ?? DEVICE_LANGUAGE;
}

export async function setLanguageChoice(choice: string): Promise<void> {
  if (choice === DEVICE_LANGUAGE) {
    localStorage.removeItem(STORAGE_KEY);
  } else {
    localStorage.setItem(STORAGE_KEY, choice);
  }
  await i18next.changeLanguage();
}

i18next.on('languageChanged', () => {
  document.documentElement.lang = getLanguage();
});

void i18next
  .use(LanguageDetector)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en }, el: { translation: el } },
    supportedLngs: ['en', 'el'],
    fallbackLng: 'en',
    detection: {
      order: ['localStorage', 'navigator'],
      lookupLocalStorage: STORAGE_KEY,
      caches: [],
      convertDetectedLanguage: (languageTag) => languageTag.split('-')[0],
    },
    interpolation: { escapeValue: false },
  });
