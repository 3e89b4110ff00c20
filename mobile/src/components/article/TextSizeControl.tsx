import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setTextScale, TEXT_SCALES, useReaderStore } from '../../store/readerStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

export function TextSizeControl(): ReactElement {
  const { t } = useTranslation('news');
  const textScale = useReaderStore((state) => state.textScale);
  const scaleIndex = TEXT_SCALES.indexOf(textScale);
  const smallerScale = TEXT_SCALES[scaleIndex - 1];
  const largerScale = TEXT_SCALES[scaleIndex + 1];

  return (
    <Card className="mx-5 mb-3 flex-row items-center gap-1 py-2 pl-4 pr-2">
      <AppText variant="smallTitle" className="flex-1">
        {t('article.textSize')}
      </AppText>
      <IconButton
        icon="remove"
        aria-label={t('article.smallerText')}
        disabled={!smallerScale}
        onPress={() => setTextScale(smallerScale ?? textScale)}
      />
      <View aria-live="polite">
        <AppText variant="smallTitle" isTabular className="min-w-14 text-center">
          {Math.round(textScale * 100)}%
        </AppText>
      </View>
      <IconButton
        icon="add"
        aria-label={t('article.largerText')}
        disabled={!largerScale}
        onPress={() => setTextScale(largerScale ?? textScale)}
      />
    </Card>
  );
}
