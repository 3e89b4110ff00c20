import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useEpisodeProgress } from '../../store/playback/podcastStore';
import { IconCaption } from '../player/IconCaption';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** The played mark, or how much of a started episode is left. */
export function EpisodeStatus({ episodeId }: { episodeId: string }): ReactElement | null {
  const { t } = useTranslation('radio');
  const { formatDuration } = useFormatter();
  const { isPlayed, positionSeconds, durationSeconds } = { ...useEpisodeProgress(episodeId) };

  if (isPlayed) {
    return <IconCaption icon="checkmark-circle" text={t('episodes.played')} color="successText" />;
  }
  if (!positionSeconds || !durationSeconds) {
    return null;
  }

  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar fraction={positionSeconds / durationSeconds} className="w-10" />
      <AppText variant="caption" weight="medium" color="primaryText" className="shrink">
        {t('episodes.timeLeft', { duration: formatDuration(durationSeconds - positionSeconds) })}
      </AppText>
    </View>
  );
}
