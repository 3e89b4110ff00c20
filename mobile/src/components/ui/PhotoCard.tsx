import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { HeroCard } from './HeroCard';
import type { IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { RemoteImage } from './RemoteImage';

interface PhotoCardProps extends PressableScaleProps {
  imageUrl: string | null | undefined;
  fallbackIcon?: IconName;
  minHeight?: number;
}

/** A photo with `children` along its bottom edge, on a scrim that keeps white text readable. */
export function PhotoCard({
  imageUrl,
  fallbackIcon = 'image',
  minHeight = 216,
  children,
  ...pressableProps
}: PhotoCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <PressableScale {...pressableProps}>
      <RemoteImage
        url={imageUrl}
        fallback={<HeroCard icon={fallbackIcon} className="absolute inset-0" />}
        className="justify-end rounded-3xl"
        style={{ minHeight }}
      >
        <LinearGradient colors={[colors.scrimStart, colors.scrimMiddle, colors.scrimEnd]}>
          <View className="items-start gap-1.5 px-[18px] pb-[18px] pt-12">{children}</View>
        </LinearGradient>
      </RemoteImage>
    </PressableScale>
  );
}
