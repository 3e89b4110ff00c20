import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import { isActiveStatus, type PlaybackItem } from '../../domain/playback';
import { usePlayback } from '../../hooks/usePlayback';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

const ICON_SIZE_RATIO = 0.44;
/** A triangle looks centred only when it is shifted towards its tip. */
const PLAY_ICON_OFFSET_RATIO = 0.06;

interface PlayButtonProps {
  item: PlaybackItem;
  size?: number;
  tone?: Tone;
}

export function PlayButton({
  item,
  size = 44,
  tone = 'primarySolid',
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation('radio');
  const { colors } = useTheme();
  const { status, play, pause } = usePlayback(item);
  const { fill, content } = TONES[tone];
  const isActive = isActiveStatus(status);
  const title = item.type === 'radio' ? item.station.name : item.episode.title;

  return (
    <Pressable
      role="button"
      aria-label={t(isActive ? 'pause' : 'play', { title })}
      className="items-center justify-center rounded-full active:opacity-70"
      style={{
        width: size,
        height: size,
        paddingLeft: isActive ? 0 : size * PLAY_ICON_OFFSET_RATIO,
        backgroundColor: colors[fill],
      }}
      onPress={isActive ? pause : play}
    >
      {isActive && status !== 'playing' ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        <Icon
          name={isActive ? 'pause' : 'play'}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color={content}
        />
      )}
    </Pressable>
  );
}
