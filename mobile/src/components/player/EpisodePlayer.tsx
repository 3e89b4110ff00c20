import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../domain/details';
import { SKIP_BACK_SECONDS, SKIP_FORWARD_SECONDS, type EpisodeItem } from '../../domain/playback';
import { updateEpisodeProgress, useEpisodeProgress } from '../../store/playback/podcastStore';
import { useEpisodeDetails } from '../podcasts/useEpisodeDetails';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useIsNarrow } from '../ui/useIsNarrow';
import { PlaybackNote } from './PlaybackNote';
import { PlayButton } from './PlayButton';
import { PlayerLayout } from './PlayerLayout';
import { SeekBar } from './SeekBar';
import { SkipButton } from './SkipButton';
import { SleepTimerButton } from './SleepTimerButton';
import { SpeedButton } from './SpeedButton';

export function EpisodePlayer({ item }: { item: EpisodeItem }): ReactElement {
  const { t } = useTranslation('radio');
  const { episode } = item;
  const details = useEpisodeDetails(episode);
  const isPlayed = useEpisodeProgress(episode.id)?.isPlayed ?? false;
  const isNarrow = useIsNarrow();

  return (
    <PlayerLayout
      label={episode.showTitle}
      artworkUrl={episode.imageUrl}
      headerButton={
        <IconButton
          role="checkbox"
          icon="checkmark"
          tone={isPlayed ? 'success' : 'neutral'}
          aria-label={t('episodes.played')}
          aria-checked={isPlayed}
          onPress={() => updateEpisodeProgress(episode.id, { isPlayed: !isPlayed })}
        />
      }
    >
      <View className="gap-2">
        <AppText role="heading" variant={isNarrow ? 'heading' : 'headline'}>
          {episode.title}
        </AppText>
        <AppText variant="bodySmall" color="secondary">
          {joinDetails(details, isPlayed && t('episodes.played'))}
        </AppText>
        <SeekBar />
      </View>
      <View className="my-2 flex-row items-center justify-between">
        <SpeedButton />
        <SkipButton offsetSeconds={-SKIP_BACK_SECONDS} />
        <PlayButton item={item} size={76} />
        <SkipButton offsetSeconds={SKIP_FORWARD_SECONDS} />
        <SleepTimerButton />
      </View>
      <PlaybackNote item={item} className="justify-center" />
    </PlayerLayout>
  );
}
