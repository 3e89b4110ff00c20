import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useServices } from '../../services/Services';
import { seekByOffset } from '../../store/playback/playbackActions';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function SkipButton({ offsetSeconds }: { offsetSeconds: number }): ReactElement {
  const { t } = useTranslation('radio');
  const { audioPlayer } = useServices();
  const isBackward = offsetSeconds < 0;
  const seconds = Math.abs(offsetSeconds);

  return (
    <Pressable
      role="button"
      aria-label={t(isBackward ? 'player.skipBack' : 'player.skipForward', { seconds })}
      className="min-h-14 min-w-12 items-center justify-center active:opacity-60"
      onPress={() => seekByOffset(audioPlayer, offsetSeconds)}
    >
      <Icon name={isBackward ? 'play-back' : 'play-forward'} size={28} />
      <AppText variant="caption" weight="medium" isTabular>
        {seconds}
      </AppText>
    </Pressable>
  );
}
