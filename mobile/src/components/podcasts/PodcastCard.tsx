import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Podcast } from '../../api/generated/models';
import { IconCaption } from '../player/IconCaption';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { RemoteImage } from '../ui/RemoteImage';
import { useIsNarrow } from '../ui/useIsNarrow';

export function PodcastCard({ podcast }: { podcast: Podcast }): ReactElement {
  const { t } = useTranslation('radio');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  return (
    <PressableCard
      className="flex-row items-center gap-4 p-3"
      onPress={() => navigation.navigate('Podcast', { id: podcast.id })}
    >
      <RemoteImage
        url={podcast.imageUrl}
        fallbackIcon="mic"
        className={isNarrow ? 'h-20 w-20 rounded-2xl' : 'h-28 w-28 rounded-2xl'}
      />
      <View className="flex-1 gap-1">
        <AppText variant={isNarrow ? 'cardTitle' : 'heading'} numberOfLines={3}>
          {podcast.title}
        </AppText>
        <IconCaption
          icon="headset-outline"
          text={t('podcasts.episodeCount', { count: podcast.episodeCount })}
        />
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </PressableCard>
  );
}
