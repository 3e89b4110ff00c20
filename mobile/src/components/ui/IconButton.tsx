import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconName;
  'aria-label': string;
  /** `plain` has no fill. */
  tone?: Tone | 'plain';
  color?: ColorName;
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  tone = 'control',
  color,
  size = 44,
  iconSize = 22,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'plain' ? undefined : colors[TONES[tone].fill];
  const toneColor = tone === 'plain' ? 'foreground' : TONES[tone].content;

  return (
    <Pressable
      role="button"
      className={clsx(
        'items-center justify-center rounded-full active:opacity-60',
        pressableProps.disabled && 'opacity-40',
        className,
      )}
      style={{ width: size, height: size, backgroundColor }}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color ?? toneColor} />
    </Pressable>
  );
}
