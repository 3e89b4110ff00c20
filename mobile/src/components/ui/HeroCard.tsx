import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface HeroCardProps extends ViewProps {
  /** Drawn large and faint in the top right corner. */
  icon?: IconName;
  isStale?: boolean;
}

export function HeroCard({
  icon,
  isStale = false,
  className,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View className={clsx('overflow-hidden rounded-3xl', className)} {...viewProps}>
      <LinearGradient
        colors={
          isStale
            ? [colors.staleHeroStart, colors.staleHeroEnd]
            : [colors.heroStart, colors.heroEnd]
        }
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {icon && (
        <View
          className="absolute -right-7 -top-7 opacity-10"
          style={{ transform: [{ rotate: '-15deg' }] }}
        >
          <Icon name={icon} size={170} color="white" />
        </View>
      )}
      {children}
    </View>
  );
}
