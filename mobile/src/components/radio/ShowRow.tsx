import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RadioShow } from '../../api/generated/models';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { useIsNarrow } from '../ui/useIsNarrow';

export function ShowRow({ show, isOnAir }: { show: RadioShow; isOnAir: boolean }): ReactElement {
  const { t } = useTranslation('radio');
  const isNarrow = useIsNarrow();

  return (
    <View
      accessible
      testID={isOnAir ? 'on-air-show' : undefined}
      className={clsx(
        'min-h-16 flex-row items-center gap-4 px-4 py-3',
        isOnAir ? 'bg-primary-tint' : 'bg-card',
      )}
    >
      <AppText variant="smallTitle" color={isOnAir ? 'foreground' : 'secondary'} isTabular>
        {show.start}
      </AppText>
      <View className={clsx('flex-1 gap-2', !isNarrow && 'flex-row items-center justify-between')}>
        <View className="shrink">
          <AppText variant="cardTitle">{show.title}</AppText>
          {show.host ? (
            <AppText variant="caption" color="secondary">
              {show.host}
            </AppText>
          ) : null}
        </View>
        {isOnAir && (
          <Badge
            label={t('schedule.onAir')}
            tone="dangerSolid"
            className={isNarrow ? 'self-start' : undefined}
          />
        )}
      </View>
    </View>
  );
}
