import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  isOnHero?: boolean;
  className?: string;
}

/** Decorative: adjacent text must state the value. */
export function ProgressBar({
  fraction,
  isOnHero = false,
  className,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      className={clsx(
        'h-1 overflow-hidden rounded-full',
        isOnHero ? 'bg-white/30' : 'bg-border',
        className,
      )}
    >
      <View
        className="h-full rounded-full"
        style={{
          width: `${fraction * 100}%`,
          backgroundColor: isOnHero ? colors.white : colors.primaryText,
        }}
      />
    </View>
  );
}
