import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CruiseCall } from '../../api/generated/models';
import { countPassengers, filterCallsOnDate } from '../../domain/cruiseCalls';
import { addDays, getWeekStart, listWeekDates, type IslandDate } from '../../domain/islandTime';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { CARD_CLASSES } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { TextButton } from '../ui/TextButton';
import { useIsNarrow } from '../ui/useIsNarrow';
import { CruiseDayButton } from './CruiseDayButton';

export interface CruiseDateProps {
  selectedDate: IslandDate;
  onDateChange: (date: IslandDate) => void;
}

interface CruiseWeekCardProps extends CruiseDateProps {
  /** `undefined` until the week has loaded. */
  calls: CruiseCall[] | undefined;
}

export function CruiseWeekCard({
  calls,
  selectedDate,
  onDateChange,
}: CruiseWeekCardProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDate, formatNumber } = useFormatter();
  const today = useIslandDate();
  const isNarrow = useIsNarrow();
  const weekStart = getWeekStart(selectedDate);
  const currentWeekStart = getWeekStart(today);

  function moveWeek(weekCount: number): void {
    const monday = addDays(weekStart, 7 * weekCount);
    onDateChange(monday === currentWeekStart ? today : monday);
  }

  function formatTotals(weekCalls: CruiseCall[]): string {
    const count = countPassengers(weekCalls);
    const passengers = t('cruise.passengers', { count, total: formatNumber(count) });
    return `${t('cruise.calls', { count: weekCalls.length })} · ${passengers}`;
  }

  return (
    // Seven 44 px days fit a 320 px screen only if the card also covers the gutter.
    <View
      className={clsx(
        'gap-1 px-1 py-2',
        isNarrow ? '-mx-5 border-y border-border bg-card' : CARD_CLASSES.main,
      )}
    >
      <View className={clsx('flex-row items-center gap-1 pb-1', isNarrow ? 'px-4' : 'px-1')}>
        <IconButton
          icon="chevron-back"
          aria-label={t('cruise.previousWeek')}
          onPress={() => moveWeek(-1)}
        />
        <View aria-live="polite" className="flex-1">
          <AppText role="heading" variant="cardTitle" className="text-center">
            {formatDate(weekStart, 'dayMonth')} – {formatDate(addDays(weekStart, 6), 'dayMonth')}
          </AppText>
          <AppText variant="caption" color="secondary" className="min-h-[18px] text-center">
            {calls && formatTotals(calls)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          aria-label={t('cruise.nextWeek')}
          onPress={() => moveWeek(1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('cruise.daysLabel')} className="flex-row">
        {listWeekDates(selectedDate).map((date) => (
          <CruiseDayButton
            key={date}
            date={date}
            shipCount={filterCallsOnDate(calls ?? [], date).length}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => onDateChange(date)}
          />
        ))}
      </View>
      {weekStart !== currentWeekStart && (
        <TextButton label={t('cruise.backToThisWeek')} onPress={() => onDateChange(today)} />
      )}
    </View>
  );
}
