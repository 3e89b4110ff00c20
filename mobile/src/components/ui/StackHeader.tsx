import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  backIcon?: IconName;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  backIcon = 'chevron-back',
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <View className="mb-4 mt-2 flex-row items-center gap-2 px-5">
      <IconButton icon={backIcon} aria-label={t('back')} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            className="text-center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 flex-row items-center gap-2">{children}</View>
    </View>
  );
}
