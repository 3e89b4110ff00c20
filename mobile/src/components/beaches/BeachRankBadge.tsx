import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeachRank } from '../../api/generated/models';
import { useDateUnlessToday } from '../../hooks/useDateUnlessToday';
import type { Tone } from '../../theme/tones';
import { Badge } from '../ui/Badge';

export function BeachRankBadge({ beach, tone }: { beach: BeachRank; tone: Tone }): ReactElement {
  const { t } = useTranslation('beaches');
  const date = useDateUnlessToday(beach.date);
  const { rank } = beach;
  const label = date ? t('rankOnDate', { rank, date }) : t('rankToday', { rank });

  return <Badge label={label} tone={tone} className="self-start" />;
}
