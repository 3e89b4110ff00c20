import { useState, type ReactElement } from 'react';

import { OptionSheet } from '../ui/OptionSheet';
import { Row, type RowProps } from '../ui/Row';
import type { SelectionProps } from '../ui/types';

type OptionRowProps<Value> = SelectionProps<Value> & Pick<RowProps, 'title' | 'icon' | 'tone'>;

/** A row that shows the selected option, and opens a sheet with all of them. */
export function OptionRow<Value>({
  title,
  icon,
  tone,
  ...selection
}: OptionRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  return (
    <>
      <Row
        title={title}
        subtitle={selectedOption?.label}
        icon={icon}
        tone={tone}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...selection}
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
