import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/duration';
import {
  countDaysBetween,
  getIslandDate,
  getIslandTime,
  toEpochMs,
  type Instant,
} from '../domain/islandTime';
import { i18n } from './i18n';
import { getDateFormat, getNumberFormat, type IntlDateStyle } from './intlFormats';
import type { Language } from './language';

export type DateStyle = IntlDateStyle | 'full';

/** Formats in island time. The functions that show no time of day also take an `IslandDate`. */
export interface Formatter {
  /** "10:05" */
  formatTime: (instant: Instant) => string;
  /** "29 Jun" in style `dayMonth`, "Tuesday, 29 June" in style `full` */
  formatDate: (instant: Instant, style: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday", or else the date */
  formatRelativeDay: (instant: Instant, now: Instant, style?: DateStyle) => string;
  /** "Today, 10:05" */
  formatDayAndTime: (instant: Instant, now: Instant, style?: DateStyle) => string;
  /** "Just now", "12 min ago", "5 h ago", "Yesterday", "27 Jun" */
  formatRelativeTime: (instant: Instant, now: Instant) => string;
  /** "Now", "12 min", "5 h", "Mon", "27 Jun" */
  formatAge: (instant: Instant, now: Instant) => string;
  /** "42 min", "1 h 5 min" */
  formatDuration: (totalSeconds: number) => string;
  formatNumber: (value: number, fractionDigits?: number) => string;
}

const DAY_NAMES_BY_OFFSET: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language, 'time');

  function formatDate(instant: Instant, style: DateStyle): string {
    // Locale data versions disagree on the comma after the weekday.
    if (style === 'full') {
      return `${formatDate(instant, 'weekday')}, ${formatDate(instant, 'dayMonthLong')}`;
    }
    return getDateFormat(language, style).format(new Date(getIslandDate(instant)));
  }

  function formatRelativeDay(
    instant: Instant,
    now: Instant,
    style: DateStyle = 'dayMonth',
  ): string {
    const date = getIslandDate(instant);
    const today = getIslandDate(now);
    const dayName = DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)];
    if (dayName) {
      return t(dayName);
    }
    const needsYear = style === 'dayMonth' && date.slice(0, 4) !== today.slice(0, 4);
    return formatDate(date, needsYear ? 'dayMonthYear' : style);
  }

  function formatDayAndTime(instant: Instant, now: Instant, style?: DateStyle): string {
    return `${formatRelativeDay(instant, now, style)}, ${getIslandTime(instant)}`;
  }

  function formatAge(instant: Instant, now: Instant): string {
    const ageMs = toEpochMs(now) - toEpochMs(instant);
    if (ageMs < MINUTE_MS) {
      return t('now');
    }
    if (ageMs < HOUR_MS) {
      return t('minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('hours', { count: Math.floor(ageMs / HOUR_MS) });
    }
    const isWithinWeek = countDaysBetween(getIslandDate(instant), getIslandDate(now)) < 7;
    return isWithinWeek ? formatDate(instant, 'weekdayShort') : formatRelativeDay(instant, now);
  }

  function formatRelativeTime(instant: Instant, now: Instant): string {
    const ageMs = toEpochMs(now) - toEpochMs(instant);
    if (ageMs < MINUTE_MS) {
      return t('justNow');
    }
    return ageMs < DAY_MS
      ? t('ago', { duration: formatAge(instant, now) })
      : formatRelativeDay(instant, now);
  }

  function formatDuration(totalSeconds: number): string {
    const totalMinutes = Math.max(1, Math.round(totalSeconds / 60));
    const hours = t('hours', { count: Math.floor(totalMinutes / 60) });
    const minutes = t('minutes', { count: totalMinutes % 60 });
    if (totalMinutes < 60) {
      return minutes;
    }
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(language, fractionDigits).format(value);
  }

  return {
    formatTime: getIslandTime,
    formatDate,
    formatRelativeDay,
    formatDayAndTime,
    formatRelativeTime,
    formatAge,
    formatDuration,
    formatNumber,
  };
}
