import { ISLAND } from '../config/island';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';

/** A `Date`, an ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = Date | string | number;

/** A day of the island's calendar, as `YYYY-MM-DD`. Such strings sort in date order. */
export type IslandDate = string;

const ISLAND_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const wallClockFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: ISLAND.timeZone,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

const offsetMsByUtcDay = new Map<number, number>();

function calculateOffsetMs(epochMs: number): number {
  const parts = wallClockFormat.formatToParts(epochMs);

  function readPart(type: Intl.DateTimeFormatPartTypes): number {
    return Number(parts.find((part) => part.type === type)?.value);
  }

  const dateMs = Date.UTC(readPart('year'), readPart('month') - 1, readPart('day'));
  // Some engines write the first hour of the day as 24.
  const timeMs = (readPart('hour') % 24) * HOUR_MS + readPart('minute') * MINUTE_MS;
  return dateMs + timeMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function getOffsetMsAtUtcMidnight(utcDay: number): number {
  const offsetMs = offsetMsByUtcDay.get(utcDay) ?? calculateOffsetMs(utcDay * DAY_MS);
  offsetMsByUtcDay.set(utcDay, offsetMs);
  return offsetMs;
}

/** Intl is a slow native call on Hermes, so only a clock-change day calls it for each instant. */
function getOffsetMs(epochMs: number): number {
  const utcDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getOffsetMsAtUtcMidnight(utcDay);
  return offsetMs === getOffsetMsAtUtcMidnight(utcDay + 1) ? offsetMs : calculateOffsetMs(epochMs);
}

function formatWallClock(instant: Instant): string {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getOffsetMs(epochMs)).toISOString();
}

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Returns the island's date at an instant. An `IslandDate` is returned unchanged. */
export function getIslandDate(instant: Instant): IslandDate {
  if (typeof instant === 'string' && ISLAND_DATE_PATTERN.test(instant)) {
    return instant;
  }
  return formatWallClock(instant).slice(0, 10);
}

/** Returns the island's time of day as `HH:mm`. */
export function getIslandTime(instant: Instant): string {
  return formatWallClock(instant).slice(11, 16);
}

/**
 * Returns the instant at which the island's clocks show `time` (`HH:mm`) on `date`. A repeated
 * time resolves to its first occurrence, and a skipped time moves forward with the clocks.
 */
export function getIslandInstant(date: IslandDate, time = '00:00'): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
  const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
  const exactMatch = [withEarlierOffset, withLaterOffset].find(
    (epochMs) => epochMs + getOffsetMs(epochMs) === wallClockMs,
  );
  return new Date(exactMatch ?? withEarlierOffset);
}

export function addDays(date: IslandDate, dayCount: number): IslandDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Counts calendar days. The result is negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IslandDate, endDate: IslandDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IslandDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: IslandDate): IslandDate {
  const daysSinceMonday = (getWeekday(date) + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Lists Monday through Sunday of the week that contains `date`. */
export function listWeekDates(date: IslandDate): IslandDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStart, dayIndex));
}
