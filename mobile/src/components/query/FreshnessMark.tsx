import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resource } from '../../api/resource';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsStale } from '../../hooks/useIsStale';
import { MAX_FIXED_TEXT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { StaleBadge } from './StaleBadge';

/** The time of live data, or the stale badge once that time is too old. */
export function FreshnessMark({ resource }: { resource: Resource<unknown> }): ReactElement | null {
  const { t } = useTranslation('network');
  const { formatTime } = useFormatter();
  const isStale = useIsStale(resource);

  if (resource.updatedAt === undefined) {
    return null;
  }
  if (isStale) {
    return <StaleBadge resource={resource} />;
  }
  const dotColorClass = resource.isOffline ? 'bg-warning-solid' : 'bg-success-solid';
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${dotColorClass}`} />
      <AppText
        variant="caption"
        color="secondary"
        isTabular
        className="shrink"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {t('updated', { time: formatTime(resource.updatedAt) })}
      </AppText>
    </View>
  );
}
