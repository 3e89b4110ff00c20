import type { PodcastEpisode } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useEpisodeProgress } from '../../store/playback/podcastStore';

/** Returns the publication day and, when it is known, the duration: "24 Jun · 42 min". */
export function useEpisodeDetails({ id, publishedAt, durationSec }: PodcastEpisode): string {
  const { formatDuration, formatRelativeDay } = useFormatter();
  const now = useNow();
  const durationSeconds = useEpisodeProgress(id)?.durationSeconds ?? durationSec;

  return joinDetails(
    formatRelativeDay(publishedAt, now),
    durationSeconds ? formatDuration(durationSeconds) : null,
  );
}
