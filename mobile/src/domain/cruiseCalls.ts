import type { CruiseCall } from '../api/generated/models';
import {
  getIslandDate,
  getWeekStart,
  listWeekDates,
  toEpochMs,
  type IslandDate,
} from './islandTime';

export interface CruiseDay {
  date: IslandDate;
  calls: CruiseCall[];
}

interface CruiseWeek {
  earlierDays: CruiseDay[];
  selectedDay: CruiseDay;
  laterDays: CruiseDay[];
}

export function hasDeparted(call: CruiseCall, now: Date): boolean {
  return toEpochMs(call.departAt) <= now.getTime();
}

export function isInPort(call: CruiseCall, now: Date): boolean {
  return toEpochMs(call.arriveAt) <= now.getTime() && !hasDeparted(call, now);
}

export function countPassengers(calls: CruiseCall[]): number {
  return calls.reduce((total, call) => total + call.capacity, 0);
}

/** Returns the calls that are in port during any part of `date`. */
export function filterCallsOnDate(calls: CruiseCall[], date: IslandDate): CruiseCall[] {
  return calls.filter((call) => {
    // A ship that leaves at midnight is not in port on the day that then begins.
    const lastDateInPort = getIslandDate(toEpochMs(call.departAt) - 1);
    const arrivalDate = getIslandDate(call.arriveAt);
    return arrivalDate === date || (arrivalDate < date && date <= lastDateInPort);
  });
}

/** A ship that arrived before the week is listed under its Monday. */
function getListingDate(call: CruiseCall, weekStart: IslandDate): IslandDate {
  const arrivalDate = getIslandDate(call.arriveAt);
  return arrivalDate < weekStart ? weekStart : arrivalDate;
}

/** Lists each call once: under `selectedDate` if it is in port then, or else under its arrival. */
export function groupCruiseWeek(calls: CruiseCall[], selectedDate: IslandDate): CruiseWeek {
  const weekStart = getWeekStart(selectedDate);
  const selectedCalls = filterCallsOnDate(calls, selectedDate);
  const otherCalls = calls.filter((call) => !selectedCalls.includes(call));
  const otherDays = listWeekDates(selectedDate)
    .map((date) => ({
      date,
      calls: otherCalls.filter((call) => getListingDate(call, weekStart) === date),
    }))
    .filter((day) => day.calls.length > 0);

  return {
    earlierDays: otherDays.filter((day) => day.date < selectedDate),
    selectedDay: { date: selectedDate, calls: selectedCalls },
    laterDays: otherDays.filter((day) => day.date > selectedDate),
  };
}
