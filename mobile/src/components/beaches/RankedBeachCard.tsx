import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BeachRank } from '../../api/generated/models';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/PressableCard';
import { RemoteImage } from '../ui/RemoteImage';
import { useIsTextLarge } from '../ui/useIsNarrow';

export function RankedBeachCard({ beach }: { beach: BeachRank }): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();

  return (
    <PressableCard
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('Beach', { id: beach.beachId })}
    >
      <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-primary-tint px-1">
        <AppText variant="cardTitle" weight="bold" color="primaryText" isTabular>
          {beach.rank}
        </AppText>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="cardTitle" className="shrink">
            {beach.name}
          </AppText>
          <AppText variant="caption" color="secondary" className="shrink">
            {beach.area}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {beach.reason}
        </AppText>
      </View>
      {!isTextLarge && (
        <RemoteImage
          url={beach.photoUrl}
          fallbackIcon="umbrella-outline"
          className="h-[72px] w-[26%] rounded-2xl"
        />
      )}
    </PressableCard>
  );
}
