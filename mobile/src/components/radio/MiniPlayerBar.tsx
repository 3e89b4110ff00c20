import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinDetails } from '../../domain/details';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { RemoteImage } from '../ui/RemoteImage';

/** Hexadecimal alpha: 12%. */
const SHADOW_ALPHA = '1F';
/** The bar is always on screen, so at large text sizes it must not crowd out the content. */
const MAX_FONT_SCALE = 1.4;

interface MiniPlayerBarProps {
  title: string;
  subtitle: string;
  artworkUrl?: string | null;
  isLive?: boolean;
  onPress: () => void;
  /** Controls at the right. */
  children?: ReactNode;
}

export function MiniPlayerBar({
  title,
  subtitle,
  artworkUrl,
  isLive = false,
  onPress,
  children,
}: MiniPlayerBarProps): ReactElement {
  const { t } = useTranslation('radio');
  const { colors } = useTheme();

  return (
    <View
      testID="mini-player"
      className="mx-3 mb-2 mt-1 flex-row items-center rounded-[20px] border border-border bg-card pr-2.5"
      style={{ boxShadow: `0 2px 12px ${colors.black}${SHADOW_ALPHA}` }}
    >
      <Pressable
        role="button"
        aria-label={t('player.open', { title: joinDetails(title, subtitle) })}
        className="flex-1 flex-row items-center gap-3 p-2.5 active:opacity-60"
        onPress={onPress}
      >
        <RemoteImage url={artworkUrl} fallbackIcon="mic" className="h-11 w-11 rounded-xl" />
        <View className="flex-1">
          <AppText variant="smallTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            {isLive && <View className="h-2 w-2 rounded-full bg-danger-solid" />}
            <AppText
              variant="caption"
              color="secondary"
              className="shrink"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          </View>
        </View>
      </Pressable>
      {children}
    </View>
  );
}
