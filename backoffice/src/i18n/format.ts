import i18next from 'i18next';

import type { StaffLanguage } from '../api/generated/client';
import { ISLAND } from '../config';

const LOCALES = { en: 'en-GB', el: 'el-GR' };
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function getLanguage(): StaffLanguage {
  return i18next.resolvedLanguage === 'el' ? 'el' : 'en';
}

function formatInstant(instant: string | number, options: Intl.DateTimeFormatOptions): string {
  return new Date(instant).toLocaleString(LOCALES[getLanguage()], options);
}

/** Formats an ISO instant in island time. */
export function formatDateTime(instant: string): string {
  return formatInstant(instant, {
    ...DATE_OPTIONS,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone: ISLAND.timeZone,
  });
}

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string): string {
  return formatInstant(date, { ...DATE_OPTIONS, weekday: 'short', timeZone: 'UTC' });
}

/** `day` 0 is Sunday, as was 1 January 2023. */
export function formatWeekday(day: number): string {
  return formatInstant(Date.UTC(2023, 0, 1 + day), { weekday: 'long', timeZone: 'UTC' });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALES[getLanguage()], { maximumFractionDigits: 6 });
}
