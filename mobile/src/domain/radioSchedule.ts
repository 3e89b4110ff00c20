import type { RadioShow } from '../api/generated/models';
import {
  addDays,
  getIslandDate,
  getIslandInstant,
  getWeekday,
  type IslandDate,
} from './islandTime';

/** One occurrence of a weekly show. */
export interface Broadcast {
  show: RadioShow;
  startsAtMs: number;
  endsAtMs: number;
}

function listBroadcastsStartingOn(shows: RadioShow[], date: IslandDate): Broadcast[] {
  const weekday = getWeekday(date);

  return shows
    .filter((show) => show.day === weekday)
    .map((show) => {
      const endDate = show.end > show.start ? date : addDays(date, 1);
      return {
        show,
        startsAtMs: getIslandInstant(date, show.start).getTime(),
        endsAtMs: getIslandInstant(endDate, show.end).getTime(),
      };
    })
    .sort((first, second) => first.startsAtMs - second.startsAtMs);
}

/** Of overlapping broadcasts, such as a bulletin inside a longer show, the later start wins. */
export function findCurrentBroadcast(shows: RadioShow[], now: Date): Broadcast | undefined {
  const today = getIslandDate(now);

  return [addDays(today, -1), today]
    .flatMap((date) => listBroadcastsStartingOn(shows, date))
    .filter(({ startsAtMs, endsAtMs }) => startsAtMs <= now.getTime() && now.getTime() < endsAtMs)
    .at(-1);
}

/** Today's list starts with last night's show for as long as that is on air. */
export function listBroadcasts(shows: RadioShow[], date: IslandDate, now: Date): Broadcast[] {
  const overnightBroadcasts =
    date === getIslandDate(now)
      ? listBroadcastsStartingOn(shows, addDays(date, -1)).filter(
          ({ endsAtMs }) => now.getTime() < endsAtMs,
        )
      : [];

  return [...overnightBroadcasts, ...listBroadcastsStartingOn(shows, date)];
}

export function calculateElapsedFraction({ startsAtMs, endsAtMs }: Broadcast, now: Date): number {
  return (now.getTime() - startsAtMs) / (endsAtMs - startsAtMs);
}
