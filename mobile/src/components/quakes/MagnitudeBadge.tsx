import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getQuakeSeverity, type QuakeSeverity } from '../../domain/quakes';
import { useFormatter } from '../../hooks/useFormatter';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

const SEVERITY_TONES: Record<QuakeSeverity, Tone> = {
  minor: 'primary',
  moderate: 'warning',
  strong: 'dangerSolid',
};

interface MagnitudeBadgeProps {
  magnitude: number;
  isLarge?: boolean;
}

export function MagnitudeBadge({ magnitude, isLarge = false }: MagnitudeBadgeProps): ReactElement {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const text = useFormatter().formatNumber(magnitude, 1);
  const { fill, content } = TONES[SEVERITY_TONES[getQuakeSeverity(magnitude)]];
  const sizeClasses = isLarge
    ? 'min-h-16 min-w-16 rounded-[20px]'
    : 'min-h-12 min-w-12 rounded-2xl';

  return (
    <View
      className={`items-center justify-center px-1.5 ${sizeClasses}`}
      style={{ backgroundColor: colors[fill] }}
    >
      <AppText
        aria-label={t('quakes.magnitude', { magnitude: text })}
        variant={isLarge ? 'headline' : 'heading'}
        color={content}
      >
        {text}
      </AppText>
    </View>
  );
}
