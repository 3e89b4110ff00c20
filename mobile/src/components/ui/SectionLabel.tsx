import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Label, type LabelProps } from './Label';

export function SectionLabel({ className, ...labelProps }: LabelProps): ReactElement {
  return <Label role="heading" className={clsx('pt-2', className)} {...labelProps} />;
}
