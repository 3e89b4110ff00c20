import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ISLAND } from '../../config/island';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useIsNarrow } from '../ui/useIsNarrow';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const today = useIslandDate();
  const islandName = ISLAND.name[useLanguage()];
  const isNarrow = useIsNarrow();
  const titleVariant = isNarrow ? 'title' : 'display';

  return (
    <View className="pt-2">
      <View className="flex-row items-end gap-2">
        <AppText variant="cardTitle" weight="medium" color="secondary" className="flex-1">
          {formatDate(today, isNarrow ? 'weekdayDayMonth' : 'full')}
        </AppText>
        <IconButton
          icon="notifications-outline"
          aria-label={t('recentAlerts')}
          onPress={() => navigation.navigate('RecentAlerts')}
        />
        <IconButton
          icon="settings-outline"
          aria-label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <AppText role="heading" variant={titleVariant}>
        {islandName}{' '}
        <AppText variant={titleVariant} color="primaryText">
          {t('titleSuffix')}
        </AppText>
      </AppText>
    </View>
  );
}
