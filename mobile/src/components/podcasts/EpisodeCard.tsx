import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EpisodeItem } from '../../domain/playback';
import { usePlayback } from '../../hooks/usePlayback';
import { PlayButton } from '../player/PlayButton';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/PressableCard';
import { EpisodeStatus } from './EpisodeStatus';
import { useEpisodeDetails } from './useEpisodeDetails';

export function EpisodeCard({ item }: { item: EpisodeItem }): ReactElement {
  const navigation = useNavigation();
  const { status, needsConnection, play } = usePlayback(item);
  const details = useEpisodeDetails(item.episode);
  const isLoaded = status !== 'idle';
  const onlineTone = isLoaded ? 'primarySolid' : 'primary';

  function playInPlayerScreen(): void {
    play();
    if (!needsConnection) {
      navigation.navigate('Player');
    }
  }

  return (
    <PressableCard
      radius="list"
      className="min-h-[76px] justify-center gap-1.5 py-3.5 pl-4 pr-[72px]"
      onPress={playInPlayerScreen}
      overlay={
        <View className="absolute right-3.5 top-1/2 -mt-[22px]">
          <PlayButton item={item} tone={needsConnection ? 'neutral' : onlineTone} />
        </View>
      }
    >
      <AppText
        variant="cardTitle"
        color={isLoaded ? 'primaryText' : 'foreground'}
        numberOfLines={4}
      >
        {item.episode.title}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AppText variant="caption" color="secondary">
          {details}
        </AppText>
        <EpisodeStatus episodeId={item.episode.id} />
      </View>
    </PressableCard>
  );
}
