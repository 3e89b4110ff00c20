import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyInfo } from '../../api/generated/models';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';

export function WordSummary({ dailyInfo }: { dailyInfo: DailyInfo }): ReactElement {
  const { t } = useTranslation('home');
  const hasWord = dailyInfo.word !== '';

  return (
    <>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        {hasWord && (
          <>
            <Label>{t('word')}</Label>
            <AppText variant="smallTitle" color="primaryText" className="shrink">
              {dailyInfo.word}
            </AppText>
          </>
        )}
        <AppText variant="caption" color="secondary" numberOfLines={1} className="shrink">
          {hasWord ? dailyInfo.meaning : t('openToday')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </>
  );
}
