import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Quake } from '../../api/generated/models';
import { ISLAND } from '../../config/island';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuakeText } from '../../hooks/useQuakeText';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IslandTimeNote } from '../ui/IslandTimeNote';
import { Label } from '../ui/Label';
import { TileRow } from '../ui/TileRow';
import { MagnitudeBadge } from './MagnitudeBadge';

function MeasurementCard({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card accessible className="flex-1 justify-between gap-1 py-4 pl-4 pr-2">
      <Label>{label}</Label>
      <AppText variant="headline">{value}</AppText>
    </Card>
  );
}

export function QuakeFacts({ quake }: { quake: Quake }): ReactElement {
  const { t } = useTranslation('live');
  const { formatDayAndTime, formatNumber } = useFormatter();
  const { distance, depth } = useQuakeText(quake);
  const today = useIslandDate();
  const town = ISLAND.mainTown.name[useLanguage()];

  const latitude = t(quake.lat < 0 ? 'quakes.degrees.south' : 'quakes.degrees.north', {
    value: formatNumber(Math.abs(quake.lat), 2),
  });
  const longitude = t(quake.lon < 0 ? 'quakes.degrees.west' : 'quakes.degrees.east', {
    value: formatNumber(Math.abs(quake.lon), 2),
  });

  return (
    <>
      <View className="flex-row items-center gap-3.5 py-1">
        <MagnitudeBadge magnitude={quake.magnitude} isLarge />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="photoTitle">
            {quake.place}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatDayAndTime(quake.occurredAt, today)} · {latitude},&nbsp;{longitude}
          </AppText>
        </View>
      </View>
      <IslandTimeNote className="-mt-1" />
      <TileRow>
        <MeasurementCard label={t('quakes.distanceLabel', { town })} value={distance} />
        <MeasurementCard label={t('quakes.depthLabel')} value={depth} />
      </TileRow>
    </>
  );
}
