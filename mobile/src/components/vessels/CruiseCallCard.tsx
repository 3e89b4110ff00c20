import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CruiseCall } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import { hasDeparted, isInPort } from '../../domain/cruiseCalls';
import { getIslandDate } from '../../domain/islandTime';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { RemoteImage } from '../ui/RemoteImage';

export function CruiseCallCard({ call, now }: { call: CruiseCall; now: Date }): ReactElement {
  const { t } = useTranslation('live');
  const { formatDate, formatNumber, formatTime } = useFormatter();
  const isOvernight = getIslandDate(call.arriveAt) !== getIslandDate(call.departAt);
  const stayTimes = [call.arriveAt, call.departAt].map((instant) =>
    isOvernight
      ? `${formatDate(instant, 'weekdayShort')} ${formatTime(instant)}`
      : formatTime(instant),
  );
  const passengers = t('cruise.passengers', {
    count: call.capacity,
    total: formatNumber(call.capacity),
  });

  return (
    <Card accessible>
      <RemoteImage url={call.photoUrl} fallbackIcon="boat-outline" className="aspect-[7/3]">
        <View className="flex-row p-3">
          {isInPort(call, now) && <Badge label={t('cruise.inPort')} tone="white" />}
          {hasDeparted(call, now) && <Badge label={t('cruise.departed')} tone="dark" />}
        </View>
      </RemoteImage>
      <View className="gap-0.5 px-4 py-3.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="cardTitle">{call.ship}</AppText>
          <AppText variant="smallTitle" isTabular>
            {stayTimes.join(' – ')}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {joinDetails(call.line, passengers)}
        </AppText>
      </View>
    </Card>
  );
}
