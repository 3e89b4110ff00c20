import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateElapsedFraction, type Broadcast } from '../../domain/radioSchedule';
import { useNow } from '../../hooks/useClock';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

interface BroadcastProgressProps {
  broadcast: Broadcast;
  isOnHero?: boolean;
}

export function BroadcastProgress({
  broadcast,
  isOnHero = false,
}: BroadcastProgressProps): ReactElement {
  const now = useNow();
  const color = isOnHero ? 'white' : 'secondary';

  return (
    <View className="gap-1.5 pt-3">
      <ProgressBar fraction={calculateElapsedFraction(broadcast, now)} isOnHero={isOnHero} />
      <View className="flex-row flex-wrap justify-between">
        <AppText variant="caption" weight="medium" color={color} isTabular>
          {broadcast.show.start}
        </AppText>
        <AppText variant="caption" weight="medium" color={color} isTabular>
          {broadcast.show.end}
        </AppText>
      </View>
    </View>
  );
}
