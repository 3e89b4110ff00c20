import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIslandTimeIfAbroad } from './useIslandTimeIfAbroad';

/** Renders nothing on a device whose clock shows island time. */
export function IslandTimeNote({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation('time');
  const time = useIslandTimeIfAbroad();

  if (!time) {
    return null;
  }

  return (
    <View className={clsx('flex-row items-center gap-1.5', className)}>
      <Icon name="time-outline" size={15} color="secondary" />
      <AppText variant="caption" color="secondary" isTabular className="shrink">
        {t('islandTimeNote', { time })}
      </AppText>
    </View>
  );
}
