import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

/** The drawing of a switch, without its behaviour. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <View
      className={clsx('w-[50px] flex-row rounded-full p-0.5', isOn ? 'bg-primary' : 'bg-track')}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
