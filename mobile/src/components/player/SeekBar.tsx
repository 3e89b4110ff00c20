import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimer } from '../../domain/duration';
import { SKIP_BACK_SECONDS, SKIP_FORWARD_SECONDS } from '../../domain/playback';
import { useServices } from '../../services/Services';
import { seekByOffset, seekToPosition } from '../../store/playback/playbackActions';
import { usePlaybackStore } from '../../store/playback/playbackStore';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SeekBar(): ReactElement {
  const { t } = useTranslation('radio');
  const { scheme, colors } = useTheme();
  const { audioPlayer } = useServices();
  const positionSeconds = usePlaybackStore((state) => Math.floor(state.positionSeconds));
  const durationSeconds = usePlaybackStore((state) => Math.round(state.durationSeconds ?? 0));
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;

  function finishDrag(seconds: number): void {
    seekToPosition(audioPlayer, seconds);
    setDraggedSeconds(null);
  }

  return (
    // Screen readers get times and skip steps from this view; the slider would give percentages.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSeconds}
      aria-valuenow={positionSeconds}
      aria-valuetext={t('player.positionValue', {
        position: formatTimer(positionSeconds),
        duration: formatTimer(durationSeconds),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seekByOffset(
          audioPlayer,
          actionName === 'increment' ? SKIP_FORWARD_SECONDS : -SKIP_BACK_SECONDS,
        )
      }
    >
      <View aria-hidden>
        <Slider
          style={{ height: 44 }}
          tapToSeek
          disabled={durationSeconds === 0}
          step={1}
          maximumValue={Math.max(1, durationSeconds)}
          value={shownSeconds}
          minimumTrackTintColor={colors.primaryText}
          maximumTrackTintColor={colors.track}
          thumbTintColor={scheme === 'dark' ? colors.white : colors.primary}
          onSlidingStart={setDraggedSeconds}
          onValueChange={(seconds) =>
            setDraggedSeconds((previous) => (previous === null ? null : seconds))
          }
          onSlidingComplete={finishDrag}
        />
      </View>
      <View className="-mt-1.5 flex-row justify-between">
        <AppText variant="caption" color="secondary" isTabular>
          {formatTimer(shownSeconds)}
        </AppText>
        {durationSeconds > 0 && (
          <AppText variant="caption" color="secondary" isTabular>
            −{formatTimer(durationSeconds - shownSeconds)}
          </AppText>
        )}
      </View>
    </View>
  );
}
