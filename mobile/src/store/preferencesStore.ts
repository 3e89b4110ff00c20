import * as v from 'valibot';

import { LANGUAGES } from '../i18n/language';
import { createPersistedStore } from '../services/storage/persistedStore';

export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export const usePreferencesStore = createPersistedStore({
  key: 'preferences',
  version: 1,
  schema: v.object({
    appearance: v.picklist(APPEARANCE_PREFERENCES),
    language: v.picklist(LANGUAGE_PREFERENCES),
  }),
  initialState: { appearance: 'system', language: 'system' },
});

export function setAppearance(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}

export function setLanguage(language: LanguagePreference): void {
  usePreferencesStore.setState({ language });
}
