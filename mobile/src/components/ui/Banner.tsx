import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { MAX_FIXED_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import type { Action } from './types';
import { useIsNarrow } from './useIsNarrow';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  className?: string;
  /** Content below the text, such as a button. */
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  className,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const isNarrow = useIsNarrow();
  // An action shares its row with the title.
  const hasSpaceForIcon = !action || !isNarrow;
  const scaleProps = action && { maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE };

  return (
    <View
      aria-live="polite"
      className={clsx('gap-3', message ? 'rounded-3xl p-4' : 'rounded-2xl px-3.5', className)}
      style={{ backgroundColor: colors[fill] }}
    >
      <View className={clsx('flex-row gap-2.5', message ? 'items-start' : 'min-h-11 items-center')}>
        {hasSpaceForIcon && <Icon name={icon} size={20} color={content} />}
        <View className={clsx('flex-1', !message && 'py-2')}>
          <AppText
            variant={message ? 'smallTitle' : 'caption'}
            weight="semibold"
            color={content}
            {...scaleProps}
          >
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color={content}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <TextButton color={content} {...action} {...scaleProps} />}
      </View>
      {children}
    </View>
  );
}
