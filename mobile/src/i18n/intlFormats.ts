import type { Language } from './language';

const LOCALES: Record<Language, string> = { en: 'en-GB', el: 'el-GR' };

const DATE_STYLES = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type IntlDateStyle = keyof typeof DATE_STYLES;

// Constructing a format loads locale data, which is too slow to repeat for every list row.
const dateFormats: Record<string, Intl.DateTimeFormat> = {};
const numberFormats: Record<string, Intl.NumberFormat> = {};

/** Returns a format for calendar dates, which `Date` parses as midnight UTC. */
export function getDateFormat(language: Language, style: IntlDateStyle): Intl.DateTimeFormat {
  return (dateFormats[`${language}:${style}`] ??= new Intl.DateTimeFormat(LOCALES[language], {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  }));
}

export function getNumberFormat(language: Language, fractionDigits: number): Intl.NumberFormat {
  return (numberFormats[`${language}:${fractionDigits}`] ??= new Intl.NumberFormat(
    LOCALES[language],
    { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits },
  ));
}
