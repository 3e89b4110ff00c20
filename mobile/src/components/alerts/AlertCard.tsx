import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../api/generated/models';
import { getAlertKind } from '../../domain/topics';
import { useFormatter } from '../../hooks/useFormatter';
import { TONES } from '../../theme/tones';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Label } from '../ui/Label';
import { PressableCard } from '../ui/PressableCard';
import { ALERT_STYLES } from './alertStyles';

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const linkTo = useLinkTo();
  const { t } = useTranslation('alerts');
  const { formatTime } = useFormatter();
  const kind = getAlertKind(alert.topic);
  const { icon, tone } = ALERT_STYLES[kind];

  return (
    <PressableCard
      radius="list"
      className="flex-row items-start gap-3 p-4"
      onPress={() => linkTo(alert.path)}
    >
      <IconCircle icon={icon} tone={tone} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Label color={TONES[tone].content} className="flex-1">
            {t(`kinds.${kind}`)}
          </Label>
          <AppText isTabular variant="caption" color="secondary">
            {formatTime(alert.createdAt)}
          </AppText>
        </View>
        <AppText variant="cardTitle">{alert.title}</AppText>
        {alert.body ? (
          <AppText variant="bodySmall" color="secondary" numberOfLines={4}>
            {alert.body}
          </AppText>
        ) : null}
      </View>
    </PressableCard>
  );
}
