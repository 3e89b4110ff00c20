import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export function NameDayList({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation('today');

  if (names.length === 0) {
    return (
      <AppText variant="bodySmall" color="secondary">
        {t('noNameDays')}
      </AppText>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...new Set(names)].map((name) => (
        <View
          key={name}
          className="max-w-full rounded-full border border-border bg-card px-4 py-[9px]"
        >
          <AppText variant="caption" weight="semibold">
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}
