import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { PLAYBACK_RATES, type PlaybackRate } from '../../domain/playback';
import { useServices } from '../../services/Services';
import { setPlaybackRate } from '../../store/playback/playbackActions';
import { usePodcastStore } from '../../store/playback/podcastStore';
import { AppText } from '../ui/AppText';
import { OptionSheet } from '../ui/OptionSheet';

export function SpeedButton(): ReactElement {
  const { t, i18n } = useTranslation('radio');
  const { audioPlayer } = useServices();
  const rate = usePodcastStore((state) => state.rate);
  const [isChoosing, setIsChoosing] = useState(false);

  function formatRate(value: PlaybackRate): string {
    return `${value.toLocaleString(i18n.language)}×`;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('player.speedValue', { rate: formatRate(rate) })}
        className="h-11 w-11 items-center justify-center rounded-full bg-muted active:opacity-60"
        onPress={() => setIsChoosing(true)}
      >
        <AppText
          variant={Number.isInteger(rate) ? 'smallTitle' : 'small'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatRate(rate)}
        </AppText>
      </Pressable>
      <OptionSheet
        isVisible={isChoosing}
        title={t('player.speed')}
        options={PLAYBACK_RATES.map((value) => ({ value, label: formatRate(value) }))}
        value={rate}
        onChange={(value) => setPlaybackRate(audioPlayer, value)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
