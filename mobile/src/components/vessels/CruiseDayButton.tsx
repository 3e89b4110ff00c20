import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { IslandDate } from '../../domain/islandTime';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';

const MAX_DOT_COUNT = 3;
const MAX_TEXT_SCALE = 1.4;

interface CruiseDayButtonProps {
  date: IslandDate;
  shipCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function CruiseDayButton({
  date,
  shipCount,
  isSelected,
  isToday,
  onPress,
}: CruiseDayButtonProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDate } = useFormatter();
  const idleFillClass = isToday ? 'bg-primary-tint' : 'bg-card';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'full')}, ${t('cruise.ships', { count: shipCount })}`}
      className={`flex-1 items-center rounded-2xl py-1.5 active:opacity-60 ${isSelected ? 'bg-primary' : idleFillClass}`}
      onPress={onPress}
    >
      <AppText
        variant="small"
        weight="regular"
        color={isSelected ? 'white' : 'secondary'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {formatDate(date, 'weekdayNarrow')}
      </AppText>
      <AppText
        variant="cardTitle"
        color={isSelected ? 'white' : 'foreground'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {formatDate(date, 'day')}
      </AppText>
      <View className="h-2.5 flex-row items-center gap-0.5">
        {Array.from({ length: Math.min(shipCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
          <View
            key={dotIndex}
            className={`h-1.5 w-1.5 rounded-full ${isSelected ? 'bg-white' : 'bg-primary-text'}`}
          />
        ))}
      </View>
    </Pressable>
  );
}
