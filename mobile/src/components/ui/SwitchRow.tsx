import type { ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Omit<RowProps, 'onPress' | 'children'> &
  Pick<SwitchProps, 'value' | 'onValueChange' | 'disabled'>;

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Switch
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      value={value}
      disabled={disabled}
      onValueChange={onValueChange}
      renderContent={(track) => <Row {...rowProps}>{track}</Row>}
    />
  );
}
