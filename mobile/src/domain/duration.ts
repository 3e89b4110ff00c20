export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `mm:ss`, or as `h:mm:ss` from one hour up. A negative value reads as zero. */
export function formatTimer(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(wholeSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
