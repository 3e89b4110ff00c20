import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyInfo } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { useDateUnlessToday } from '../../hooks/useDateUnlessToday';
import { AppText } from '../ui/AppText';
import { Label } from '../ui/Label';

interface NameDaysSummaryProps {
  dailyInfo: DailyInfo;
  /** Right-aligned beside the weather, instead of on a row of its own. */
  isBesideWeather?: boolean;
}

export function NameDaysSummary({
  dailyInfo,
  isBesideWeather = false,
}: NameDaysSummaryProps): ReactElement {
  const { t } = useTranslation('today');
  const date = useDateUnlessToday(dailyInfo.date);

  return (
    <View
      className={
        isBesideWeather ? 'flex-1 gap-0.5' : 'flex-1 flex-row flex-wrap items-baseline gap-x-2'
      }
    >
      <Label className="text-right">{joinDetails(t('nameDays'), date)}</Label>
      <AppText
        variant="smallTitle"
        numberOfLines={2}
        className={isBesideWeather ? 'text-right' : 'shrink'}
      >
        {dailyInfo.nameDays.join(', ')}
      </AppText>
    </View>
  );
}
