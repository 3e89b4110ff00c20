import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SLEEP_TIMER_MINUTES, type SleepTimerSetting } from '../../domain/playback';
import { useFormatter } from '../../hooks/useFormatter';
import { useSleepTimer } from '../../hooks/useSleepTimer';
import { usePlaybackStore } from '../../store/playback/playbackStore';
import { setSleepTimer } from '../../store/playback/sleepTimer';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';

const RADIO_SETTINGS: SleepTimerSetting[] = ['off', ...SLEEP_TIMER_MINUTES];
const EPISODE_SETTINGS: SleepTimerSetting[] = [...RADIO_SETTINGS, 'endOfEpisode'];
const HERO_TONES = { on: 'white', off: 'plain' } as const;
const SCREEN_TONES = { on: 'primary', off: 'control' } as const;

export function SleepTimerButton({ isOnHero = false }: { isOnHero?: boolean }): ReactElement {
  const { t } = useTranslation('radio');
  const { formatDuration } = useFormatter();
  const { setting } = useSleepTimer();
  const isEpisodeLoaded = usePlaybackStore((state) => state.item?.type === 'episode');
  const [isChoosing, setIsChoosing] = useState(false);
  const settings = isEpisodeLoaded ? EPISODE_SETTINGS : RADIO_SETTINGS;
  const tones = isOnHero ? HERO_TONES : SCREEN_TONES;

  function formatSetting(value: SleepTimerSetting): string {
    return typeof value === 'number' ? formatDuration(value * 60) : t(`sleepTimer.${value}`);
  }

  return (
    <View className={isOnHero ? 'rounded-full bg-white/20' : undefined}>
      <IconButton
        icon={setting === 'off' ? 'moon-outline' : 'moon'}
        iconSize={20}
        tone={setting === 'off' ? tones.off : tones.on}
        color={isOnHero && setting === 'off' ? 'white' : undefined}
        aria-label={t('sleepTimer.value', { setting: formatSetting(setting) })}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t('sleepTimer.title')}
        options={settings.map((value) => ({ value, label: formatSetting(value) }))}
        value={setting}
        onChange={setSleepTimer}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}
