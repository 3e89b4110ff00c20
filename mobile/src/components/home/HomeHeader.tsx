import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ISLAND } from '../../config/island';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useIsNarrow } from '../ui/useIsNarrow';
import { HomeDate } from './HomeDate';

const MIN_WIDTH_FOR_INLINE_TITLE = 375;
// The largest size at which each language's title fits beside the buttons.
const TITLE_VARIANTS = { en: 'title', el: 'headline' } as const;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const language = useLanguage();
  const isTitleBelowButtons = useIsNarrow(MIN_WIDTH_FOR_INLINE_TITLE);

  const title = (
    <AppText role="heading" variant={TITLE_VARIANTS[language]}>
      {ISLAND.name[language]}{' '}
      <AppText variant={TITLE_VARIANTS[language]} color="primaryText">
        {t('titleSuffix')}
      </AppText>
    </AppText>
  );

  return (
    <View className="pb-1 pt-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <HomeDate />
          {!isTitleBelowButtons && title}
        </View>
        <IconButton
          icon="notifications-outline"
          aria-label={t('recentAlerts')}
          className="mr-2"
          onPress={() => navigation.navigate('RecentAlerts')}
        />
        <IconButton
          icon="settings-outline"
          aria-label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {isTitleBelowButtons && title}
    </View>
  );
}
