import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIXED_TEXT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Switch, type SwitchProps } from '../ui/Switch';
import { TextButton } from '../ui/TextButton';

interface MyCategoriesToggleProps extends Pick<SwitchProps, 'value' | 'onValueChange'> {
  onEdit: () => void;
}

export function MyCategoriesToggle({
  value,
  onValueChange,
  onEdit,
}: MyCategoriesToggleProps): ReactElement {
  const { t } = useTranslation('events');

  return (
    <View className="mt-1 flex-row items-center gap-3 px-5">
      <AppText
        variant="bodySmall"
        weight="medium"
        className="flex-1"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {t('myCategories.title')}
      </AppText>
      {value && (
        <TextButton
          label={t('myCategories.edit')}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          onPress={onEdit}
        />
      )}
      <Switch aria-label={t('myCategories.title')} value={value} onValueChange={onValueChange} />
    </View>
  );
}
