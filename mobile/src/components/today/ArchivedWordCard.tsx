import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DailyInfo } from '../../api/generated/models';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function ArchivedWordCard({ entry, now }: { entry: DailyInfo; now: Date }): ReactElement {
  const { formatRelativeDay } = useFormatter();

  return (
    <Card accessible radius="list" className="gap-1 px-4 py-3.5">
      <View className="flex-row items-center gap-3">
        <AppText variant="heading" color="primaryText" className="flex-1">
          {entry.word}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatRelativeDay(entry.date, now)}
        </AppText>
      </View>
      <AppText variant="smallTitle" weight="medium">
        {entry.meaning}
      </AppText>
      {entry.example !== '' && (
        <AppText variant="caption" color="secondary">
          {entry.example}
        </AppText>
      )}
    </Card>
  );
}
