import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone, icon, className }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View
      className={clsx('min-h-6 flex-row items-center gap-1 rounded-full px-2.5 py-1', className)}
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={12} color={content} />}
      <AppText variant="small" color={content} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
