import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const SPRING = { stiffness: 400, damping: 25, mass: 1 };

export interface PressableScaleProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  children: ReactNode;
  containerClassName?: string;
  /** Takes an equal share of the parent row's width, and its full height. */
  fillsRow?: boolean;
  /** Controls drawn over the surface. As children they would be hidden from screen readers. */
  overlay?: ReactNode;
}

export function PressableScale({
  className,
  containerClassName,
  fillsRow = false,
  overlay,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View className={clsx(fillsRow && 'flex-1', containerClassName)}>
      <Animated.View style={[fillsRow && { flexGrow: 1 }, scaleStyle]}>
        <Pressable
          role="button"
          className={clsx('active:opacity-90', fillsRow && 'grow', className)}
          onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
          onPressOut={() => scale.set(withSpring(1, SPRING))}
          {...pressableProps}
        />
        {overlay}
      </Animated.View>
    </View>
  );
}
