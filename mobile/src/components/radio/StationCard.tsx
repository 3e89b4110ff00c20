import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RadioStation } from '../../api/generated/models';
import type { RadioItem } from '../../domain/playback';
import { useCurrentBroadcast } from '../../hooks/useCurrentBroadcast';
import { usePlayback } from '../../hooks/usePlayback';
import { PlaybackNote } from '../player/PlaybackNote';
import { PlayButton } from '../player/PlayButton';
import { SleepTimerButton } from '../player/SleepTimerButton';
import { Badge } from '../ui/Badge';
import { HeroCard } from '../ui/HeroCard';
import { Label } from '../ui/Label';
import { BroadcastProgress } from './BroadcastProgress';
import { OnAirText } from './OnAirText';

export function StationCard({ station }: { station: RadioStation }): ReactElement {
  const { t } = useTranslation('radio');
  const item: RadioItem = { type: 'radio', station };
  const { needsConnection } = usePlayback(item);
  const broadcast = useCurrentBroadcast();

  return (
    <HeroCard icon="radio" isStale={needsConnection} className="gap-5 p-[22px]">
      <View className="mb-1 flex-row items-center gap-2.5">
        <Badge label={t('live')} tone={needsConnection ? 'whiteNeutral' : 'dangerSolid'} />
        {broadcast && (
          <Label color="white" className="shrink" numberOfLines={1}>
            {station.name}
          </Label>
        )}
      </View>
      <OnAirText isOnHero station={station} show={broadcast?.show} />
      <View className="flex-row items-center gap-4">
        <PlayButton item={item} size={68} tone={needsConnection ? 'whiteNeutral' : 'white'} />
        <View className="flex-1">
          {broadcast && <BroadcastProgress isOnHero broadcast={broadcast} />}
        </View>
        <SleepTimerButton isOnHero />
      </View>
      <PlaybackNote item={item} color="white" className="rounded-2xl bg-black/20 px-3.5 py-2.5" />
    </HeroCard>
  );
}
