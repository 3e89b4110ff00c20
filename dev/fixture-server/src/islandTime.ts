/** Independent of the app's time functions, so that the end-to-end tests can catch their errors. */
import { addDays, format, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

const ISLAND_TIME_ZONE = 'Europe/Athens';

/** `pattern` is a date-fns format, such as "HH:mm". */
function formatIslandTime(time: Date | string, pattern: string): string {
  return formatInTimeZone(time, ISLAND_TIME_ZONE, pattern);
}

/** The island date (YYYY-MM-DD) that is `dayOffset` calendar days from `time`. */
export function getIslandDate(time: Date | string, dayOffset = 0): string {
  return format(addDays(parseISO(formatIslandTime(time, 'yyyy-MM-dd')), dayOffset), 'yyyy-MM-dd');
}

/** The ISO time at which the island's clocks show `clockTime`, `dayOffset` days from `time`. */
export function getTimeOnDay(time: Date, dayOffset: number, clockTime = '00:00'): string {
  return fromZonedTime(
    `${getIslandDate(time, dayOffset)}T${clockTime}`,
    ISLAND_TIME_ZONE,
  ).toISOString();
}
