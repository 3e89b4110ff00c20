import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { Action } from './types';

interface ChipProps extends Action {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  disabled = false,
}: ChipProps): ReactElement {
  const colorClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-card';

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      className={clsx('py-[3px] active:opacity-60', disabled && 'opacity-50')}
      onPress={() => onPress()}
    >
      <View className={clsx('min-h-[38px] justify-center rounded-full border px-4', colorClasses)}>
        <AppText variant="caption" weight="semibold" color={isSelected ? 'white' : 'foreground'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
