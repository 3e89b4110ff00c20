import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RadioItem } from '../../domain/playback';
import { useCurrentBroadcast } from '../../hooks/useCurrentBroadcast';
import { BroadcastProgress } from '../radio/BroadcastProgress';
import { OnAirText } from '../radio/OnAirText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { PlaybackNote } from './PlaybackNote';
import { PlayButton } from './PlayButton';
import { PlayerLayout } from './PlayerLayout';
import { SleepTimerButton } from './SleepTimerButton';

export function RadioPlayer({ item }: { item: RadioItem }): ReactElement {
  const { t } = useTranslation('radio');
  const navigation = useNavigation();
  const broadcast = useCurrentBroadcast();
  const { station } = item;

  return (
    <PlayerLayout label={station.name} artworkUrl={station.imageUrl}>
      <Badge label={t('live')} tone="dangerSolid" className="self-start" />
      <OnAirText station={station} show={broadcast?.show} />
      {broadcast && <BroadcastProgress broadcast={broadcast} />}
      <View className="my-2 flex-row items-center justify-center gap-10">
        <IconButton
          icon="list"
          aria-label={t('schedule.title')}
          onPress={() => navigation.navigate('RadioSchedule')}
        />
        <PlayButton item={item} size={76} />
        <SleepTimerButton />
      </View>
      <PlaybackNote item={item} className="justify-center" />
    </PlayerLayout>
  );
}
