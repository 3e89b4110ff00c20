import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/details';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { useIslandTimeIfAbroad } from '../ui/useIslandTimeIfAbroad';
import { useIsNarrow } from '../ui/useIsNarrow';

/** The island's date, and for someone abroad also its time. */
export function HomeDate(): ReactElement {
  const { t } = useTranslation('time');
  const { formatDate } = useFormatter();
  const today = useIslandDate();
  const time = useIslandTimeIfAbroad();
  const date = formatDate(today, useIsNarrow() || time ? 'weekdayDayMonth' : 'full');

  return (
    <AppText variant="smallTitle" weight="medium" color="secondary">
      {joinDetails(date, time && t('onIsland', { time }))}
    </AppText>
  );
}
