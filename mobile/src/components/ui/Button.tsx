import type { ReactElement } from 'react';

import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import type { Action } from './types';

export interface ButtonProps extends Action {
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'primarySolid',
  disabled = false,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[disabled ? 'neutral' : tone];

  return (
    <PressableScale
      aria-label={label}
      containerClassName={className}
      className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-7 py-2"
      style={{ backgroundColor: colors[fill] }}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant="cardTitle" color={content} className="shrink text-center">
        {label}
      </AppText>
    </PressableScale>
  );
}
