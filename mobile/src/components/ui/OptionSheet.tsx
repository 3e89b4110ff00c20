import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import type { SelectionProps } from './types';

type OptionSheetProps<Value> = SelectionProps<Value> & Omit<BottomSheetProps, 'children'>;

/** Choosing an option calls `onChange`, then `onClose`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup>
          {options.map((option) => (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              className="active:bg-muted"
              onPress={() => selectValue(option.value)}
            >
              <Row title={option.label}>
                {option.value === value && <Icon name="checkmark-circle" color="primaryText" />}
              </Row>
            </Pressable>
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
