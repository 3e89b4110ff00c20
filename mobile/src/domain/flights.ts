import type { Flight, FlightStatus } from '../api/generated/models';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';
import { toEpochMs } from './islandTime';

const FINAL_STATUSES: FlightStatus[] = ['landed', 'cancelled', 'diverted'];
const RECENT_ARRIVAL_AGE_MS = HOUR_MS;

export function getArrivalMs(flight: Flight): number {
  return toEpochMs(flight.estimatedAt ?? flight.scheduledAt);
}

export function findNextArrival(flights: Flight[], now: Date): Flight | undefined {
  const [nextArrival] = flights
    .filter((flight) => !FINAL_STATUSES.includes(flight.status))
    .filter((flight) => getArrivalMs(flight) > now.getTime())
    .sort((first, second) => getArrivalMs(first) - getArrivalMs(second));
  return nextArrival;
}

/** Rounds up, so that the result is zero only from the arrival time on. */
export function countSecondsToArrival(flight: Flight, now: Date): number {
  return Math.max(0, Math.ceil((getArrivalMs(flight) - now.getTime()) / SECOND_MS));
}

/** The difference between the two times as displayed, without seconds. Negative when early. */
export function calculateDelayMinutes(flight: Flight): number {
  return (
    Math.floor(getArrivalMs(flight) / MINUTE_MS) -
    Math.floor(toEpochMs(flight.scheduledAt) / MINUTE_MS)
  );
}

/** A delayed flight is still awaited however old its time is, so it never counts as earlier. */
export function isEarlierFlight(flight: Flight, now: Date): boolean {
  return (
    flight.status !== 'delayed' && now.getTime() - getArrivalMs(flight) > RECENT_ARRIVAL_AGE_MS
  );
}
