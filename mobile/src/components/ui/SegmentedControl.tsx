import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MAX_FIXED_TEXT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { TabList } from './TabList';
import type { SelectionProps } from './types';

const SLIDE_TIMING = { duration: 200 };

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  'aria-label': string;
  className?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  'aria-label': label,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const widthPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%` as const, SLIDE_TIMING),
  }));

  return (
    <View className={clsx('rounded-2xl bg-muted px-1', className)}>
      <View className="absolute inset-1">
        <Animated.View style={[{ width: `${widthPercent}%`, height: '100%' }, slideStyle]}>
          <View className="flex-1 rounded-xl border border-border bg-card" />
        </Animated.View>
      </View>
      <TabList aria-label={label} className="flex-row">
        {options.map((option, index) => (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={index === selectedIndex}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={option.label}
            className="min-h-11 flex-1 items-center justify-center py-2 active:opacity-60"
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={index === selectedIndex ? 'primaryText' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {option.label}
            </AppText>
          </Pressable>
        ))}
      </TabList>
    </View>
  );
}
