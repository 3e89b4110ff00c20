import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BeachRank } from '../../api/generated/models';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/PressableCard';
import { RemoteImage } from '../ui/RemoteImage';

export function RankedBeachCard({ beach }: { beach: BeachRank }): ReactElement {
  const navigation = useNavigation();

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
        <AppText variant="cardTitle">
          {beach.name}
          {beach.area !== '' && (
            <AppText variant="caption" color="secondary">{`\u00A0· ${beach.area}`}</AppText>
          )}
        </AppText>
        <AppText variant="caption" color="secondary">
          {beach.reason}
        </AppText>
      </View>
      <RemoteImage
        url={beach.photoUrl}
        fallbackIcon="umbrella-outline"
        className="h-[72px] w-[26%] rounded-2xl"
      />
    </PressableCard>
  );
}
