import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Yacht } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RemoteImage } from '../ui/RemoteImage';

export function YachtCard({ yacht, now }: { yacht: Yacht; now: Date }): ReactElement {
  const { t } = useTranslation('live');
  const { formatNumber, formatRelativeTime } = useFormatter();

  return (
    <Card accessible>
      <RemoteImage url={yacht.photoUrl} fallbackIcon="boat-outline" className="aspect-[35/18]" />
      <View className="gap-0.5 px-4 py-3.5">
        <View className="flex-row gap-3">
          <AppText variant="heading" className="flex-1">
            {yacht.name}
          </AppText>
          <AppText variant="heading" color="primaryText">
            {t('yachts.length', { value: formatNumber(yacht.lengthM) })}
          </AppText>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-0.5">
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name="location" size={14} color="secondary" />
            <AppText variant="caption" color="secondary" className="shrink">
              {joinDetails(yacht.area, yacht.flag)}
            </AppText>
          </View>
          <AppText variant="caption" color="secondary">
            {t('yachts.seen', { time: formatRelativeTime(yacht.seenAt, now).toLowerCase() })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
