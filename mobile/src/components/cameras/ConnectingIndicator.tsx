import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

export function ConnectingIndicator(): ReactElement {
  const { t } = useTranslation('cameras');
  const { colors } = useTheme();

  return (
    <View className="flex-1 items-center justify-center">
      <View className="flex-row items-center gap-3 rounded-full bg-card px-5 py-3">
        <ActivityIndicator aria-hidden color={colors.foreground} />
        <AppText variant="smallTitle">{t('connecting')}</AppText>
      </View>
    </View>
  );
}
