import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { SelectionProps } from './types';

interface ChipRowProps<Value> extends SelectionProps<Value> {
  'aria-label': string;
  className?: string;
}

/** Scrolls from edge to edge of the screen, and so includes the gutter. */
export function ChipRow<Value>({
  options,
  value,
  onChange,
  ...viewProps
}: ChipRowProps<Value>): ReactElement {
  return (
    <View role="radiogroup" {...viewProps}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-2 px-5"
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
