import { addDays, addHours, format, isValid, parseISO } from 'date-fns';

import { ISLAND } from '../config';

/** The form value of a half-typed time, which must not pass for a blank one. */
export const INCOMPLETE_WALL_TIME = 'incomplete';

// Swedish formats as ISO 8601. Unlike a shifted Date, Intl is unaffected by the device's own
// clock changes.
const wallTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: ISLAND.timeZone,
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Returns the island's wall time as `YYYY-MM-DDTHH:mm`, the value of a datetime-local input. */
export function convertToWallTime(instant: Date | string): string {
  return wallTimeFormat.format(new Date(instant)).replace(' ', 'T');
}

export function getIslandDate(instant: Date): string {
  return convertToWallTime(instant).slice(0, 10);
}

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

function getOffsetMs(instant: Date): number {
  return Date.parse(`${convertToWallTime(instant)}Z`) - instant.getTime();
}

/**
 * Returns the ISO instants at which the island's clocks show `wallTime`, earliest first: none if
 * a clock change skips it, and two if a clock change repeats it.
 */
export function findInstants(wallTime: string): string[] {
  const wallTimeAsUtc = new Date(`${wallTime}Z`);
  if (!isValid(wallTimeAsUtc)) {
    return [];
  }
  const offsetsMs = new Set([-24, 24].map((hours) => getOffsetMs(addHours(wallTimeAsUtc, hours))));
  return [...offsetsMs]
    .map((offsetMs) => new Date(wallTimeAsUtc.getTime() - offsetMs))
    .filter((instant) => isValid(instant) && convertToWallTime(instant) === wallTime)
    .map((instant) => instant.toISOString());
}
