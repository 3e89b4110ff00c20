import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_MAGNITUDES, QUAKE_PERIODS, type QuakeFilter } from '../../domain/quakes';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useIsTextLarge } from '../ui/useIsNarrow';

export interface QuakeFilterProps {
  filter: QuakeFilter;
  onFilterChange: (filter: QuakeFilter) => void;
}

export function QuakeFilterBar({ filter, onFilterChange }: QuakeFilterProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const isTextLarge = useIsTextLarge();

  return (
    // The controls wrap onto two lines where a segment would be narrower than 44 px.
    <View className="flex-row flex-wrap gap-2">
      <SegmentedControl
        aria-label={t('quakes.periodLabel')}
        className={isTextLarge ? 'w-full' : 'grow-[5] basis-[146px]'}
        options={QUAKE_PERIODS.map((value) => ({ value, label: t(`quakes.periods.${value}`) }))}
        value={filter.period}
        onChange={(period) => onFilterChange({ ...filter, period })}
      />
      <SegmentedControl
        aria-label={t('quakes.minMagnitudeLabel')}
        className="grow basis-[180px]"
        options={MIN_MAGNITUDES.map((value) => ({
          value,
          label: value === null ? t('common:all') : `${value}+`,
        }))}
        value={filter.minMagnitude}
        onChange={(minMagnitude) => onFilterChange({ ...filter, minMagnitude })}
      />
    </View>
  );
}
