import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = 36 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}
