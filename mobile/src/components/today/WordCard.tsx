import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyInfo } from '../../api/generated/models';
import { useShare } from '../../hooks/useShare';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useIsNarrow } from '../ui/useIsNarrow';

export function WordCard({ entry }: { entry: DailyInfo }): ReactElement {
  const { t } = useTranslation('today');
  const share = useShare();
  const isNarrow = useIsNarrow();
  const { word, meaning, example } = entry;

  return (
    <View className="gap-0.5 rounded-3xl bg-primary-tint px-5 py-4">
      <AppText variant={isNarrow ? 'title' : 'display'} color="primaryText">
        {word}
      </AppText>
      <View className="flex-row items-end gap-3">
        <View className="flex-1 gap-1.5 self-start pb-1">
          <AppText variant="cardTitle" weight="medium">
            {meaning}
          </AppText>
          {example !== '' && (
            <AppText variant="bodySmall" color="secondary">
              {example}
            </AppText>
          )}
        </View>
        <IconButton
          icon="share-outline"
          tone="card"
          iconSize={20}
          className="-mr-1"
          aria-label={t('shareWord')}
          onPress={() => share({ message: `${word}: ${meaning}\n${example}`.trim() })}
        />
      </View>
    </View>
  );
}
