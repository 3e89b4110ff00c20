import { createFormatter, type Formatter } from '../i18n/formatter';
import type { Language } from '../i18n/language';
import { useLanguage } from '../i18n/useLanguage';

const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  el: createFormatter('el'),
};

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
