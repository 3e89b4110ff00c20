export const LANGUAGES = ['en', 'el'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported entry of `languageCodes`, which is in order of preference. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
