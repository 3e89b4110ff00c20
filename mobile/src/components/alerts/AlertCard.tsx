import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Alert } from '../../api/generated/models';
import { getAlertKind } from '../../domain/topics';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { PressableCard } from '../ui/PressableCard';
import { useIsTextLarge } from '../ui/useIsNarrow';
import { ALERT_STYLES } from './alertStyles';

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const linkTo = useLinkTo();
  const { formatTime } = useFormatter();
  const isTextLarge = useIsTextLarge();

  return (
    <PressableCard
      radius="list"
      className="flex-row items-start gap-3 p-4"
      onPress={() => linkTo(alert.path)}
    >
      <IconCircle {...ALERT_STYLES[getAlertKind(alert.topic)]} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <AppText variant="cardTitle" className={isTextLarge ? 'w-full' : 'flex-1'}>
            {alert.title}
          </AppText>
          <AppText isTabular variant="caption" color="secondary" className="pt-0.5">
            {formatTime(alert.createdAt)}
          </AppText>
        </View>
        {alert.body ? (
          <AppText variant="bodySmall" color="secondary" numberOfLines={4}>
            {alert.body}
          </AppText>
        ) : null}
      </View>
    </PressableCard>
  );
}
