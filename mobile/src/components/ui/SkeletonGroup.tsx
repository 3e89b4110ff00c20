import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.6;
const PULSE_TIMING = { duration: 900 };

/** Pulses its placeholder blocks together, and is announced once as loading. */
export function SkeletonGroup({
  children,
  className,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, PULSE_TIMING), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('loading')} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
